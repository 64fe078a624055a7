import { range } from 'es-toolkit/math';
import { MINUTE } from '../time/units';
import { MAX_WALK_METRES, walkMinutes } from './rule';

/**
 * What 0.1 m/s covers in a minute. Riders set their speed in tenths, so a length that is rounded up
 * to these steps keeps its minutes, and fits in a byte.
 */
const STEP_METRES = 6;

/** A stop's footpaths of up to this length come first. Most changes can afford no longer one. */
export const SHORT_FOOTPATH_LENGTH = 390 / STEP_METRES;

export function toFootpathLength(walkMetres: number): number {
  return Math.ceil(walkMetres / STEP_METRES);
}

/** By a footpath's length: how long it takes at a speed. */
export function secondsByLength(speedMps: number): Int32Array {
  // The middle of each step is measured, since its end can be a rounding error away from a minute's.
  const metresOf = (length: number): number => Math.max(length - 0.5, 0) * STEP_METRES;
  const lengths = range(toFootpathLength(MAX_WALK_METRES) + 1);
  return new Int32Array(lengths.map(length => walkMinutes(metresOf(length), speedMps) * MINUTE));
}

import type { Column } from '../../timetable/types';
import type { Bound } from './StopCosts';

/** What a search found at each stop with at most so many rides: `alighted[rides][stop]`. */
export interface Reach {
  /** The least cost on getting off there. */
  alighted: Int32Array[];
  /** The least cost on being ready to board there, after the walk or change that leads to it. */
  ready: Int32Array[];
}

/** The least that the rest of a trip can cost, with so many rides still to take. */
export interface CostToGo {
  onAlighting(ridesLeft: number): Bound;
  onBoarding(ridesLeft: number): Bound;
}

/** Knows only that no trip ends for less than some amount. */
export function atLeast(cost: number, stopCount: number): CostToGo {
  const bound = { costs: Int32Array.of(cost), slots: new Uint8Array(stopCount) };
  return { onAlighting: () => bound, onBoarding: () => bound };
}

/**
 * Reads the bounds off a search from the other end, in the mirror: where that one is ready to
 * board, this one has just got off. `beyond` answers for more rides than that search took.
 */
export function fromOtherEnd(
  { alighted, ready }: Reach,
  slots: Column,
  beyond = atLeast(0, slots.length),
): CostToGo {
  return {
    onAlighting: ridesLeft =>
      ready[ridesLeft] ? { costs: ready[ridesLeft], slots } : beyond.onAlighting(ridesLeft),
    onBoarding: ridesLeft =>
      alighted[ridesLeft] ? { costs: alighted[ridesLeft], slots } : beyond.onBoarding(ridesLeft),
  };
}

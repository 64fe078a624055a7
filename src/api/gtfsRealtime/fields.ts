import type Pbf from 'pbf';
import { DAY, type Instant } from '../../transit/time/units';

// pbf believes every length that it reads, and would loop for minutes over a damaged one.

export type FieldReader<T> = (field: number, target: T, pbf: Pbf) => void;

/** Early in 2106. Feeds write far larger numbers to mean "never". */
const LAST_INSTANT = 2 ** 32;

export function readMessage<T>(pbf: Pbf, readField: FieldReader<T>, target: T): T {
  const end = pbf.readVarint() + pbf.pos;
  pbf.readFields(readField, target, end);
  checkLength(pbf.pos === end && end <= pbf.length);
  return target;
}

export function readText(pbf: Pbf): string {
  const start = pbf.pos;
  checkLength(pbf.readVarint() + pbf.pos <= pbf.length);
  pbf.pos = start;
  return pbf.readString();
}

export function readInstant(pbf: Pbf): Instant | null {
  const seconds = pbf.readVarint();
  return seconds > 0 && seconds < LAST_INSTANT ? seconds : null;
}

export function readDelay(pbf: Pbf): number | null {
  const seconds = pbf.readVarint(true);
  return Math.abs(seconds) < DAY ? seconds : null;
}

export function checkLength(isSound: boolean): void {
  if (!isSound) {
    throw new Error('A field runs past the end of its message');
  }
}

import type { Column } from '../../timetable/types';
import type { Query } from './query';
import type { Bound } from './StopCosts';

/** What a search found with at most so many rides: `alighted[rides][stop]`. */
export interface Reach {
  /** By stop: the least cost on getting off there. */
  alighted: Int32Array[];
  /** By stop: the least cost on being ready to board, after the walk or change that leads there. */
  ready: Int32Array[];
  /** By pattern: 1 where it was ridden. */
  ridden: Uint8Array[];
}

/** The least that the rest of a trip can cost, with so many rides still to take. */
export interface CostToGo {
  onAlighting(ridesLeft: number): Bound;
  onBoarding(ridesLeft: number): Bound;
  /** By pattern: 0 where it cannot be the next of those rides at any cost. */
  patterns(ridesLeft: number): Uint8Array;
}

/** Knows only that no trip ends for less than some amount. */
export function atLeast(cost: number, { ahead, usable }: Query): CostToGo {
  const bound = { costs: Int32Array.of(cost), slots: new Uint8Array(ahead.map.stopCount) };
  return { onAlighting: () => bound, onBoarding: () => bound, patterns: () => usable };
}

/**
 * Reads the bounds off a search from the other end, in the mirror: where that one is ready to
 * board, this one has just got off. `beyond` answers for more rides than that search took.
 */
export function fromOtherEnd(
  { alighted, ready, ridden }: Reach,
  slots: Column,
  beyond: CostToGo,
): CostToGo {
  return {
    onAlighting: ridesLeft =>
      ready[ridesLeft] ? { costs: ready[ridesLeft], slots } : beyond.onAlighting(ridesLeft),
    onBoarding: ridesLeft =>
      alighted[ridesLeft] ? { costs: alighted[ridesLeft], slots } : beyond.onBoarding(ridesLeft),
    patterns: ridesLeft => ridden[ridesLeft] ?? beyond.patterns(ridesLeft),
  };
}

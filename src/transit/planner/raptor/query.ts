import type { Pacer } from '../../Pacer';
import type { Column } from '../../timetable/types';
import type { EndWalk } from '../network/graph';
import type { View } from '../network/LoadedNetwork';
import type { Ride } from './rides';

/** A request as the searches see it: always "leave at `start` and arrive early". */
export interface Query {
  isMirrored: boolean;
  ahead: View;
  /** The mirror of `ahead`, for searching from the far end. */
  back: View;
  start: number;
  /** No ride is boarded sooner after the start, however short the walk to it. */
  firstBoardingSeconds: number;
  firstWalks: EndWalk[];
  lastWalks: EndWalk[];
  /** Null where the two ends are out of walking range. */
  directWalkSeconds: number | null;
  /** By pattern: 1 where the rider's modes allow it. */
  usable: Uint8Array;
  horizonSeconds: number;
  windowSeconds: number;
  fastestOnly: boolean;
  /** By stop: its own index, and its cell's in the sketch. */
  stopSlots: Column;
  cellSlots: Column;
  pacer: Pacer;
}

/** A trip as the searches find it. The walks follow from the rides. */
export interface Journey {
  rides: Ride[];
  /** From the query's start to the arrival. */
  seconds: number;
  walkSeconds: number;
}

/** The search from the other end, going back in time from an instant. */
export function mirrorQuery(query: Query, instant: number): Query {
  return {
    ...query,
    isMirrored: !query.isMirrored,
    ahead: query.back,
    back: query.ahead,
    start: -instant,
    firstBoardingSeconds: 0,
    firstWalks: query.lastWalks,
    lastWalks: query.firstWalks,
  };
}

/** How long after the start a first walk lets the rider board. */
export function readyAfter({ seconds }: EndWalk, query: Query): number {
  return Math.max(seconds, query.firstBoardingSeconds);
}

export function inRealTime(query: Query): Query {
  return query.isMirrored ? mirrorQuery(query, query.start) : query;
}

/** The same query with a nearer horizon, and only the patterns that are in service before it. */
export function narrowedTo(query: Query, seconds: number): Query {
  const { ahead, start } = query;
  const horizonSeconds = Math.min(seconds, query.horizonSeconds);
  const usable = new Uint8Array(query.usable.length);
  for (const { pattern, from, to } of ahead.spans) {
    if (to >= start && from <= start + horizonSeconds) {
      usable[pattern] = query.usable[pattern]!;
    }
  }
  return { ...query, horizonSeconds, usable };
}

export function changesOf({ rides }: Journey): number {
  return Math.max(rides.length - 1, 0);
}

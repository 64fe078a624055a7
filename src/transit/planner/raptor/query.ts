import type { Pacer } from '../../Pacer';
import type { View } from '../network/LoadedNetwork';
import type { Stretch } from '../network/timedPatterns';

/** A request as the searches see it: always "leave at `start` and arrive early". */
export interface Query {
  ahead: View;
  /** The mirror of `ahead`, for searching from the far end. */
  back: View;
  start: number;
  /** Nothing that arrives longer after the start is wanted. */
  horizonSeconds: number;
  firstWalks: EndWalk[];
  lastWalks: EndWalk[];
  /** Infinity where the two ends are out of walking range. */
  directWalkSeconds: number;
  /** By a footpath's length: how long the rider takes over it. */
  walkSecondsByLength: Int32Array;
  /** By pattern: 1 where it may be ridden. */
  usable: Uint8Array;
  pacer: Pacer;
}

/** A walk between one end of the trip and a stop. */
export interface EndWalk {
  stop: number;
  walkSeconds: number;
  /** The time that it takes up: more than the walk for a rider who starts with a change. */
  seconds: number;
}

/** A trip as the searches find it. */
export interface Journey {
  /** In seconds from the query's start. */
  arrival: number;
  changes: number;
  walkSeconds: number;
  /** Each has a stretch for every trip that its vehicle runs as. */
  rides: Stretch[][];
  /** The seconds on foot before each ride, and after the last. */
  walks: number[];
}

/** The search from the other end, which starts at the horizon and goes back in time. */
export function fromFarEnd(query: Query): Query {
  return {
    ...query,
    ahead: query.back,
    back: query.ahead,
    start: -(query.start + query.horizonSeconds),
    firstWalks: query.lastWalks,
    lastWalks: query.firstWalks,
  };
}

export function endingAfter(query: Query, seconds: number): Query {
  return { ...query, horizonSeconds: Math.min(seconds, query.horizonSeconds) };
}

export function startingAfter(query: Query, seconds: number): Query {
  return { ...query, start: query.start + seconds, horizonSeconds: query.horizonSeconds - seconds };
}

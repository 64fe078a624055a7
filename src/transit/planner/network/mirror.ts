import type { Column } from '../../timetable/types';
import type { PatternCalls } from './graph';
import type { RunList } from './runLists';
import type { ServiceSpan } from './serviceSpans';

// In the mirror every instant is negated and vehicles run backwards, so "the latest departure"
// becomes "the earliest arrival". The searches never know which side they are on.

/** Something as it is, and as it looks with time running backwards. */
export interface Mirrored<T> {
  forward: T;
  backward: T;
}

export type Direction = keyof Mirrored<unknown>;

export function mirrorPattern(pattern: PatternCalls): PatternCalls {
  const { longestSeconds } = pattern;
  const arrivals = mirrorTimes(pattern.departures, longestSeconds);
  return {
    stops: pattern.stops.slice().reverse(),
    canBoard: pattern.canAlight.slice().reverse(),
    canAlight: pattern.canBoard.slice().reverse(),
    arrivals,
    departures:
      pattern.arrivals === pattern.departures
        ? arrivals
        : mirrorTimes(pattern.arrivals, longestSeconds),
    longestSeconds,
  };
}

export function mirrorRuns({ starts, rows }: RunList, pattern: PatternCalls): RunList {
  const lastRow = pattern.arrivals.length - pattern.stops.length;
  return {
    starts: starts.map(start => -start - pattern.longestSeconds).reverse(),
    rows: rows.map(row => lastRow - row).reverse(),
  };
}

export function mirrorSpan({ pattern, from, to }: ServiceSpan): ServiceSpan {
  return { pattern, from: -to, to: -from };
}

export function mirrorCall(call: number, pattern: PatternCalls): number {
  return pattern.stops.length - 1 - call;
}

function mirrorTimes(times: Column, longestSeconds: number): Column {
  const mirrored = times.slice();
  const last = times.length - 1;
  for (let index = 0; index <= last; index++) {
    mirrored[last - index] = longestSeconds - times[index]!;
  }
  return mirrored;
}

import type { Column } from '../../timetable/types';
import type { Line } from './graph';
import type { RunList } from './runLists';

// In the mirror every instant is negated and vehicles run backwards, so "the latest departure"
// becomes "the earliest arrival". The searches never know which side they are on.

/** Something as it is, and as it looks with time running backwards. */
export interface Mirrored<T> {
  forward: T;
  backward: T;
}

export type Direction = keyof Mirrored<unknown>;

export function mirrorLine(line: Line): Line {
  const { longestSeconds } = line;
  const arrivals = mirrorTimes(line.departures, longestSeconds);
  return {
    stops: line.stops.slice().reverse(),
    canBoard: line.canAlight.slice().reverse(),
    canAlight: line.canBoard.slice().reverse(),
    arrivals,
    departures:
      line.arrivals === line.departures ? arrivals : mirrorTimes(line.arrivals, longestSeconds),
    longestSeconds,
  };
}

export function mirrorRuns({ starts, rows }: RunList, line: Line): RunList {
  const lastRow = line.arrivals.length - line.stops.length;
  return {
    starts: starts.map(start => -start - line.longestSeconds).reverse(),
    rows: rows.map(row => lastRow - row).reverse(),
  };
}

export function mirrorCall(call: number, line: Line): number {
  return line.stops.length - 1 - call;
}

function mirrorTimes(times: Column, longestSeconds: number): Column {
  const mirrored = times.slice();
  const last = times.length - 1;
  for (let index = 0; index <= last; index++) {
    mirrored[last - index] = longestSeconds - times[index]!;
  }
  return mirrored;
}

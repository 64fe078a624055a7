import type { Instant } from '../../time/units';
import { runsUnderWay, timesRow, type Run } from '../../timetable/runs';
import type { Calendar, Column, Pattern } from '../../timetable/types';

/** A pattern's runs in a period, in order. Run `r` leaves call `c` at `starts[r] + departures[rows[r] + c]`. */
export interface RunList {
  starts: Float64Array;
  rows: Uint32Array;
}

export function listRuns(
  calendar: Calendar,
  pattern: Pattern,
  from: Instant,
  to: Instant,
): RunList {
  return toRunList(runsUnderWay(calendar, pattern, from, to));
}

export function toRunList(runs: readonly Run[]): RunList {
  const starts = new Float64Array(runs.length);
  const rows = new Uint32Array(runs.length);
  runs.forEach(({ pattern, start, trip }, index) => {
    starts[index] = start;
    rows[index] = timesRow(pattern, trip);
  });
  return { starts, rows };
}

/** The first run whose time at a call is not before an instant, or `end` if no run before `end` is. */
export function firstRunFrom(
  { starts, rows }: RunList,
  times: Column,
  call: number,
  instant: Instant,
  end: number,
): number {
  // Written out, since `firstIndexWhere` would cost a function call for each step.
  let low = 0;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle]! + times[rows[middle]! + call]! >= instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

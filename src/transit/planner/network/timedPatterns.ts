import { firstIndexWhere } from '../../collections';
import type { Pacer } from '../../Pacer';
import type { Instant } from '../../time/units';
import { runOf, timesRow, type Run } from '../../timetable/runs';
import type { Calendar, Column, Pattern } from '../../timetable/types';

/**
 * A pattern with its runs of some days, in order. Run `r` leaves call `c` at
 * `starts[r] + departures[rows[r] + c]`.
 */
export interface TimedPattern extends Pick<
  Pattern,
  'canBoard' | 'canAlight' | 'arrivals' | 'departures' | 'longestSeconds'
> {
  starts: Float64Array;
  rows: Column;
  /** Where a run's vehicle goes on as another run, in run order. */
  continuations: Continuation[];
}

export interface Continuation {
  run: number;
  otherPattern: number;
  otherRun: number;
}

export interface ListedPattern extends TimedPattern {
  /** By run: its position in the pattern's trips. */
  trips: Column;
  /** The other ends of continuations, which the mirror needs. */
  predecessors: Continuation[];
}

/** By pattern index. */
export interface TimedPatterns {
  at(index: number): TimedPattern;
}

/** A stretch on one run, by indexes into a direction's patterns. */
export interface Stretch {
  pattern: number;
  run: number;
  boardCall: number;
  alightCall: number;
}

export function withRuns(pattern: Pattern, runs: readonly Run[]): ListedPattern {
  const { canAlight, arrivals, departures, longestSeconds } = pattern;
  const starts = new Float64Array(runs.length);
  const rows = new Uint32Array(runs.length);
  const trips = new Uint32Array(runs.length);
  runs.forEach(({ start, trip }, run) => {
    starts[run] = start;
    rows[run] = timesRow(pattern, trip);
    trips[run] = trip;
  });
  const canBoard = pattern.canBoard.slice();
  pattern.bookedCalls.forEach(call => (canBoard[call] = 0));
  return {
    canBoard,
    canAlight,
    arrivals,
    departures,
    longestSeconds,
    starts,
    rows,
    trips,
    continuations: [],
    predecessors: [],
  };
}

/** Links each listed run to those that it goes on as on the same service day. */
export async function linkRuns(
  patterns: readonly Pattern[],
  listed: readonly ListedPattern[],
  pacer: Pacer,
): Promise<void> {
  await pacer.map(patterns, ({ index, tripStarts, joins }) => {
    const { trips, starts, continuations } = listed[index]!;
    joins.forEach(([trip, otherPattern, otherTrip]) => {
      const secondsApart = patterns[otherPattern]!.tripStarts[otherTrip]! - tripStarts[trip]!;
      for (let run = trips.indexOf(trip); run >= 0; run = trips.indexOf(trip, run + 1)) {
        const otherRun = findRun(listed[otherPattern]!, otherTrip, starts[run]! + secondsApart);
        if (otherRun >= 0) {
          continuations.push({ run, otherPattern, otherRun });
          listed[otherPattern]!.predecessors.push({
            run: otherRun,
            otherPattern: index,
            otherRun: run,
          });
        }
      }
    });
  });
  for (const { continuations, predecessors } of listed) {
    continuations.sort((a, b) => a.run - b.run);
    predecessors.sort((a, b) => a.run - b.run);
  }
}

export function toRun(
  calendar: Calendar,
  pattern: Pattern,
  { trips, starts }: ListedPattern,
  run: number,
): Run {
  return runOf(calendar, pattern, trips[run]!, starts[run]!);
}

export function departureOf(
  { starts, rows, departures }: TimedPattern,
  run: number,
  call: number,
): Instant {
  return starts[run]! + departures[rows[run]! + call]!;
}

export function arrivalOf(
  { starts, rows, arrivals }: TimedPattern,
  run: number,
  call: number,
): Instant {
  return starts[run]! + arrivals[rows[run]! + call]!;
}

/** The first run that leaves a call at or after an instant, or the number of runs if none does. */
export function firstRunFrom(
  { starts, rows, departures }: TimedPattern,
  call: number,
  instant: Instant,
): number {
  // Written out, since `firstIndexWhere` would cost a function call for each step.
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle]! + departures[rows[middle]! + call]! >= instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

function findRun({ starts, trips }: ListedPattern, trip: number, start: Instant): number {
  const run = trips.indexOf(
    trip,
    firstIndexWhere(starts.length, at => starts[at]! >= start),
  );
  return starts[run] === start ? run : -1;
}

import type { Pacer } from '../../Pacer';
import type { Instant } from '../../time/units';
import type { Column, Pattern } from '../../timetable/types';
import type { RunList } from './runLists';

/**
 * A pattern with its runs of some days, in order. Run `r` leaves call `c` at
 * `starts[r] + departures[rows[r] + c]`.
 */
export interface TimedPattern extends Pick<
  Pattern,
  'stops' | 'canBoard' | 'canAlight' | 'arrivals' | 'departures' | 'longestSeconds'
> {
  /** Hermes takes longer over a typed array's `length` than over a property. */
  callCount: number;
  runCount: number;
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

export interface ListedPattern extends TimedPattern, RunList {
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

export function withRuns(pattern: Pattern, { trips, starts }: RunList): ListedPattern {
  const { stops, canAlight, arrivals, departures, longestSeconds, tripProfiles } = pattern;
  const callCount = stops.length;
  const rows = trips.map(trip => tripProfiles[trip]! * callCount);
  const canBoard = pattern.canBoard.slice();
  pattern.bookedCalls.forEach(call => (canBoard[call] = 0));
  return {
    stops,
    callCount,
    runCount: trips.length,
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
export function firstRunFrom(pattern: TimedPattern, call: number, instant: Instant): number {
  const { starts, rows, departures } = pattern;
  let run = firstRunStarting(pattern, instant);
  while (run > 0 && starts[run - 1]! + departures[rows[run - 1]! + call]! >= instant) {
    run--;
  }
  return run;
}

export function firstRunStarting({ starts, runCount }: TimedPattern, instant: Instant): number {
  // Written out, since `firstIndexWhere` would cost a function call for each step.
  let low = 0;
  let high = runCount;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle]! >= instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

function findRun(pattern: ListedPattern, trip: number, start: Instant): number {
  const run = pattern.trips.indexOf(trip, firstRunStarting(pattern, start));
  return pattern.starts[run] === start ? run : -1;
}

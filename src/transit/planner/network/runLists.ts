import { DAY, type Instant } from '../../time/units';
import { readRunIds, standsFor, type RunId } from '../../timetable/runId';
import { forEachRun, runOf } from '../../timetable/runs';
import type { Timetable } from '../../timetable/Timetable';
import type { Calendar, Pattern } from '../../timetable/types';

/** Some of a pattern's runs, in order. A city has too many for each to be an object. */
export interface RunList {
  /** By run: its position in the pattern's trips. */
  trips: Uint32Array;
  starts: Float64Array;
}

/** The runs that may be on their way at some time in a period. */
export function listRuns(
  calendar: Calendar,
  pattern: Pattern,
  from: Instant,
  to: Instant,
): RunList {
  const earliestStart = from - pattern.longestSeconds;
  const mostRuns = pattern.tripStarts.length * (Math.ceil((to - earliestStart) / DAY) + 1);
  const trips = new Uint32Array(mostRuns);
  const starts = new Float64Array(mostRuns);
  let count = 0;
  forEachRun(calendar, pattern, earliestStart, to, (trip, start) => {
    let at = count++;
    for (; at > 0 && starts[at - 1]! > start; at--) {
      trips[at] = trips[at - 1]!;
      starts[at] = starts[at - 1]!;
    }
    trips[at] = trip;
    starts[at] = start;
  });
  return { trips: trips.slice(0, count), starts: starts.slice(0, count) };
}

export async function withoutRuns(
  { trips, starts }: RunList,
  unwanted: readonly RunId[],
  pattern: Pattern,
  timetable: Timetable,
): Promise<RunList> {
  const runs = Array.from(trips, (trip, run) =>
    runOf(timetable.info.calendar, pattern, trip, starts[run]!),
  );
  const ids = await readRunIds(timetable, runs);
  const isWanted = (_: number, run: number): boolean =>
    !unwanted.some(id => standsFor(id, ids[run]!));
  return { trips: trips.filter(isWanted), starts: starts.filter(isWanted) };
}

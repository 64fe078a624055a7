import { groupBy } from '../collections';
import { MINUTE, type Instant } from '../time/units';
import { departureAt, isSameRun } from '../timetable/runs';
import { canBoard, type Visit } from '../timetable/visits';
import { callOfRun } from './callOfRun';
import type { FeedContext } from './FeedContext';
import { patternsOf } from './RunIndex';
import type { LiveCall } from './types';

/**
 * The timetable's departures from a station that a feed which lists every train leaves out. Its word
 * on a line and direction reaches to its last live time there, or as far ahead as it promises.
 */
export async function unlistedCalls(
  { source, runs }: FeedContext,
  visits: readonly Visit[],
  listed: readonly LiveCall[],
  madeAt: Instant,
): Promise<LiveCall[]> {
  const promisedUntil = madeAt + (source.promisedMinutes ?? -Infinity) * MINUTE;
  const callsByRoute = groupBy(listed, call => call.route);
  const boardings = groupBy(visits.filter(canBoard), visit => visit.pattern);

  return (await runs.around(patternsOf(visits), madeAt)).flatMap(
    ({ pattern, route, runs: named }) => {
      const calls = (callsByRoute.get(route) ?? []).filter(
        call => call.direction === pattern.direction,
      );
      const until = calls.reduce(
        (last, call) => Math.max(last, call.departureAt ?? 0),
        promisedUntil,
      );
      return (boardings.get(pattern) ?? []).flatMap(visit =>
        named
          .filter(({ run }) => {
            const due = departureAt(run, visit.call);
            return (
              due >= madeAt &&
              due <= until &&
              !calls.some(({ runCall }) => runCall && isSameRun(runCall.run, run))
            );
          })
          .map(({ run, name }) => callOfRun({ run, name, visit }, 'unlisted', madeAt)),
      );
    },
  );
}

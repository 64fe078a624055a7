import { groupBy } from '../collections';
import { MINUTE, type Instant } from '../time/units';
import { departureAt, isSameRun, type Run } from '../timetable/runs';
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
  const promisedUntil = source.promisedMinutes ? madeAt + source.promisedMinutes * MINUTE : 0;
  const callsByRoute = groupBy(listed, call => call.route);
  const boardings = groupBy(visits.filter(canBoard), visit => visit.pattern);
  const running = await runs.around(patternsOf(visits), madeAt);

  return running.flatMap(({ pattern, route, runs: timetabled }) => {
    const sameWay =
      callsByRoute.get(route)?.filter(call => call.direction === pattern.direction) ?? [];
    const until = Math.max(promisedUntil, ...sameWay.map(call => call.departureAt ?? 0));
    const isUnlisted = (run: Run, call: number): boolean =>
      departureAt(run, call) >= madeAt &&
      departureAt(run, call) <= until &&
      !sameWay.some(({ runCall }) => runCall && isSameRun(runCall.run, run));

    return (boardings.get(pattern) ?? []).flatMap(visit =>
      timetabled
        .filter(({ run }) => isUnlisted(run, visit.call))
        .map(({ run, name }) => callOfRun({ run, name, visit }, 'unlisted', madeAt)),
    );
  });
}

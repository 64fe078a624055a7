import { partition } from 'es-toolkit/array';
import { groupBy } from '../collections';
import type { LiveCall } from '../live/types';
import type { Instant } from '../time/units';
import { departureAt, isSameRun } from '../timetable/runs';
import type { Station } from '../timetable/types';
import { areInOneFeed, areTwins, timetabledAt, withoutTwins } from './twins';
import type { Departure } from './types';

/** What only a fresh feed can vouch for lapses with it. What is known to be gone stays gone. */
export function isInForce({ status, liveUntil }: LiveCall, now: Instant): boolean {
  return now <= liveUntil || (status !== 'live' && status !== 'unlisted');
}

/** The calls of a feed that can no longer be heard. */
export function asLapsed(calls: readonly LiveCall[]): LiveCall[] {
  return calls.map(call => ({ ...call, liveUntil: 0 }));
}

/** Puts live rows in place of the timetable's, drops what is not coming, and lists each train once. */
export function mergeLive(
  station: Station,
  scheduled: readonly Departure[],
  liveCalls: readonly LiveCall[],
  now: Instant,
): Departure[] {
  const [running, notComing] = partition(
    liveCalls.filter(call => isInForce(call, now)),
    ({ status }) => status === 'live' || status === 'passed',
  );
  const notComingAt = groupBy(notComing, timetabledAt);
  const coming = scheduled.filter(
    departure => !notComingAt.get(departure.scheduledAt)?.some(call => removes(call, departure)),
  );
  // A live call is the twin of its own timetable row, and comes first.
  return withoutTwins([...running, ...coming]).flatMap(row =>
    'status' in row ? (liveDeparture(row, station) ?? []) : row,
  );
}

/** An operator can cancel one of its twins and run the other. Another feed's twin is only a copy. */
function removes(call: LiveCall, departure: Departure): boolean {
  const isOwnRun =
    call.runCall && departure.runCall && isSameRun(call.runCall.run, departure.runCall.run);
  return areTwins(call, departure) && (isOwnRun || !areInOneFeed(call, departure));
}

function liveDeparture(call: LiveCall, station: Station): Departure | null {
  const { route, direction, headsign, runCall, departureAt: estimatedAt } = call;
  const stop = station.stops.find(({ id }) => id === call.stopId);
  if (!stop || call.status !== 'live' || estimatedAt === null) {
    return null;
  }
  return {
    stop,
    route,
    direction,
    headsign,
    platform: call.platform ?? stop.platform,
    scheduledAt: runCall ? departureAt(runCall.run, runCall.call) : estimatedAt,
    estimatedAt,
    runCall,
    liveTripId: call.tripId,
  };
}

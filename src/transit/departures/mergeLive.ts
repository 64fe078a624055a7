import { uniqBy } from 'es-toolkit/array';
import { lastOf } from '../collections';
import type { LiveCall } from '../live/types';
import type { Instant } from '../time/units';
import { departureAt, isSameRun } from '../timetable/runs';
import type { Route, Station } from '../timetable/types';
import type { Departure, RunCall } from './types';

/** A prediction that has gone stale is as good as none; what is known to be gone stays gone. */
export function isInForce(call: LiveCall, now: Instant): boolean {
  return call.status !== 'live' || now <= call.liveUntil;
}

export function withoutPredictions(calls: readonly LiveCall[]): LiveCall[] {
  return calls.filter(call => call.status !== 'live');
}

/** Puts live rows in place of the timetable's, drops what is canceled, and lists each train once. */
export function mergeLive(
  station: Station,
  scheduled: readonly Departure[],
  liveCalls: readonly LiveCall[],
  now: Instant,
): Departure[] {
  const calls = liveCalls.filter(call => isInForce(call, now));
  // A train that runs stands for its twins too, but one that is withdrawn speaks only for itself.
  const withdrawn = calls.flatMap(call => (isWithdrawn(call) && call.runCall) || []);
  const tracked = new Set(
    calls.flatMap(call => (!isWithdrawn(call) && call.runCall ? [twinKey(call.runCall)] : [])),
  );
  const voidUntil = lastLiveTimes(calls);

  const stillScheduled = scheduled.filter(
    ({ stop, route, direction, scheduledAt, runCall }) =>
      runCall &&
      !tracked.has(twinKey(runCall)) &&
      !withdrawn.some(({ run, call }) => call === runCall.call && isSameRun(run, runCall.run)) &&
      scheduledAt > (voidUntil.get(wayKey(route, direction, stop.id)) ?? 0),
  );
  const live = calls.flatMap(call => liveDeparture(call, station) ?? []);
  return withoutTwins([...live, ...stillScheduled]);
}

export function withoutTwins(departures: readonly Departure[]): Departure[] {
  return uniqBy(departures, departure =>
    departure.runCall ? twinKey(departure.runCall) : departure,
  );
}

function isWithdrawn({ status }: LiveCall): boolean {
  return status === 'skipped' || status === 'canceled' || status === 'deleted';
}

/** Feeds often list one train under several trips: same line, stop, time and last stop. */
function twinKey({ run, call }: RunCall): string {
  const { route, stops } = run.pattern;
  return `${route} ${stops[call] ?? ''} ${departureAt(run, call)} ${lastOf(stops)}`;
}

/** Both of a line's directions can share a stop, and a feed can see further in one of them. */
function wayKey(route: Route, direction: number | null, stopId: string): string {
  return `${route.id} ${direction ?? ''} ${stopId}`;
}

/** By line, direction and stop, how far ahead a feed that lists every train has spoken. */
function lastLiveTimes(calls: readonly LiveCall[]): Map<string, Instant> {
  const times = new Map<string, Instant>();
  for (const { route, direction, stopId, departureAt: time, replacesTimetable } of calls) {
    if (replacesTimetable && time !== null) {
      const key = wayKey(route, direction, stopId);
      times.set(key, Math.max(time, times.get(key) ?? 0));
    }
  }
  return times;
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

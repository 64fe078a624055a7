import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { itemAt } from '../collections';
import type { LiveCall } from '../live/types';
import type { Instant } from '../time/units';
import { arrivalAt, departureAt, isSameRun, servesRiders, type Run } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { NamedStop, Pattern, Route } from '../timetable/types';
import { isInForce } from './mergeLive';
import type { Departure } from './types';

/** Plain values that find a departure's vehicle again in the same package. */
export interface RideReference {
  stopId: string;
  /** Tells apart a loop's two calls at the stop. */
  scheduledAt: Instant;
  routeId: string;
  headsign: string;
  /** Null for a train that the timetable lacks, which only live data knows by `liveTripId`. */
  run: (Omit<Run, 'pattern'> & { pattern: number }) | null;
  liveTripId: string | null;
}

export interface Vehicle {
  route: Route;
  run: Run | null;
  /** A run's stops by call. With no run, every stop that the line reaches from here. */
  stops: NamedStop[];
}

export interface RideCall {
  stop: NamedStop;
  scheduledAt: Instant;
  estimatedAt: Instant | null;
  isCanceled: boolean;
  isPassed: boolean;
  /** Null at a run's two ends, where it goes without saying. */
  restriction: 'pickUpOnly' | 'dropOffOnly' | null;
  platform: string | null;
}

export function referenceTo({
  stop,
  route,
  headsign,
  scheduledAt,
  runCall,
  liveTripId,
}: Departure): RideReference {
  const run = runCall && { ...runCall.run, pattern: runCall.run.pattern.index };
  return { stopId: stop.id, scheduledAt, routeId: route.id, headsign, run, liveTripId };
}

export async function readRide(timetable: Timetable, reference: RideReference): Promise<Vehicle> {
  const { routes } = timetable;
  if (reference.run) {
    const pattern = itemAt(await timetable.patterns([reference.run.pattern]), 0);
    const stops = await timetable.namedStops(Array.from(pattern.stops));
    return { route: itemAt(routes, pattern.route), run: { ...reference.run, pattern }, stops };
  }

  // A train that is off its timetable may be on another line's track, so any way from here will do.
  const { stops } = itemAt(await timetable.stationsByStopId([reference.stopId]), 0);
  const patterns = await timetable.patterns(
    stops.flatMap(stop => (stop.id === reference.stopId ? stop.patterns : [])),
  );
  return {
    route: itemAt(
      routes.filter(route => route.id === reference.routeId),
      0,
    ),
    run: null,
    stops: await timetable.namedStops(uniq(patterns.flatMap(pattern => Array.from(pattern.stops)))),
  };
}

/** A run's stops in order, with live times where there are any. A deleted run has none. */
export function callsOfRun(
  run: Run,
  stops: readonly NamedStop[],
  liveCalls: readonly LiveCall[],
  now: Instant,
): RideCall[] {
  const own = liveCalls.filter(
    live => live.runCall && isSameRun(live.runCall.run, run) && isInForce(live, now),
  );
  if (own.some(live => live.status === 'deleted')) {
    return [];
  }
  const firstAhead = firstCallAhead(run, own, now);
  return range(stops.length)
    .filter(call => servesRiders(run.pattern, call))
    .map(call => {
      const stop = itemAt(stops, call);
      const live = own.find(({ runCall }) => runCall?.call === call);
      return {
        stop,
        scheduledAt: run.pattern.canBoard[call] ? departureAt(run, call) : arrivalAt(run, call),
        estimatedAt: live ? liveTime(live) : null,
        isCanceled: live?.status === 'canceled' || live?.status === 'skipped',
        isPassed: call < firstAhead,
        restriction: restrictionAt(run.pattern, call),
        platform: live?.platform ?? stop.platform,
      };
    });
}

/** The coming stops of a train that only live data knows. Its last known times outlast the signal. */
export function callsOfLiveTrip(
  tripId: string | null,
  stops: readonly NamedStop[],
  liveCalls: readonly LiveCall[],
  now: Instant,
): RideCall[] {
  return liveCalls
    .filter(live => (live.liveTripId ?? live.tripId) === tripId)
    .flatMap(live => {
      const stop = stops.find(({ id }) => id === live.stopId);
      const time = liveTime(live);
      return stop && time !== null
        ? [
            {
              stop,
              scheduledAt: time,
              estimatedAt: isInForce(live, now) ? time : null,
              isCanceled: false,
              isPassed: false,
              restriction: null,
              platform: live.platform,
            },
          ]
        : [];
    })
    .sort((a, b) => a.scheduledAt - b.scheduledAt);
}

/** How far a run has got: by its live calls where they say, and otherwise by the timetable. */
function firstCallAhead(run: Run, own: readonly LiveCall[], now: Instant): number {
  const callsWith = (...statuses: LiveCall['status'][]): number[] =>
    own.flatMap(({ status, runCall }) =>
      runCall && statuses.includes(status) ? runCall.call : [],
    );
  const calls = range(run.pattern.stops.length);
  const stillDue = calls.filter(call => departureAt(run, call) >= now);
  // A late vehicle is behind its timetable, and an early one ahead of it.
  const expected = Math.min(calls.length, ...stillDue, ...callsWith('live', 'canceled'));
  return Math.max(expected, ...callsWith('passed').map(call => call + 1));
}

function restrictionAt(
  { stops, canBoard, canAlight }: Pattern,
  call: number,
): RideCall['restriction'] {
  if (call === 0 || call === stops.length - 1 || (canBoard[call] && canAlight[call])) {
    return null;
  }
  return canBoard[call] ? 'pickUpOnly' : 'dropOffOnly';
}

function liveTime(live: LiveCall): Instant | null {
  return live.status === 'live' ? (live.departureAt ?? live.arrivalAt) : null;
}

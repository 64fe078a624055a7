import { groupBy, itemAt } from '../collections';
import type { Instant } from '../time/units';
import { feedOf, gtfsIdOf, qualifiedId } from '../timetable/ids';
import type { Route } from '../timetable/types';
import { findTrips } from './findTrips';
import { headingOf, lineWays, type Heading } from './heading';
import { LIVE_SECONDS, LOOK_BACK_SECONDS } from './liveWindow';
import type { MatchScope } from './MatchScope';
import { livePlatform, type Platform } from './platforms';
import { patternsOf } from './RunIndex';
import type { TrackedRun } from './trackRuns';
import {
  isRemoved,
  isStale,
  lastStopMade,
  ownTripId,
  timeOf,
  type StopUpdate,
  type TripUpdate,
} from './tripUpdate';
import type { LiveCall } from './types';

/** A stop update at one of the stations, that no run of the timetable accounts for. */
interface Leftover {
  update: TripUpdate;
  stopUpdate: StopUpdate;
  platform: Platform;
  time: Instant;
}

interface ExtraCall extends Leftover {
  route: Route;
  /** The last stop that the train lists. */
  lastStopId: string;
}

/** The calls of trains that match no run, or that have left theirs, shown from their own times. */
export async function extraCalls(
  scope: MatchScope,
  updates: readonly TripUpdate[],
  matched: readonly TrackedRun[],
): Promise<LiveCall[]> {
  const { source, stations, runs, pacer, visits, madeAt } = scope;
  const extras = await withRoutes(scope, await findLeftovers(scope, updates, matched));
  const nameOf = await stations.readNames(extras.map(extra => extra.lastStopId));
  const running = await runs.around(patternsOf(visits), madeAt);
  const byPattern = new Map(running.map(listed => [listed.pattern, listed]));

  return pacer.map(extras, extra => {
    const { update, stopUpdate: here, platform, route, lastStopId } = extra;
    const ways = lineWays(route, platform, byPattern);
    const train = { update, here, lastStopName: nameOf(lastStopId) };
    return describe(scope, extra, headingOf(train, ways, source));
  });
}

async function findLeftovers(
  { source, pacer, visits, platforms, madeAt }: MatchScope,
  updates: readonly TripUpdate[],
  matched: readonly TrackedRun[],
): Promise<Leftover[]> {
  // Decoding a train's stops is slow, so one that keeps to a line far from here is passed over.
  const routeIds = new Set(visits.map(({ route }) => gtfsIdOf(route.id))).add('');
  const mayCallHere = ({ trip }: TripUpdate): boolean =>
    routeIds.has(trip.routeId) ||
    trip.relationship !== 'scheduled' ||
    source.listsEveryTrain === true;
  const running = updates.filter(
    update => mayCallHere(update) && !isRemoved(update) && !isStale(update, madeAt),
  );

  const placedOf = new Map(matched.map(({ update, placed }) => [update, placed]));
  const leftovers = await pacer.map(running, update =>
    update
      .stopUpdates()
      .filter(stop => platforms.has(stop.stopId) && !placedOf.get(update)?.includes(stop))
      .flatMap(stopUpdate => {
        const platform = platforms.get(stopUpdate.stopId);
        const time = stopUpdate.relationship === 'scheduled' ? timeOf(stopUpdate) : null;
        return platform && time && time >= madeAt - LOOK_BACK_SECONDS
          ? { update, stopUpdate, platform, time }
          : [];
      }),
  );
  return leftovers.flat();
}

/** A train with no route takes that of its trip. With no known trip either, it is ignored. */
async function withRoutes(scope: MatchScope, leftovers: readonly Leftover[]): Promise<ExtraCall[]> {
  const { coverage, timetable, visits } = scope;
  const routesById = groupBy(Array.from(coverage.keys()), route => coverage.get(route));
  const routeless = leftovers.map(({ update }) => update).filter(({ trip }) => trip.routeId === '');
  const trips = await findTrips(scope, patternsOf(visits), routeless);

  return leftovers.flatMap(({ update, stopUpdate, platform, time }) => {
    const trip = trips.get(update.trip.tripId);
    const route =
      routesById.get(update.trip.routeId)?.[0] ??
      (trip && itemAt(timetable.routes, trip.pattern.route));
    if (!route) {
      return [];
    }
    const lastStopId = qualifiedId(feedOf(route.id), (lastStopMade(update) ?? stopUpdate).stopId);
    return { update, stopUpdate, platform, time, route, lastStopId };
  });
}

function describe(
  { platforms, madeAt }: MatchScope,
  { update, stopUpdate, platform, time, route }: ExtraCall,
  heading: Heading,
): LiveCall {
  const arrivalAt = stopUpdate.arrival?.time ?? time;
  return {
    stopId: platform.stop.id,
    route,
    tripId: ownTripId(update, route),
    runCall: null,
    status: 'live',
    arrivalAt,
    departureAt: heading.goesOn ? Math.max(arrivalAt, time) : null,
    direction: heading.direction,
    headsign: heading.destination ?? (route.longName || route.shortName),
    platform: livePlatform(platforms, stopUpdate),
    liveUntil: madeAt + LIVE_SECONDS,
  };
}

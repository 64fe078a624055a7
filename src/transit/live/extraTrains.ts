import { getOrCreate, groupBy, itemAt } from '../collections';
import type { Instant } from '../time/units';
import { feedOf, gtfsIdOf, qualifiedId } from '../timetable/ids';
import type { Route } from '../timetable/types';
import type { Visit } from '../timetable/visits';
import type { FeedContext } from './FeedContext';
import { findTrips } from './findTrips';
import { headingAlongLine, headingToEnd, type LineWay } from './heading';
import { LIVE_SECONDS, LOOK_BACK_SECONDS } from './liveWindow';
import { livePlatform, type Platform, type Platforms } from './platforms';
import { patternsOf } from './RunIndex';
import type { TrackedRun } from './trackRuns';
import {
  isRemoved,
  isStale,
  lastStopMade,
  listsWholeTrip,
  ownTripId,
  timeOf,
  type StopUpdate,
  type TripUpdate,
} from './tripUpdate';
import type { LiveCall } from './types';

/** A train's call that no run of the timetable accounts for. */
interface ExtraCall {
  update: TripUpdate;
  stopUpdate: StopUpdate;
  platform: Platform;
  time: Instant;
}

interface Stations {
  visits: readonly Visit[];
  platforms: Platforms;
}

/** The calls of trains that match no run, or that have left theirs, shown from their own times. */
export async function extraCalls(
  context: FeedContext,
  { updates, trains }: { updates: readonly TripUpdate[]; trains: readonly TrackedRun[] },
  { visits, platforms }: Stations,
  madeAt: Instant,
): Promise<LiveCall[]> {
  const { source, pacer } = context;
  const routeIds = new Set(visits.map(({ route }) => gtfsIdOf(route.id))).add('');
  const mayCallHere = ({ trip }: TripUpdate): boolean =>
    routeIds.has(trip.routeId) ||
    trip.relationship !== 'scheduled' ||
    source.listsEveryTrain === true;
  const running = updates.filter(
    update => mayCallHere(update) && !isRemoved(update) && !isStale(update, madeAt),
  );

  const placedOf = new Map(trains.map(({ update, placed }) => [update, placed]));
  const extras = await pacer.map(running, update =>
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
  return describeAll(
    context,
    await withRoutes(context, extras.flat(), visits),
    { visits, platforms },
    madeAt,
  );
}

/** A train with no route takes that of its trip. With no known trip either, it is ignored. */
async function withRoutes(
  context: FeedContext,
  extras: readonly ExtraCall[],
  visits: readonly Visit[],
): Promise<{ extra: ExtraCall; route: Route }[]> {
  const { coverage, timetable } = context;
  const routesById = groupBy(Array.from(coverage.keys()), route => coverage.get(route));
  const routeless = extras.map(({ update }) => update).filter(({ trip }) => trip.routeId === '');
  const trips = await findTrips(context, patternsOf(visits), routeless);
  return extras.flatMap(extra => {
    const { routeId, tripId } = extra.update.trip;
    const trip = trips.get(tripId);
    const route =
      routesById.get(routeId)?.[0] ?? (trip && itemAt(timetable.routes, trip.pattern.route));
    return route ? { extra, route } : [];
  });
}

async function describeAll(
  context: FeedContext,
  extras: readonly { extra: ExtraCall; route: Route }[],
  { visits, platforms }: Stations,
  madeAt: Instant,
): Promise<LiveCall[]> {
  const { source, stations, pacer } = context;
  const endOf = ({ update, stopUpdate }: ExtraCall): StopUpdate =>
    lastStopMade(update) ?? stopUpdate;
  const idOf = ({ stopId }: StopUpdate, route: Route): string =>
    qualifiedId(feedOf(route.id), stopId);
  const nameOf = await stations.readNames(
    extras.map(({ extra, route }) => idOf(endOf(extra), route)),
  );
  const waysAt = await readWays(context, visits, madeAt);

  return pacer.map(extras, ({ extra, route }) => {
    const { update, stopUpdate, platform, time } = extra;
    const ways = waysAt(platform, route);
    const end = endOf(extra);
    // An added trip has no timetable to go by, so it ends where it arrives and does not leave.
    const isEndKnown =
      listsWholeTrip(update, source) || (update.trip.relationship === 'added' && !end.departure);
    const heading =
      (isEndKnown ? null : headingAlongLine(update, stopUpdate, ways)) ??
      headingToEnd(update, stopUpdate, ways, { stopUpdate: end, name: nameOf(idOf(end, route)) });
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
  });
}

/** A line's ways through a platform, or through its station where the line does not use that one. */
async function readWays(
  { runs }: FeedContext,
  visits: readonly Visit[],
  madeAt: Instant,
): Promise<(platform: Platform, route: Route) => LineWay[]> {
  const running = groupBy(await runs.around(patternsOf(visits), madeAt), ({ pattern }) => pattern);
  const byStation = new Map<Platform['visits'], LineWay[]>();
  return (platform, route) => {
    const ways = getOrCreate(byStation, platform.visits, () =>
      platform.visits.flatMap(
        visit => running.get(visit.pattern)?.map(listed => ({ ...visit, listed })) ?? [],
      ),
    ).filter(way => way.route.id === route.id);
    const here = ways.filter(way => way.stop === platform.stop);
    return here.length > 0 ? here : ways;
  };
}

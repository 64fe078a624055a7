import { lastOf } from '../collections';
import type { Instant } from '../time/units';
import { feedOf, gtfsIdOf, qualifiedId } from '../timetable/ids';
import { tripNumbersOf } from '../timetable/runs';
import type { Route, Station } from '../timetable/types';
import type { FeedContext } from './FeedContext';
import { LIVE_SECONDS, LOOK_BACK_SECONDS } from './liveWindow';
import { timeOf, type StopUpdate, type TripUpdate } from './tripUpdate';
import type { LiveCall } from './types';
import { findWay, sharedDirection, type Visit } from './visits';

/** A train's call that no run of the timetable accounts for. */
export interface ExtraCall {
  /** Null where the feed names none. */
  route: Route | null;
  update: TripUpdate;
  stopUpdate: StopUpdate;
}

/** Such a call is shown from its own times, headed for the train's last stop. */
export async function describeExtraCall(
  context: FeedContext,
  { route: namedRoute, update, stopUpdate }: ExtraCall,
  { station, visits }: { station: Station; visits: readonly Visit[] },
  madeAt: Instant,
): Promise<LiveCall | null> {
  const { source, timetable, stations } = context;
  const time = timeOf(stopUpdate);
  if (stopUpdate.relationship !== 'scheduled' || !time || time < madeAt - LOOK_BACK_SECONDS) {
    return null;
  }
  const route = namedRoute ?? (await routeOfTrip(context, visits, update.trip.tripId));
  if (!route) {
    return null;
  }

  const feed = feedOf(route.id);
  const stopId = qualifiedId(feed, stopUpdate.stopId);
  const made = update.stopUpdates().filter(({ relationship }) => relationship !== 'skipped');
  const lastStopId = qualifiedId(feed, lastOf(made).stopId);
  const [destination] = await stations.find([lastStopId]);

  const ownVisits = visits.filter(visit => visit.route.id === route.id && visit.stop.id === stopId);
  const onwardIds = made.slice(made.indexOf(stopUpdate) + 1).map(onward => onward.stopId);
  const direction =
    sharedDirection(ownVisits) ??
    (await findWay(timetable, ownVisits, ({ id }) => onwardIds.includes(gtfsIdOf(id))))?.visit
      .pattern.direction;

  return {
    stopId,
    route,
    tripId: ownTripId(feed, update),
    runCall: null,
    status: 'live',
    arrivalAt: stopUpdate.arrival?.time ?? time,
    departureAt: onwardIds.length > 0 ? time : null,
    direction: direction ?? null,
    headsign: destination?.name ?? (route.longName || route.shortName),
    platform: platformOf(station, stopUpdate),
    liveUntil: madeAt + LIVE_SECONDS,
    replacesTimetable: source.listsEveryTrain ?? false,
  };
}

/** A package has no index of trip ids, so this looks among the trips that call at the station. */
async function routeOfTrip(
  { timetable, pacer }: FeedContext,
  visits: readonly Visit[],
  tripId: string,
): Promise<Route | null> {
  for (const { pattern, route } of visits) {
    const names = await timetable.tripNames(tripNumbersOf(pattern));
    if (names.some(({ id }) => gtfsIdOf(id) === tripId)) {
      return route;
    }
    await pacer.breathe();
  }
  return null;
}

/** An id for a train that has none in the timetable. */
export function ownTripId(feed: string, { copy, trip, entityId }: TripUpdate): string {
  // Every run of a headway trip has the same trip id.
  const tripId = trip.relationship === 'unscheduled' ? '' : trip.tripId;
  return qualifiedId(feed, copy?.tripId || tripId || entityId);
}

export function platformOf({ stops }: Station, update: StopUpdate): string | null {
  const stopId = update.assignedStopId || update.stopId;
  return stops.find(({ id }) => gtfsIdOf(id) === stopId)?.platform ?? null;
}

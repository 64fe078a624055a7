import { uniq } from 'es-toolkit/array';
import { lastOf } from '../collections';
import type { Instant } from '../time/units';
import { feedOf, gtfsIdOf, qualifiedId } from '../timetable/ids';
import { tripNumbersOf } from '../timetable/runs';
import type { Route, Station } from '../timetable/types';
import { canBoard, findWay, sharedDirection, type Visit } from '../timetable/visits';
import type { FeedContext } from './FeedContext';
import { LIVE_SECONDS, LOOK_BACK_SECONDS } from './liveWindow';
import { timeOf, type StopUpdate, type TripUpdate } from './tripUpdate';
import type { LiveCall } from './types';

/** A train's call that no run of the timetable accounts for. */
export interface ExtraCall {
  /** Null where the feed names none. */
  route: Route | null;
  update: TripUpdate;
  stopUpdate: StopUpdate;
}

/** Where a train goes from a stop, as far as that is known. */
interface Heading {
  goesOn: boolean;
  direction: number | null;
  destination: string | null;
}

/** Such a call is shown from its own times. */
export async function describeExtraCall(
  context: FeedContext,
  extra: ExtraCall,
  { station, visits }: { station: Station; visits: readonly Visit[] },
  madeAt: Instant,
): Promise<LiveCall | null> {
  const { update, stopUpdate } = extra;
  const time = timeOf(stopUpdate);
  if (stopUpdate.relationship !== 'scheduled' || !time || time < madeAt - LOOK_BACK_SECONDS) {
    return null;
  }
  const route = extra.route ?? (await routeOfTrip(context, visits, update.trip.tripId));
  if (!route) {
    return null;
  }

  const feed = feedOf(route.id);
  const stopId = qualifiedId(feed, stopUpdate.stopId);
  const ownVisits = visits.filter(visit => visit.route.id === route.id && visit.stop.id === stopId);
  const heading =
    (await headingOfLine(context, extra, ownVisits)) ??
    (await listedHeading(context, extra, ownVisits, feed));

  return {
    stopId,
    route,
    tripId: ownTripId(feed, update),
    runCall: null,
    status: 'live',
    arrivalAt: stopUpdate.arrival?.time ?? time,
    departureAt: heading.goesOn ? time : null,
    direction: heading.direction,
    headsign: heading.destination ?? (route.longName || route.shortName),
    platform: platformOf(station, stopUpdate),
    liveUntil: madeAt + LIVE_SECONDS,
    replacesTimetable: context.source.listsEveryTrain ?? false,
  };
}

/** Some feeds list only a train's next stop. If its line never ends there, the train goes on too. */
async function headingOfLine(
  { source, timetable }: FeedContext,
  { update, stopUpdate }: ExtraCall,
  visits: readonly Visit[],
): Promise<Heading | null> {
  if (source.listsEveryTrain || update.stopUpdates().length > 1 || !stopUpdate.departure) {
    return null;
  }
  const { direction } = update.trip;
  const sameWay = visits.filter(({ pattern }) => pattern.direction === direction);
  const ways = sameWay.length > 0 ? sameWay : visits;
  if (ways.length === 0 || !ways.every(canBoard)) {
    return null;
  }
  const ends = await timetable.namedStops(ways.map(({ pattern }) => lastOf(pattern.stops)));
  const [end = null, ...otherEnds] = uniq(ends.map(({ name }) => name));
  return {
    goesOn: true,
    direction: sharedDirection(ways),
    destination: otherEnds.length === 0 ? end : null,
  };
}

/** The train ends at the last stop that it lists. */
async function listedHeading(
  { timetable, stations }: FeedContext,
  { update, stopUpdate }: ExtraCall,
  visits: readonly Visit[],
  feed: string,
): Promise<Heading> {
  const made = update.stopUpdates().filter(({ relationship }) => relationship !== 'skipped');
  const [end] = await stations.find([qualifiedId(feed, lastOf(made).stopId)]);
  const onwardIds = made.slice(made.indexOf(stopUpdate) + 1).map(onward => onward.stopId);
  const direction =
    sharedDirection(visits) ??
    (await findWay(timetable, visits, ({ id }) => onwardIds.includes(gtfsIdOf(id))))?.visit.pattern
      .direction;
  return {
    goesOn: onwardIds.length > 0,
    direction: direction ?? null,
    destination: end?.name ?? null,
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
    await pacer.yieldIfDue();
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

import { dropRightWhile, last } from 'es-toolkit/array';
import type { LiveSource } from '../region/liveSource';
import { DAY, MINUTE, type Day, type Instant } from '../time/units';
import { localDay, serviceDayStart, type TimeZone } from '../time/zone';
import { feedOf, qualifiedId } from '../timetable/ids';
import type { Route } from '../timetable/types';

// GTFS-Realtime's messages. Ids are the feed's own, and empty where it gives none.

export interface TripDescriptor {
  tripId: string;
  routeId: string;
  direction: number | null;
  startDay: Day | null;
  /** Seconds into the service day. */
  startSeconds: number | null;
  relationship:
    | 'scheduled'
    | 'added'
    | 'unscheduled'
    | 'canceled'
    | 'replacement'
    | 'duplicated'
    | 'deleted'
    | 'new';
}

export interface StopEvent {
  time: Instant | null;
  delay: number | null;
}

export interface StopUpdate {
  stopId: string;
  sequence: number | null;
  arrival: StopEvent | null;
  departure: StopEvent | null;
  relationship: 'scheduled' | 'skipped' | 'noData';
  assignedStopId: string;
  /** From the extension of New York's railroads. */
  track: string;
}

export interface TripUpdate {
  entityId: string;
  trip: TripDescriptor;
  /** What a duplicated trip is called, and when it starts. */
  copy: Pick<TripDescriptor, 'tripId' | 'startDay' | 'startSeconds'> | null;
  measuredAt: Instant | null;
  delay: number | null;
  /** Decoded on first use, since most of a feed's trips are nowhere near the rider. */
  stopUpdates: () => StopUpdate[];
}

/** When a file was made, and the zone that its dates and times of day are in. */
export interface FeedTime {
  zone: TimeZone;
  madeAt: Instant;
}

/** Generous, because some operators stamp a trip only when its prediction changes. */
const STALE_TRIP_SECONDS = 30 * MINUTE;

export function isStale({ measuredAt }: TripUpdate, madeAt: Instant): boolean {
  return measuredAt !== null && measuredAt < madeAt - STALE_TRIP_SECONDS;
}

/** Any other update may list only a train's next few stops. */
export function listsWholeTrip({ trip }: TripUpdate, source: LiveSource): boolean {
  return (
    source.listsEveryTrain === true ||
    trip.relationship === 'replacement' ||
    trip.relationship === 'new'
  );
}

export function lastStopMade(update: TripUpdate): StopUpdate | null {
  return (
    last(dropRightWhile(update.stopUpdates(), stop => stop.relationship === 'skipped')) ?? null
  );
}

/** With no date, a start is on the day that puts it nearest to the feed's own time. */
export function startOf(
  { startDay, startSeconds }: Pick<TripDescriptor, 'startDay' | 'startSeconds'>,
  { zone, madeAt }: FeedTime,
): Instant | null {
  if (startSeconds === null) {
    return null;
  }
  const day = startDay ?? localDay(zone, madeAt - startSeconds + DAY / 2);
  return serviceDayStart(zone, day) + startSeconds;
}

/** An id for a train that has none in the timetable. */
export function ownTripId({ copy, trip, entityId }: TripUpdate, route: Route): string {
  // Every run of a headway trip has the same trip id.
  const tripId = trip.relationship === 'unscheduled' ? '' : trip.tripId;
  return qualifiedId(feedOf(route.id), copy?.tripId || tripId || entityId);
}

export function isRemoved({ trip }: TripUpdate): boolean {
  return trip.relationship === 'canceled' || trip.relationship === 'deleted';
}

/** The departure's time, or else the arrival's. */
export function timeOf({ departure, arrival }: StopUpdate): Instant | null {
  return departure?.time ?? arrival?.time ?? null;
}

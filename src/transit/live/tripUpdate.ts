import type { Day, Instant } from '../time/units';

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

export function isRemoved({ trip }: TripUpdate): boolean {
  return trip.relationship === 'canceled' || trip.relationship === 'deleted';
}

/** The departure's time, or else the arrival's. */
export function timeOf({ departure, arrival }: StopUpdate): Instant | null {
  return departure?.time ?? arrival?.time ?? null;
}

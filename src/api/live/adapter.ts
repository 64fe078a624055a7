import type { Cancellation } from '../../transit/live/cancellations';
import type { FeedContext } from '../../transit/live/FeedContext';
import type { LiveCall, StationVisits } from '../../transit/live/types';
import type { Instant } from '../../transit/time/units';
import type { Visit } from '../../transit/timetable/visits';

/** One answer from an operator about departures. */
export interface DepartureSnapshot {
  madeAt: Instant;
  isEmpty: boolean;
  callsAt(stations: readonly StationVisits[]): Promise<LiveCall[]>;
  /** Only a file that comes whole can list them all. */
  cancellations?(): Promise<Cancellation[]>;
}

/** Rejects when the body is garbled. */
export type Reader<T> = (body: Uint8Array, context: FeedContext, fetchedAt: Instant) => Promise<T>;

export interface DepartureAdapter {
  /** For a service that is asked stop by stop: what follows the source's address. */
  pathFor?: (visit: Visit, context: FeedContext) => string;
  read: Reader<DepartureSnapshot>;
}

/** A clock that runs ahead of the phone's must not keep predictions live for longer. */
export function madeAtOf(stated: Instant | null | undefined, fetchedAt: Instant): Instant {
  return Math.min(stated ?? fetchedAt, fetchedAt);
}

import type { FeedContext } from '../../transit/live/FeedContext';
import type { LiveCall } from '../../transit/live/types';
import type { Instant } from '../../transit/time/units';
import type { Station } from '../../transit/timetable/types';
import type { Visit } from '../../transit/timetable/visits';

/** One answer from an operator about departures. */
export interface DepartureSnapshot {
  madeAt: Instant;
  isEmpty: boolean;
  /** `visits` are those of the station's that this answer speaks for. */
  callsAt(station: Station, visits: readonly Visit[]): Promise<LiveCall[]>;
}

/** Rejects when the body is garbled. */
export type Reader<T> = (body: Uint8Array, context: FeedContext, fetchedAt: Instant) => Promise<T>;

export interface DepartureAdapter {
  /** For a service that is asked stop by stop: what follows the source's address. */
  pathFor?: (visit: Visit, lineCode: string) => string;
  read: Reader<DepartureSnapshot>;
}

/** A clock that runs ahead of the phone's must not keep predictions live for longer. */
export function madeAtOf(stated: Instant | null | undefined, fetchedAt: Instant): Instant {
  return Math.min(stated ?? fetchedAt, fetchedAt);
}

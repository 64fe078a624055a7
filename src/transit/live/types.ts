import type { RunCall } from '../departures/types';
import type { Instant } from '../time/units';
import type { Route } from '../timetable/types';

/** What an operator says about one vehicle at one stop. */
export interface LiveCall {
  stopId: string;
  route: Route;
  /** The timetable's id for a matched run; otherwise one that this vehicle keeps at every stop. */
  tripId: string;
  /** Null for a train that the timetable lacks. */
  runCall: RunCall | null;
  /**
   * `canceled` covers a skipped call too. A `deleted` trip does not run either, but riders must never
   * be told that it is canceled. `passed` is a call that the vehicle has already left.
   */
  status: 'live' | 'canceled' | 'deleted' | 'passed';
  arrivalAt: Instant | null;
  /** Null where nobody can board, as at the last stop. */
  departureAt: Instant | null;
  direction: number | null;
  headsign: string;
  platform: string | null;
  /** When the prediction stops being live. A cancellation stays in force after it. */
  liveUntil: Instant;
  /** The feed lists every coming train, so the line's timetable rows up to this one are void. */
  replacesTimetable: boolean;
}

export interface ServiceAlert {
  id: string;
  regionId: string;
  routeIds: string[];
  stopIds: string[];
  /** Plain text, never markup. */
  header: string;
  body: string;
  severity: 'info' | 'warning' | 'severe';
  activeFrom: Instant;
  activeTo: Instant | null;
  fetchedAt: Instant;
}

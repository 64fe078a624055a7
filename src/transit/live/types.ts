import type { RunCall } from '../departures/types';
import type { Instant } from '../time/units';
import type { RunId } from '../timetable/runId';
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
   * - `passed`: the vehicle has already left this stop.
   * - `skipped`: it runs, but does not call here.
   * - `canceled`: the whole run is off.
   * - `deleted`: the same, but GTFS-Realtime forbids telling riders that it is canceled.
   */
  status: 'live' | 'passed' | 'skipped' | 'canceled' | 'deleted';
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

/** A run of the timetable that will not run at all. */
export interface CanceledRun {
  routeId: string;
  runId: RunId;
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

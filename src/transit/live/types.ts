import type { RunCall } from '../departures/types';
import type { Instant } from '../time/units';
import type { RunId } from '../timetable/runId';
import type { Route, Station } from '../timetable/types';
import type { Visit } from '../timetable/visits';

/** What an operator says about one vehicle at one stop. */
export interface LiveCall {
  stopId: string;
  route: Route;
  /** The timetable's id for a matched run; otherwise one that this vehicle keeps at every stop. */
  tripId: string;
  /** For a matched run, the `tripId` that the train has at any stop where it is not matched. */
  liveTripId?: string;
  /** Null for a train that the timetable lacks. */
  runCall: RunCall | null;
  /**
   * - `passed`: the vehicle has already left this stop.
   * - `skipped`: it runs, but does not call here.
   * - `canceled`: the whole run is off.
   * - `deleted`: the same, but GTFS-Realtime forbids telling riders that it is canceled.
   * - `unlisted`: a feed that lists every train has none for this run. One may come under another name.
   */
  status: 'live' | 'passed' | 'skipped' | 'canceled' | 'deleted' | 'unlisted';
  arrivalAt: Instant | null;
  /** Null where nobody can board, as at the last stop. */
  departureAt: Instant | null;
  direction: number | null;
  headsign: string;
  platform: string | null;
  /** When a `live` or `unlisted` call lapses. The others stay in force. */
  liveUntil: Instant;
}

/** A station, and those of the timetable's visits to it that a feed speaks for. */
export interface StationVisits {
  station: Station;
  visits: readonly Visit[];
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
  /** Its operator gave no start, so `activeFrom` is when it was first seen. */
  hasNoStart?: boolean;
  activeTo: Instant | null;
  fetchedAt: Instant;
}

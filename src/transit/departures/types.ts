import type { Instant } from '../time/units';
import type { Run } from '../timetable/runs';
import type { Route, Station, Stop } from '../timetable/types';
import type { Visit } from '../timetable/visits';

/** A run of the timetable at one of its calls. */
export interface RunCall {
  run: Run;
  call: number;
}

export interface Departure {
  stop: Stop;
  route: Route;
  direction: number | null;
  headsign: string;
  platform: string | null;
  /** For a train that the timetable lacks, this is its live time. */
  scheduledAt: Instant;
  estimatedAt: Instant | null;
  /** Null for a train that the timetable lacks. */
  runCall: RunCall | null;
  /** The trip's id, where live data named it. */
  liveTripId: string | null;
}

/** One line's departures in one direction, soonest first. */
export interface LineBoard {
  key: string;
  route: Route;
  departures: Departure[];
}

/** All that the package says about departures from a station, on any date. */
export interface StationSchedule {
  station: Station;
  boardings: Visit[];
}

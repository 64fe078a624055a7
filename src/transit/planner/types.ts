import type { Point, Position } from '../geo';
import type { Mode } from '../modes';
import type { Instant } from '../time/units';
import type { RunId } from '../timetable/runId';
import type { Place, Route, NamedStop } from '../timetable/types';

/** Where a trip starts or ends. */
export interface TripEnd extends Place {
  /** For a station: where its stops are. Walks are measured from the nearest. */
  stops?: Position[];
}

export interface PlanRequest {
  origin: TripEnd;
  destination: TripEnd;
  mode: 'departAt' | 'arriveBy';
  time: Instant;
  modes: readonly Mode[];
  walkSpeedMps: number;
  /** Arrive by offers no trip that leaves before this. */
  notBefore?: Instant;
  /** Depart at boards nothing before this, for a rider who starts with a change. */
  boardFrom?: Instant;
  windowMinutes?: number;
  /** Skips the search for the other two options. */
  fastestOnly?: boolean;
  /** Runs that are canceled, or cannot be caught. */
  avoid?: AvoidedRun[];
}

export interface AvoidedRun {
  /** Spares the planner reading the ids of every other line. */
  routeId: string;
  runId: RunId;
}

export const TRIP_LABELS = ['fastest', 'fewestChanges', 'leastWalking'] as const;
export type TripLabel = (typeof TRIP_LABELS)[number];

export interface Itinerary {
  id: string;
  labels: TripLabel[];
  departAt: Instant;
  arriveAt: Instant;
  changes: number;
  walkSeconds: number;
  legs: Leg[];
}

export type Leg = WalkLeg | RideLeg;

export interface WalkLeg {
  kind: 'walk';
  from: Place;
  to: Place;
  depart: Instant;
  arrive: Instant;
  /** As walked, which is further than the straight line. */
  metres: number;
  /** The main streets along it, in order. */
  streets: string[];
  shapeSlice: Point[];
}

export interface RideLeg {
  kind: 'ride';
  route: Route;
  tripId: string;
  runId: RunId;
  /** The vehicle of the leg before goes on as this trip, so the two legs are one ride. */
  staysAboard: boolean;
  headsign: string;
  from: NamedStop;
  to: NamedStop;
  depart: Instant;
  arrive: Instant;
  /** The least time that the change onto this ride needs. Zero for the first ride. */
  changeSeconds: number;
  /** The vehicle waits for the one before it. */
  isTimedChange?: boolean;
  /** On the first leg of a ride, unless version 1.0.0 planned it. */
  frequency?: Frequency;
  intermediateStops: (NamedStop & { arrive: Instant })[];
  shapeSlice: Point[];
}

/** How else a ride can be made. */
export interface Frequency {
  /** Other lines that link the same two stops in time. */
  otherRoutes: Route[];
  /** When the next few runs of any of its lines leave, within a day. */
  nextDepartures: Instant[];
}

export type NoRouteCause =
  | 'outsideTimetable'
  | 'operatorOutsideTimetable'
  | 'noStopNearOrigin'
  | 'noStopNearDestination'
  | 'modesSwitchedOff'
  | 'tooLateToLeave';

export type PlanOutcome =
  | { kind: 'trips'; itineraries: Itinerary[] }
  | { kind: 'alreadyThere' }
  | { kind: 'noRoute'; cause: NoRouteCause | null };

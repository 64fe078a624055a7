import type { Bounds, Point, Position } from '../geo';
import type { LineKind, Mode } from '../modes';
import type { LiveSource } from '../region/liveSource';
import type { Region } from '../region/region';
import type { Day, Instant } from '../time/units';
import type { TimeZone } from '../time/zone';

/** Whole numbers from zero up, in the narrowest array that holds them. */
export type Column = Uint8Array | Uint16Array | Uint32Array;

export interface TimetableInfo {
  region: Region;
  zone: TimeZone;
  firstDay: Day;
  lastDay: Day;
  feeds: FeedInfo[];
  calendar: Calendar;
  modes: Mode[];
  bounds: Bounds;
  liveSources: LiveSource[];
  /** Format 1 has none. */
  sparePlatforms?: SparePlatforms;
  patternCount: number;
}

/**
 * Platforms that no trip uses, but that live data can move a train to: by the id of a parent station,
 * each one's stop id and platform code.
 */
export type SparePlatforms = Record<string, Record<string, string>>;

export interface FeedInfo {
  name: string;
  operator: string;
  /** The ends of the operator's own timetable, each of which may be before or after the package's. */
  firstDay: Day;
  lastDay: Day;
}

export interface Calendar {
  /** Earlier than the package's first day, for runs that are still under way when it begins. */
  firstDay: Day;
  /** When each service day starts, from `firstDay` on. */
  dayStarts: Instant[];
  /** For each service, one character a day: `1` where it runs. */
  services: string[];
}

/** A line. One whose trips are partly replacement buses appears once for each kind. */
export interface Route extends LineKind {
  /** `<feed name>:<route_id>` */
  id: string;
  /** The feed's own `agency_id` and `route_type`, which alerts can select lines by. */
  agencyId: string;
  routeType: number;
  shortName: string;
  longName: string;
  color: string | null;
}

export interface Stop extends Position {
  index: number;
  /** `<feed name>:<stop_id>` */
  id: string;
  name: string;
  platform: string | null;
  parentStationId: string | null;
  /** Indexes of the patterns that call here. */
  patterns: number[];
}

/** A stop as a ride lists it, under the name of its station. */
export interface NamedStop extends Pick<Stop, 'id' | 'name' | 'lat' | 'lon' | 'platform'> {
  otherName: string | null;
}

/** The stops that riders think of as one place. */
export interface Station extends Position {
  index: number;
  name: string;
  /** The name in other languages, English first. */
  otherNames: string[];
  /** Indexes of the routes that call here, rail first. */
  routes: number[];
  stops: Stop[];
}

/** A named spot that is not a station, such as a museum. */
export interface Place extends Position {
  name: string;
}

/**
 * Trips of one line that make the same calls and never overtake each other.
 * A call is a position in `stops`; a trip is a position in `tripStarts`.
 */
export interface Pattern {
  index: number;
  route: number;
  /** The feed's `direction_id`, corrected by the builder. Null only in format 1. */
  direction: number | null;
  variants: TripVariant[];
  /** The number of this pattern's first trip among all trips of the package. */
  firstTripNumber: number;
  /** From the first call to the last, on the slowest trip. */
  longestSeconds: number;

  stops: Column;
  /** 1 where riders may get on or off. Nobody boards at the last call or alights at the first. */
  canBoard: Column;
  canAlight: Column;
  /** The calls where getting on must be booked ahead. */
  bookedCalls: number[];

  /** Seconds after a trip's start, at `profile * stops.length + call`. */
  arrivals: Column;
  departures: Column;

  /** Seconds into the service day, rising. */
  tripStarts: Column;
  tripProfiles: Column;
  tripServices: Column;
  tripVariants: Column;

  /** The trips that riders can stay aboard for. */
  joins: [trip: number, nextPattern: number, nextTrip: number][];
}

/** What can differ between a pattern's trips, apart from times. */
export interface TripVariant {
  /** What the vehicle shows, from each listed call on. The first entry is for call 0. */
  headsigns: [call: number, headsign: string][];
  shape: number;
}

/** A trip's path and sequence numbers, which boards and searches do not need. */
export interface Shape {
  /** The feed's `stop_sequence` for each call. */
  sequences: number[];
  points: Point[];
  /** For each call, its index in `points`. */
  callPoints: number[];
}

export interface TripName {
  /** `<feed name>:<trip_id>`. Every run of a frequency trip has the same one. */
  id: string;
  /** Usually a train number; empty where the feed has none. */
  shortName: string;
}

/** For each stop, every stop that a walk reaches, itself included. */
export interface Footpaths {
  /** A stop's footpaths lie from `offsets[stop]` up to `offsets[stop + 1]`. */
  offsets: Column;
  targets: Column;
  /** In the steps of `toFootpathLength`. */
  lengths: Column;
}

/** The stops gathered into square cells, with the shortest footpath between each two. */
export interface Grid {
  cellOfStop: Column;
  footpaths: Footpaths;
}

/** The feed's own word on changing from one stop to another. */
export interface TransferRule {
  from: number;
  to: number;
  /** In place of the usual two minutes. Zero is a timed transfer, and null forbids the change. */
  minSeconds: number | null;
}

/** All that the planner holds in memory. */
export interface Network {
  /** By stop index, which runs from south to north. */
  stops: (Position & { station: number })[];
  patterns: Pattern[];
  footpaths: Footpaths;
  grid: Grid;
  transferRules: TransferRule[];
}

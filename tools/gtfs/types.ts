import type { Position } from '../../src/transit/geo';
import type { Day } from '../../src/transit/time/units';
import type { FeedInfo, Route, TripName, TripVariant } from '../../src/transit/timetable/types';

/** One GTFS feed, cleaned and cut to the dates of a build. */
export interface Feed extends FeedInfo {
  /** What messages call it. */
  label: string;
  timeZoneName: string;
  /** Also those that no trip calls at. */
  stops: FeedStop[];
  trips: FeedTrip[];
  transfers: FeedTransfer[];
}

export interface DayRange {
  first: Day;
  last: Day;
}

export interface FeedStop extends Position {
  id: string;
  name: string;
  otherNames: string[];
  /** The `stop_code`, which is on the stop's sign. */
  code: string | null;
  platform: string | null;
  /** False where the feed does not say. */
  isBusStop: boolean;
  parentId: string | null;
  /** Null also where the feed names a parent that it does not list. */
  parent: FeedStop | null;
}

/** Equal stop lists are one object, so they can be compared by identity. The same goes for times. */
export interface StopList {
  stops: FeedStop[];
  canBoard: boolean[];
  canAlight: boolean[];
  mustBook: boolean[];
}

/** Seconds after the first departure, for each call. */
export interface RunTimes {
  arrivals: number[];
  departures: number[];
}

export interface FeedTrip {
  name: TripName;
  route: Route;
  direction: number | null;
  days: readonly Day[];
  /** Seconds into the service day. A frequency trip becomes one of these for each start. */
  start: number;
  stopList: StopList;
  times: RunTimes;
  headsigns: TripVariant['headsigns'];
  sequences: number[];
  shape: Position[] | null;
  /** The ids of the trips that riders can stay aboard for, on days when both run. */
  goesOnAs: string[];
}

export interface FeedTransfer {
  /** Each a stop or a parent station. */
  fromId: string;
  toId: string;
  /** `link` only says that riders change here. With `timed`, the second vehicle waits. */
  rule: 'link' | 'timed' | 'forbidden' | { minSeconds: number };
}

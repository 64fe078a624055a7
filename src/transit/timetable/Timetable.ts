import type { Bounds, Position } from '../geo';
import type { Mode } from '../modes';
import type { Pacer } from '../Pacer';
import type {
  Shape,
  Network,
  Pattern,
  Route,
  Station,
  NamedStop,
  TimetableInfo,
  TripName,
} from './types';

/** A package's stops, lines and times. */
export interface Timetable {
  readonly info: TimetableInfo;
  /** By route index, in the order that screens list them. */
  readonly routes: readonly Route[];

  /** The stations that have a stop inside a box. */
  stationsWithin(bounds: Bounds): Promise<Station[]>;
  stationsByIndex(indexes: readonly number[]): Promise<Station[]>;
  /** The stations that hold any of these stops or parent stations. Unknown ids are passed over. */
  stationsByStopId(stopIds: readonly string[]): Promise<Station[]>;
  /** The nearest station where a mode can be boarded, at any distance. */
  nearestStation(position: Position, mode: Mode | 'all'): Promise<Station | null>;
  /** The indexes of the patterns of some routes, given by index. */
  patternsOfRoutes(routes: readonly number[]): Promise<number[]>;

  /** These answer in the order asked. */
  namedStops(indexes: readonly number[]): Promise<NamedStop[]>;
  patterns(indexes: readonly number[]): Promise<Pattern[]>;
  shapes(indexes: readonly number[]): Promise<Shape[]>;
  tripNames(tripNumbers: readonly number[]): Promise<TripName[]>;

  /** Reads megabytes, a piece at a time. */
  readNetwork(pacer: Pacer): Promise<Network>;
}

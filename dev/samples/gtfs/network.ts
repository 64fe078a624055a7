import { lastOf } from '../../../src/transit/collections';
import type { Position } from '../../../src/transit/geo';
import type { Mode } from '../../../src/transit/modes';

export interface Station extends Position {
  name: string;
  /** Buses stop inside the station, instead of at the kerb outside it. */
  hasBusBays?: boolean;
}

/** Runs at a steady interval, which leave both ends at the same times. */
export interface Service<StationId extends string = string> {
  days: 'weekday' | 'weekend' | 'daily';
  /** `HH:MM` of the service day, so it can pass 24:00. */
  from: string;
  /** No run starts at this time or after it. */
  until: string;
  everyMinutes: number;
  /** For a short run or an express: the only stations that it calls at. */
  calls?: StationId[];
  /** Follows the destination on the headsign, in brackets. */
  note?: string;
}

export interface Line<StationId extends string = string> {
  id: string;
  shortName: string;
  longName: string;
  mode: Mode;
  /** Six hex digits, as GTFS has them. */
  color: string;
  /** In the order of direction 0. A line that ends where it starts is a one-way loop. */
  stations: StationId[];
  services: Service<StationId>[];
  /** Written to frequencies.txt, instead of as one trip for each run. */
  usesFrequencies?: boolean;
  /** The platform of direction 0. Direction 1 has the next. */
  firstPlatform?: number;
  firstTrainNumber?: number;
}

/** The least time that a change takes inside a large station. */
export interface SlowChange<StationId extends string = string> {
  stationId: StationId;
  minutes: number;
}

export interface Network<StationId extends string = string> {
  operator: string;
  timeZone: string;
  stations: Record<StationId, Station>;
  lines: Line<NoInfer<StationId>>[];
  slowChanges?: SlowChange<NoInfer<StationId>>[];
}

export interface Call {
  stationId: string;
  station: Station;
}

/** One direction of a line. */
export interface Course {
  id: string;
  line: Line;
  direction: number;
  calls: Call[];
}

/** A row of a GTFS table. Every row of one table has the same columns. */
export type Row = Record<string, string | number>;

export function coursesOf<Id extends string>({ lines, stations }: Network<Id>): Course[] {
  return lines.flatMap(line => {
    const outward = line.stations.map(stationId => ({ stationId, station: stations[stationId] }));
    const directions = isLoop(line) ? [outward] : [outward, [...outward].reverse()];
    return directions.map((calls, direction) => ({
      id: `${line.id}-${direction}`,
      line,
      direction,
      calls,
    }));
  });
}

export function isLoop({ stations }: Line): boolean {
  return stations[0] === lastOf(stations);
}

export function runsOnRoads({ mode }: Line): boolean {
  return mode === 'bus' || mode === 'tram';
}

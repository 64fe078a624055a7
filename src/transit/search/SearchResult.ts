import type { TripEnd } from '../planner/types';
import { placeOf } from '../timetable/stations';
import type { Place, Station } from '../timetable/types';
import type { ResultKind } from './kinds';

export interface SearchResult extends Place {
  kind: ResultKind;
  station?: Station;
  /** The name that was typed, or a station's English one, where `name` is another. */
  otherName?: string;
  /** Its neighbourhood or town. */
  area?: string;
  /** The typed words that it does not answer to. */
  ignored?: string[];
  /** The typed house number, where the map lacks it. The result is the nearest one, or the street. */
  missingNumber?: string;
}

export interface ScoredResult {
  result: SearchResult;
  score: number;
}

export function resultFor(station: Station): SearchResult {
  return { ...placeOf(station), kind: 'station', station, otherName: station.otherNames[0] };
}

export function tripEndAt({ name, lat, lon, station }: SearchResult): TripEnd {
  return { name, lat, lon, stops: station?.stops.map(stop => ({ lat: stop.lat, lon: stop.lon })) };
}

import type { Position } from '../../../src/transit/geo';
import { shifted } from '../gtfs/positions';

const CITY_CENTRE: Position = { lat: 39.5, lon: -8.2 };

/** Alderport is laid out in metres east and north of its centre. */
export function at(east: number, north: number): Position {
  return shifted(CITY_CENTRE, east, north);
}

/** A street corner downtown, by the Guildhall. */
export const SAMPLE_POSITION = at(120, -130);

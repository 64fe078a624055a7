import { longitudeScale, METRES_PER_DEGREE, type Position } from '../../../src/transit/geo';

/** The position that lies so many metres east and north of another. */
export function shifted({ lat, lon }: Position, east: number, north: number): Position {
  return rounded({
    lat: lat + north / METRES_PER_DEGREE,
    lon: lon + east / (METRES_PER_DEGREE * longitudeScale(lat)),
  });
}

/** To the six decimals that a package keeps. */
export function rounded({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

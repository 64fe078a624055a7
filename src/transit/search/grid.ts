import { boundsOf, type Position } from '../geo';
import { toColumn } from '../timetable/columns';
import type { Column } from '../timetable/types';

/** Search keeps positions as whole steps of about 5 m, so a region's fit in 16 bits. */
export const STEPS_PER_DEGREE = 20_000;

export interface GridPoint {
  north: number;
  east: number;
}

/** A list of positions, each as its steps from the origin. */
export interface GridColumns {
  origin: GridPoint;
  norths: Column;
  easts: Column;
}

export function toGrid({ lat, lon }: Position): GridPoint {
  return { north: Math.round(lat * STEPS_PER_DEGREE), east: Math.round(lon * STEPS_PER_DEGREE) };
}

export function gridColumns(positions: readonly Position[]): GridColumns {
  const { south, west } = boundsOf(positions);
  const origin = toGrid({ lat: south, lon: west });
  const points = positions.map(toGrid);
  return {
    origin,
    norths: toColumn(points.map(({ north }) => north - origin.north)),
    easts: toColumn(points.map(({ east }) => east - origin.east)),
  };
}

export function positionAt({ origin, norths, easts }: GridColumns, index: number): Position {
  return {
    lat: (origin.north + norths[index]!) / STEPS_PER_DEGREE,
    lon: (origin.east + easts[index]!) / STEPS_PER_DEGREE,
  };
}

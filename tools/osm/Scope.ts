import {
  boundsAround,
  boundsOf,
  overlaps,
  widened,
  type Bounds,
  type Position,
} from '../../src/transit/geo';
import { MAX_WALK_METRES } from '../../src/transit/walking/rule';
import type { Tags } from './types';

/** A map of a trip from one edge of the region to the other shows some land beyond both. */
const MARGIN_METRES = 5000;
const CELLS_PER_DEGREE = 400;

/** What a map of the whole region shows, and the areas that say where an address is. */
const LARGE_FEATURES = Object.entries({
  natural: /^(coastline|water|bay|strait|wood|beach|wetland)$/,
  waterway: /^(river|riverbank|canal|dock)$/,
  leisure: /^(park|nature_reserve|golf_course)$/,
  landuse: /^(forest|reservoir|basin|cemetery|recreation_ground)$/,
  highway: /^(motorway|trunk|primary|secondary)$/,
  aeroway: /^aerodrome$/,
  boundary: /^(administrative|national_park)$/,
  place: /./,
});

/** Says which parts of an extract matter to a region. */
export class Scope {
  readonly bounds: Bounds;
  private readonly cellsInRange = new Set<number>();

  constructor(stops: readonly Position[]) {
    this.bounds = widened(boundsOf(stops), MARGIN_METRES);
    for (const stop of stops) {
      const { south, west, north, east } = boundsAround(stop, MAX_WALK_METRES);
      for (let row = gridLine(south); row <= gridLine(north); row++) {
        for (let column = gridLine(west); column <= gridLine(east); column++) {
          this.cellsInRange.add(cellAt(row, column));
        }
      }
    }
  }

  isInWalkingRange({ lat, lon }: Position): boolean {
    return this.cellsInRange.has(cellAt(gridLine(lat), gridLine(lon)));
  }

  includes(tags: Tags, outline: readonly Position[]): boolean {
    return (
      Object.keys(tags).length > 0 &&
      (outline.some(position => this.isInWalkingRange(position)) ||
        (isLarge(tags) && overlaps(boundsOf(outline), this.bounds)))
    );
  }
}

function isLarge(tags: Tags): boolean {
  return LARGE_FEATURES.some(([key, values]) => values.test(tags[key] ?? ''));
}

function gridLine(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function cellAt(row: number, column: number): number {
  return row * 360 * CELLS_PER_DEGREE + column;
}

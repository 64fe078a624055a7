import { firstIndexWhere, itemAt, neighbours } from './collections';
import { boundsAround, boundsOf, metresBetween, toPosition } from './geo';
import type { Bounds, Point, Position } from './geo';

export const DEFAULT_WALK_SPEED_MPS = 1.3;
export const MIN_WALK_SPEED_MPS = 0.8;
export const MAX_WALK_SPEED_MPS = 2;

/** Streets make a walk this much longer than the straight line. */
const DETOUR_FACTOR = 1.25;
const MAX_WALKED_METRES = 1500;

/** How far one walk may reach in a straight line. */
export const WALK_RANGE_METRES = MAX_WALKED_METRES / DETOUR_FACTOR;

/** A line that no walk crosses, such as a river between two bridges. */
export type Barrier = Point[];

/** The one formula for boards and trips, from a straight-line distance. */
export function walkMinutes(metres: number, speedMps: number): number {
  return Math.ceil((metres * DETOUR_FACTOR) / speedMps / 60);
}

/** Straight-line metres to a position, or null where it is too far or behind a barrier. */
export type WalkMeasure = (to: Position) => number | null;

export interface StopInRange {
  stop: number;
  metres: number;
}

interface Segment {
  start: Position;
  end: Position;
  bounds: Bounds;
}

/** Says where people can walk in a region. */
export class Terrain {
  private readonly segments: Segment[];

  constructor(barriers: readonly Barrier[]) {
    this.segments = barriers
      .flatMap(barrier => neighbours(barrier.map(toPosition)))
      .map(([start, end]) => ({ start, end, bounds: boundsOf([start, end]) }));
  }

  walksFrom(from: Position): WalkMeasure {
    const reach = boundsAround(from, WALK_RANGE_METRES);
    const inReach = this.segments.filter(({ bounds }) => overlaps(bounds, reach));
    return to => {
      const metres = metresBetween(from, to);
      const isWalkable =
        metres <= WALK_RANGE_METRES && !inReach.some(segment => crosses(from, to, segment));
      return isWalkable ? metres : null;
    };
  }

  /** The stops that one walk reaches, out of a list that runs from south to north. */
  stopsInRange(from: Position, stops: readonly Position[]): StopInRange[] {
    const { south, west, north, east } = boundsAround(from, WALK_RANGE_METRES);
    const first = firstIndexWhere(stops.length, stop => itemAt(stops, stop).lat >= south);
    const end = firstIndexWhere(stops.length, stop => itemAt(stops, stop).lat > north);
    const measure = this.walksFrom(from);
    const found: StopInRange[] = [];
    stops.slice(first, end).forEach((position, offset) => {
      const metres = position.lon >= west && position.lon <= east ? measure(position) : null;
      if (metres !== null) {
        found.push({ stop: first + offset, metres });
      }
    });
    return found;
  }
}

function overlaps(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}

function crosses(from: Position, to: Position, { start, end }: Segment): boolean {
  return (
    turnsLeft(from, to, start) !== turnsLeft(from, to, end) &&
    turnsLeft(start, end, from) !== turnsLeft(start, end, to)
  );
}

function turnsLeft(a: Position, b: Position, c: Position): boolean {
  return (b.lon - a.lon) * (c.lat - a.lat) > (b.lat - a.lat) * (c.lon - a.lon);
}

import { minBy } from 'es-toolkit/array';
import { neighbours } from '../collections';
import {
  boundsOf,
  metresBetween,
  overlaps,
  toPoint,
  toPosition,
  widened,
  type Bounds,
  type Point,
  type Position,
} from '../geo';
import type { Ground, Walks } from './Ground';
import { MAX_WALK_METRES, ordinaryWalkMetres, WALK_RANGE_METRES } from './rule';

/** A line that no walk crosses, such as a river between two bridges. */
export type Barrier = Point[];

interface Segment {
  start: Position;
  end: Position;
  bounds: Bounds;
}

/** Ground with no streets, where every walk is ordinary unless a barrier is in its way. */
export function openGround(barriers: readonly Barrier[] = []): Ground {
  const segments = barriers
    .flatMap(barrier => neighbours(barrier.map(toPosition)))
    .map(([start, end]) => ({ start, end, bounds: boundsOf([start, end]) }));
  return { walksFrom: doors => Promise.resolve(walksAmong(segments, doors)) };
}

function walksAmong(segments: readonly Segment[], doors: readonly Position[]): Walks {
  const reach = widened(boundsOf(doors), WALK_RANGE_METRES);
  const inReach = segments.filter(({ bounds }) => overlaps(bounds, reach));
  const bestDoor = (end: Position): Position | undefined =>
    minBy(
      doors.filter(door => !inReach.some(segment => crosses(door, end, segment))),
      door => metresBetween(door, end),
    );

  return {
    doors,
    metresTo: end => {
      const door = bestDoor(end);
      const metres = door ? ordinaryWalkMetres(door, end) : Infinity;
      return metres <= MAX_WALK_METRES ? metres : null;
    },
    pathTo: end => ({ points: [bestDoor(end) ?? end, end].map(toPoint), streets: [] }),
  };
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

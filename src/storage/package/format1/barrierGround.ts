import { neighbours } from '../../../transit/collections';
import {
  boundsOf,
  crosses,
  overlaps,
  toPosition,
  widened,
  type Bounds,
  type Point,
  type Position,
  type Segment,
} from '../../../transit/geo';
import type { Ground, Walks } from '../../../transit/walking/Ground';
import { openWalks } from '../../../transit/walking/openGround';
import { WALK_RANGE_METRES } from '../../../transit/walking/rule';

/** A line that no walk crosses, such as a river between two bridges. */
export type Barrier = Point[];

/** Format 1 has no streets: every walk is ordinary, unless a barrier is in its way. */
export function barrierGround(barriers: readonly Barrier[]): Ground {
  const pieces = barriers
    .flatMap(barrier => neighbours(barrier.map(toPosition)))
    .map(segment => ({ segment, bounds: boundsOf(segment) }));
  return { hasStreets: false, walksFrom: doors => Promise.resolve(walksAmong(pieces, doors)) };
}

function walksAmong(
  pieces: readonly { segment: Segment; bounds: Bounds }[],
  doors: readonly Position[],
): Walks {
  const reach = widened(boundsOf(doors), WALK_RANGE_METRES);
  const inReach = pieces.filter(({ bounds }) => overlaps(bounds, reach));
  const clearWalks = (end: Position): Walks =>
    openWalks(doors.filter(door => !inReach.some(({ segment }) => crosses([door, end], segment))));
  const open = openWalks(doors);
  return inReach.length === 0 ? open : { ...open, metresTo: end => clearWalks(end).metresTo(end) };
}

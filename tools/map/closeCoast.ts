import { minBy, sortBy } from 'es-toolkit/array';
import type { BoundingBox } from 'lineclip';
import { itemAt, lastOf } from '../../src/transit/collections';
import type { Xy } from './plane';

/** Clockwise from the north-west. */
export function cornersOf([west, south, east, north]: BoundingBox): Xy[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function isOnEdge([west, south, east, north]: BoundingBox, [x, y]: Xy): boolean {
  return x === west || x === east || y === south || y === north;
}

/**
 * The outlines of the sea, from pieces of coast that each cross a box from edge to edge.
 * The sea is on a coastline's right, so from where one leaves, it goes on clockwise to the next.
 */
export function closeCoast(pieces: readonly Xy[][], box: BoundingBox): Xy[][] {
  const unused = new Set(pieces);
  const outlines = [];
  for (const first of unused) {
    const parts: Xy[][] = [];
    let piece = first;
    do {
      const exit = lastOf(piece);
      const turnTo = (point: Xy): number => clockwiseTurn(box, exit, point);
      const next = minBy([...unused], other => turnTo(itemAt(other, 0))) ?? first;
      const corners = cornersOf(box).filter(corner => turnTo(corner) < turnTo(itemAt(next, 0)));
      parts.push(piece, sortBy(corners, [turnTo]));
      unused.delete(next);
      piece = next;
    } while (piece !== first);
    outlines.push([...parts.flat(), itemAt(first, 0)]);
  }
  return outlines;
}

/** From one point to another, as seen from the middle of the box. */
function clockwiseTurn([west, south, east, north]: BoundingBox, from: Xy, to: Xy): number {
  const bearing = ([x, y]: Xy): number =>
    Math.atan2(x - (west + east) / 2, y - (south + north) / 2);
  return (bearing(to) - bearing(from) + 2 * Math.PI) % (2 * Math.PI);
}

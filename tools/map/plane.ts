import { itemAt, lastOf } from '../../src/transit/collections';

/** East, then north, as in GeoJSON. */
export type Xy = [x: number, y: number];

/** An outline and then its holes. Each ring ends with its first point. */
export type Polygon = Xy[][];

export function distance(a: Xy, b: Xy): number {
  const east = b[0] - a[0];
  const north = b[1] - a[1];
  return (east * east + north * north) ** 0.5;
}

export function between(from: Xy, to: Xy, share: number): Xy {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** Above zero for a point to the left of the line through two others, and below to the right. */
export function sideOf(from: Xy, to: Xy, point: Xy): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

export function isRing(line: readonly Xy[]): boolean {
  return line.length > 3 && distance(itemAt(line, 0), lastOf(line)) === 0;
}

/** Above zero for a ring that runs anticlockwise. */
export function signedArea(ring: readonly Xy[]): number {
  const first = itemAt(ring, 0);
  return ring.reduce(
    (area, point, at) => area + sideOf(first, point, ring[at + 1] ?? first) / 2,
    0,
  );
}

export function encloses(ring: readonly Xy[], point: Xy): boolean {
  let isInside = false;
  let from = lastOf(ring);
  for (const to of ring) {
    const goesNorth = to[1] > point[1];
    if (from[1] > point[1] !== goesNorth && sideOf(from, to, point) > 0 === goesNorth) {
      isInside = !isInside;
    }
    from = to;
  }
  return isInside;
}

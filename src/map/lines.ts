import { neighbours } from '../transit/collections';
import type { Spot } from '../transit/map/world';

export function distanceBetween(a: Spot, b: Spot): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Spots at even steps along a line, from its start. */
export function spotsAlong(line: readonly Spot[], step: number): Spot[] {
  const spots = [];
  let along = 0;
  for (const [from, to] of neighbours(line)) {
    const length = distanceBetween(from, to);
    for (; along < length; along += step) {
      const share = along / length;
      spots.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
    along -= length;
  }
  return spots;
}

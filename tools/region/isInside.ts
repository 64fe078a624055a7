import type { Bounds, Position } from '../../src/transit/geo';

export function isInside({ lat, lon }: Position, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

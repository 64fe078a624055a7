import { firstIndexWhere, itemAt } from '../collections';
import { boundsOf, widened, type Position } from '../geo';
import type { Walks } from './Ground';
import { WALK_RANGE_METRES } from './rule';

export interface StopInReach {
  stop: number;
  metres: number;
}

/** The stops that one walk reaches, out of a list that runs from south to north. */
export function stopsInReach(walks: Walks, stops: readonly Position[]): StopInReach[] {
  const { south, west, north, east } = widened(boundsOf(walks.doors), WALK_RANGE_METRES);
  const first = firstIndexWhere(stops.length, stop => itemAt(stops, stop).lat >= south);
  const end = firstIndexWhere(stops.length, stop => itemAt(stops, stop).lat > north);
  const found: StopInReach[] = [];
  stops.slice(first, end).forEach((position, offset) => {
    const metres = position.lon >= west && position.lon <= east ? walks.metresTo(position) : null;
    if (metres !== null) {
      found.push({ stop: first + offset, metres });
    }
  });
  return found;
}

/** The walk to the nearest of some ends, such as a station's stops. Null where none is in reach. */
export function metresToNearest(walks: Walks, ends: readonly Position[]): number | null {
  const lengths = ends.map(end => walks.metresTo(end)).filter(metres => metres !== null);
  return lengths.length > 0 ? Math.min(...lengths) : null;
}

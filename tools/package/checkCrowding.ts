import { countBy } from 'es-toolkit/array';
import { groupBy, itemAt } from '../../src/transit/collections';
import { boundsAround, metresBetween } from '../../src/transit/geo';
import { HOUR } from '../../src/transit/time/units';
import { WALK_RANGE_METRES } from '../../src/transit/walking/rule';
import { InputError, quote } from '../cli/InputError';
import type { FeedStop, FeedTrip } from '../gtfs/types';
import { isInside } from '../region/isInside';

/** Each pair may need a footpath. New York has about a million. */
const MAX_PAIRS_IN_WALKING_RANGE = 5_000_000;

/** One every five seconds. Each is compared with all that it might overtake. */
const MAX_RUNS_IN_AN_HOUR = 720;

/** Refuses what would take time and memory by its square. `stops` run from south to north. */
export function checkCrowding(stops: readonly FeedStop[], trips: readonly FeedTrip[]): void {
  checkStops(stops);
  for (const alike of groupBy(trips, trip => trip.stopList).values()) {
    groupBy(alike, trip => Math.floor(trip.start / HOUR)).forEach(checkHour);
  }
}

function checkStops(stops: readonly FeedStop[]): void {
  let pairs = 0;
  let busiest = { index: 0, neighbours: 0 };
  for (const index of stops.keys()) {
    const neighbours = countNeighboursToTheNorth(stops, index);
    busiest = neighbours > busiest.neighbours ? { index, neighbours } : busiest;
    pairs += neighbours;
    if (pairs > MAX_PAIRS_IN_WALKING_RANGE) {
      const limit = MAX_PAIRS_IN_WALKING_RANGE.toLocaleString('en');
      const crowd = `${busiest.neighbours.toLocaleString('en')} or more stops lie around ${quote(itemAt(stops, busiest.index).id)}`;
      throw new InputError(
        'stops.txt',
        `more than the limit of ${limit} pairs of stops are within walking range; ${crowd}`,
      );
    }
  }
}

function countNeighboursToTheNorth(stops: readonly FeedStop[], index: number): number {
  const stop = itemAt(stops, index);
  const box = boundsAround(stop, WALK_RANGE_METRES);
  let count = 0;
  for (let next = index + 1; next < stops.length && stops[next]!.lat <= box.north; next++) {
    const other = stops[next]!;
    count += isInside(other, box) && metresBetween(stop, other) <= WALK_RANGE_METRES ? 1 : 0;
  }
  return count;
}

function checkHour(trips: readonly FeedTrip[]): void {
  if (trips.length <= MAX_RUNS_IN_AN_HOUR) {
    return;
  }
  const runsByDay = countBy(
    trips.flatMap(trip => trip.days),
    day => day,
  );
  if (Math.max(...Object.values(runsByDay)) > MAX_RUNS_IN_AN_HOUR) {
    throw new InputError(
      'trips.txt',
      `more than the limit of ${MAX_RUNS_IN_AN_HOUR} runs in one hour make the calls of ${quote(itemAt(trips, 0).name.id)}`,
    );
  }
}

import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { getOrCreate, groupBy, itemAt, neighbours } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import type { FeedStop, FeedTrip, StopList } from './types';

/** How far along a line each station is, by name, since its two directions use different stops. */
type MetresAlong = Map<string, number>;

/**
 * Some feeds give all of a line's trips one `direction_id`, or none, and some mislabel a few. A trip
 * that passes stations in the opposite order to the others of its direction gets the other one.
 */
export function withSoundDirections(trips: readonly FeedTrip[]): FeedTrip[] {
  const ways = groupBy(trips, ({ route, direction }) => `${route.id} ${direction ?? 0}`);
  const mislabelled = new Set([...ways.values()].flatMap(runningBackwards));
  return trips.map(trip => {
    const stated = trip.direction ?? 0;
    return { ...trip, direction: mislabelled.has(trip) ? 1 - stated : stated };
  });
}

/** The stop list that accounts for the most calls says which way is forwards. */
function runningBackwards(trips: readonly FeedTrip[]): FeedTrip[] {
  const callCount = ([{ stops }, alike]: [StopList, FeedTrip[]]): number =>
    stops.length * alike.length;
  const unplaced = [...groupBy(trips, trip => trip.stopList)].sort(
    (a, b) => callCount(b) - callCount(a),
  );
  const line: MetresAlong = new Map();
  const backwards: FeedTrip[][] = [];
  while (unplaced.length > 0) {
    // It takes two known stations to tell which way a trip runs.
    const next = unplaced.findIndex(([list]) => uniq(knownMetres(line, list.stops)).length > 1);
    const [{ stops }, alike] = itemAt(unplaced.splice(Math.max(next, 0), 1), 0);
    const steps = neighbours(knownMetres(line, stops));
    const isBackwards = sumBy(steps, ([from, to]) => Math.sign(to - from)) < 0;
    extend(line, isBackwards ? [...stops].reverse() : stops);
    backwards.push(isBackwards ? alike : []);
  }
  return backwards.flat();
}

function knownMetres(line: MetresAlong, stops: readonly FeedStop[]): number[] {
  return stops.flatMap(stop => line.get(stationName(stop)) ?? []);
}

/** Adds the stations that the line lacks, measured from the first one that it has. */
function extend(line: MetresAlong, stops: readonly FeedStop[]): void {
  let travelled = 0;
  const stations = stops.map((stop, call) => {
    travelled += metresBetween(stops[call - 1] ?? stop, stop);
    return { name: stationName(stop), metres: travelled };
  });
  const known = stations.find(({ name }) => line.has(name));
  const offset = known ? (line.get(known.name) ?? 0) - known.metres : 0;
  stations.forEach(({ name, metres }) => getOrCreate(line, name, () => metres + offset));
}

function stationName(stop: FeedStop): string {
  return (stop.parent ?? stop).name;
}

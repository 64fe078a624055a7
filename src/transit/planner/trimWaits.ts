import type { View } from './network/LoadedNetwork';
import { firstRunFrom } from './network/runLists';
import type { Query } from './raptor/query';
import {
  alightingStop,
  arrivalOf,
  boardingStop,
  changeSeconds,
  departureOf,
  type Ride,
} from './raptor/rides';

/**
 * A search boards the first vehicle that it can, which may leave the rider waiting at a change for
 * hours. This moves each ride to the latest run of its line that keeps the same arrival.
 */
export function trimWaits(
  query: Query,
  rides: readonly Ride[],
  routeIdOf: (pattern: number) => string,
): Ride[] {
  const view = query.ahead;
  return rides.reduceRight<Ride[]>((later, ride) => {
    const [next] = later;
    const deadline = next
      ? departureOf(view, next) - changeSeconds(view, ride, next)
      : arrivalOf(view, ride);
    const isSameRoute = (pattern: number): boolean =>
      query.usable[pattern] === 1 && routeIdOf(pattern) === routeIdOf(ride.pattern);
    const latest = lastRidesLike(view, ride, deadline, isSameRoute).reduce(
      (best, other) => (departureOf(view, other) > departureOf(view, best) ? other : best),
      ride,
    );
    return [latest, ...later];
  }, []);
}

/** For each way that a route links a ride's two stops, the last run that arrives by a deadline. */
function lastRidesLike(
  view: View,
  ride: Ride,
  deadline: number,
  isSameRoute: (pattern: number) => boolean,
): Ride[] {
  const { map, runs } = view;
  const from = boardingStop(view, ride);
  const to = alightingStop(view, ride);
  const found: Ride[] = [];

  for (let boarding = map.offsets[from]!; boarding < map.offsets[from + 1]!; boarding++) {
    const pattern = map.boardedPatterns[boarding]!;
    const boardCall = map.boardedCalls[boarding]!;
    if (!isSameRoute(pattern)) {
      continue;
    }
    const { stops, canAlight, arrivals } = map.patterns[pattern]!;
    const alightCall = stops.findIndex(
      (stop, call) => call > boardCall && stop === to && canAlight[call] === 1,
    );
    if (alightCall >= 0) {
      const run =
        firstRunFrom(
          runs[pattern]!,
          arrivals,
          alightCall,
          deadline + 1,
          runs[pattern]!.starts.length,
        ) - 1;
      if (run >= 0) {
        found.push({ pattern, run, boardCall, alightCall });
      }
    }
  }
  return found;
}

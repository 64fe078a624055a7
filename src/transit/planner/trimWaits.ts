import { findChange } from './network/graph';
import { firstRunFrom } from './network/runLists';
import type { Query, Ride, View } from './raptor/query';

/**
 * A search boards the first vehicle that it can, which may leave the rider waiting at a change for
 * hours. This moves each ride to the latest run of its line that keeps the same arrival.
 */
export function trimWaits(
  query: Query,
  rides: readonly Ride[],
  routeIdOf: (line: number) => string,
): Ride[] {
  const view = query.ahead;
  return rides.reduceRight<Ride[]>((later, ride) => {
    const [next] = later;
    const deadline = next
      ? departureOf(view, next) - changeSeconds(view, ride, next)
      : arrivalOf(view, ride);
    const isSameRoute = (line: number): boolean =>
      query.usable[line] === 1 && routeIdOf(line) === routeIdOf(ride.line);
    const latest = lastRidesLike(view, ride, deadline, isSameRoute).reduce(
      (best, other) => (departureOf(view, other) > departureOf(view, best) ? other : best),
      ride,
    );
    return [latest, ...later];
  }, []);
}

/** The least time between getting off one ride and getting on the next. */
export function changeSeconds(view: View, from: Ride, to: Ride): number {
  const { changes } = view;
  return changes.costs[findChange(changes, alightingStop(view, from), boardingStop(view, to))]!;
}

export function boardingStop({ map }: View, { line, boardCall }: Ride): number {
  return map.lines[line]!.stops[boardCall]!;
}

export function alightingStop({ map }: View, { line, alightCall }: Ride): number {
  return map.lines[line]!.stops[alightCall]!;
}

/** For each way that a route links a ride's two stops, the last run that arrives by a deadline. */
function lastRidesLike(
  view: View,
  ride: Ride,
  deadline: number,
  isSameRoute: (line: number) => boolean,
): Ride[] {
  const { map, runs } = view;
  const from = boardingStop(view, ride);
  const to = alightingStop(view, ride);
  const found: Ride[] = [];

  for (let boarding = map.firsts[from]!; boarding < map.firsts[from + 1]!; boarding++) {
    const line = map.boardedLines[boarding]!;
    const boardCall = map.boardedCalls[boarding]!;
    if (!isSameRoute(line)) {
      continue;
    }
    const { stops, canAlight, arrivals } = map.lines[line]!;
    const alightCall = stops.findIndex(
      (stop, call) => call > boardCall && stop === to && canAlight[call] === 1,
    );
    if (alightCall >= 0) {
      const run =
        firstRunFrom(runs[line]!, arrivals, alightCall, deadline + 1, runs[line]!.starts.length) -
        1;
      if (run >= 0) {
        found.push({ line, run, boardCall, alightCall });
      }
    }
  }
  return found;
}

function departureOf({ map, runs }: View, { line, run, boardCall }: Ride): number {
  return (
    runs[line]!.starts[run]! + map.lines[line]!.departures[runs[line]!.rows[run]! + boardCall]!
  );
}

function arrivalOf({ map, runs }: View, { line, run, alightCall }: Ride): number {
  return runs[line]!.starts[run]! + map.lines[line]!.arrivals[runs[line]!.rows[run]! + alightCall]!;
}

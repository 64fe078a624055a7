import { findChange } from '../network/graph';
import type { View } from '../network/LoadedNetwork';
import { mirrorCall } from '../network/mirror';

/** A ride as the searches know it: by indexes into a view. */
export interface Ride {
  pattern: number;
  /** An index into the pattern's run list. */
  run: number;
  boardCall: number;
  alightCall: number;
}

/** The least time between getting off one ride and getting on the next. */
export function changeSeconds(view: View, from: Ride, to: Ride): number {
  const { changes } = view;
  return changes.costs[findChange(changes, alightingStop(view, from), boardingStop(view, to))]!;
}

export function boardingStop({ map }: View, { pattern, boardCall }: Ride): number {
  return map.patterns[pattern]!.stops[boardCall]!;
}

export function alightingStop({ map }: View, { pattern, alightCall }: Ride): number {
  return map.patterns[pattern]!.stops[alightCall]!;
}

export function departureOf({ map, runs }: View, { pattern, run, boardCall }: Ride): number {
  return (
    runs[pattern]!.starts[run]! +
    map.patterns[pattern]!.departures[runs[pattern]!.rows[run]! + boardCall]!
  );
}

export function arrivalOf({ map, runs }: View, { pattern, run, alightCall }: Ride): number {
  return (
    runs[pattern]!.starts[run]! +
    map.patterns[pattern]!.arrivals[runs[pattern]!.rows[run]! + alightCall]!
  );
}

export function mirrorRide(
  { pattern, run, boardCall, alightCall }: Ride,
  { map, runs }: View,
): Ride {
  return {
    pattern,
    run: runs[pattern]!.starts.length - 1 - run,
    boardCall: mirrorCall(alightCall, map.patterns[pattern]!),
    alightCall: mirrorCall(boardCall, map.patterns[pattern]!),
  };
}

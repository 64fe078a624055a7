import type { Timetable } from '../timetable/Timetable';
import type { Network } from '../timetable/types';
import type { View } from './network/LoadedNetwork';
import { mirrorRuns, type Mirrored } from './network/mirror';
import type { RideLeg } from './types';

/** The network without the vehicle that makes a ride, for planning around one that is canceled. */
export function withoutRide(
  { forward, backward }: Mirrored<View>,
  ride: RideLeg,
  { routes }: Timetable,
  { patterns, stopPositions }: Network,
): Mirrored<View> {
  const runs = { forward: [...forward.runs], backward: [...backward.runs] };
  const isBoardingStop = (stop: number): boolean =>
    stopPositions[stop]!.lat === ride.from.lat && stopPositions[stop]!.lon === ride.from.lon;

  for (const pattern of patterns.filter(({ route }) => routes[route]!.id === ride.route.id)) {
    const { starts, rows } = forward.runs[pattern.index]!;
    const isOtherRun = (_: number, run: number): boolean =>
      !pattern.stops.some(
        (stop, call) =>
          isBoardingStop(stop) &&
          starts[run]! + pattern.departures[rows[run]! + call]! === ride.depart,
      );
    const others = { starts: starts.filter(isOtherRun), rows: rows.filter(isOtherRun) };
    runs.forward[pattern.index] = others;
    runs.backward[pattern.index] = mirrorRuns(others, pattern);
  }
  return {
    forward: { ...forward, runs: runs.forward },
    backward: { ...backward, runs: runs.backward },
  };
}

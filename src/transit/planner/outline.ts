import { lastOf } from '../collections';
import { runsStarting, type Run } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { Pattern } from '../timetable/types';
import { findChange } from './network/graph';
import { inRealTime, type Journey, type Query } from './raptor/query';
import { alightingStop, boardingStop, changeSeconds, mirrorRide } from './raptor/rides';
import { trimWaits } from './trimWaits';

/** A ride in real time, on a run of the timetable. */
export interface TimedRide {
  run: Run;
  boardCall: number;
  alightCall: number;
  changeSeconds: number;
  /** The walk from the ride before. */
  walkSeconds: number;
}

/** All that a search decides about a trip. */
export interface TripOutline {
  rides: TimedRide[];
  /** With no rides, this is the whole trip. */
  firstWalkSeconds: number;
  lastWalkSeconds: number;
}

/** Takes the needless waits out of a journey, and brings it back from the mirror if it is there. */
export function outlineOf(
  journey: Journey,
  query: Query,
  { routes, info }: Timetable,
  patterns: readonly Pattern[],
): TripOutline {
  if (journey.rides.length === 0) {
    return { rides: [], firstWalkSeconds: journey.seconds, lastWalkSeconds: 0 };
  }
  const { ahead: view, firstWalks, lastWalks } = inRealTime(query);
  const trimmed = trimWaits(query, journey.rides, pattern => routes[patterns[pattern]!.route]!.id);
  const rides = query.isMirrored ? trimmed.map(ride => mirrorRide(ride, view)).reverse() : trimmed;

  const firstStop = boardingStop(view, rides[0]!);
  const lastStop = alightingStop(view, lastOf(rides));
  return {
    firstWalkSeconds: firstWalks.find(({ stop }) => stop === firstStop)!.seconds,
    lastWalkSeconds: lastWalks.find(({ stop }) => stop === lastStop)!.seconds,
    rides: rides.map((ride, at) => {
      const start = view.runs[ride.pattern]!.starts[ride.run]!;
      return {
        run: runsStarting(info.calendar, patterns[ride.pattern]!, start, start)[0]!,
        boardCall: ride.boardCall,
        alightCall: ride.alightCall,
        changeSeconds: at === 0 ? 0 : changeSeconds(view, rides[at - 1]!, ride),
        walkSeconds:
          at === 0
            ? 0
            : view.changes.walkSeconds[
                findChange(
                  view.changes,
                  alightingStop(view, rides[at - 1]!),
                  boardingStop(view, ride),
                )
              ]!,
      };
    }),
  };
}

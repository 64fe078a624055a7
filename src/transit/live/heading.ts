import { maxBy } from 'es-toolkit/array';
import { itemAt, lastOf } from '../collections';
import type { LiveSource } from '../region/liveSource';
import { headsignAt } from '../timetable/runs';
import type { Pattern, Route } from '../timetable/types';
import { canBoard, sharedDirection, type Visit } from '../timetable/visits';
import type { Platform } from './platforms';
import type { PatternRuns } from './RunIndex';
import { lastStopMade, listsWholeTrip, type StopUpdate, type TripUpdate } from './tripUpdate';

// Where a train that matches no run is going, judged by the ways that its line runs.

export interface Heading {
  goesOn: boolean;
  direction: number | null;
  /** Null where it could be going either way. */
  destination: string | null;
}

interface TrainAtStop {
  update: TripUpdate;
  here: StopUpdate;
  lastStopName: string | null;
}

/** One of the ways that a line runs through a station around now. */
interface LineWay {
  visit: Visit;
  listed: PatternRuns;
}

/** A line's ways through a platform, or through its station where the line does not use that one. */
export function lineWays(
  route: Route,
  platform: Platform,
  running: ReadonlyMap<Pattern, PatternRuns>,
): LineWay[] {
  const ways = platform.visits
    .filter(visit => visit.route.id === route.id)
    .flatMap(visit => {
      const listed = running.get(visit.pattern);
      return listed ? { visit, listed } : [];
    });
  return narrowed(ways, ({ visit }) => visit.stop === platform.stop);
}

export function headingOf(
  train: TrainAtStop,
  ways: readonly LineWay[],
  source: LiveSource,
): Heading {
  const { update } = train;
  // An added trip has no timetable to go by, so it ends where it arrives and does not leave.
  const endsOnArrival = update.trip.relationship === 'added' && !lastStopMade(update)?.departure;
  const isEndListed = endsOnArrival || listsWholeTrip(update, source);
  return (isEndListed ? null : alongLine(train, ways)) ?? toLastListedStop(train, ways);
}

function toLastListedStop(
  { update, here, lastStopName }: TrainAtStop,
  ways: readonly LineWay[],
): Heading {
  const towardsItsStops = (): LineWay[] => {
    const onward = update.stopUpdates().slice(update.stopUpdates().indexOf(here) + 1);
    return ways.filter(way => onward.some(stop => reaches(way, stop)));
  };
  return {
    goesOn: here !== lastStopMade(update),
    direction: directionOf(ways) ?? directionOf(towardsItsStops()),
    destination: lastStopName,
  };
}

/** It goes where most of the runs go that call at its listed stops. Null if it has left its line. */
function alongLine({ update, here }: TrainAtStop, ways: readonly LineWay[]): Heading | null {
  const first = itemAt(update.stopUpdates(), 0);
  const last = lastOf(update.stopUpdates());
  const onward = ways.filter(way => last === here || reaches(way, last));
  const fromFirst = narrowed(onward, way => comesFrom(way, first));
  const likely = narrowed(
    fromFirst,
    ({ visit }) => visit.pattern.direction === update.trip.direction,
  );
  const usual = maxBy(likely, ({ listed }) => listed.runs.length);
  if (!usual) {
    return null;
  }
  const { visit, listed } = usual;
  const { direction } = visit.pattern;
  if (likely.some(way => way.visit.pattern.direction !== direction)) {
    const goesOn = last !== here || likely.every(way => canBoard(way.visit));
    return { goesOn, direction: null, destination: null };
  }
  const destination = headsignAt(itemAt(listed.runs, 0).run, visit.call);
  return { goesOn: last !== here || canBoard(visit), direction, destination };
}

function reaches({ visit, listed }: LineWay, { stopId }: StopUpdate): boolean {
  return listed.stopIds.includes(stopId, visit.call + 1);
}

function comesFrom({ visit, listed }: LineWay, { stopId }: StopUpdate): boolean {
  return listed.stopIds.lastIndexOf(stopId, visit.call) >= 0;
}

function directionOf(ways: readonly LineWay[]): number | null {
  return sharedDirection(ways.map(way => way.visit));
}

/** Keeps the ways that fit a clue, or all of them if none does. */
function narrowed(ways: LineWay[], fits: (way: LineWay) => boolean): LineWay[] {
  return ways.some(fits) ? ways.filter(fits) : ways;
}

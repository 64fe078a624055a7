import { maxBy } from 'es-toolkit/array';
import { itemAt, lastOf } from '../collections';
import { headsignAt } from '../timetable/runs';
import { canBoard, sharedDirection, type Visit } from '../timetable/visits';
import type { PatternRuns } from './RunIndex';
import type { StopUpdate, TripUpdate } from './tripUpdate';

// Where a train that matches no run is going, judged by the ways that its line runs.

/** One of the ways that a line runs through a station around now. */
export interface LineWay extends Visit {
  listed: PatternRuns;
}

export interface Heading {
  goesOn: boolean;
  direction: number | null;
  /** Null where it could be going either way. */
  destination: string | null;
}

/** A train whose whole trip is listed ends at the last stop in it. */
export function headingToEnd(
  update: TripUpdate,
  here: StopUpdate,
  ways: readonly LineWay[],
  end: { stopUpdate: StopUpdate; name: string | null },
): Heading {
  const towardsItsStops = (): LineWay[] => {
    const onward = update.stopUpdates().slice(update.stopUpdates().indexOf(here) + 1);
    return ways.filter(way => onward.some(({ stopId }) => reaches(way, stopId)));
  };
  return {
    goesOn: here !== end.stopUpdate,
    direction: sharedDirection(ways) ?? sharedDirection(towardsItsStops()),
    destination: end.name,
  };
}

/**
 * A train that lists only its next few stops goes where most of the runs go that call at those.
 * Null for one that has left its line.
 */
export function headingAlongLine(
  update: TripUpdate,
  here: StopUpdate,
  ways: readonly LineWay[],
): Heading | null {
  const first = itemAt(update.stopUpdates(), 0);
  const last = lastOf(update.stopUpdates());
  const onward = ways.filter(way => last === here || reaches(way, last.stopId));
  const fromThere = narrowed(
    onward,
    way => way.listed.stopIds.lastIndexOf(first.stopId, way.call) >= 0,
  );
  const likely = narrowed(fromThere, way => way.pattern.direction === update.trip.direction);
  const usual = maxBy(likely, way => way.listed.runs.length);
  if (!usual) {
    return null;
  }
  const { direction } = usual.pattern;
  const isSure = likely.every(way => way.pattern.direction === direction);
  return {
    goesOn: last !== here || (isSure ? canBoard(usual) : likely.every(canBoard)),
    direction: isSure ? direction : null,
    destination: isSure ? headsignAt(itemAt(usual.listed.runs, 0).run, usual.call) : null,
  };
}

function reaches({ listed, call }: LineWay, stopId: string): boolean {
  return listed.stopIds.includes(stopId, call + 1);
}

/** A clue that rules out every way is no clue. */
function narrowed(ways: LineWay[], fits: (way: LineWay) => boolean): LineWay[] {
  return ways.some(fits) ? ways.filter(fits) : ways;
}

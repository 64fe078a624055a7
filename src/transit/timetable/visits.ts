import { minBy, uniq } from 'es-toolkit/array';
import { itemAt } from '../collections';
import { gtfsIdOf } from './ids';
import type { Timetable } from './Timetable';
import type { Pattern, Route, Station, Stop, NamedStop } from './types';

/** A pattern's call at a stop, whether or not riders can board there. */
export interface Visit {
  stop: Stop;
  route: Route;
  pattern: Pattern;
  call: number;
}

/** How the timetable's trains get from a stop to a destination. */
export interface Way {
  visit: Visit;
  destination: NamedStop;
}

export async function readVisits(timetable: Timetable, { stops }: Station): Promise<Visit[]> {
  const patterns = await timetable.patterns(uniq(stops.flatMap(stop => stop.patterns)));
  return patterns.flatMap(pattern => stops.flatMap(stop => visitsOf(timetable, pattern, stop)));
}

/** A loop visits a stop more than once. */
export function visitsOf({ routes }: Timetable, pattern: Pattern, stop: Stop): Visit[] {
  const route = itemAt(routes, pattern.route);
  const visits: Visit[] = [];
  let call = pattern.stops.indexOf(stop.index);
  for (; call >= 0; call = pattern.stops.indexOf(stop.index, call + 1)) {
    visits.push({ stop, route, pattern, call });
  }
  return visits;
}

/** The feed's own id for the stop of each of a pattern's calls. */
export async function readStopIds(timetable: Timetable, pattern: Pattern): Promise<string[]> {
  return (await timetable.namedStops(Array.from(pattern.stops))).map(({ id }) => gtfsIdOf(id));
}

/** The visit that reaches a destination in the fewest calls. */
export async function findWay(
  timetable: Timetable,
  visits: readonly Visit[],
  isDestination: (stop: NamedStop) => boolean,
): Promise<Way | undefined> {
  const ways: (Way & { calls: number })[] = [];
  for (const visit of visits) {
    const onward = await timetable.namedStops(
      Array.from(visit.pattern.stops.slice(visit.call + 1)),
    );
    const calls = onward.findIndex(isDestination);
    if (calls >= 0) {
      ways.push({ visit, destination: itemAt(onward, calls), calls });
    }
  }
  return minBy(ways, way => way.calls);
}

/** Null unless all of the visits go one way. */
export function sharedDirection(visits: readonly Visit[]): number | null {
  const [direction = null, ...others] = uniq(visits.map(({ pattern }) => pattern.direction));
  return others.length === 0 ? direction : null;
}

export function canBoard({ pattern, call }: Visit): boolean {
  return pattern.canBoard[call] === 1;
}

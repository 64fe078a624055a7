import type { Coverage } from '../../transit/live/coverage';
import type { Selector } from '../../transit/live/notice';
import { gtfsIdOf } from '../../transit/timetable/ids';
import type { Route } from '../../transit/timetable/types';

/** A selector for each covered route that an operator's notice means. */
export function selectLines(
  coverage: Coverage,
  isMeant: (lineCode: string, route: Route) => boolean,
): Selector[] {
  return Array.from(coverage)
    .filter(([route, lineCode]) => isMeant(lineCode, route))
    .map(([route]) => ({ routeId: gtfsIdOf(route.id) }));
}

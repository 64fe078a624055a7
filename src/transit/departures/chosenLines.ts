import { lineName } from '../timetable/lineName';
import type { Route } from '../timetable/types';

/**
 * The routes of the lines that a rider has chosen, by name. A choice never empties a board: where
 * none of them is on it, as at night or under another chip, all of its routes stay.
 */
export function chosenRoutes(routes: readonly Route[], names: readonly string[]): readonly Route[] {
  const chosen = routes.filter(route => names.includes(lineName(route)));
  return chosen.length > 0 ? chosen : routes;
}

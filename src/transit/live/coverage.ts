import { matchesWhole, modesOf } from '../modes';
import type { LiveSource } from '../region/liveSource';
import { feedOf, gtfsIdOf } from '../timetable/ids';
import type { Route } from '../timetable/types';

/** The routes that a source speaks for, each with the operator's own code for its line. */
export type Coverage = ReadonlyMap<Route, string>;

export function coverageOf(source: LiveSource, routes: readonly Route[]): Coverage {
  const coverage = new Map<Route, string>();
  for (const route of routes.filter(candidate => isCovered(source, candidate))) {
    const code = source.lines ? lineCode(source.lines, route) : gtfsIdOf(route.id);
    if (code !== undefined) {
      coverage.set(route, code);
    }
  }
  return coverage;
}

function isCovered({ feeds, routes, modes }: LiveSource, route: Route): boolean {
  return (
    feeds.includes(feedOf(route.id)) &&
    (routes === undefined || matchesWhole(routes, gtfsIdOf(route.id))) &&
    (modes === undefined || modesOf(route).some(mode => modes.includes(mode)))
  );
}

function lineCode(lines: Record<string, string>, route: Route): string | undefined {
  const names = [gtfsIdOf(route.id), route.shortName, route.longName];
  return Object.entries(lines).find(([, expression]) =>
    names.some(name => matchesWhole(expression, name)),
  )?.[0];
}

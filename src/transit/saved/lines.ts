import type { Instant } from '../time/units';
import { feedOf } from '../timetable/ids';
import { lineName } from '../timetable/lineName';
import type { Route } from '../timetable/types';

export interface FollowedLine {
  regionId: string;
  routeId: string;
  agencyId: string;
  name: string;
  createdAt: Instant;
}

export function followedLineFor(route: Route, regionId: string, now: Instant): FollowedLine {
  return {
    regionId,
    routeId: route.id,
    agencyId: route.agencyId,
    name: lineName(route),
    createdAt: now,
  };
}

/** Some operators give a line many ids, or new ones each season, so its name counts first. */
export function routesOfLine(line: FollowedLine, routes: readonly Route[]): Route[] {
  const namesakes = routes.filter(
    route =>
      lineName(route) === line.name &&
      route.agencyId === line.agencyId &&
      feedOf(route.id) === feedOf(line.routeId),
  );
  return namesakes.length > 0 ? namesakes : routes.filter(route => route.id === line.routeId);
}

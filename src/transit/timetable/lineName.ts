import type { Route } from './types';

export function lineName(route: Route): string {
  return route.shortName || route.longName;
}

/** "Q to Coney Island" */
export function lineTowards({ route, headsign }: { route: Route; headsign: string }): string {
  return `${lineName(route)} to ${headsign}`;
}

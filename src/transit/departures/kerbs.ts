import { groupBy } from '../collections';
import type { Route } from '../timetable/types';
import type { Visit } from '../timetable/visits';

export function stopsAtKerb({ vehicle }: Route): boolean {
  return vehicle === 'bus' || vehicle === 'tram';
}

/** The boardings of buses and trams, by the spot that they leave from. Two feeds can share one. */
export function groupByKerb(boardings: readonly Visit[]): Visit[][] {
  const inStreet = boardings.filter(({ route }) => stopsAtKerb(route));
  return Array.from(groupBy(inStreet, ({ stop }) => `${stop.lat} ${stop.lon}`).values());
}

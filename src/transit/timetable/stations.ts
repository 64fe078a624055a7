import { itemAt } from '../collections';
import type { Place, Route, Station } from './types';

export function stopIdsOf({ stops }: Station): string[] {
  return stops.map(stop => stop.id);
}

/** Stations have no ids of their own, so screens and pins find one again by a stop of it. */
export function anyStopIdOf({ stops }: Station): string {
  return itemAt(stops, 0).id;
}

export function routesAt(station: Station, routes: readonly Route[]): Route[] {
  return station.routes.map(index => itemAt(routes, index));
}

/** The name and position alone, of a station, a stop or anything else that has them. */
export function placeOf({ name, lat, lon }: Place): Place {
  return { name, lat, lon };
}

import { getOrCreate } from '../../src/transit/collections';
import type { Route } from '../../src/transit/timetable/types';
import type { FeedTrip } from './types';

/** Norway's feeds file a replacement bus under its rail line. Only its stops give it away. */
export function withReplacementBuses(trips: readonly FeedTrip[]): FeedTrip[] {
  const buses = new Map<Route, Route>();
  return trips.map(trip =>
    isTrainAtBusStops(trip)
      ? { ...trip, route: getOrCreate(buses, trip.route, () => busInPlaceOf(trip.route)) }
      : trip,
  );
}

/** Trams are left alone, since they do share stops with buses. */
function isTrainAtBusStops({ route, stopList: { stops } }: FeedTrip): boolean {
  const isTrain = route.vehicle === 'regionalRail' || route.vehicle === 'subway';
  return isTrain && stops.filter(stop => stop.isBusStop).length > stops.length / 2;
}

function busInPlaceOf(route: Route): Route {
  return { ...route, mode: 'bus', vehicle: 'bus', replaces: route.mode };
}

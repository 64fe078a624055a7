import { uniq } from 'es-toolkit/array';
import { getOrCreate } from '../../src/transit/collections';
import { matchesWhole } from '../../src/transit/modes';
import type { Place } from '../../src/transit/timetable/types';
import type { Feed } from '../gtfs/types';
import type { RegionDefinition } from '../region/definition';
import { mixedCase } from './mixedCase';

/** Changes the feed in place, because its trips share their stops and lines. */
export function recaseFeed(feed: Feed, { namesInCapitals }: RegionDefinition): void {
  if (!namesInCapitals?.feeds || !matchesWhole(namesInCapitals.feeds, feed.name)) {
    return;
  }
  const rewrite = mixedCase(namesInCapitals.keep);
  const rewritten = new Map<string, string>();
  const recase = (name: string): string => getOrCreate(rewritten, name, () => rewrite(name));

  const stops = uniq(feed.trips.map(trip => trip.stopList)).flatMap(list => list.stops);
  for (const stop of [...stops, ...stops.flatMap(({ parent }) => parent ?? [])]) {
    stop.name = recase(stop.name);
  }
  for (const trip of feed.trips) {
    trip.route.longName = recase(trip.route.longName);
    trip.headsigns = trip.headsigns.map(([call, headsign]) => [call, recase(headsign)]);
  }
}

export function recasedPlaces(places: Place[], { namesInCapitals }: RegionDefinition): Place[] {
  if (!namesInCapitals?.places) {
    return places;
  }
  const recase = mixedCase(namesInCapitals.keep);
  return places.map(place => ({ ...place, name: recase(place.name) }));
}

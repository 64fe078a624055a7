import { metres, tinyRegion } from '../../../../__tests__/support/tinyNetwork';
import { Searcher } from '../Searcher';

/** A bus line through stops with these names, each out of walking range of the next. */
export function stopsNamed(...names) {
  return {
    trips: [`Bus: ${[...names, 'Depot'].map((_, n) => `S${n} 08:${10 + n}`).join(', ')}`],
    stops: Object.fromEntries(
      names.map((name, n) => [`S${n}`, [n * 2000, 0, { stop_name: name }]]),
    ),
  };
}

export function placesNamed(...names) {
  return { ...stopsNamed('Yard'), places: names.map(name => ({ name, ...metres(0) })) };
}

export async function search(network, text, options) {
  const searcher = await Searcher.load(await tinyRegion(network));
  return searcher.search(text, options);
}

export const namesFound = async (...question) =>
  (await search(...question)).map(result => result.name);

/** A town with these OpenStreetMap features, and stops 2 km apart from its centre eastwards. */
export function townWith(...features) {
  const road = {
    tags: { highway: 'service' },
    line: [
      [0, -20],
      [6000, -20],
    ],
  };
  return { ...stopsNamed('Yard', 'Works', 'Gasworks', 'Terminus'), osm: [road, ...features] };
}

export const street = (name, ...line) => ({ tags: { highway: 'residential', name }, line });

export const house = (number, streetName, at, tags) => ({
  tags: { 'addr:housenumber': number, 'addr:street': streetName, ...tags },
  at,
});

export const place = (name, tags, at) => ({ tags: { name, ...tags }, at });

/** Matches a result at so many metres east and north, give or take the index's rounding. */
export function lyingAt(east, north) {
  const { lat, lon } = metres(east, north);
  return { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) };
}

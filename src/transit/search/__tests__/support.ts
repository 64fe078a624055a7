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

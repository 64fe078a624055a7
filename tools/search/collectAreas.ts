import { round } from 'es-toolkit/math';
import { getOrCreate } from '../../src/transit/collections';
import type { Position } from '../../src/transit/geo';
import { areaKey, type Area } from '../../src/transit/search/Areas';
import { searchWords } from '../../src/transit/search/words';
import type { OsmData } from '../osm/types';
import { circleAround, namesIn, type Circle, featuresOf } from './features';
import { Towns } from './Towns';

/** A `place` is mostly mapped as a point, so its kind has to tell how far it reaches. */
const METRES_BY_PLACE = new Map(
  Object.entries({
    neighbourhood: 1500,
    quarter: 1500,
    hamlet: 1500,
    suburb: 4000,
    village: 3000,
    town: 6000,
    borough: 10_000,
    city: 25_000,
  }),
);

const POSTAL_TAGS = ['addr:postcode', 'addr:city', 'addr:suburb', 'addr:state', 'addr:province'];

/** Some countries give each street a postcode of its own, and all areas are held in memory. */
const MAX_POSTAL_AREAS = 1500;

/** A town that fewer addresses name is a mapper's slip. A postcode may be one building's. */
const MIN_HOUSES_IN_TOWN = 3;

/** Not every house is tagged with its postcode or city. */
const POSTAL_MARGIN_METRES = 300;

/** Neighbourhoods and towns, and whatever else people write after an address. South to north. */
export function collectAreas(osm: OsmData): Area[] {
  const towns = new Towns(osm.relations);
  const areas: Area[] = [];
  const postal = new Map<string, Position[]>();
  for (const { tags, outline } of featuresOf(osm)) {
    const usualMetres = METRES_BY_PLACE.get(tags.place ?? '');
    if (usualMetres !== undefined) {
      const names = namesIn(tags);
      const circle = circleAround(outline());
      const radiusMetres = circle.radiusMetres || usualMetres;
      areas.push({
        name: names[0],
        town: towns.nameAt(circle),
        ...toArea(names, { ...circle, radiusMetres }),
      });
    }
    if (tags.boundary === 'administrative') {
      areas.push(toArea(namesIn(tags), circleAround(outline())));
    }
    const values = POSTAL_TAGS.flatMap(key => tags[key] ?? []).map(keyOf);
    const spot = values.length > 0 ? outline().slice(0, 1) : [];
    values.forEach(value => getOrCreate(postal, value, (): Position[] => []).push(...spot));
  }
  return [...areas, ...postalAreas(postal)]
    .filter(({ keys }) => keys.length > 0)
    .sort((a, b) => a.lat - b.lat);
}

function postalAreas(housesByValue: Map<string, Position[]>): Area[] {
  return [...housesByValue]
    .filter(([key, houses]) => /\d/.test(key) || houses.length >= MIN_HOUSES_IN_TOWN)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_POSTAL_AREAS)
    .map(([value, houses]) => {
      const { radiusMetres, ...centre } = circleAround(houses);
      return toArea([value], { ...centre, radiusMetres: radiusMetres + POSTAL_MARGIN_METRES });
    });
}

function keyOf(name: string): string {
  return areaKey(searchWords(name));
}

function toArea(names: readonly string[], { lat, lon, radiusMetres }: Circle): Area {
  return {
    keys: names.map(keyOf).filter(key => key !== ''),
    lat: round(lat, 4),
    lon: round(lon, 4),
    radiusMetres: Math.ceil(radiusMetres),
  };
}

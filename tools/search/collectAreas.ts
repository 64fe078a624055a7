import { compact, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { round } from 'es-toolkit/math';
import { getOrCreate, itemAt } from '../../src/transit/collections';
import type { Position } from '../../src/transit/geo';
import { areaKey, DIRECTIONS, metresAlong, type Area } from '../../src/transit/search/Areas';
import { searchWords } from '../../src/transit/search/words';
import type { OsmData } from '../osm/types';
import { circleAround, namesIn, type Circle, featuresOf } from './features';
import { Towns } from './Towns';
import { townForms } from './wordForms';

/** A `place` is mostly mapped as a point, so its kind has to tell how far it reaches. */
const METRES_BY_PLACE = new Map(
  Object.entries({
    neighbourhood: 1500,
    quarter: 1500,
    hamlet: 1500,
    suburb: 2500,
    village: 2500,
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
const MARGIN_METRES = 300;
const SHARE_INSIDE = 0.995;

/** Neighbourhoods and towns, and whatever else people write after an address. South to north. */
export function collectAreas(osm: OsmData): Area[] {
  const towns = new Towns(osm.relations);
  const areas: Area[] = [];
  for (const { tags, outline } of featuresOf(osm, ['place', 'boundary'])) {
    const usualMetres = METRES_BY_PLACE.get(tags.place ?? '');
    if (usualMetres !== undefined) {
      const names = namesIn(tags);
      const circle = circleAround(outline);
      const radiusMetres = circle.radiusMetres || usualMetres;
      areas.push({
        name: names[0],
        town: towns.nameAt(circle),
        ...toArea(names, { ...circle, radiusMetres }),
      });
    }
    if (tags.boundary === 'administrative' && tags.name) {
      areas.push(areaAround(namesIn(tags), outline));
    }
  }
  return [...areas, ...postalAreas(osm)]
    .filter(({ keys }) => keys.length > 0)
    .sort((a, b) => a.lat - b.lat);
}

function postalAreas(osm: OsmData): Area[] {
  return [...housesByPostalKey(osm)]
    .filter(([key, houses]) => /\d/.test(key) || houses.length >= MIN_HOUSES_IN_TOWN)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_POSTAL_AREAS)
    .map(([value, houses]) => areaAround([value], houses));
}

function housesByPostalKey(osm: OsmData): Map<string, Position[]> {
  const houses = new Map<string, Position[]>();
  const housesIn = memoize((value: string) => getOrCreate(houses, keyOf(value), () => []));
  for (const { tags, outline } of featuresOf(osm, POSTAL_TAGS)) {
    const { lat, lon } = itemAt(outline, 0);
    compact(POSTAL_TAGS.map(key => tags[key])).forEach(value => housesIn(value).push({ lat, lon }));
  }
  return houses;
}

/** Takes in all but the farthest few of some positions, since those may be mistagged. */
function areaAround(names: readonly string[], positions: readonly Position[]): Area {
  const circle = circleAround(positions);
  const extents = DIRECTIONS.map(direction => {
    const metres = Float64Array.from(positions, each => metresAlong(circle, each, direction));
    const farthest = itemAt(metres.sort(), Math.floor(metres.length * SHARE_INSIDE));
    return Math.ceil(farthest + MARGIN_METRES);
  });
  const radiusMetres = circle.radiusMetres + MARGIN_METRES;
  return { ...toArea(names, { ...circle, radiusMetres }), extents };
}

function keyOf(name: string): string {
  return areaKey(searchWords(name));
}

function toArea(names: readonly string[], { lat, lon, radiusMetres }: Circle): Area {
  return {
    keys: uniq(compact(names.map(keyOf)).flatMap(townForms)),
    lat: round(lat, 4),
    lon: round(lon, 4),
    radiusMetres: Math.ceil(radiusMetres),
  };
}

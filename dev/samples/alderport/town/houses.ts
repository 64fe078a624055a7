import { range } from 'es-toolkit/math';
import { itemAt, lastOf } from '../../../../src/transit/collections';
import { distance, type Xy } from '../../../../tools/map/plane';
import type { Feature } from '../../../osm/drawnExtract';
import { at } from '../map';
import { headingOf, leftOf, moved, toXy } from './plane';

const NUMBERED_HIGHWAYS = /^(primary|secondary|tertiary|residential)$/;

/** Many tests build the town, so only its middle has numbers. */
const DOWNTOWN_METRES = 1500;
const METRES_PER_NUMBER = 30;
const SETBACK_METRES = 12;

/** Numbers the houses along the town's streets, odd on the left and even on the right. */
export function housesAlong(town: readonly Feature[]): Feature[] {
  return town.flatMap(feature => {
    const { name, highway = '', bridge } = feature.tags;
    if (!('line' in feature) || !name || bridge || !NUMBERED_HIGHWAYS.test(highway)) {
      return [];
    }
    return housesOn(name, toXy(itemAt(feature.line, 0)), toXy(lastOf(feature.line)));
  });
}

function housesOn(street: string, from: Xy, to: Xy): Feature[] {
  if (distance(from, [0, 0]) > DOWNTOWN_METRES) {
    return [];
  }
  const heading = headingOf(from, to);
  return range(1, Math.floor(distance(from, to) / METRES_PER_NUMBER)).map(number => {
    const kerb = moved(from, heading, number * METRES_PER_NUMBER);
    const door = moved(kerb, leftOf(heading), number % 2 === 1 ? SETBACK_METRES : -SETBACK_METRES);
    const tags = {
      'addr:housenumber': `${number}`,
      'addr:street': street,
      'addr:city': 'Alderport',
    };
    return { tags, at: at(...door) };
  });
}

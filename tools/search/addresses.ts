import type { Position } from '../../src/transit/geo';
import type { OsmData } from '../osm/types';
import { circleAround, featuresOf } from './features';

export interface MappedAddress extends Position {
  street: string;
  /** As tagged, so perhaps a range or a list. */
  number: string;
}

export function addressesOf(osm: OsmData): MappedAddress[] {
  const addresses: MappedAddress[] = [];
  for (const { tags, outline } of featuresOf(osm, ['addr:housenumber'])) {
    const number = tags['addr:housenumber'];
    const street = tags['addr:street'] ?? tags['addr:place'];
    if (number && street) {
      const { lat, lon } = circleAround(outline);
      addresses.push({ street, number, lat, lon });
    }
  }
  return addresses;
}

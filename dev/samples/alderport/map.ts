import { toPoint, type Position } from '../../../src/transit/geo';
import type { RegionDefinition } from '../../../tools/region/definition';
import { shifted } from '../gtfs/positions';

const CITY_CENTRE: Position = { lat: 39.5, lon: -8.2 };

/** Alderport is laid out in metres east and north of its centre. */
export function at(east: number, north: number): Position {
  return shifted(CITY_CENTRE, east, north);
}

/** A street corner downtown, by the Guildhall. */
export const SAMPLE_POSITION = at(120, -130);

/** The two gaps are bridges. The ferry crosses the middle stretch, far from both. */
export const RIVER: RegionDefinition['barriers'] = [
  {
    name: 'River Alder, above Old Bridge',
    line: [at(-8500, -2300), at(-5500, -1900), at(-2000, -1300), at(-730, -1200)].map(toPoint),
  },
  {
    name: 'River Alder, from Old Bridge to Foundry Bridge',
    line: [at(-470, -1200), at(1200, -1300), at(2400, -1550), at(4660, -1620)].map(toPoint),
  },
  {
    name: 'River Alder, below Foundry Bridge',
    line: [at(4920, -1600), at(6200, -1400), at(8500, -1500)].map(toPoint),
  },
];

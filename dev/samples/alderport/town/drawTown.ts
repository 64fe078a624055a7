import { neighbours } from '../../../../src/transit/collections';
import type { Position } from '../../../../src/transit/geo';
import type { Xy } from '../../../../tools/map/plane';
import type { Tags } from '../../../../tools/osm/types';
import type { Feature } from '../../../osm/drawnExtract';
import { at } from '../map';
import { PARKS, pathsOf, RESERVOIR, WOODS } from './greens';
import { mainRoads } from './mainRoads';
import { branchOff } from './sideStreets';
import { StreetPlan, type Street } from './StreetPlan';
import { coastline, EDGE, riverOutline } from './waters';

const DISTRICTS: Record<string, Xy> = {
  'Old Town': [150, -520],
  Castlegate: [-1000, 1750],
  'The Docks': [2500, -750],
  Eastfield: [2900, 500],
  'Alder Vale': [-3300, 0],
  Northside: [600, 2700],
  Southwold: [500, -2450],
  Seaholme: [3700, -2600],
};

/** Alderport's streets, water and parks, tagged as OpenStreetMap would have them. */
export function drawTown(): Feature[] {
  return [
    way({ natural: 'coastline' }, coastline()),
    way({ natural: 'water', water: 'river', name: 'River Alder' }, riverOutline()),
    way({ natural: 'water', name: RESERVOIR.name }, RESERVOIR.outline),
    ...PARKS.map(({ name, outline }) => way({ leisure: 'park', name }, outline)),
    ...WOODS.map(({ name, outline }) => way({ natural: 'wood', name }, outline)),
    ...layStreets().map(({ tags, points }) => way(tags, points)),
    ...Object.entries(DISTRICTS).map(([name, place]) => ({
      tags: { place: 'suburb', name },
      at: at(...place),
    })),
    // An extract's box is that of its nodes, so this one brings the open sea into it.
    { tags: { 'seamark:type': 'buoy_safe_water' }, at: at(EDGE, 0) },
  ];
}

function way(tags: Tags, points: Xy[]): Feature {
  const line = points.map(point => at(...point));
  const isNew = ({ lat, lon }: Position, index: number): boolean =>
    lat !== line[index - 1]?.lat || lon !== line[index - 1]?.lon;
  return { tags, line: line.filter(isNew) };
}

function layStreets(): Street[] {
  const plan = new StreetPlan();
  const roads = mainRoads();
  roads.forEach(road => plan.add(road));
  PARKS.flatMap(pathsOf).forEach(points => plan.add({ tags: { highway: 'footway' }, points }));

  const straightRoads = roads.filter(({ tags, points }) => points.length === 2 && !tags.bridge);
  const parkSides = PARKS.flatMap(({ outline }) => neighbours(outline));
  for (const line of [...straightRoads.map(road => road.points), ...parkSides]) {
    branchOff(plan, branchOff(plan, [line]));
  }
  return plan.streets();
}

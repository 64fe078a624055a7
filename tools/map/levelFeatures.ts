import { sumBy } from 'es-toolkit/math';
import type { Feature, Geometry } from 'geojson';
import type { TileTags } from '../../src/storage/package/openBaseMap';
import { groupBy, itemAt, neighbours } from '../../src/transit/collections';
import { LEVELS, type Layer } from '../../src/transit/map/BaseMap';
import { grainAt } from '../../src/transit/map/world';
import { breadthOf, type MapFeatures } from './collectFeatures';
import { joinLines } from './joinLines';
import { distance, type Xy } from './plane';

export type Level = (typeof LEVELS)[number];

export interface LayerTags extends TileTags {
  layer: Layer;
}

/** The last level is drawn for views down to this zoom, and only enlarged beyond it. */
const CLOSEST_ZOOM = 17;

/** An area that is smaller than this even in a level's closest view is a speck. */
const MIN_AREA_POINTS = 16;

/** About 45 m. Shorter paths mostly lead to a door. */
const MIN_PATH_DEGREES = 0.00045;

/** What one level of tiles holds, as GeoJSON. */
export function levelFeatures({ areas, lines, names }: MapFeatures, level: Level): Feature[] {
  const closestZoom = LEVELS[LEVELS.indexOf(level) + 1]?.shownFrom ?? CLOSEST_ZOOM;
  return [
    ...areas
      .filter(({ polygon }) => breadthOf(polygon) >= MIN_AREA_POINTS * grainAt(closestZoom))
      .map(({ layer, polygon }) => feature({ layer }, { type: 'Polygon', coordinates: polygon })),
    ...joinedLines(lines, level.zoom),
    ...names
      .filter(
        ({ shownFrom, shownUntil }) => shownFrom < closestZoom && shownUntil > level.shownFrom,
      )
      .map(({ point, ...tags }) => feature(tags, { type: 'Point', coordinates: point })),
  ];
}

/** A street comes as a way for each block. Joined, it takes fewer bytes and has room for its name. */
function joinedLines(lines: MapFeatures['lines'], zoom: number): Feature[] {
  const drawn = lines
    .filter(({ kind }) => kind.drawnFrom <= zoom)
    .map(({ kind: { layer, namedFrom }, name, line }) => ({
      tags: name && namedFrom <= zoom ? { layer, name } : { layer },
      line,
    }));
  const streets = groupBy(drawn, ({ tags }) => `${tags.layer} ${tags.name ?? ''}`);
  return [...streets.values()].flatMap(ways =>
    joinLines(ways.map(({ line }) => line))
      .filter(line => !isStub(itemAt(ways, 0).tags, line))
      .map(coordinates => feature(itemAt(ways, 0).tags, { type: 'LineString', coordinates })),
  );
}

function isStub({ layer }: LayerTags, line: Xy[]): boolean {
  const isMinor = layer === 'path' || layer === 'lane';
  return isMinor && sumBy(neighbours(line), ends => distance(...ends)) < MIN_PATH_DEGREES;
}

function feature(properties: LayerTags, geometry: Geometry): Feature {
  return { type: 'Feature', properties, geometry };
}

import { maxBy } from 'es-toolkit/array';
import polylabel from 'polylabel';
import { itemAt } from '../../src/transit/collections';
import { longitudeScale, type Bounds } from '../../src/transit/geo';
import type { Layer } from '../../src/transit/map/BaseMap';
import { zoomOf } from '../../src/transit/map/world';
import type { OsmData, OsmRelation, OsmWay } from '../osm/types';
import {
  areaLayerOf,
  BEYOND_ANY_VIEW,
  isOnDryLand,
  lineKindOf,
  nameKindOf,
  SHORE,
  type LineKind,
  type NameKind,
} from './classify';
import { findSea } from './findSea';
import { signedArea, type Polygon, type Xy } from './plane';
import { linesOf, polygonsOf, toXy } from './polygons';
import { shortName } from './shortName';

/** All that the map shows, in degrees, before it is cut into tiles. */
export interface MapFeatures {
  areas: { layer: Layer; polygon: Polygon }[];
  lines: { kind: LineKind; name?: string; line: Xy[] }[];
  names: (NameKind & { name: string; point: Xy })[];
}

/** A park or lake is named once the widest circle in it has this radius on the screen. */
const NAMED_RADIUS_POINTS = 13;

export function collectFeatures(osm: OsmData, { west, south, east, north }: Bounds): MapFeatures {
  const features: MapFeatures = { areas: [], lines: [], names: [] };
  const coastlines: Xy[][] = [];
  const drySpots: Xy[] = [];
  for (const way of osm.ways()) {
    addLine(features, way);
    addArea(features, way);
    if (way.tags.natural === 'coastline') {
      coastlines.push(...linesOf(way));
    } else if (isOnDryLand(way.tags)) {
      drySpots.push(...way.nodes().slice(0, 1).map(toXy));
    }
  }
  osm.relations.forEach(relation => addArea(features, relation));
  for (const node of osm.nodes(['name'])) {
    const kind = nameKindOf(node.tags);
    if (kind && node.tags.name) {
      features.names.push({ ...kind, name: node.tags.name, point: toXy(node) });
    }
  }

  const { water, shores } = findSea(coastlines, [west, south, east, north], drySpots);
  water.forEach(polygon => features.areas.push({ layer: 'water', polygon }));
  shores.forEach(line => features.lines.push({ kind: SHORE, line }));
  return features;
}

function addLine({ lines }: MapFeatures, way: OsmWay): void {
  const kind = lineKindOf(way.tags);
  if (kind) {
    const name = way.tags.name && shortName(way.tags.name);
    lines.push(...linesOf(way).map(line => ({ kind, name, line })));
  }
}

function addArea({ areas, names }: MapFeatures, element: OsmWay | OsmRelation): void {
  const layer = areaLayerOf(element.tags);
  if (!layer) {
    return;
  }
  const polygons = polygonsOf(element);
  polygons.forEach(polygon => areas.push({ layer, polygon }));

  const { name } = element.tags;
  const largest = maxBy(polygons, breadthOf);
  if (name && largest && breadthOf(largest) > 0 && layer !== 'pier') {
    const { point, radius } = widestCircle(largest);
    const shownFrom = Math.round(zoomOf(radius / NAMED_RADIUS_POINTS));
    names.push({ layer: `${layer}Name`, name, point, shownFrom, shownUntil: BEYOND_ANY_VIEW });
  }
}

/** The side of a square as large as a polygon, as a share of the world's width. */
export function breadthOf(polygon: Polygon): number {
  const outline = itemAt(polygon, 0);
  return Math.sqrt(Math.abs(signedArea(outline)) * stretchOf(polygon)) / 360;
}

/** Its radius is a share of the world's width. */
function widestCircle(polygon: Polygon): { point: Xy; radius: number } {
  const stretch = stretchOf(polygon);
  const asDrawn = polygon.map(ring => ring.map(([x, y]): Xy => [x, y * stretch]));
  const centre = polylabel(asDrawn, (breadthOf(polygon) * 360) / 50);
  return { point: [centre[0], centre[1] / stretch], radius: centre.distance / 360 };
}

/** How much longer the map draws a degree of latitude than one of longitude. */
function stretchOf(polygon: Polygon): number {
  const [, lat] = itemAt(itemAt(polygon, 0), 0);
  return 1 / longitudeScale(lat);
}

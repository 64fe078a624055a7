import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { omit } from 'es-toolkit/object';
import { gzipSync } from 'fflate';
import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { groupBy, itemAt } from '../../src/transit/collections';
import type { Bounds } from '../../src/transit/geo';
import { TILE_UNITS, tileIndex } from '../../src/transit/map/BaseMap';
import { boxesOverlap, worldBox } from '../../src/transit/map/world';

export interface MapTile {
  index: number;
  column: number;
  row: number;
  /** A gzipped Mapbox Vector Tile. */
  data: Uint8Array;
}

/** How far a simplified line may stray, in units. */
const TOLERANCE = 2.5;

/** Neighbours overlap by this many units, so that no seam shows in the sea. */
const OVERLAP = 4;

export function cutTiles(features: Feature[], zoom: number, bounds: Bounds): MapTile[] {
  const tiles = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      extent: TILE_UNITS,
      tolerance: TOLERANCE,
      buffer: OVERLAP,
      // The library does not simplify the tiles of its last zoom.
      maxZoom: zoom + 1,
      indexMaxZoom: zoom,
      indexMaxPoints: 0,
    },
  );
  const size = 1 / 2 ** zoom;
  const isMapped = (x: number, y: number): boolean =>
    boxesOverlap(worldBox(bounds), { x: x * size, y: y * size, width: size, height: size });
  return tiles.tileCoords
    .filter(({ x, y, z }) => z === zoom && isMapped(x, y))
    .flatMap(({ x, y }) => {
      const held = tiles.getTile(zoom, x, y)?.features ?? [];
      return held.length > 0
        ? { index: tileIndex(zoom, x, y), column: x, row: y, data: encodeTile(held) }
        : [];
    });
}

function encodeTile(features: LegacyFeature[]): Uint8Array {
  const layers = [...groupBy(features, ({ tags }) => String(tags?.layer))].map(
    ([layer, ofLayer]) => [layer, { features: mergeAlike(ofLayer) }] as const,
  );
  const bytes = fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_UNITS });
  return gzipSync(bytes, { level: 9, mtime: 0 });
}

/** Features with the same tags become one with many parts, which states the tags once. */
function mergeAlike(features: LegacyFeature[]): LegacyFeature[] {
  return [...groupBy(features, ({ tags }) => JSON.stringify(tags)).values()].map(alike => {
    const { type, tags } = itemAt(alike, 0);
    const geometry = alike.flatMap((feature): unknown[] => feature.geometry);
    return { type, tags: omit(tags ?? {}, ['layer']), geometry } as LegacyFeature;
  });
}

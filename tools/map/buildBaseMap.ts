import { boundsOf, widened, type Bounds } from '../../src/transit/geo';
import { LEVELS } from '../../src/transit/map/BaseMap';
import type { Reporter } from '../cli/Reporter';
import type { OsmData } from '../osm/types';
import { collectFeatures } from './collectFeatures';
import { cutTiles, type MapTile } from './cutTiles';
import { levelFeatures } from './levelFeatures';

export interface BuiltMap {
  bounds: Bounds;
  tiles: MapTile[];
}

/** A coast may stop at its last node inside an extract's box, just short of the edge. */
const INSET_METRES = 100;

/** Null for a region with no extracts. */
export function buildBaseMap(osm: OsmData, reporter: Reporter): BuiltMap | null {
  if (osm.extractBounds.length === 0) {
    return null;
  }
  reporter.progress('Drawing the map');
  const bounds = mappedBounds(osm);
  const features = collectFeatures(osm, bounds);
  return {
    bounds,
    tiles: LEVELS.flatMap(level => cutTiles(levelFeatures(features, level), level.zoom, bounds)),
  };
}

/** The part of the region's box that the extracts cover. */
function mappedBounds({ bounds, extractBounds }: OsmData): Bounds {
  const corners = extractBounds.flatMap(({ south, west, north, east }) => [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
  const covered = widened(boundsOf(corners), -INSET_METRES);
  return {
    south: Math.max(bounds.south, covered.south),
    west: Math.max(bounds.west, covered.west),
    north: Math.min(bounds.north, covered.north),
    east: Math.min(bounds.east, covered.east),
  };
}

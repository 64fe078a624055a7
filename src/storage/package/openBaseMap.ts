import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { compact } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { gunzipSync } from 'fflate';
import Pbf from 'pbf';
import type { Database } from '../../services/Database';
import type { Bounds } from '../../transit/geo';
import {
  TILE_UNITS,
  type BaseMap,
  type Layer,
  type MapShape,
  type Tile,
} from '../../transit/map/BaseMap';
import type { Spot } from '../../transit/map/world';
import { blobBytes } from './decode';
import { rowReader } from './rows';

interface TileRow {
  idx: number;
  x: number;
  y: number;
  data: string;
}

/** What a tile says of a feature. Only a name at a point has zooms of its own. */
export interface TileTags {
  name?: string;
  shownFrom?: number;
  shownUntil?: number;
}

/** One view takes up to 16. */
const TILES_TO_KEEP = 16;

export function openBaseMap(database: Database, bounds: Bounds): BaseMap {
  const read = rowReader<TileRow, Tile | undefined>(database, 'map_tiles', toTile, TILES_TO_KEEP);
  return { bounds, tiles: async indexes => compact(await read(indexes)) };
}

/** Nothing is unpacked until it is asked for, so that a drawing can pause between the steps. */
function toTile({ x, y, data }: TileRow): Tile {
  const corner = { x: x * TILE_UNITS, y: y * TILE_UNITS };
  const layers = once(() => new VectorTile(new Pbf(gunzipSync(blobBytes(data)))).layers);
  return memoize((name: Layer) => {
    const layer = layers()[name];
    return layer ? shapesOf(layer, corner) : [];
  });
}

function shapesOf(layer: VectorTileLayer, corner: Spot): MapShape[] {
  return range(layer.length).flatMap(index => {
    const feature = layer.feature(index);
    return feature.loadGeometry().map(spots => toShape(spots, corner, feature.properties));
  });
}

function toShape(
  spots: Spot[],
  corner: Spot,
  { name, shownFrom = 0, shownUntil = Infinity }: TileTags,
): MapShape {
  const first = spots[0]!;
  let { x, y, x: left, x: right, y: top, y: bottom } = first;
  const steps: number[] = [];
  for (let index = 1; index < spots.length; index++) {
    const next = spots[index]!;
    steps.push(next.x - x, next.y - y);
    ({ x, y } = next);
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
  }
  const placed = (spot: Spot): Spot => ({ x: corner.x + spot.x, y: corner.y + spot.y });
  return {
    box: { x: corner.x + left, y: corner.y + top, width: right - left, height: bottom - top },
    start: placed(first),
    steps: `l${steps.join(' ')}`,
    name:
      name === undefined ? null : { text: name, shownFrom, shownUntil, line: spots.map(placed) },
  };
}

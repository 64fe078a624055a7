import { range } from 'es-toolkit/math';
import { lastOf } from '../transit/collections';
import {
  LEVELS,
  TILE_UNITS,
  tileIndex,
  type BaseMap,
  type Layer,
  type MapShape,
} from '../transit/map/BaseMap';
import { boxesOverlap, worldBox, zoomOf, type Box } from '../transit/map/world';
import type { Pacer } from '../transit/Pacer';
import { inWorld, pictureBox, type Camera, type MapView } from './camera';

/** What the tiles hold of a view. */
export interface TilesInView {
  /** The view's camera, in the units of those tiles. */
  camera: Camera;
  shapesOf: (layer: Layer) => Promise<MapShape[]>;
}

export async function readView(
  baseMap: BaseMap,
  view: MapView,
  pacer: Pacer,
): Promise<TilesInView> {
  const { x, y, grain } = view.camera;
  const { zoom } = lastOf(LEVELS.filter(level => level.shownFrom <= zoomOf(grain)));
  const worldUnits = 2 ** zoom * TILE_UNITS;
  const camera = { x: x * worldUnits, y: y * worldUnits, grain: grain * worldUnits };
  const seen = boxInWorld(camera, pictureBox(view.frame));
  const mapped = boxInWorld({ x: 0, y: 0, grain: worldUnits }, worldBox(baseMap.bounds));

  const tilesAlong = (start: 'x' | 'y', size: 'width' | 'height'): number[] => {
    const first = Math.floor(Math.max(seen[start], mapped[start]) / TILE_UNITS);
    const end = Math.min(seen[start] + seen[size], mapped[start] + mapped[size]) / TILE_UNITS;
    return range(first, end);
  };
  const tiles = await baseMap.tiles(
    tilesAlong('y', 'height').flatMap(row =>
      tilesAlong('x', 'width').map(column => tileIndex(zoom, column, row)),
    ),
  );

  async function shapesOf(layer: Layer): Promise<MapShape[]> {
    let shapes: MapShape[] = [];
    for (const tile of tiles) {
      await pacer.yieldIfDue();
      shapes = shapes.concat(tile(layer).filter(shape => boxesOverlap(shape.box, seen)));
    }
    return shapes;
  }
  return { camera, shapesOf };
}

function boxInWorld(camera: Camera, box: Box): Box {
  return {
    ...inWorld(camera, box),
    width: box.width * camera.grain,
    height: box.height * camera.grain,
  };
}

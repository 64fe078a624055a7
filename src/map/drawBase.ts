import { clamp } from 'es-toolkit/math';
import { DRAWN_LAYERS, type BaseMap, type DrawnLayer } from '../transit/map/BaseMap';
import { worldBox, zoomOf, type Box, type Spot } from '../transit/map/world';
import type { Pacer } from '../transit/Pacer';
import { onScreen, pictureBox, type MapView } from './camera';
import type { SceneDrawing } from './drawScene';
import { Labeller, type Label } from './Labeller';
import { LAYER_STYLES, NAMED_LAYERS, widthAt } from './layerStyles';
import { readView } from './readView';

/** The base map as one view shows it: an SVG path for each layer, however many streets it has. */
export interface BaseDrawing {
  /** In the units of the tiles. A layer of areas has no width. */
  layers: { layer: DrawnLayer; outline: string; width?: number }[];
  /** From those units to points. */
  transform: string;
  /** The part of the picture that the map covers. */
  mapped: Box;
  labels: Label[];
}

/** Text keeps clear of the scene, and `lastLabels` stay where they were while there is room. */
export async function drawBase(
  baseMap: BaseMap,
  scene: SceneDrawing,
  lastLabels: readonly Label[],
  pacer: Pacer,
): Promise<BaseDrawing> {
  const zoom = zoomOf(scene.view.camera.grain);
  const { camera, shapesOf } = await readView(baseMap, scene.view, pacer);
  // Phones draw with 32-bit numbers, which cannot count units from the corner of the world.
  const origin = { x: Math.round(camera.x), y: Math.round(camera.y) };

  const layers = [];
  for (const layer of DRAWN_LAYERS) {
    const { shownFrom, width } = LAYER_STYLES[layer];
    const shapes = shownFrom <= zoom ? await shapesOf(layer) : [];
    const parts = shapes.map(
      ({ start, steps }) => `M${start.x - origin.x} ${start.y - origin.y}${steps}`,
    );
    if (parts.length > 0) {
      layers.push({
        layer,
        outline: parts.join(''),
        width: width && widthAt(zoom, width) * camera.grain,
      });
    }
  }

  const labeller = new Labeller(scene, lastLabels);
  for (const { layer, kind } of NAMED_LAYERS.filter(({ shownFrom }) => shownFrom <= zoom)) {
    const names = (await shapesOf(layer))
      .flatMap(({ name }) => (name && name.shownFrom <= zoom && zoom < name.shownUntil ? name : []))
      .sort((a, b) => a.shownFrom - b.shownFrom);
    await pacer.map(names, ({ text, line }) =>
      labeller.write(
        kind,
        text,
        line.map(spot => onScreen(camera, spot)),
      ),
    );
  }

  const { x, y } = onScreen(camera, origin);
  return {
    layers,
    transform: `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${1 / camera.grain})`,
    mapped: mappedPart(baseMap, scene.view),
    labels: labeller.labels,
  };
}

function mappedPart({ bounds }: BaseMap, { camera, frame }: MapView): Box {
  const picture = pictureBox(frame);
  const inPicture = (spot: Spot): Spot => ({
    x: clamp(onScreen(camera, spot).x, picture.x, picture.x + picture.width),
    y: clamp(onScreen(camera, spot).y, picture.y, picture.y + picture.height),
  });
  const { x, y, width, height } = worldBox(bounds);
  const near = inPicture({ x, y });
  const far = inPicture({ x: x + width, y: y + height });
  return { ...near, width: far.x - near.x, height: far.y - near.y };
}

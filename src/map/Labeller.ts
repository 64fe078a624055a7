import { itemAt } from '../transit/collections';
import { holds, zoomOf, type Box, type Spot } from '../transit/map/world';
import { inWorld, middleOf, onScreen, type Camera } from './camera';
import { roomForText, type SceneDrawing } from './drawScene';
import { FreeRoom, type Strip } from './FreeRoom';
import { LABEL_STYLES, type LabelKind } from './layerStyles';
import { distanceBetween, spotsAlong } from './lines';
import { textWidth } from './textWidth';

export interface Label extends Strip {
  text: string;
  kind: LabelKind;
  /** The camera that it was placed for. */
  camera: Camera;
}

/** A name is tried every so many points along its street. */
const STEP = 10;

/** Text is straight, so the street under it must be very nearly so. */
const MIN_STRAIGHTNESS = 0.99;

/** A name may jut out a little at both ends, or short streets would have none. */
const MIN_SHARE_ON_STREET = 0.75;

/** How far to the side a name goes when the trip runs along its street. */
const ASIDE = 13;

/** In a wider view, a name at the side would seem to be the next street's. */
const MIN_ZOOM_FOR_ASIDE = 15.3;

const MIN_POINTS_BETWEEN_REPEATS = 320;

/** Each costs the phone two pieces of SVG text. */
const MAX_LABELS = 48;

/** Writes names where they cover neither the scene nor each other. First come, first served. */
export class Labeller {
  readonly labels: Label[] = [];
  private readonly camera: Camera;
  private readonly box: Box;
  private readonly room: FreeRoom;

  constructor(scene: SceneDrawing, lastLabels: readonly Label[]) {
    const { camera } = scene.view;
    this.camera = camera;
    this.box = roomForText(scene.view);
    this.room = new FreeRoom(this.box);
    scene.names.forEach(name =>
      this.room.take({ ...middleOf(name), length: name.width, angle: 0 }, name.height / 2),
    );
    scene.ink.forEach(spot => this.room.takeAround(spot, 2));
    scene.markers.forEach(marker => this.room.takeAround(marker, marker.radius));

    // Names would otherwise jump about as the map is dragged.
    for (const last of lastLabels.filter(label => label.camera.grain === camera.grain)) {
      this.writeOnFirstFree(last.kind, last.text, [
        { ...last, ...onScreen(camera, inWorld(last.camera, last)) },
      ]);
    }
  }

  /** Along a line, or level where the line is a single spot. */
  write(kind: LabelKind, name: string, line: Spot[]): void {
    const { fontSize, isUpperCase } = LABEL_STYLES[kind];
    const text = isUpperCase ? name.toUpperCase() : name;
    const length = textWidth(text, fontSize);
    const strips =
      line.length === 1
        ? [{ ...itemAt(line, 0), length, angle: 0 }]
        : this.stripsAlong(line, length);
    if (!this.writeOnFirstFree(kind, text, strips)) {
      const isClose = zoomOf(this.camera.grain) >= MIN_ZOOM_FOR_ASIDE;
      const covered = strips.filter(
        strip => line.length === 1 || (isClose && this.room.isCovered(strip)),
      );
      this.writeOnFirstFree(kind, text, covered.flatMap(besides));
    }
  }

  private writeOnFirstFree(kind: LabelKind, text: string, strips: Strip[]): boolean {
    const twins = this.labels.filter(label => label.text === text);
    const free = strips.find(
      strip =>
        twins.every(twin => distanceBetween(twin, strip) > MIN_POINTS_BETWEEN_REPEATS) &&
        this.room.isFree(strip),
    );
    if (!free || this.labels.length === MAX_LABELS) {
      return false;
    }
    this.room.take(free, LABEL_STYLES[kind].spacing);
    this.labels.push({ ...free, kind, text, camera: this.camera });
    return true;
  }

  /** The straight stretches of a line that are in view, from the middle outward. */
  private stripsAlong(line: Spot[], length: number): Strip[] {
    const spots = spotsAlong(line, STEP);
    const steps = Math.ceil((length * MIN_SHARE_ON_STREET) / STEP);
    const strips = spots.slice(steps).flatMap((to, index) => {
      const from = itemAt(spots, index);
      const fits =
        holds(this.box, to) && distanceBetween(from, to) >= steps * STEP * MIN_STRAIGHTNESS;
      return fits ? stripBetween(from, to, length) : [];
    });
    const middle = strips.length / 2;
    return [...strips.slice(middle), ...strips.slice(0, middle).reverse()];
  }
}

/** Never upside down, whichever way the street runs. */
function stripBetween(from: Spot, to: Spot, length: number): Strip {
  const angle = Math.atan((to.y - from.y) / (to.x - from.x));
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, length, angle };
}

function besides(strip: Strip): Strip[] {
  return [ASIDE, -ASIDE].map(aside => ({
    ...strip,
    x: strip.x + aside * Math.sin(strip.angle),
    y: strip.y - aside * Math.cos(strip.angle),
  }));
}

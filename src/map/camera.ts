import { clamp } from 'es-toolkit/math';
import type { MapPadding } from '../services/StreetMap';
import type { Bounds } from '../transit/geo';
import { grainAt, worldBox, type Box, type Spot } from '../transit/map/world';

export interface Frame {
  width: number;
  height: number;
}

/** The spot of the world at the frame's top left, and how much of the world one point covers. */
export type Camera = Record<'x' | 'y' | 'grain', number>;

export interface MapView {
  camera: Camera;
  frame: Frame;
  padding: MapPadding;
}

const FINEST_GRAIN = grainAt(18);
const COARSEST_GRAIN = grainAt(3);
export const MIDDLE_GRAIN = Math.sqrt(FINEST_GRAIN * COARSEST_GRAIN);

/** Any closer, and a short walk would be shown without the streets around it. */
const FINEST_FITTED_GRAIN = grainAt(16.5);

/** A picture goes on this far beyond the frame, so that a drag has something to bring into view. */
export const OVERSCAN = 120;

// The functions marked as worklets also run on the UI thread, where gestures are handled.

/** Fits an area into the middle of the padding. */
export function cameraOver(bounds: Bounds, frame: Frame, padding: MapPadding): Camera {
  const area = worldBox(bounds);
  const clear = clearBox(frame, padding);
  const snug = Math.max(area.width / clear.width, area.height / clear.height);
  const grain = clamp(snug, FINEST_FITTED_GRAIN, COARSEST_GRAIN);
  return {
    x: middleOf(area).x - middleOf(clear).x * grain,
    y: middleOf(area).y - middleOf(clear).y * grain,
    grain,
  };
}

/** The part of a frame inside its padding. */
export function clearBox({ width, height }: Frame, { top, right, bottom, left }: MapPadding): Box {
  return {
    x: left,
    y: top,
    width: Math.max(width - left - right, 1),
    height: Math.max(height - top - bottom, 1),
  };
}

export function pictureBox({ width, height }: Frame): Box {
  return { x: -OVERSCAN, y: -OVERSCAN, width: width + 2 * OVERSCAN, height: height + 2 * OVERSCAN };
}

export function middleOf({ x, y, width, height }: Box): Spot {
  return { x: x + width / 2, y: y + height / 2 };
}

export function onScreen(camera: Camera, { x, y }: Spot): Spot {
  'worklet';
  return { x: (x - camera.x) / camera.grain, y: (y - camera.y) / camera.grain };
}

export function inWorld(camera: Camera, { x, y }: Spot): Spot {
  'worklet';
  return { x: camera.x + x * camera.grain, y: camera.y + y * camera.grain };
}

export function dragged(camera: Camera, right: number, down: number): Camera {
  'worklet';
  const { x, y } = inWorld(camera, { x: -right, y: -down });
  return { x, y, grain: camera.grain };
}

/** Magnifies the map around a spot of the screen, which stays where it is. */
export function zoomed(camera: Camera, factor: number, around: Spot): Camera {
  'worklet';
  const grain = Math.min(Math.max(camera.grain / factor, FINEST_GRAIN), COARSEST_GRAIN);
  const { x, y } = inWorld(camera, around);
  return dragged({ x, y, grain }, around.x, around.y);
}

/** Makes a picture that was drawn for one camera look right through another. Its origin is the top left. */
export function transformBetween(
  drawn: Camera,
  shown: Camera,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  const { x, y } = onScreen(shown, drawn);
  return [{ translateX: x }, { translateY: y }, { scale: drawn.grain / shown.grain }];
}

/** Whether a picture has grown blurry, or its edge has come into the frame. */
export function isOutgrown(drawn: Camera, shown: Camera, frame: Frame): boolean {
  'worklet';
  const near = onScreen(drawn, shown);
  const far = onScreen(drawn, inWorld(shown, { x: frame.width, y: frame.height }));
  const beyond = Math.max(-near.x, -near.y, far.x - frame.width, far.y - frame.height);
  // The next picture takes a moment, so it is asked for before the edge shows.
  return beyond > OVERSCAN * 0.7 || drawn.grain > shown.grain * 2.5;
}

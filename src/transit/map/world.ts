import { METRES_PER_DEGREE, type Bounds, type Position } from '../geo';

// Web Mercator: the world is a square of side 1, with x growing eastward and y southward.

export interface Spot {
  x: number;
  y: number;
}

export interface Box extends Spot {
  width: number;
  height: number;
}

/** At zoom 0 the world is this many points wide, and each step of zoom doubles it. */
const WORLD_POINTS = 256;
const EQUATOR_METRES = 360 * METRES_PER_DEGREE;

export function worldSpot({ lat, lon }: Position): Spot {
  const northing = Math.atanh(Math.sin((lat * Math.PI) / 180));
  return { x: 0.5 + lon / 360, y: 0.5 - northing / (2 * Math.PI) };
}

export function positionAt({ x, y }: Spot): Position {
  const sine = Math.tanh((0.5 - y) * 2 * Math.PI);
  return { lat: (Math.asin(sine) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

export function worldBox({ south, west, north, east }: Bounds): Box {
  const near = worldSpot({ lat: north, lon: west });
  const far = worldSpot({ lat: south, lon: east });
  return { ...near, width: far.x - near.x, height: far.y - near.y };
}

/** How much of the world's width one point of the screen covers. */
export function grainAt(zoom: number): number {
  return 1 / (WORLD_POINTS * 2 ** zoom);
}

export function zoomOf(grain: number): number {
  return -Math.log2(grain * WORLD_POINTS);
}

/** The length of the parallel that lies `y` down the world. */
export function parallelMetres(y: number): number {
  return EQUATOR_METRES / Math.cosh((0.5 - y) * 2 * Math.PI);
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function holds(box: Box, { x, y }: Spot): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

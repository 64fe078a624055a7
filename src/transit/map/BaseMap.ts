import type { Bounds } from '../geo';
import type { Box, Spot } from './world';

/** From the bottom of the picture to the top. */
export const DRAWN_LAYERS = [
  'park',
  'water',
  'river',
  'shore',
  'pier',
  'path',
  'lane',
  'street',
  'road',
  'avenue',
  'highway',
] as const;

/** Layers of points, which only carry names. */
type NameLayer = 'districtName' | 'waterName' | 'parkName';

export type DrawnLayer = (typeof DRAWN_LAYERS)[number];
export type Layer = DrawnLayer | NameLayer;

/** The zooms at which tiles are cut, each with the zoom of the widest view that it serves. */
export const LEVELS = [
  { zoom: 8, shownFrom: 0 },
  { zoom: 10, shownFrom: 9.8 },
  { zoom: 12, shownFrom: 12.2 },
  { zoom: 14, shownFrom: 14.3 },
] as const;

/** A tile is this many units wide. */
export const TILE_UNITS = 2048;

/** A ring, a line or a point, in its level's units from the north-west corner of the world. */
export interface MapShape {
  box: Box;
  start: Spot;
  /** The rest of it as an SVG path of relative steps, which is the same in every view. */
  steps: string;
  name: ShapeName | null;
}

export interface ShapeName {
  text: string;
  /** The zooms of the views that show it. */
  shownFrom: number;
  shownUntil: number;
  /** What it is written along, or the one spot that it is written at. */
  line: Spot[];
}

/** Gives the shapes of one layer. */
export type Tile = (layer: Layer) => MapShape[];

/** The streets, water and parks that a trip is drawn on. */
export interface BaseMap {
  /** Nothing is known of the ground outside this. */
  bounds: Bounds;
  /** Leaves out those that hold only bare land. */
  tiles(indexes: readonly number[]): Promise<Tile[]>;
}

/** Tiles are numbered row by row, and no two levels share a number. */
export function tileIndex(zoom: number, column: number, row: number): number {
  return 4 ** zoom + row * 2 ** zoom + column;
}

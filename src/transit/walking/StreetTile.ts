import type { Bounds, Point } from '../geo';
import type { Column } from '../timetable/types';

/** Streets lie on a grid of degrees, whose steps are 3.5 m from south to north. */
export const STEPS_PER_DEGREE = 32_000;
/** A tile's side, so that a position within it takes two bytes. */
export const TILE_STEPS = 255;
/** How far north of its start an edge may end, so that those near a point lie close in the list. */
export const MAX_RISE_STEPS = 40;

const TILES_PER_ROW = 50_000;

export const STREET_COLUMNS = [
  // For each node: its steps east and north of the tile's corner.
  'xs',
  'ys',
  // For each edge: its southern node, which rises through the list, and the count on to its other.
  'starts',
  'spans',
  // For each edge: its length in metres, and its index in `names`.
  'lengths',
  'streets',
  // The edges that are bridges or tunnels.
  'offGround',
  // For each node on the border: its index, which of `NEIGHBOURS` shares it, and its index there.
  'borderNodes',
  'borderSides',
  'borderTwins',
] as const;

export type StreetColumns = Record<(typeof STREET_COLUMNS)[number], Column>;

/** What to add to a tile's key for each tile of the three by three around it. */
export const NEIGHBOURS = [-1, 0, 1].flatMap(row => [-1, 0, 1].map(column => tileKey(row, column)));

export const NONE = -1;

/** The streets of one square of the grid, as straight edges that end at its border. */
export class StreetTile {
  /** Its corner, in steps. */
  readonly west: number;
  readonly south: number;
  private linked?: Links;

  constructor(
    readonly key: number,
    readonly columns: StreetColumns,
    readonly names: readonly string[],
  ) {
    const { west, south } = cornerOf(key);
    this.west = west;
    this.south = south;
  }

  /** Worked out when a walk first enters the tile, which halves what a package must hold. */
  get links(): Links {
    return (this.linked ??= linksOf(this.columns));
  }

  pointAt(node: number): Point {
    const { xs, ys } = this.columns;
    return [
      (this.south + ys[node]!) / STEPS_PER_DEGREE,
      (this.west + xs[node]!) / STEPS_PER_DEGREE,
    ];
  }

  nameOf(edge: number): string {
    return this.names[this.columns.streets[edge]!]!;
  }
}

/** The ways out of each node. Edge `e` is arc `2e` from its start, and arc `2e + 1` back. */
interface Links {
  firstArcs: Int32Array;
  /** For each arc: the next one from the same node, and the node that it leads to. */
  nextArcs: Int32Array;
  heads: Int32Array;
  /** For each node, its index in `borderNodes`. */
  borders: Int32Array;
}

function linksOf({ xs, starts, spans, borderNodes }: StreetColumns): Links {
  const edgeCount = starts.length;
  const firstArcs = new Int32Array(xs.length).fill(NONE);
  const nextArcs = new Int32Array(2 * edgeCount);
  const heads = new Int32Array(2 * edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const start = starts[edge]!;
    const end = start + spans[edge]!;
    const out = 2 * edge;
    const back = out + 1;
    heads[out] = end;
    nextArcs[out] = firstArcs[start]!;
    firstArcs[start] = out;
    heads[back] = start;
    nextArcs[back] = firstArcs[end]!;
    firstArcs[end] = back;
  }
  const borders = new Int32Array(xs.length).fill(NONE);
  borderNodes.forEach((node, border) => (borders[node] = border));
  return { firstArcs, nextArcs, heads, borders };
}

export function tileKey(row: number, column: number): number {
  return row * TILES_PER_ROW + column;
}

export function cornerOf(key: number): { west: number; south: number } {
  const row = Math.round(key / TILES_PER_ROW);
  return { west: (key - row * TILES_PER_ROW) * TILE_STEPS, south: row * TILE_STEPS };
}

export function tileKeysIn({ south, west, north, east }: Bounds): number[] {
  const tilesPerDegree = STEPS_PER_DEGREE / TILE_STEPS;
  const keys: number[] = [];
  for (let row = Math.floor(south * tilesPerDegree); row <= north * tilesPerDegree; row++) {
    for (
      let column = Math.floor(west * tilesPerDegree);
      column <= east * tilesPerDegree;
      column++
    ) {
      keys.push(tileKey(row, column));
    }
  }
  return keys;
}

/** The tiles around a walk's start, by key. A square with no streets has none. */
export type Tiles = ReadonlyMap<number, StreetTile>;

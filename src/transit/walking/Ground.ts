import type { Point, Position } from '../geo';

/** Says where people can walk in a region, how far that is, and by what path. */
export interface Ground {
  readonly hasStreets: boolean;
  /** A station has several doors, and each walk starts at the best one for it. */
  walksFrom(doors: readonly Position[]): Promise<Walks>;
}

export interface Walks {
  readonly doors: readonly Position[];
  /** The walk's length, or null where there is no way within the limit. */
  metresTo(end: Position): number | null;
  /** Follows the streets. A straight line where they have no way. */
  pathTo(end: Position): WalkPath;
}

export interface WalkPath {
  points: Point[];
  /** The main streets along it, in order. */
  streets: string[];
}

import { firstIndexWhere } from '../collections';
import { boundsAround, longitudeScale, METRES_PER_DEGREE, type Point, type Position } from '../geo';
import { JOIN_SLACK_METRES, OFF_MAP_METRES } from './rule';
import {
  MAX_RISE_STEPS,
  STEPS_PER_DEGREE,
  tileKeysIn,
  type StreetTile,
  type Tiles,
} from './StreetTile';

const METRES_PER_STEP = METRES_PER_DEGREE / STEPS_PER_DEGREE;
/** Nearly every stop has a street this near, and looking no further is ten times as quick. */
const KERB_METRES = 20;

/** A spot where a door or a stop joins the streets. */
export interface Join {
  position: Position;
  tile: StreetTile;
  edge: number;
  /** How far along the edge, from 0 to 1. */
  share: number;
  /** The metres from the position to the spot. */
  gap: number;
}

/** The nearest way on the ground, and the others that are almost as near. None off the map. */
export function joinsOf(tiles: Tiles, position: Position): Join[] {
  return (
    joinsWithin(KERB_METRES, tiles, position) ?? joinsWithin(OFF_MAP_METRES, tiles, position) ?? []
  );
}

function joinsWithin(metres: number, tiles: Tiles, position: Position): Join[] | null {
  const reach = metres + JOIN_SLACK_METRES;
  const joins: Join[] = [];
  for (const key of tileKeysIn(boundsAround(position, reach))) {
    const tile = tiles.get(key);
    if (tile) {
      addJoins(joins, tile, position, reach);
    }
  }
  const nearest = joins.reduce((least, { gap }) => Math.min(least, gap), Infinity);
  return nearest <= metres ? joins.filter(({ gap }) => gap <= nearest + JOIN_SLACK_METRES) : null;
}

function addJoins(joins: Join[], tile: StreetTile, position: Position, reach: number): void {
  const { xs, ys, starts, spans, offGround } = tile.columns;
  const scale = longitudeScale(position.lat);
  const x = position.lon * STEPS_PER_DEGREE - tile.west;
  const y = position.lat * STEPS_PER_DEGREE - tile.south;
  const steps = reach / METRES_PER_STEP;
  const west = x - steps / scale;
  const east = x + steps / scale;
  const south = y - steps;
  const edgesUpTo = (north: number): number =>
    firstIndexWhere(starts.length, edge => ys[starts[edge]!]! > north);

  const last = edgesUpTo(y + steps);
  for (let edge = edgesUpTo(south - MAX_RISE_STEPS); edge < last; edge++) {
    const start = starts[edge]!;
    const end = start + spans[edge]!;
    const startX = xs[start]!;
    const endX = xs[end]!;
    if ((startX < west && endX < west) || (startX > east && endX > east) || ys[end]! < south) {
      continue;
    }
    const toX = (x - startX) * scale;
    const toY = y - ys[start]!;
    const run = (endX - startX) * scale;
    const rise = ys[end]! - ys[start]!;
    const share = shareAlong(toX, toY, run, rise);
    const gap = Math.hypot(toX - share * run, toY - share * rise) * METRES_PER_STEP;
    if (gap <= reach && !offGround.includes(edge)) {
      joins.push({ position, tile, edge, share, gap });
    }
  }
}

/** Where a line from the origin to (run, rise) comes nearest to (x, y), from 0 to 1. */
export function shareAlong(x: number, y: number, run: number, rise: number): number {
  const share = (x * run + y * rise) / (run * run + rise * rise || 1);
  return Math.min(Math.max(share, 0), 1);
}

export function spotOf({ tile, edge, share }: Join): Point {
  const start = tile.columns.starts[edge]!;
  const [lat, lon] = tile.pointAt(start);
  const [endLat, endLon] = tile.pointAt(start + tile.columns.spans[edge]!);
  return [lat + share * (endLat - lat), lon + share * (endLon - lon)];
}

import { firstIndexWhere } from '../collections';
import {
  boundsAround,
  longitudeScale,
  METRES_PER_DEGREE,
  shareAlong,
  type Point,
  type Position,
} from '../geo';
import { JOIN_SLACK_METRES, OFF_MAP_METRES } from './rule';
import {
  MAX_RISE_STEPS,
  STEPS_PER_DEGREE,
  tileKeysIn,
  type StreetTile,
  type Tiles,
} from './StreetTile';

const METRES_PER_STEP = METRES_PER_DEGREE / STEPS_PER_DEGREE;

/** A spot where a door or a stop joins the streets. */
export interface Join {
  position: Position;
  tile: StreetTile;
  edge: number;
  /** How far along the edge, from 0 to 1. */
  share: number;
  /** The metres from the position to the spot. */
  gap: number;
  /** The edge's two nodes, and the metres from the position to each by way of the spot. */
  start: number;
  end: number;
  toStart: number;
  toEnd: number;
}

/** The nearest way on the ground, and the others that are almost as near. None off the map. */
export function joinsOf(
  tiles: Tiles,
  position: Position,
  close = closeJoinsOf(tiles, position),
): Join[] {
  const reach = Math.min(leastGap(close), OFF_MAP_METRES) + JOIN_SLACK_METRES;
  const joins = joinsWithin(reach, tiles, position);
  const nearest = leastGap(joins);
  return nearest <= OFF_MAP_METRES
    ? joins.filter(({ gap }) => gap <= nearest + JOIN_SLACK_METRES)
    : [];
}

/** The joins that count however near the nearest way is. They are quicker to find than all. */
export function closeJoinsOf(tiles: Tiles, position: Position): Join[] {
  return joinsWithin(JOIN_SLACK_METRES, tiles, position);
}

function leastGap(joins: readonly Join[]): number {
  return joins.reduce((least, { gap }) => Math.min(least, gap), Infinity);
}

function joinsWithin(reach: number, tiles: Tiles, position: Position): Join[] {
  const joins: Join[] = [];
  tileKeysIn(boundsAround(position, reach)).forEach(key => {
    const tile = tiles.get(key);
    if (tile) {
      addJoins(joins, tile, position, reach);
    }
  });
  return joins;
}

function addJoins(joins: Join[], tile: StreetTile, position: Position, reach: number): void {
  const { xs, ys, starts, spans, lengths, offGround } = tile.columns;
  const scale = longitudeScale(position.lat);
  const x = position.lon * STEPS_PER_DEGREE - tile.west;
  const y = position.lat * STEPS_PER_DEGREE - tile.south;
  const steps = reach / METRES_PER_STEP;
  const west = x - steps / scale;
  const east = x + steps / scale;
  const south = y - steps;

  const last = countEdgesSouthOf(y + steps, tile);
  for (let edge = countEdgesSouthOf(south - MAX_RISE_STEPS, tile); edge < last; edge++) {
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
      const toStart = gap + lengths[edge]! * share;
      const toEnd = gap + lengths[edge]! * (1 - share);
      joins.push({ position, tile, edge, share, gap, start, end, toStart, toEnd });
    }
  }
}

function countEdgesSouthOf(y: number, { columns: { starts, ys } }: StreetTile): number {
  return firstIndexWhere(starts.length, edge => ys[starts[edge]!]! > y);
}

export function spotOf({ tile, start, end, share }: Join): Point {
  const [lat, lon] = tile.pointAt(start);
  const [endLat, endLon] = tile.pointAt(end);
  return [lat + share * (endLat - lat), lon + share * (endLon - lon)];
}

/** The way between two positions that join the same edge, which passes no node. Else Infinity. */
export function metresAlong(from: Join, to: Join): number {
  return from.edge === to.edge && from.tile === to.tile
    ? from.gap + Math.abs(to.share - from.share) * to.tile.columns.lengths[to.edge]! + to.gap
    : Infinity;
}

import { range } from 'es-toolkit/math';
import simplify from 'simplify-js';
import { groupBy, neighbours } from '../../src/transit/collections';
import {
  longitudeScale,
  METRES_PER_DEGREE,
  metresBetween,
  type Position,
  type Segment,
} from '../../src/transit/geo';
import { toColumn } from '../../src/transit/timetable/columns';
import {
  cornerOf,
  MAX_RISE_STEPS,
  NEIGHBOURS,
  STEPS_PER_DEGREE,
  StreetTile,
  TILE_STEPS,
  tileKey,
} from '../../src/transit/walking/StreetTile';
import { Numbering } from '../package/Numbering';
import { lineOf, type Street } from './Street';

/** How far a straight edge may lie from the bends that it replaces. */
const SIMPLIFY_METRES = 8;
/** So that a length takes one byte. */
const MAX_EDGE_METRES = 255;
const TILE_DEGREES = TILE_STEPS / STEPS_PER_DEGREE;

/** A straight piece of a street, within one tile. */
interface Edge {
  ends: Segment;
  street: Street;
}

/** Cuts streets into straight edges, and lays out those of each tile as the app searches them. */
export function cutTiles(streets: readonly Street[]): StreetTile[] {
  const edges = streets.flatMap(street =>
    neighbours(simplified(lineOf(street)))
      .flatMap(ends => cutAtBorders(ends, 'lat'))
      .flatMap(ends => cutAtBorders(ends, 'lon'))
      .flatMap(cutShort)
      .map(ends => ({ ends, street })),
  );
  const edgesByTile = [...groupBy(edges, keyOf)].sort(([a], [b]) => a - b);
  const nodesByTile = new Map(edgesByTile.map(([key, its]) => [key, numberNodes(its)]));
  return edgesByTile.map(([key, its]) => layOut(key, its, nodesByTile));
}

function simplified(line: Position[]): Position[] {
  const scale = longitudeScale(line[0]!.lat);
  const spots = line.map(position => ({ x: position.lon * scale, y: position.lat, position }));
  const kept = simplify(spots, SIMPLIFY_METRES / METRES_PER_DEGREE, true) as typeof spots;
  return kept.map(spot => spot.position);
}

function cutAtBorders(ends: Segment, axis: keyof Position): Segment[] {
  const start = ends[0][axis] / TILE_DEGREES;
  const end = ends[1][axis] / TILE_DEGREES;
  const borders = range(Math.floor(Math.min(start, end)) + 1, Math.ceil(Math.max(start, end)));
  const shares = borders.map(border => (border - start) / (end - start));
  return cutAt(ends, start < end ? shares : shares.reverse());
}

function cutShort(ends: Segment): Segment[] {
  const rise = Math.abs(ends[1].lat - ends[0].lat) * STEPS_PER_DEGREE;
  // Rounding may add a step.
  const count = Math.ceil(
    Math.max(rise / (MAX_RISE_STEPS - 1), metresBetween(...ends) / MAX_EDGE_METRES),
  );
  const shares = range(1, count).map(cut => cut / count);
  return cutAt(ends, shares);
}

function cutAt([start, end]: Segment, shares: readonly number[]): Segment[] {
  const cuts = shares.map(share => ({
    lat: start.lat + share * (end.lat - start.lat),
    lon: start.lon + share * (end.lon - start.lon),
  }));
  return neighbours([start, ...cuts, end]);
}

function keyOf({ ends: [start, end] }: Edge): number {
  return tileKey(
    Math.floor((start.lat + end.lat) / 2 / TILE_DEGREES),
    Math.floor((start.lon + end.lon) / 2 / TILE_DEGREES),
  );
}

function numberNodes(edges: readonly Edge[]): Map<Position, number> {
  const nodes = [...new Set(edges.flatMap(edge => edge.ends))].sort((a, b) => a.lat - b.lat);
  return new Map(nodes.map((node, index) => [node, index]));
}

function layOut(
  key: number,
  edges: readonly Edge[],
  nodesByTile: ReadonlyMap<number, Map<Position, number>>,
): StreetTile {
  const indexes = nodesByTile.get(key)!;
  const nodes = [...indexes.keys()];
  const rows = edges
    .map(({ ends, street }) => {
      const [a, b] = [indexes.get(ends[0])!, indexes.get(ends[1])!];
      return { start: Math.min(a, b), span: Math.abs(a - b), ends, street };
    })
    .sort((a, b) => a.start - b.start);
  const borders = bordersOf(key, nodes, nodesByTile);
  const names = new Numbering<string>();
  const { west, south } = cornerOf(key);
  const columns = {
    xs: toColumn(nodes.map(({ lon }) => Math.round(lon * STEPS_PER_DEGREE) - west)),
    ys: toColumn(nodes.map(({ lat }) => Math.round(lat * STEPS_PER_DEGREE) - south)),
    starts: toColumn(rows.map(row => row.start)),
    spans: toColumn(rows.map(row => row.span)),
    lengths: toColumn(rows.map(row => Math.round(metresBetween(...row.ends)))),
    streets: toColumn(rows.map(row => names.indexOf(row.street.name))),
    offGround: toColumn(rows.flatMap((row, edge) => (row.street.isOnGround ? [] : edge))),
    borderNodes: toColumn(borders.map(border => border.node)),
    borderSides: toColumn(borders.map(border => border.side)),
    borderTwins: toColumn(borders.map(border => border.twin)),
  };
  return new StreetTile(key, columns, names.values());
}

/** A node on a corner may lie in four tiles. They link in a ring: each to the next by rising key. */
function bordersOf(
  key: number,
  nodes: readonly Position[],
  nodesByTile: ReadonlyMap<number, Map<Position, number>>,
): { node: number; side: number; twin: number }[] {
  const inTurn = [...NEIGHBOURS.filter(step => step > 0), ...NEIGHBOURS.filter(step => step < 0)];
  return nodes.flatMap((position, node) => {
    const step = inTurn.find(each => nodesByTile.get(key + each)?.has(position));
    return step === undefined
      ? []
      : { node, side: NEIGHBOURS.indexOf(step), twin: nodesByTile.get(key + step)!.get(position)! };
  });
}

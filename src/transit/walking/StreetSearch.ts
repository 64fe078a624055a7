import FlatQueue from 'flatqueue';
import { getOrCreate } from '../collections';
import { toPoint, type Point } from '../geo';
import { spotOf, type Join } from './joins';
import { NEIGHBOURS, NONE, type StreetTile, type Tiles } from './StreetTile';

/** A node's id in a search is its tile's `firstId` plus its index. No tile has this many. */
const IDS_PER_TILE = 2 ** 20;

/** What a search knows of one tile's nodes. */
interface Reached {
  tile: StreetTile;
  firstId: number;
  metres: Float64Array;
  /** The id of the node before each on its way, or NONE for the first. */
  previous: Int32Array;
  /** The edge by which each was reached, or NONE if from the next tile. */
  edges: Int32Array;
}

/** A point of a path, with the name of the street that leads to it. */
export interface Step {
  point: Point;
  street: string;
}

/** Dijkstra's search from some doors. It goes only as far as it has been asked to. */
export class StreetSearch {
  private readonly queue = new FlatQueue<number>();
  private readonly entered: Reached[] = [];
  private readonly byTile = new Map<StreetTile, Reached>();

  constructor(
    private readonly tiles: Tiles,
    private readonly entries: readonly Join[],
    /** What turning into another street counts as, after so many metres. */
    private readonly turnMetres?: (walked: number) => number,
  ) {
    for (const entry of entries) {
      for (const node of nodesOf(entry)) {
        this.offer(this.enter(entry.tile), node, metresVia(entry, node), NONE, entry.edge);
      }
    }
  }

  /** Finds every way of up to so many metres. */
  extendTo(limit: number): void {
    const { queue, entered } = this;
    while (queue.length > 0 && queue.peekValue()! <= limit) {
      const metres = queue.peekValue()!;
      const id = queue.pop()!;
      const node = id % IDS_PER_TILE;
      const reached = entered[(id - node) / IDS_PER_TILE]!;
      if (metres === reached.metres[node]) {
        this.walkOnFrom(reached, node, metres);
      }
    }
  }

  /** The shortest way found so far that leaves the streets here, or Infinity. */
  metresTo(exit: Join): number {
    const reached = this.byTile.get(exit.tile);
    if (!reached) {
      return Infinity;
    }
    return Math.min(
      ...nodesOf(exit).map(node => reached.metres[node]! + metresVia(exit, node)),
      ...this.entries.map(entry => metresAlong(entry, exit)),
    );
  }

  /** That way, from its door to the exit's position. */
  stepsTo(exit: Join): Step[] {
    const metres = this.metresTo(exit);
    const backwards: Step[] = [
      { point: toPoint(exit.position), street: '' },
      { point: spotOf(exit), street: exit.tile.nameOf(exit.edge) },
    ];
    const entry =
      this.entries.find(each => metresAlong(each, exit) === metres) ??
      this.traceBack(exit, metres, backwards);
    backwards.push({ point: spotOf(entry), street: '' });
    backwards.push({ point: toPoint(entry.position), street: '' });
    return backwards.reverse();
  }

  /** Adds a step for each node from the exit back, and returns where the way entered the streets. */
  private traceBack(exit: Join, metres: number, steps: Step[]): Join {
    let reached = this.enter(exit.tile);
    let node = nodesOf(exit).find(end => reached.metres[end]! + metresVia(exit, end) === metres)!;
    for (;;) {
      const { tile, edges, previous } = reached;
      const edge = edges[node]!;
      if (edge !== NONE) {
        steps.push({ point: tile.pointAt(node), street: tile.nameOf(edge) });
      }
      const id = previous[node]!;
      if (id === NONE) {
        const onEdge = this.entries.filter(entry => entry.tile === tile && entry.edge === edge);
        return onEdge.find(entry => metresVia(entry, node) === reached.metres[node])!;
      }
      node = id % IDS_PER_TILE;
      reached = this.entered[(id - node) / IDS_PER_TILE]!;
    }
  }

  private walkOnFrom(reached: Reached, node: number, walked: number): void {
    const { tile, metres } = reached;
    const { firstArcs, nextArcs, heads, borders } = tile.links;
    const { lengths, streets } = tile.columns;
    const id = reached.firstId + node;
    const cameBy = reached.edges[node]!;
    const turn = cameBy === NONE ? 0 : (this.turnMetres?.(walked) ?? 0);
    for (let arc = firstArcs[node]!; arc !== NONE; arc = nextArcs[arc]!) {
      const edge = arc >> 1;
      const turns = turn > 0 && streets[edge] !== streets[cameBy];
      const further = walked + lengths[edge]! + (turns ? turn : 0);
      if (further < metres[heads[arc]!]!) {
        this.offer(reached, heads[arc]!, further, id, edge);
      }
    }

    const border = borders[node]!;
    if (border !== NONE) {
      const { borderSides, borderTwins } = tile.columns;
      const next = this.tiles.get(tile.key + NEIGHBOURS[borderSides[border]!]!);
      if (next) {
        this.offer(this.enter(next), borderTwins[border]!, walked, id, NONE);
      }
    }
  }

  private offer(reached: Reached, node: number, metres: number, from: number, edge: number): void {
    if (metres < reached.metres[node]!) {
      reached.metres[node] = metres;
      reached.previous[node] = from;
      reached.edges[node] = edge;
      this.queue.push(reached.firstId + node, metres);
    }
  }

  private enter(tile: StreetTile): Reached {
    return getOrCreate(this.byTile, tile, () => {
      const { length } = tile.columns.xs;
      const reached = {
        tile,
        firstId: this.entered.length * IDS_PER_TILE,
        metres: new Float64Array(length).fill(Infinity),
        previous: new Int32Array(length),
        edges: new Int32Array(length),
      };
      this.entered.push(reached);
      return reached;
    });
  }
}

function nodesOf({ tile, edge }: Join): [start: number, end: number] {
  const start = tile.columns.starts[edge]!;
  return [start, start + tile.columns.spans[edge]!];
}

/** The way between a join's position and a node of its edge. */
function metresVia({ tile, edge, share, gap }: Join, node: number): number {
  const { starts, lengths } = tile.columns;
  return gap + lengths[edge]! * (node === starts[edge] ? share : 1 - share);
}

/** The way between two positions that join the same edge, which passes no node. */
function metresAlong(entry: Join, { tile, edge, share, gap }: Join): number {
  return entry.tile === tile && entry.edge === edge
    ? entry.gap + Math.abs(share - entry.share) * tile.columns.lengths[edge]! + gap
    : Infinity;
}

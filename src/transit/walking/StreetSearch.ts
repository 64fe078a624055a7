import { minBy } from 'es-toolkit/array';
import FlatQueue from 'flatqueue';
import { getOrCreate } from '../collections';
import { toPoint, type Point } from '../geo';
import { metresAlong, spotOf, type Join } from './joins';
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

/** Metres to add for taking an edge after another, so far into a walk. */
export type Penalty = (tile: StreetTile, lastEdge: number, edge: number, walked: number) => number;

/** Dijkstra's search from some doors. It goes only as far as it has been asked to. */
export class StreetSearch {
  private readonly queue = new FlatQueue<number>();
  private readonly entered: Reached[] = [];
  private readonly byTile = new Map<StreetTile, Reached>();

  constructor(
    private readonly tiles: Tiles,
    private readonly entries: readonly Join[],
    private readonly penalty?: Penalty,
  ) {
    for (const { tile, edge, start, end, toStart, toEnd } of entries) {
      this.offer(this.enter(tile), start, toStart, NONE, edge);
      this.offer(this.enter(tile), end, toEnd, NONE, edge);
    }
  }

  get isFinished(): boolean {
    return this.queue.length === 0;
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
    const { metres } = reached;
    const byNodes = Math.min(metres[exit.start]! + exit.toStart, metres[exit.end]! + exit.toEnd);
    return this.entries.reduce(
      (least, entry) => Math.min(least, metresAlong(entry, exit)),
      byNodes,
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
    let node = reached.metres[exit.start]! + exit.toStart === metres ? exit.start : exit.end;
    for (;;) {
      const { tile, edges, previous } = reached;
      const edge = edges[node]!;
      if (edge !== NONE) {
        steps.push({ point: tile.pointAt(node), street: tile.nameOf(edge) });
      }
      const id = previous[node]!;
      if (id === NONE) {
        const onEdge = this.entries.filter(entry => entry.tile === tile && entry.edge === edge);
        return minBy(onEdge, entry => (node === entry.start ? entry.toStart : entry.toEnd))!;
      }
      node = id % IDS_PER_TILE;
      reached = this.entered[(id - node) / IDS_PER_TILE]!;
    }
  }

  private walkOnFrom(reached: Reached, node: number, walked: number): void {
    const { tile, metres } = reached;
    const { firstArcs, nextArcs, heads, borders } = tile.links;
    const { lengths } = tile.columns;
    const { penalty } = this;
    const id = reached.firstId + node;
    const cameBy = reached.edges[node]!;
    for (let arc = firstArcs[node]!; arc !== NONE; arc = nextArcs[arc]!) {
      const edge = arc >> 1;
      const further = walked + lengths[edge]! + (penalty ? penalty(tile, cameBy, edge, walked) : 0);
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

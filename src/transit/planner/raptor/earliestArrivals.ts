import { MAX_RIDES, MIN_CHANGE_SECONDS } from '../limits';
import { patternsAt, type Layer } from '../network/layers';
import { NodeTimes, UNREACHED } from './NodeTimes';
import type { Query } from './query';
import { scanPattern, type Search } from './scanPattern';

export const PATTERNS_PER_BATCH = 500;
const NODES_PER_BATCH = 2000;

/** What a search found, in seconds from its start. Each list is by the most rides allowed. */
export interface Arrivals {
  /** By stop: the earliest time of getting off there. */
  alighted: Int32Array[];
  /** By node: the earliest time of being ready to board, after the walk or change that leads there. */
  ready: Int32Array[];
  nodeOfStop: Layer['nodeOfStop'];
  /** At the far end, or Infinity. */
  totals: number[];
}

interface Options {
  /** Times are right up to this long after the earliest arrival. Later ones are not pursued. */
  marginSeconds: number;
  /** For the layer of stops: a search from the other end, which rules out those reached too late. */
  bounds?: Arrivals;
}

/** RAPTOR for time alone. Each round scans the patterns at the marked nodes, then makes transfers. */
export async function earliestArrivals(
  query: Query,
  layer: Layer,
  { marginSeconds, bounds }: Options,
): Promise<Arrivals> {
  const ready = new NodeTimes(layer.nodeCount);
  const alighted = new NodeTimes(layer.nodeCount);
  const alightedByStop = new Int32Array(layer.nodeOfStop.length).fill(UNREACHED);
  const search = { query, layer, ready, alighted, alightedByStop, limit: query.horizonSeconds };
  const found: Arrivals = {
    alighted: [alightedByStop.slice()],
    ready: [],
    nodeOfStop: layer.nodeOfStop,
    totals: [Infinity],
  };

  // Where this search is ready to board, the one from the other end has just got off.
  walkFromStart(search, bounds?.alighted[MAX_RIDES]);
  for (let ridesLeft = MAX_RIDES - 1; ridesLeft >= 0; ridesLeft--) {
    alighted.clearMarks();
    const patterns = patternsAt(layer, ready.marked(), query.usable);
    await query.pacer.inBatches(patterns, PATTERNS_PER_BATCH, batch =>
      batch.forEach(pattern => scanPattern(pattern, search)),
    );

    const total = earliestAtFarEnd(search);
    found.ready.push(ready.seconds.slice());
    found.alighted.push(alightedByStop.slice());
    found.totals.push(total <= search.limit ? total : Infinity);
    search.limit = Math.min(search.limit, total + marginSeconds);

    if (ridesLeft > 0) {
      const nodes = bounds ? stopsInTime(search, bounds, ridesLeft) : alighted.marked();
      ready.clearMarks();
      await query.pacer.inBatches(nodes, NODES_PER_BATCH, batch =>
        batch.forEach(node => makeTransfers(node, search, bounds?.alighted[ridesLeft])),
      );
    }
  }
  return found;
}

function walkFromStart({ query, layer, ready, limit }: Search, toGo?: Int32Array): void {
  for (const { stop, seconds } of query.firstWalks) {
    const node = layer.nodeOfStop[stop]!;
    if (seconds < ready.seconds[node]! && seconds + (toGo?.[node] ?? 0) <= limit) {
      ready.seconds[node] = seconds;
      if (!ready.isMarked[node]) {
        ready.mark(node);
      }
    }
  }
}

function earliestAtFarEnd({ query, alightedByStop }: Search): number {
  let earliest = UNREACHED;
  for (const { stop, seconds } of query.lastWalks) {
    const total = alightedByStop[stop]! + seconds;
    earliest = total < earliest ? total : earliest;
  }
  return earliest;
}

/** The stops got off at in this round from which the far end may still be reached in time. */
function stopsInTime(
  { alighted, limit }: Search,
  { ready, nodeOfStop }: Arrivals,
  ridesLeft: number,
): Uint32Array {
  const toGo = ready[ridesLeft]!;
  return alighted
    .marked()
    .filter(stop => alighted.seconds[stop]! + toGo[nodeOfStop[stop]!]! <= limit);
}

function makeTransfers(
  node: number,
  { query, layer, ready, alighted, limit }: Search,
  toGo?: Int32Array,
): void {
  const { offsets, targets, lengths } = layer.footpaths;
  const { walkSecondsByLength } = query;
  const { seconds: known, isMarked } = ready;
  const minimums = layer.minimumsFrom.get(node);
  const arrival = alighted.seconds[node]!;
  const end = offsets[node + 1]!;

  for (let at = offsets[node]!; at < end; at++) {
    const target = targets[at]!;
    const latest = toGo ? limit - toGo[target]! : known[target]!;
    // Few footpaths pass this test, and only they are worth looking up a length and a rule for.
    if (arrival <= latest) {
      const walkSeconds = walkSecondsByLength[lengths[at]!]!;
      const minimum = minimums?.get(target) ?? MIN_CHANGE_SECONDS;
      const seconds = arrival + (walkSeconds > minimum ? walkSeconds : minimum);
      if (seconds <= latest && seconds <= limit && seconds < known[target]!) {
        known[target] = seconds;
        if (!isMarked[target]) {
          ready.mark(target);
        }
      }
    }
  }
}

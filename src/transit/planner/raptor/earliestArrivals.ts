import { MAX_RIDES, MIN_CHANGE_SECONDS } from '../limits';
import { patternsAt, type Layer } from '../network/layers';
import { NodeTimes, UNREACHED } from './NodeTimes';
import type { Query } from './query';
import { scanPattern } from './scanPattern';

const NODES_PER_BATCH = 2000;

/** What a search found, in seconds from its start. Each list is by the most rides allowed. */
export interface Arrivals {
  layer: Layer;
  /** By node: the earliest time of getting off there. */
  alighted: Int32Array[];
  /** By node: the earliest time of being ready to board, after the walk or change that leads there. */
  ready: Int32Array[];
  /** At the far end, or Infinity. */
  totals: number[];
}

interface Options {
  /** Times are right up to this long after the earliest arrival. Later ones are not pursued. */
  marginSeconds: number;
  /** A search from the other end of the same period. It rules out nodes that are reached too late. */
  bounds?: Arrivals;
}

/** RAPTOR for time alone. Each round scans the patterns at the marked nodes, then makes transfers. */
export async function earliestArrivals(
  query: Query,
  layer: Layer,
  { marginSeconds, bounds }: Options,
): Promise<Arrivals> {
  const alighted = new NodeTimes(layer.nodeCount);
  const ready = new NodeTimes(layer.nodeCount);
  const totals = [Infinity];
  let limit = query.horizonSeconds;

  for (const { stop, seconds } of query.firstWalks) {
    ready.improve(layer.nodeOfStop[stop]!, seconds);
  }

  for (let ridesLeft = MAX_RIDES - 1; ridesLeft >= 0; ridesLeft--) {
    const boardingNodes = inTime(ready, limit, bounds?.alighted[ridesLeft + 1], bounds?.layer);
    const scan = { query, layer, ready: ready.current, alighted, limit };
    alighted.startRound();
    patternsAt(layer, boardingNodes, query.usable).forEach(pattern => scanPattern(pattern, scan));
    await query.pacer.yieldIfDue();

    const total = earliestAtFarEnd(query, layer, alighted.current);
    totals.push(total <= limit ? total : Infinity);
    limit = Math.min(limit, total + marginSeconds);

    if (ridesLeft > 0) {
      const alightingNodes = inTime(alighted, limit, bounds?.ready[ridesLeft], bounds?.layer);
      ready.startRound();
      await query.pacer.inBatches(alightingNodes, NODES_PER_BATCH, nodes =>
        nodes.forEach(node => transferFrom(node, alighted.current[node]!, query, layer, ready)),
      );
    }
  }
  return { layer, alighted: alighted.byRound, ready: ready.byRound, totals };
}

/** The marked nodes from which the far end might still be reached within the limit. */
function inTime(
  { marked, current }: NodeTimes,
  limit: number,
  toGo?: Int32Array,
  toGoLayer?: Layer,
): number[] {
  if (!toGo || !toGoLayer) {
    return marked.filter(node => current[node]! <= limit);
  }
  const { nodeOfStop } = toGoLayer;
  return marked.filter(stop => current[stop]! + toGo[nodeOfStop[stop]!]! <= limit);
}

function earliestAtFarEnd(
  { lastWalks }: Query,
  { nodeOfStop }: Layer,
  alighted: Int32Array,
): number {
  return lastWalks.reduce(
    (earliest, { stop, seconds }) => Math.min(earliest, alighted[nodeOfStop[stop]!]! + seconds),
    UNREACHED,
  );
}

function transferFrom(
  node: number,
  seconds: number,
  { walkSecondsByLength }: Query,
  layer: Layer,
  ready: NodeTimes,
): void {
  const { offsets, targets, lengths } = layer.footpaths;
  const minimums = layer.minimumsFrom.get(node);
  const known = ready.current;
  const end = offsets[node + 1]!;
  for (let at = offsets[node]!; at < end; at++) {
    const target = targets[at]!;
    const walkSeconds = walkSecondsByLength[lengths[at]!]!;
    if (seconds + walkSeconds < known[target]!) {
      const minimum = minimums?.get(target) ?? MIN_CHANGE_SECONDS;
      ready.improve(target, seconds + (walkSeconds > minimum ? walkSeconds : minimum));
    }
  }
}

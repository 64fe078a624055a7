import { range } from 'es-toolkit/math';
import { getOrCreate } from '../../collections';
import type { Column, Footpaths, Network, Pattern, TransferRule } from '../../timetable/types';

/** The network at one level of detail. A node is a stop, or all the stops of a grid cell. */
export interface Layer {
  nodeCount: number;
  nodeOfStop: Column;
  /** A node's patterns lie from `offsets[node]` up to `offsets[node + 1]`. */
  patternsAtNode: { offsets: Column; patterns: Column };
  footpaths: Footpaths;
  /** By the node where the rider gets off, and by the one where they get on. */
  minimumsFrom: TransferMinimums;
  minimumsTo: TransferMinimums;
}

/** For the few pairs of nodes with a rule: the seconds that a change needs, or Infinity. */
export type TransferMinimums = Map<number, Map<number, number>>;

export function layerOfStops({ stops, patterns, footpaths, transferRules }: Network): Layer {
  return toLayer(new Uint32Array(range(stops.length)), patterns, footpaths, transferRules);
}

/** Each change between two cells is as quick as the quickest between any of their stops. */
export function layerOfCells({
  patterns,
  grid: { cellOfStop, footpaths },
  transferRules,
}: Network): Layer {
  const timedTransfers = transferRules
    .filter(({ minSeconds }) => minSeconds === 0)
    .map(rule => ({ ...rule, from: cellOfStop[rule.from]!, to: cellOfStop[rule.to]! }));
  return toLayer(cellOfStop, patterns, footpaths, timedTransfers);
}

/** The usable patterns that call at any of some nodes, each once. */
export function patternsAt(
  layer: Layer,
  nodes: ArrayLike<number>,
  usable: Uint8Array,
): Uint32Array {
  const { offsets, patterns } = layer.patternsAtNode;
  const isWanted = usable.slice();
  const found = new Uint32Array(usable.length);
  const nodeCount = nodes.length;
  let count = 0;
  for (let next = 0; next < nodeCount; next++) {
    const node = nodes[next]!;
    const end = offsets[node + 1]!;
    for (let at = offsets[node]!; at < end; at++) {
      const pattern = patterns[at]!;
      if (isWanted[pattern]) {
        isWanted[pattern] = 0;
        found[count++] = pattern;
      }
    }
  }
  return found.subarray(0, count);
}

function toLayer(
  nodeOfStop: Column,
  patterns: readonly Pattern[],
  footpaths: Footpaths,
  rules: readonly TransferRule[],
): Layer {
  const nodeCount = footpaths.offsets.length - 1;

  const minimumsFrom: TransferMinimums = new Map();
  const minimumsTo: TransferMinimums = new Map();
  for (const { from, to, minSeconds } of rules) {
    getOrCreate(minimumsFrom, from, () => new Map()).set(to, minSeconds ?? Infinity);
    getOrCreate(minimumsTo, to, () => new Map()).set(from, minSeconds ?? Infinity);
  }
  const patternsAtNode = indexPatterns(patterns, nodeOfStop, nodeCount);
  return {
    nodeCount,
    nodeOfStop,
    patternsAtNode,
    footpaths,
    minimumsFrom,
    minimumsTo,
  };
}

function indexPatterns(
  all: readonly Pattern[],
  nodeOfStop: Column,
  nodeCount: number,
): Layer['patternsAtNode'] {
  const offsets = new Uint32Array(nodeCount + 1);
  forEachVisit(all, nodeOfStop, node => offsets[node + 1]!++);
  for (let node = 0; node < nodeCount; node++) {
    offsets[node + 1]! += offsets[node]!;
  }

  const patterns = new Uint32Array(offsets[nodeCount]!);
  const nextFree = offsets.slice();
  forEachVisit(all, nodeOfStop, (node, pattern) => (patterns[nextFree[node]!++] = pattern));
  return { offsets, patterns };
}

/** Calls in a row at one node are one visit. */
function forEachVisit(
  patterns: readonly Pattern[],
  nodeOfStop: Column,
  visit: (node: number, pattern: number) => void,
): void {
  for (const { index, stops } of patterns) {
    const callCount = stops.length;
    for (let call = 0, lastNode = -1; call < callCount; call++) {
      const node = nodeOfStop[stops[call]!]!;
      if (node !== lastNode) {
        visit(node, index);
      }
      lastNode = node;
    }
  }
}

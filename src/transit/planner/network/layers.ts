import { range } from 'es-toolkit/math';
import { getOrCreate } from '../../collections';
import { endToEnd, offsetsOf } from '../../timetable/columns';
import type { Column, Footpaths, Network, TransferRule } from '../../timetable/types';

/** The network at one level of detail. A node is a stop, or all the stops of a grid cell. */
export interface Layer {
  nodeCount: number;
  nodeOfStop: Column;
  /** By pattern: the node of each call. */
  nodesOfPattern: Column[];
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
  const nodesOfPattern = patterns.map(pattern => pattern.stops);
  return toLayer(new Uint32Array(range(stops.length)), nodesOfPattern, footpaths, transferRules);
}

/** The usable patterns that call at any of some nodes, each once. */
export function patternsAt(layer: Layer, nodes: readonly number[], usable: Uint8Array): number[] {
  const { offsets, patterns } = layer.patternsAtNode;
  const isWanted = usable.slice();
  const found: number[] = [];
  nodes.forEach(node => {
    const end = offsets[node + 1]!;
    for (let at = offsets[node]!; at < end; at++) {
      const pattern = patterns[at]!;
      if (isWanted[pattern]) {
        isWanted[pattern] = 0;
        found.push(pattern);
      }
    }
  });
  return found;
}

export function toLayer(
  nodeOfStop: Column,
  nodesOfPattern: Column[],
  footpaths: Footpaths,
  rules: readonly TransferRule[],
): Layer {
  const nodeCount = footpaths.offsets.length - 1;
  const lists = range(nodeCount).map((): number[] => []);
  nodesOfPattern.forEach((nodes, pattern) => nodes.forEach(node => lists[node]!.push(pattern)));

  const minimumsFrom: TransferMinimums = new Map();
  const minimumsTo: TransferMinimums = new Map();
  for (const { from, to, minSeconds } of rules) {
    getOrCreate(minimumsFrom, from, () => new Map()).set(to, minSeconds ?? Infinity);
    getOrCreate(minimumsTo, to, () => new Map()).set(from, minSeconds ?? Infinity);
  }
  const patternsAtNode = { offsets: offsetsOf(lists), patterns: endToEnd(lists, Uint32Array) };
  return {
    nodeCount,
    nodeOfStop,
    nodesOfPattern,
    patternsAtNode,
    footpaths,
    minimumsFrom,
    minimumsTo,
  };
}

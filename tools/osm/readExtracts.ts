import type { Bounds, Position } from '../../src/transit/geo';
import { InputError, messageOf } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import type { Block } from './Block';
import { readParts } from './fileBlocks';
import { NodeTable } from './NodeTable';
import { Scope } from './Scope';
import { Selection } from './Selection';
import { SortedIds } from './SortedIds';
import type { ExtractInput, OsmData } from './types';

const BLOCKS_PER_REPORT = 500;

interface Reading {
  /** Each extract must have a way within its walking range. */
  expected: Scope;
  selection: Selection;
  reporter: Reporter;
}

/**
 * Reads what a region needs of its extracts, for its walks, its map and its search alike.
 * `idleStops` are those of feeds with no service. An extract that covers only them is no mistake.
 */
export async function readExtracts(
  extracts: readonly ExtractInput[],
  stops: readonly Position[],
  reporter: Reporter,
  idleStops: readonly Position[] = [],
): Promise<OsmData> {
  const scope = new Scope(stops);
  const expected = new Scope([...stops, ...idleStops]);
  const selection = new Selection(scope);
  const extractBounds: Bounds[] = [];
  for (const extract of extracts) {
    const { name } = extract;
    reporter.progress(`Reading ${name} (${extractBounds.length + 1} of ${extracts.length})`);
    try {
      extractBounds.push(await readExtract(extract, { expected, selection, reporter }));
    } catch (error) {
      throw error instanceof InputError
        ? error
        : new InputError(name, `cannot be read (${messageOf(error)})`);
    }
  }
  return {
    bounds: scope.bounds,
    isInWalkingRange: position => scope.isInWalkingRange(position),
    extractBounds,
    ...selection.finish(),
  };
}

/** Some extracts are unsorted, so each kind of element takes a pass of its own. Returns its box. */
async function readExtract(
  extract: ExtractInput,
  { expected, selection, reporter }: Reading,
): Promise<Bounds> {
  const header: { bounds: Bounds | null } = { bounds: null };
  let blockCount = 0;
  const pass = async <T>(step: string, visit: (block: Block) => T): Promise<T[]> => {
    const results: T[] = [];
    for await (const part of readParts(extract)) {
      if ('bounds' in part) {
        header.bounds = part.bounds;
        continue;
      }
      results.push(visit(part.block));
      if (results.length % BLOCKS_PER_REPORT === 0) {
        const total = blockCount > 0 ? ` of ${blockCount}` : '';
        reporter.progress(`${extract.name}: ${step}, block ${results.length}${total}`);
      }
    }
    blockCount = results.length;
    return results;
  };

  const ids = new SortedIds(
    await pass('indexing', block => {
      selection.offerRelations(block.relations());
      return new Float64Array(block.nodeIds());
    }),
  );

  const table = new NodeTable(ids);
  await pass('reading nodes', block => {
    const nodes = block.nodes();
    nodes.forEach(node => table.place(node));
    selection.offerNodes(nodes);
  });

  const blocksNearStops = await pass('reading ways', block => {
    const ways = block
      .ways()
      .map(({ id, tags, nodeIds }) => ({ id, tags, nodes: nodeIds.map(node => table.find(node)) }));
    selection.offerWays(ways);
    return ways.some(way => way.nodes.some(node => node && expected.isInWalkingRange(node)));
  });
  if (!blocksNearStops.includes(true)) {
    throw new InputError(extract.name, "covers none of the region's stops");
  }
  selection.endExtract();
  return header.bounds ?? table.bounds();
}

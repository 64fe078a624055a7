import type { Bounds, Position } from '../../src/transit/geo';
import { InputError, messageOf } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import { Block } from './Block';
import { splitFile, unpack } from './fileBlocks';
import { NodeTable } from './NodeTable';
import { Scope } from './Scope';
import { Selection } from './Selection';
import { SortedIds } from './SortedIds';
import type { ExtractInput, OsmData } from './types';

const BLOCKS_PER_REPORT = 1000;

interface Reading {
  scope: Scope;
  selection: Selection;
  reporter: Reporter;
}

/** Reads what a region needs of its extracts, for its walks, its map and its search alike. */
export async function readExtracts(
  extracts: readonly ExtractInput[],
  stops: readonly Position[],
  reporter: Reporter,
): Promise<OsmData> {
  const scope = new Scope(stops);
  const selection = new Selection(scope);
  const extractBounds: Bounds[] = [];
  for (const { name, open } of extracts) {
    reporter.progress(`Reading ${name} (${extractBounds.length + 1} of ${extracts.length})`);
    try {
      extractBounds.push(readExtract(name, await open(), { scope, selection, reporter }));
    } catch (error) {
      throw error instanceof InputError
        ? error
        : new InputError(name, `cannot be read (${messageOf(error)})`);
    }
  }
  return { bounds: scope.bounds, extractBounds, ...selection.finish() };
}

/** Some extracts are unsorted, so each kind of element takes a pass of its own. Returns its box. */
function readExtract(
  name: string,
  bytes: Uint8Array,
  { scope, selection, reporter }: Reading,
): Bounds {
  const { bounds, blobs } = splitFile(name, bytes);
  const pass = <T>(step: string, visit: (block: Block) => T): T[] =>
    blobs.map((blob, index) => {
      if (index > 0 && index % BLOCKS_PER_REPORT === 0) {
        reporter.progress(`${name}: ${step}, ${Math.round((100 * index) / blobs.length)}%`);
      }
      return visit(new Block(unpack(blob)));
    });

  const ids = new SortedIds(
    pass('indexing', block => {
      selection.offerRelations(block.relations());
      return new Float64Array(block.nodeIds());
    }),
  );

  const table = new NodeTable(ids);
  pass('reading nodes', block => {
    const nodes = block.nodes();
    nodes.forEach(node => table.place(node));
    selection.offerNodes(nodes);
  });

  const blocksNearStops = pass('reading ways', block => {
    const ways = block
      .ways()
      .map(({ id, tags, nodeIds }) => ({ id, tags, nodes: nodeIds.map(node => table.find(node)) }));
    selection.offerWays(ways);
    return ways.some(way => way.nodes.some(node => node && scope.isInWalkingRange(node)));
  });
  if (!blocksNearStops.includes(true)) {
    throw new InputError(name, "covers none of the region's stops");
  }
  selection.endExtract();
  return bounds ?? table.bounds();
}

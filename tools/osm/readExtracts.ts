import type { Bounds, Position } from '../../src/transit/geo';
import { InputError, messageOf } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import { Block, type RawRelation } from './Block';
import { splitFile, unpack } from './fileBlocks';
import { NodeTable } from './NodeTable';
import { PackedWay } from './PackedWay';
import { Scope } from './Scope';
import type { ExtractInput, OsmData, OsmNode, OsmRelation, OsmWay } from './types';

/** The relations that stand for one thing on the ground, unlike routes and turn restrictions. */
const RELATION_TYPES = /^(multipolygon|boundary|site|building|associatedStreet)$/;
const BLOCKS_PER_REPORT = 2000;

/** What has been kept so far, by id, so that what two extracts share counts once. */
interface Kept {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: Map<number, RawRelation>;
  /** The ways of those relations. Null until one is found. */
  members: Map<number, OsmWay | null>;
}

/** Goes through all the blocks of a file, and reports its progress under a step's name. */
type Pass = (step: string, visit: (block: Block) => void) => void;

/** Reads what a region needs of its extracts, for its walks, its map and its search alike. */
export async function readExtracts(
  extracts: readonly ExtractInput[],
  stops: readonly Position[],
  reporter: Reporter,
): Promise<OsmData> {
  const scope = new Scope(stops);
  const kept: Kept = {
    nodes: new Map(),
    ways: new Map(),
    relations: new Map(),
    members: new Map(),
  };
  const extractBounds: Bounds[] = [];
  for (const { name, open } of extracts) {
    reporter.progress(`Reading ${name} (${extractBounds.length + 1} of ${extracts.length})`);
    const bytes = await open();
    try {
      const { bounds, blobs } = splitFile(name, bytes);
      const pass = passOver(name, blobs, reporter);
      const table = readIndex(pass, kept);
      readNodes(pass, table, scope, kept);
      if (!readWays(pass, table, scope, kept)) {
        throw new InputError(name, "covers none of the region's stops");
      }
      extractBounds.push(bounds ?? table.bounds());
    } catch (error) {
      throw error instanceof InputError
        ? error
        : new InputError(name, `cannot be read (${messageOf(error)})`);
    }
  }

  return {
    bounds: scope.bounds,
    extractBounds,
    nodes: [...kept.nodes.values()],
    ways: [...kept.ways.values()],
    relations: [...kept.relations.values()]
      .map(relation => withMembers(relation, kept))
      .filter(relation => scope.includes(relation.tags, outlineOf(relation))),
  };
}

/** Some extracts are unsorted, so each kind of element takes a pass of its own. */
function passOver(name: string, blobs: readonly Uint8Array[], reporter: Reporter): Pass {
  return (step, visit) =>
    blobs.forEach((blob, index) => {
      if (index > 0 && index % BLOCKS_PER_REPORT === 0) {
        reporter.progress(`${name}: ${step}, ${Math.round((100 * index) / blobs.length)}%`);
      }
      visit(new Block(unpack(blob)));
    });
}

/** Finds the ids of all nodes, and the relations, whose ways are then kept wherever they lie. */
function readIndex(pass: Pass, { relations, members }: Kept): NodeTable {
  const idLists: Float64Array[] = [];
  pass('indexing', block => {
    idLists.push(new Float64Array(block.nodes().map(node => node.id)));
    for (const relation of block.relations()) {
      if (RELATION_TYPES.test(relation.tags.type ?? '')) {
        relations.set(relation.id, relation);
        relation.members
          .filter(({ type, id }) => type === 'way' && !members.has(id))
          .forEach(({ id }) => members.set(id, null));
      }
    }
  });
  return new NodeTable(idLists);
}

function readNodes(pass: Pass, table: NodeTable, scope: Scope, kept: Kept): void {
  pass('reading nodes', block => {
    for (const node of block.nodes()) {
      table.place(node);
      if (scope.includes(node.tags, [node])) {
        kept.nodes.set(node.id, node);
      }
    }
  });
}

/** Says whether any way lay within walking range of a stop. */
function readWays(pass: Pass, table: NodeTable, scope: Scope, kept: Kept): boolean {
  let reachesStops = false;
  pass('reading ways', block => {
    for (const { id, tags, nodeIds } of block.ways()) {
      const nodes = nodeIds.map(nodeId => table.find(nodeId));
      const outline = nodes.filter(node => node !== null);
      reachesStops ||= outline.some(node => scope.isInWalkingRange(node));
      if (scope.includes(tags, outline)) {
        keepFullest(kept.ways, new PackedWay(id, tags, nodes));
      }
      if (kept.members.has(id) && outline.length > 0) {
        keepFullest(kept.members, new PackedWay(id, tags, nodes));
      }
    }
  });
  return reachesStops;
}

/** One extract may have cut short a way that its neighbour holds whole. */
function keepFullest(ways: Map<number, OsmWay | null>, way: OsmWay): void {
  const known = ways.get(way.id);
  if (!known || known.nodes().length < way.nodes().length) {
    ways.set(way.id, way);
  }
}

function withMembers({ id, tags, members }: RawRelation, kept: Kept): OsmRelation {
  const relation: OsmRelation = { id, tags, ways: [], nodes: [] };
  for (const { type, id: memberId, role } of members) {
    const way = type === 'way' && kept.members.get(memberId);
    const node = type === 'node' && kept.nodes.get(memberId);
    if (way) {
      relation.ways.push({ role, way });
    } else if (node) {
      relation.nodes.push({ role, node });
    }
  }
  return relation;
}

export function outlineOf({ ways, nodes }: OsmRelation): Position[] {
  return [...ways.flatMap(({ way }) => way.nodes()), ...nodes.map(({ node }) => node)];
}

import { Readable } from 'node:stream';
import { chunk } from 'es-toolkit/array';
import { getOrCreate } from '../../src/transit/collections';
import type { Bounds, Position } from '../../src/transit/geo';
import type { RawRelation, RawWay } from '../../tools/osm/Block';
import type { ExtractInput, OsmNode, Tags } from '../../tools/osm/types';
import { writePbf } from './writePbf';

/** A node, a way or a relation. Features that pass through the same position meet there. */
export type Feature =
  | { tags: Tags; at: Position }
  | { tags: Tags; line: Position[] }
  | { tags: Tags; members: { role: string; line: Position[] }[] };

const ELEMENTS_PER_BLOCK = 8000;

/** Invented features as a real extract. Its box is that of its nodes unless one is given. */
export function drawnExtract(name: string, features: Feature[], bounds?: Bounds): ExtractInput {
  const nodes = new Map<string, OsmNode>();
  const ways: RawWay[] = [];
  const relations: RawRelation[] = [];
  const nodeAt = ({ lat, lon }: Position): OsmNode =>
    getOrCreate(nodes, `${lat},${lon}`, () => ({ id: nodes.size + 1, lat, lon, tags: {} }));
  const addWay = (line: Position[], tags: Tags): number => {
    const id = ways.length + 1;
    ways.push({ id, tags, nodeIds: line.map(position => nodeAt(position).id) });
    return id;
  };

  for (const feature of features) {
    const { tags } = feature;
    if ('at' in feature) {
      Object.assign(nodeAt(feature.at).tags, tags);
    } else if ('line' in feature) {
      addWay(feature.line, tags);
    } else {
      relations.push({
        id: relations.length + 1,
        tags,
        members: feature.members.map(({ role, line }) => ({
          type: 'way',
          role,
          id: addWay(line, {}),
        })),
      });
    }
  }

  const blocks = [
    ...chunk([...nodes.values()], ELEMENTS_PER_BLOCK).map(some => ({ nodes: some })),
    ...chunk(ways, ELEMENTS_PER_BLOCK).map(some => ({ ways: some })),
    { relations },
  ];
  const bytes = writePbf(blocks, bounds);
  return { name: `${name}.osm.pbf`, open: () => Readable.from([bytes]) };
}

import type { Position } from '../../src/transit/geo';
import type { OsmData, OsmWay, Tags, WayNode } from '../osm/types';
import { isLockedGate, isOnGround, isWalkable, WALKABLE_KEYS } from './access';
import type { Junction, Street } from './Street';

interface Stretch extends Pick<Street, 'name' | 'isOnGround'> {
  nodes: WayNode[];
}

/** The walkable ways, cut at each junction and locked gate. */
export function readStreets(osm: OsmData): Street[] {
  // Reading them twice takes less memory than holding them.
  const junctionIds = sharedIds(walkableStretches(osm));
  return cutAtJunctions(walkableStretches(osm), junctionIds, lockedGates(osm));
}

/** The lines where land meets water. */
export function readShores(osm: OsmData): Position[][] {
  const shores: Position[][] = [];
  for (const { way, tags } of waysAndOutlines(osm, ['natural'])) {
    if (tags.natural === 'coastline' || tags.natural === 'water') {
      shores.push(...way.stretches());
    }
  }
  return shores;
}

function* walkableStretches(osm: OsmData): Generator<Stretch> {
  for (const { way, tags } of waysAndOutlines(osm, WALKABLE_KEYS)) {
    // A platform is named after its station or its tracks.
    const name = tags.public_transport || tags.railway === 'platform' ? '' : (tags.name ?? '');
    for (const nodes of isWalkable(tags) ? way.stretches() : []) {
      yield { nodes, name, isOnGround: isOnGround(tags) };
    }
  }
}

/** The ways of a multipolygon come with its tags. */
function* waysAndOutlines(
  osm: OsmData,
  keys: readonly string[],
): Generator<{ way: OsmWay; tags: Tags }> {
  for (const way of osm.ways(keys)) {
    yield { way, tags: way.tags };
  }
  for (const { ways, tags } of osm.relations.filter(each => each.tags.type === 'multipolygon')) {
    yield* ways.map(({ way }) => ({ way, tags }));
  }
}

function lockedGates(osm: OsmData): Set<number> {
  const ids = new Set<number>();
  for (const { id, tags } of osm.nodes(['barrier'])) {
    if (isLockedGate(tags)) {
      ids.add(id);
    }
  }
  return ids;
}

function cutAtJunctions(
  stretches: Iterable<Stretch>,
  junctionIds: Float64Array,
  gates: ReadonlySet<number>,
): Street[] {
  const junctions = new Map<number, Junction | null>();
  junctionIds.forEach(id => junctions.set(id, null));
  const junctionAt = (node: WayNode): Junction => {
    if (gates.has(node.id)) {
      // Each side of a gate is a dead end of its own.
      return { ...node };
    }
    if (junctions.get(node.id) === null) {
      junctions.set(node.id, node);
    }
    return junctions.get(node.id) ?? node;
  };

  const streets: Street[] = [];
  for (const { nodes, ...kind } of stretches) {
    let start = 0;
    nodes.forEach((node, end) => {
      if (end > 0 && (end === nodes.length - 1 || junctions.has(node.id) || gates.has(node.id))) {
        const bends = nodes.slice(start + 1, end);
        streets.push({ from: junctionAt(nodes[start]!), to: junctionAt(node), bends, ...kind });
        start = end;
      }
    });
  }
  return streets;
}

/** Found by sorting, since a large region has more nodes than a Set can hold. */
function sharedIds(stretches: Iterable<Stretch>): Float64Array {
  const ids: number[] = [];
  for (const { nodes } of stretches) {
    nodes.forEach(node => ids.push(node.id));
  }
  const sorted = new Float64Array(ids).sort();
  return sorted.filter((id, index) => id === sorted[index - 1]);
}

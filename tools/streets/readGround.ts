import type { Position } from '../../src/transit/geo';
import type { OsmData, OsmWay, Tags, WayNode } from '../osm/types';
import { isLockedGate, isOnGround, isWalkable } from './access';
import type { Junction, Street } from './Street';

interface Stretch extends Pick<Street, 'name' | 'isOnGround'> {
  nodes: WayNode[];
}

/** The walkable ways, cut at each junction and locked gate, and the lines where land meets water. */
export function readGround(osm: OsmData): { streets: Street[]; shores: Position[][] } {
  const stretches: Stretch[] = [];
  const shores: Position[][] = [];
  const read = (way: OsmWay, tags: Tags): void => {
    if (isWalkable(tags)) {
      // A platform is named after its station or its tracks.
      const name = tags.public_transport || tags.railway === 'platform' ? '' : (tags.name ?? '');
      way
        .stretches()
        .forEach(nodes => stretches.push({ nodes, name, isOnGround: isOnGround(tags) }));
    } else if (tags.natural === 'coastline' || tags.natural === 'water') {
      shores.push(...way.stretches());
    }
  };
  for (const way of osm.ways) {
    read(way, way.tags);
  }
  osm.relations
    .filter(({ tags }) => tags.type === 'multipolygon')
    .forEach(({ ways, tags }) => ways.forEach(({ way }) => read(way, tags)));

  return { streets: cutAtJunctions(stretches, lockedGates(osm)), shores };
}

function lockedGates(osm: OsmData): Set<number> {
  const ids = new Set<number>();
  for (const { id, tags } of osm.nodes) {
    if (isLockedGate(tags)) {
      ids.add(id);
    }
  }
  return ids;
}

function cutAtJunctions(stretches: readonly Stretch[], gates: ReadonlySet<number>): Street[] {
  const junctions = new Map<number, Junction | null>();
  sharedIds(stretches).forEach(id => junctions.set(id, null));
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
function sharedIds(stretches: readonly Stretch[]): Float64Array {
  const ids = new Float64Array(stretches.flatMap(({ nodes }) => nodes.map(node => node.id))).sort();
  return ids.filter((id, index) => id === ids[index - 1]);
}

import { itemAt } from '../../src/transit/collections';
import type { Position } from '../../src/transit/geo';
import type { RawRelation } from './Block';
import { PackedWay, type PlacedWay } from './PackedWay';
import type { Scope } from './Scope';
import type { OsmData, OsmNode, OsmRelation, WayNode } from './types';
import { WayStore } from './WayStore';

/** The relations that stand for one thing on the ground, unlike routes and turn restrictions. */
const RELATION_TYPES = /^(multipolygon|boundary|site|building|associatedStreet)$/;

/** Keeps the elements that a region needs. What two extracts share counts once. */
export class Selection {
  /** Each is stored as a way of one node. */
  private readonly nodes = new WayStore();
  private readonly ways = new WayStore();
  private earlierNodes = this.nodes.ids();
  private earlierWays = this.ways.ids();
  /** These wait until the end, since another extract may hold them whole. */
  private readonly partialWays = new Map<number, PlacedWay>();
  private readonly relations = new Map<number, RawRelation>();
  /** The members of those relations. Each is null until it is found. */
  private readonly memberNodes = new Map<number, OsmNode | null>();
  private readonly memberWays = new Map<number, PackedWay | null>();

  constructor(private readonly scope: Scope) {}

  /** An extract's relations come first, so that their members are kept wherever they lie. */
  offerRelations(relations: readonly RawRelation[]): void {
    for (const relation of relations.filter(({ tags }) => RELATION_TYPES.test(tags.type ?? ''))) {
      this.relations.set(relation.id, relation);
      for (const { type, id } of relation.members) {
        const members = type === 'way' ? this.memberWays : this.memberNodes;
        if (type !== 'relation' && !members.has(id)) {
          members.set(id, null);
        }
      }
    }
  }

  offerNodes(nodes: readonly OsmNode[]): void {
    const kept: PlacedWay[] = [];
    for (const node of nodes) {
      if (this.scope.includes(node.tags, [node]) && !this.earlierNodes.has(node.id)) {
        kept.push({ id: node.id, tags: node.tags, nodes: [node] });
        if (this.memberNodes.has(node.id)) {
          this.memberNodes.set(node.id, node);
        }
      }
    }
    this.nodes.add(kept);
  }

  offerWays(ways: readonly PlacedWay[]): void {
    const kept: PlacedWay[] = [];
    for (const way of ways) {
      const outline = outlineOfWay(way);
      if (this.scope.includes(way.tags, outline) && !this.earlierWays.has(way.id)) {
        const partial = this.partialWays.get(way.id);
        if (outline.length === way.nodes.length) {
          kept.push(way);
        } else if (!partial || outline.length > outlineOfWay(partial).length) {
          this.partialWays.set(way.id, way);
        }
      }
      const member = this.memberWays.get(way.id);
      if (member !== undefined && outline.length > (member?.nodes().length ?? 0)) {
        this.memberWays.set(way.id, PackedWay.of(way));
      }
    }
    this.ways.add(kept);
  }

  endExtract(): void {
    this.earlierNodes = this.nodes.ids();
    this.earlierWays = this.ways.ids();
  }

  finish(): Pick<OsmData, 'nodes' | 'ways' | 'relations'> {
    const { nodes, ways } = this;
    ways.add([...this.partialWays.values()].filter(way => !this.earlierWays.has(way.id)));
    return {
      nodes: keys => asNodes(nodes.read(keys)),
      ways: keys => ways.read(keys),
      relations: [...this.relations.values()]
        .map(relation => this.withMembers(relation))
        .filter(relation => this.scope.includes(relation.tags, outlineOf(relation))),
    };
  }

  private withMembers({ id, tags, members }: RawRelation): OsmRelation {
    const relation: OsmRelation = { id, tags, ways: [], nodes: [] };
    for (const { type, id: memberId, role } of members) {
      const way = type === 'way' && this.memberWays.get(memberId);
      const node = type === 'node' && this.memberNodes.get(memberId);
      if (way) {
        relation.ways.push({ role, way });
      } else if (node) {
        relation.nodes.push({ role, node });
      }
    }
    return relation;
  }
}

function outlineOfWay({ nodes }: PlacedWay): WayNode[] {
  return nodes.filter(node => node !== null);
}

function* asNodes(ways: Iterable<PackedWay>): Generator<OsmNode> {
  for (const way of ways) {
    const { id, lat, lon } = itemAt(way.nodes(), 0);
    yield { id, lat, lon, tags: way.tags };
  }
}

export function outlineOf({ ways, nodes }: OsmRelation): Position[] {
  return [...ways.flatMap(({ way }) => way.nodes()), ...nodes.map(({ node }) => node)];
}

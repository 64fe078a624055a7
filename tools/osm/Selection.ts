import type { Position } from '../../src/transit/geo';
import type { RawRelation } from './Block';
import { PackedWay, packNodes } from './PackedWay';
import type { Scope } from './Scope';
import type { OsmData, OsmNode, OsmRelation, Tags, WayNode } from './types';
import { WayStore } from './WayStore';

/** The relations that stand for one thing on the ground, unlike routes and turn restrictions. */
const RELATION_TYPES = /^(multipolygon|boundary|site|building|associatedStreet)$/;

export interface PlacedWay {
  id: number;
  tags: Tags;
  /** Null for a node that the extract lacks. */
  nodes: (WayNode | null)[];
}

/** Keeps the elements that a region needs. What two extracts share counts once. */
export class Selection {
  /** Each is stored as a way of one node. */
  private readonly nodes = new WayStore();
  private readonly ways = new WayStore();
  private earlierNodes = this.nodes.ids();
  private earlierWays = this.ways.ids();
  /** These wait until the end, since another extract may hold them whole. */
  private readonly partialWays = new Map<number, PackedWay>();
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
    const kept: PackedWay[] = [];
    for (const node of nodes) {
      if (this.scope.includes(node.tags, [node]) && !this.earlierNodes.has(node.id)) {
        kept.push(new PackedWay(node.id, node.tags, packNodes([node])));
        if (this.memberNodes.has(node.id)) {
          this.memberNodes.set(node.id, node);
        }
      }
    }
    this.nodes.add(kept);
  }

  offerWays(ways: readonly PlacedWay[]): void {
    const kept: PackedWay[] = [];
    for (const { id, tags, nodes } of ways) {
      const outline = nodes.filter(node => node !== null);
      const packed = (): PackedWay => new PackedWay(id, tags, packNodes(nodes));
      if (this.scope.includes(tags, outline) && !this.earlierWays.has(id)) {
        if (outline.length === nodes.length) {
          kept.push(packed());
        } else {
          keepFullest(this.partialWays, packed());
        }
      }
      if (this.memberWays.has(id) && outline.length > 0) {
        keepFullest(this.memberWays, packed());
      }
    }
    this.ways.add(kept);
  }

  endExtract(): void {
    this.earlierNodes = this.nodes.ids();
    this.earlierWays = this.ways.ids();
  }

  finish(): Pick<OsmData, 'nodes' | 'ways' | 'relations'> {
    this.ways.add([...this.partialWays.values()].filter(way => !this.earlierWays.has(way.id)));
    return {
      nodes: asNodes(this.nodes),
      ways: this.ways,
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

function keepFullest(ways: Map<number, PackedWay | null>, way: PackedWay): void {
  const known = ways.get(way.id);
  if (!known || known.nodes().length < way.nodes().length) {
    ways.set(way.id, way);
  }
}

function asNodes(store: WayStore): Iterable<OsmNode> {
  return {
    *[Symbol.iterator]() {
      for (const { id, tags, numbers } of store) {
        yield { id, lat: numbers[1]!, lon: numbers[2]!, tags };
      }
    },
  };
}

export function outlineOf({ ways, nodes }: OsmRelation): Position[] {
  return [...ways.flatMap(({ way }) => way.nodes()), ...nodes.map(({ node }) => node)];
}

import { itemAt } from '../../src/transit/collections';
import { Message } from './Message';
import type { OsmNode, Tags } from './types';

export interface RawWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
}

export interface RawRelation {
  id: number;
  tags: Tags;
  members: { type: MemberType; id: number; role: string }[];
}

export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
type MemberType = (typeof MEMBER_TYPES)[number];

/** The fields of a PrimitiveGroup. */
export const GROUP = { nodes: 1, denseNodes: 2, ways: 3, relations: 4 };

export const NANODEGREES_PER_DEGREE = 1e9;
const DEFAULT_GRANULARITY = 100;

/** A PrimitiveBlock: some thousands of elements, which are decoded only when asked for. */
export class Block {
  private readonly groups: Message[];
  private readonly stringTables: Message[];
  private strings?: string[];
  private readonly granularity: number;
  private readonly latOffset: number;
  private readonly lonOffset: number;

  constructor(bytes: Uint8Array) {
    const block = Message.of(bytes);
    this.stringTables = block.messages(1);
    this.groups = block.messages(2);
    this.granularity = block.number(17) ?? DEFAULT_GRANULARITY;
    this.latOffset = block.number(19) ?? 0;
    this.lonOffset = block.number(20) ?? 0;
  }

  nodeIds(): number[] {
    const plain = this.elements(GROUP.nodes).map(node => node.signed(1));
    return plain.concat(...this.elements(GROUP.denseNodes).map(dense => dense.deltas(1)));
  }

  nodes(): OsmNode[] {
    const plain = this.elements(GROUP.nodes).map(node =>
      this.node(node.signed(1), node.signed(8), node.signed(9), this.tagsOf(node)),
    );
    return plain.concat(...this.elements(GROUP.denseNodes).map(dense => this.denseNodes(dense)));
  }

  ways(): RawWay[] {
    return this.elements(GROUP.ways).map(way => ({
      id: way.number(1) ?? 0,
      tags: this.tagsOf(way),
      nodeIds: way.deltas(8),
    }));
  }

  relations(): RawRelation[] {
    return this.elements(GROUP.relations).map(relation => {
      const roles = relation.numbers(8);
      const types = relation.numbers(10);
      return {
        id: relation.number(1) ?? 0,
        tags: this.tagsOf(relation),
        members: relation.deltas(9).map((id, member) => ({
          id,
          type: itemAt(MEMBER_TYPES, itemAt(types, member)),
          role: this.string(itemAt(roles, member)),
        })),
      };
    });
  }

  private elements(field: number): Message[] {
    return this.groups.flatMap(group => group.messages(field));
  }

  private denseNodes(dense: Message): OsmNode[] {
    const lats = dense.deltas(8);
    const lons = dense.deltas(9);
    // Keys and values take turns, and a zero ends each node's.
    const words = dense.numbers(10);
    let word = 0;
    return dense.deltas(1).map((id, node) => {
      const tags: Record<string, string> = {};
      for (; words[word]; word += 2) {
        tags[this.string(itemAt(words, word))] = this.string(itemAt(words, word + 1));
      }
      word++;
      return this.node(id, itemAt(lats, node), itemAt(lons, node), tags);
    });
  }

  private node(id: number, lat: number, lon: number, tags: Tags): OsmNode {
    return {
      id,
      lat: (this.latOffset + lat * this.granularity) / NANODEGREES_PER_DEGREE,
      lon: (this.lonOffset + lon * this.granularity) / NANODEGREES_PER_DEGREE,
      tags,
    };
  }

  private tagsOf(element: Message): Tags {
    const values = element.numbers(3);
    const tags: Record<string, string> = {};
    element.numbers(2).forEach((key, tag) => {
      tags[this.string(key)] = this.string(itemAt(values, tag));
    });
    return tags;
  }

  private string(index: number): string {
    this.strings ??= this.stringTables.flatMap(table => table.texts(1));
    return itemAt(this.strings, index);
  }
}

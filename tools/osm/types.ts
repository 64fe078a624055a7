import type { Bounds, Position } from '../../src/transit/geo';

export type Tags = Readonly<Partial<Record<string, string>>>;

/** An OpenStreetMap extract in PBF format. */
export interface ExtractInput {
  /** What messages call it, such as `oslo.osm.pbf`. */
  name: string;
  /** Its bytes from the start, each time that it is called. */
  open: () => AsyncIterable<Uint8Array>;
}

export interface WayNode extends Position {
  id: number;
}

export interface OsmNode extends WayNode {
  tags: Tags;
}

/** A region has millions of ways, so their nodes are unpacked anew on each call. */
export interface OsmWay {
  readonly id: number;
  readonly tags: Tags;
  /** The nodes that the extract holds, in order. A ring ends with its first node. */
  nodes(): WayNode[];
  /** The same nodes, split wherever the extract lacks one. */
  stretches(): WayNode[][];
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  /** Every member that the extracts hold, however far from a stop. */
  ways: { role: string; way: OsmWay }[];
  /** The members that are also in `OsmData.nodes`. */
  nodes: { role: string; node: OsmNode }[];
}

/** What lies within walking range of a stop, and the large features of the region's whole box. */
export interface OsmData {
  /** The region's box: its stops, with a margin. */
  bounds: Bounds;
  /** Beyond this range there are only the large features. */
  isInWalkingRange: (position: Position) => boolean;
  /** The box that each extract was cut to. A region with no extracts has none. */
  extractBounds: Bounds[];
  /** Those with a tag of one of the keys, or with any tag. There are millions, so ask for few. */
  nodes(keys?: readonly string[]): Iterable<OsmNode>;
  ways(keys?: readonly string[]): Iterable<OsmWay>;
  relations: OsmRelation[];
}

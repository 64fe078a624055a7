import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { Bounds } from '../../src/transit/geo';
import {
  GROUP,
  MEMBER_TYPES,
  NANODEGREES_PER_DEGREE,
  type RawRelation,
  type RawWay,
} from '../../tools/osm/Block';
import { PLAIN_FEATURES } from '../../tools/osm/fileBlocks';
import { toUnits } from '../../tools/osm/NodeTable';
import type { OsmNode, Tags } from '../../tools/osm/types';
import { Numbering } from '../../tools/package/Numbering';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

export type PbfBlock = { nodes: OsmNode[] } | { ways: RawWay[] } | { relations: RawRelation[] };

type Strings = Numbering<string>;

/** An OpenStreetMap extract in PBF format, with its blocks in the order given. */
export function writePbf(blocks: Iterable<PbfBlock>, bounds?: Bounds): Uint8Array {
  return Buffer.concat([
    framed('OSMHeader', fileHeader(bounds)),
    ...Array.from(blocks, block => framed('OSMData', primitiveBlock(block))),
  ]);
}

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function framed(type: string, block: Uint8Array): Uint8Array {
  const blob = message(pbf => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function fileHeader(bounds?: Bounds): Uint8Array {
  return message(pbf => {
    if (bounds) {
      const box = message(sides =>
        [bounds.west, bounds.east, bounds.north, bounds.south].forEach((degrees, side) =>
          sides.writeSVarintField(side + 1, Math.round(degrees * NANODEGREES_PER_DEGREE)),
        ),
      );
      pbf.writeBytesField(1, box);
    }
    PLAIN_FEATURES.forEach(feature => pbf.writeStringField(4, feature));
  });
}

function primitiveBlock(block: PbfBlock): Uint8Array {
  const strings = new Numbering(['']);
  const group = message(pbf => {
    if ('nodes' in block) {
      pbf.writeBytesField(GROUP.denseNodes, denseNodes(block.nodes, strings));
    } else if ('ways' in block) {
      block.ways.forEach(way => pbf.writeBytesField(GROUP.ways, element(way, strings)));
    } else {
      block.relations.forEach(each => pbf.writeBytesField(GROUP.relations, element(each, strings)));
    }
  });
  const table = message(pbf => strings.values().forEach(text => pbf.writeStringField(1, text)));
  return message(pbf => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

function denseNodes(nodes: readonly OsmNode[], strings: Strings): Uint8Array {
  const words = nodes.flatMap(node => [...numbered(node.tags, strings).flat(), 0]);
  return message(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(node => toUnits(node.lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map(node => toUnits(node.lon))));
    pbf.writePackedVarint(10, words);
  });
}

function element(source: RawWay | RawRelation, strings: Strings): Uint8Array {
  const tags = numbered(source.tags, strings);
  const keys = tags.map(([key]) => key);
  const values = tags.map(([, value]) => value);
  return message(pbf => {
    pbf.writeVarintField(1, source.id);
    pbf.writePackedVarint(2, keys);
    pbf.writePackedVarint(3, values);
    if ('nodeIds' in source) {
      pbf.writePackedSVarint(8, deltas(source.nodeIds));
    } else {
      const roles = source.members.map(({ role }) => strings.indexOf(role));
      const types = source.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(source.members.map(({ id }) => id)));
      pbf.writePackedVarint(10, types);
    }
  });
}

function numbered(tags: Tags, strings: Strings): [key: number, value: number][] {
  return Object.entries(tags).flatMap(([key, value]): [number, number][] =>
    value === undefined ? [] : [[strings.indexOf(key), strings.indexOf(value)]],
  );
}

function deltas(values: readonly number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

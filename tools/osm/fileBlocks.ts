import { inflateSync } from 'node:zlib';
import type { Bounds } from '../../src/transit/geo';
import { InputError, quote } from '../cli/InputError';
import { NANODEGREES_PER_DEGREE } from './Block';
import { Message } from './Message';

// Field numbers in this folder are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const LENGTH_BYTES = 4;
const SIGNATURE_BYTES = 32;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
export const PLAIN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

export interface PbfFile {
  /** Some extracts do not state their box. */
  bounds: Bounds | null;
  /** Each block of elements, still compressed. */
  blobs: Uint8Array[];
}

/** Splits a file into its blocks, without unpacking any but the first. */
export function splitFile(name: string, bytes: Uint8Array): PbfFile {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!buffer.subarray(0, SIGNATURE_BYTES).includes('OSMHeader')) {
    throw new InputError(name, 'is not an OpenStreetMap extract in PBF format');
  }
  let position = 0;
  const take = (length: number): Buffer => {
    position += length;
    if (position > buffer.length) {
      throw new InputError(name, 'is cut short, as by a download that did not finish');
    }
    return buffer.subarray(position - length, position);
  };

  const file: PbfFile = { bounds: null, blobs: [] };
  while (position < buffer.length) {
    const header = Message.of(take(take(LENGTH_BYTES).readUInt32BE()));
    const [type] = header.texts(1);
    const size = header.number(3) ?? 0;
    if (size <= 0) {
      throw new Error('a block has no size');
    }
    const blob = take(size);
    if (type === 'OSMHeader') {
      file.bounds = readFileHeader(name, Message.of(unpack(blob)));
    } else if (type === 'OSMData') {
      file.blobs.push(blob);
    }
  }
  return file;
}

export function unpack(bytes: Uint8Array): Uint8Array {
  const blob = Message.of(bytes);
  const [deflated] = blob.bytes(3);
  const block = deflated
    ? inflateSync(deflated, { maxOutputLength: MAX_BLOCK_BYTES })
    : blob.bytes(1)[0];
  if (!block) {
    throw new Error('a block is compressed with something other than zlib');
  }
  // Slices of a plain array are much cheaper than a Buffer's.
  return new Uint8Array(block.buffer, block.byteOffset, block.length);
}

function readFileHeader(name: string, header: Message): Bounds | null {
  const feature = header.texts(4).find(needed => !PLAIN_FEATURES.includes(needed));
  if (feature !== undefined) {
    throw new InputError(name, `is not a plain extract: it uses ${quote(feature)}`);
  }
  const [box] = header.messages(1);
  if (!box) {
    return null;
  }
  const side = (field: number): number => box.signed(field) / NANODEGREES_PER_DEGREE;
  return { west: side(1), east: side(2), north: side(3), south: side(4) };
}

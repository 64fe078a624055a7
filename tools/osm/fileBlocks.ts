import { inflateSync } from 'node:zlib';
import type { Bounds } from '../../src/transit/geo';
import { InputError, quote } from '../cli/InputError';
import { Block, NANODEGREES_PER_DEGREE } from './Block';
import { Message } from './Message';
import type { ExtractInput } from './types';

// Field numbers in this folder are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const LENGTH_BYTES = 4;
const SIGNATURE_BYTES = 32;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
export const PLAIN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** A block of elements, or the box in the file's header. Some extracts state none. */
export type FilePart = { block: Block } | { bounds: Bounds | null };

interface Frame {
  type: string | undefined;
  blob: Uint8Array;
  /** The bytes after it. */
  rest: Buffer;
}

/** Reads a file a block at a time, so that its size costs no memory. */
export async function* readParts({ name, open }: ExtractInput): AsyncGenerator<FilePart> {
  let pending: Buffer = Buffer.alloc(0);
  let isPbf = false;
  for await (const chunk of open()) {
    pending = Buffer.concat([pending, chunk]);
    isPbf ||= pending.subarray(0, SIGNATURE_BYTES).includes('OSMHeader');
    if (!isPbf) {
      break;
    }
    for (let frame = firstFrame(pending); frame; frame = firstFrame(pending)) {
      pending = frame.rest;
      if (frame.type === 'OSMHeader') {
        yield { bounds: readFileHeader(name, Message.of(unpack(frame.blob))) };
      } else if (frame.type === 'OSMData') {
        yield { block: new Block(unpack(frame.blob)) };
      }
    }
  }
  if (!isPbf) {
    throw new InputError(name, 'is not an OpenStreetMap extract in PBF format');
  }
  if (pending.length > 0) {
    throw new InputError(name, 'is cut short, as by a download that did not finish');
  }
}

/** A frame is the length of its header, that header, and a blob. Null until all of it has come. */
function firstFrame(bytes: Buffer): Frame | null {
  const blobStart =
    bytes.length < LENGTH_BYTES ? Infinity : LENGTH_BYTES + checkedSize(bytes.readUInt32BE());
  if (bytes.length < blobStart) {
    return null;
  }
  const header = Message.of(bytes.subarray(LENGTH_BYTES, blobStart));
  const end = blobStart + checkedSize(header.number(3) ?? 0);
  return bytes.length < end
    ? null
    : { type: header.texts(1)[0], blob: bytes.subarray(blobStart, end), rest: bytes.subarray(end) };
}

function checkedSize(size: number): number {
  if (size <= 0 || size > MAX_BLOCK_BYTES) {
    throw new Error('a block has an impossible size');
  }
  return size;
}

function unpack(bytes: Uint8Array): Uint8Array {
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

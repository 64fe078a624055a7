import { blobBytes } from '../storage/package/decode';

/** About 8 ms of decoding on Hermes. */
export const PIECE_BYTES = 128 * 1024;

/**
 * Brings in bytes that native code holds, and can hand over only as base64. Touches get through
 * while each piece is awaited.
 */
export async function readInPieces(
  size: number,
  readBase64: (start: number, end: number) => Promise<string>,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PIECE_BYTES) {
    bytes.set(blobBytes(await readBase64(start, Math.min(start + PIECE_BYTES, size))), start);
  }
  return bytes;
}

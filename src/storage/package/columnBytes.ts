import type { Column } from '../../transit/timetable/types';

// Columns lie end to end after a header of two 32-bit numbers each: bytes an item, and length.
// Each starts on a multiple of four, so that reading lays views over the bytes and copies nothing.
const HEADER_BYTES_PER_COLUMN = 8;

export function unpackColumns<Name extends string>(
  names: readonly Name[],
  buffer: ArrayBufferLike,
): Record<Name, Column> {
  const header = new Uint32Array(buffer, 0, names.length * 2);
  const columns = {} as Record<Name, Column>;
  let offset = names.length * HEADER_BYTES_PER_COLUMN;
  names.forEach((name, index) => {
    const column = viewOf(buffer, offset, header[index * 2]!, header[index * 2 + 1]!);
    columns[name] = column;
    offset += paddedBytes(column);
  });
  return columns;
}

function viewOf(
  buffer: ArrayBufferLike,
  offset: number,
  itemBytes: number,
  length: number,
): Column {
  if (itemBytes === 1) {
    return new Uint8Array(buffer, offset, length);
  }
  return itemBytes === 2
    ? new Uint16Array(buffer, offset, length)
    : new Uint32Array(buffer, offset, length);
}

export function paddedBytes(column: Column): number {
  return Math.ceil(column.byteLength / 4) * 4;
}

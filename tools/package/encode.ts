import polyline from '@mapbox/polyline';
import { sum } from 'es-toolkit/math';
import { gzipSync, strToU8 } from 'fflate';
import { paddedBytes } from '../../src/storage/package/columnBytes';
import type { StoredShape } from '../../src/storage/package/decode';
import { PATTERN_COLUMNS } from '../../src/storage/package/format';
import type { Column, Shape, Pattern, TripName } from '../../src/transit/timetable/types';

// The counterpart of src/storage/package/decode.ts.

export function packColumns<Name extends string>(
  names: readonly Name[],
  source: Record<Name, Column>,
): Uint8Array {
  const columns = names.map(name => source[name]);
  const header = Uint32Array.from(
    columns.flatMap(column => [column.BYTES_PER_ELEMENT, column.length]),
  );
  const parts = [header, ...columns];
  const bytes = new Uint8Array(sum(parts.map(paddedBytes)));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += paddedBytes(part);
  }
  return bytes;
}

/** Most vehicles leave the second they arrive, and then the departures are left out. */
export function encodePatternColumns(pattern: Pattern): Uint8Array {
  const dwells = pattern.departures.some((time, index) => time !== pattern.arrivals[index]);
  const departures = dwells ? pattern.departures : new Uint8Array(0);
  return packColumns(PATTERN_COLUMNS, { ...pattern, departures });
}

/** The JSON is kept to ASCII, because decoding UTF-8 on Hermes would double the time to read it. */
export function encodeTripNames(names: readonly TripName[]): Uint8Array {
  const pairs = names.map(({ id, shortName }) => [id, shortName]);
  const ascii = JSON.stringify(pairs).replace(
    /[^ -~]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  // Gzip states its unpacked size, which spares the reader growing a buffer.
  return gzipSync(strToU8(ascii), { level: 9, mtime: 0 });
}

export function encodeShape({ sequences, points, callPoints }: Shape): string {
  return JSON.stringify([sequences, polyline.encode(points), callPoints] satisfies StoredShape);
}

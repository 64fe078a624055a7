import polyline from '@mapbox/polyline';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import type { Column, Course, Pattern, TripName } from '../../transit/timetable/types';
import { packColumns, unpackColumns } from './columnBytes';
import { PATTERN_COLUMNS } from './format';

// Each value that a package holds as bytes or packed text, with its writer beside its reader.

declare function atob(base64: string): string;

type PatternColumns = Record<(typeof PATTERN_COLUMNS)[number], Column>;

/** SQLite hands BLOBs over as base64. `atob` is native, and skips Android's line breaks. */
export function blobBytes(base64: string): Uint8Array {
  const text = atob(base64);
  const { length } = text;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

/** Most vehicles leave the second they arrive, and then the departures are left out. */
export function encodePatternColumns(pattern: Pattern): Uint8Array {
  const dwells = pattern.departures.some((time, index) => time !== pattern.arrivals[index]);
  const departures = dwells ? pattern.departures : new Uint8Array(0);
  return packColumns(PATTERN_COLUMNS, { ...pattern, departures });
}

export function decodePatternColumns(base64: string): PatternColumns {
  const columns = unpackColumns(PATTERN_COLUMNS, blobBytes(base64).buffer);
  if (columns.departures.length === 0) {
    columns.departures = columns.arrivals;
  }
  return columns;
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

export function decodeTripNames(base64: string): TripName[] {
  const pairs = JSON.parse(strFromU8(gunzipSync(blobBytes(base64)), true)) as [string, string][];
  return pairs.map(([id, shortName]) => ({ id, shortName }));
}

type StoredCourse = [sequences: number[], points: string, callPoints: number[]];

export function encodeCourse({ sequences, points, callPoints }: Course): string {
  return JSON.stringify([sequences, polyline.encode(points), callPoints] satisfies StoredCourse);
}

export function decodeCourse(text: string): Course {
  const [sequences, points, callPoints] = JSON.parse(text) as StoredCourse;
  return { sequences, points: polyline.decode(points), callPoints };
}

import polyline from '@mapbox/polyline';
import { gunzipSync, strFromU8 } from 'fflate';
import type { Shape, TripName } from '../../transit/timetable/types';

// Reads the values that a package holds as bytes or packed text. tools/package/encode.ts writes them.

declare function atob(base64: string): string;

/** A BLOB's bytes, a character each. `atob` is native, and skips Android's line breaks. */
export function blobText(base64: string): string {
  return atob(base64);
}

export function blobBytes(base64: string): Uint8Array {
  return bytesOfText(blobText(base64));
}

export function bytesOfText(text: string): Uint8Array {
  const { length } = text;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

export function decodeTripNames(base64: string): TripName[] {
  const pairs = JSON.parse(strFromU8(gunzipSync(blobBytes(base64)), true)) as [string, string][];
  return pairs.map(([id, shortName]) => ({ id, shortName }));
}

export type StoredShape = [sequences: number[], points: string, callPoints: number[]];

export function decodeShape(text: string): Shape {
  const [sequences, points, callPoints] = JSON.parse(text) as StoredShape;
  return { sequences, points: polyline.decode(points), callPoints };
}

import polyline from '@mapbox/polyline';
import { chunk } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { gzipSync, strToU8 } from 'fflate';
import { paddedBytes } from '../../src/storage/package/columnBytes';
import type { StoredShape } from '../../src/storage/package/decode';
import { carryOf, FOOTPATH_COLUMNS, PATTERN_COLUMNS } from '../../src/storage/package/format';
import { offsetsOf } from '../../src/transit/timetable/columns';
import type { Column, Shape, Pattern, TripName } from '../../src/transit/timetable/types';
import { toFootpathLength } from '../../src/transit/walking/footpathLengths';
import type { NorthwardFootpaths } from './footpaths';

// The counterpart of the readers in src/storage/package.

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

export function encodePatternColumns(pattern: Pattern): Uint8Array {
  const hopsOf = (times: Column): Column =>
    toSteps(chunk([...times], pattern.stops.length), Uint8Array);
  // Most vehicles leave the second they arrive, and then the departures are left out.
  const dwells = pattern.departures.some((time, index) => time !== pattern.arrivals[index]);
  return packColumns(PATTERN_COLUMNS, {
    ...pattern,
    arrivals: hopsOf(pattern.arrivals),
    departures: dwells ? hopsOf(pattern.departures) : new Uint8Array(0),
    tripStarts: toSteps([[...pattern.tripStarts]], Uint16Array),
  });
}

export function encodeFootpaths(northward: NorthwardFootpaths): Uint8Array {
  const bothWays = northward.map(({ length }) => ({ length }));
  northward.forEach(footpaths =>
    footpaths.slice(1).forEach(({ stop }) => bothWays[stop]!.length++),
  );
  return packColumns(FOOTPATH_COLUMNS, {
    offsets: offsetsOf(bothWays),
    targetSteps: toSteps(
      northward.map((footpaths, south) => footpaths.map(({ stop }) => stop - south)),
      Uint8Array,
    ),
    lengths: Uint8Array.from(northward.flat(), ({ metres }) => toFootpathLength(metres)),
  });
}

/** Rows of rising numbers as the steps from each to the next, starting from zero. */
function toSteps(
  rows: readonly number[][],
  Steps: Uint8ArrayConstructor | Uint16ArrayConstructor,
): Column {
  const carry = carryOf(Steps);
  const steps: number[] = [];
  for (const row of rows) {
    row.forEach((total, at) => {
      let step = total - (row[at - 1] ?? 0);
      for (; step >= carry; step -= carry) {
        steps.push(carry);
      }
      steps.push(step);
    });
  }
  return new Steps(steps);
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

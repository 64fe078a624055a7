import polyline from '@mapbox/polyline';
import { chunk } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { gzipSync, strToU8 } from 'fflate';
import { paddedBytes } from '../../src/storage/package/columnBytes';
import type { StoredShape } from '../../src/storage/package/decode';
import { CARRY_STEP, FOOTPATH_COLUMNS, PATTERN_COLUMNS } from '../../src/storage/package/format';
import { toColumn } from '../../src/transit/timetable/columns';
import type {
  Column,
  Footpaths,
  Shape,
  Pattern,
  TripName,
} from '../../src/transit/timetable/types';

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
  const { tripStarts } = pattern;
  const tripGaps = toColumn(
    Array.from(tripStarts, (start, trip) => start - (tripStarts[trip - 1] ?? 0)),
  );
  // With only one variant, there is nothing to say about each trip.
  const tripVariants = pattern.variants.length > 1 ? pattern.tripVariants : new Uint8Array(0);
  return packColumns(PATTERN_COLUMNS, { ...pattern, tripGaps, tripVariants });
}

/** Most vehicles leave the second they arrive, and then the departures are left out. */
export function encodeTimes({
  stops,
  arrivals,
  departures,
}: Pattern): [Uint8Array, Uint8Array | null] {
  const encode = (times: Column): Uint8Array => toSteps(chunk([...times], stops.length));
  const dwells = departures.some((time, index) => time !== arrivals[index]);
  return [encode(arrivals), dwells ? encode(departures) : null];
}

/** Each footpath is the same both ways, so only its southern stop lists it. */
export function encodeFootpaths({
  offsets,
  targets,
  lengths,
}: Footpaths): Record<'offsets' | 'steps' | 'lengths', Uint8Array> {
  const northward = Array.from(offsets.subarray(1), (end, south) => {
    const first = targets.indexOf(south, offsets[south]);
    return {
      stopsAhead: Array.from(targets.subarray(first, end), north => north - south),
      lengths: Array.from(lengths.subarray(first, end)),
    };
  });
  return {
    offsets: packColumns(FOOTPATH_COLUMNS, { offsets }),
    steps: toSteps(northward.map(list => list.stopsAhead)),
    lengths: Uint8Array.from(northward.flatMap(list => list.lengths)),
  };
}

/** Rows of rising numbers as the steps from each to the next, starting from zero. */
function toSteps(rows: readonly number[][]): Uint8Array {
  const steps: number[] = [];
  for (const row of rows) {
    row.forEach((total, at) => {
      let step = total - (row[at - 1] ?? 0);
      for (; step >= CARRY_STEP; step -= CARRY_STEP) {
        steps.push(CARRY_STEP);
      }
      steps.push(step);
    });
  }
  return Uint8Array.from(steps);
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

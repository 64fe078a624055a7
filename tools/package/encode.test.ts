import fc from 'fast-check';
import { unpackColumns } from '../../src/storage/package/columnBytes';
import { blobBytes, decodeShape, decodeTripNames } from '../../src/storage/package/decode';
import { toPattern } from '../../src/storage/package/patternRows';
import { toColumn } from '../../src/transit/timetable/columns';
import {
  packColumns,
  encodeShape,
  encodePatternColumns,
  encodeTimes,
  encodeTripNames,
} from './encode';

const forAny = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 1 });

/** Android breaks base64 into lines. */
const asBlob = bytes =>
  Buffer.from(bytes)
    .toString('base64')
    .replace(/.{1,76}/g, '$&\n');

const anyColumn = size =>
  fc
    .constantFrom(1, 255, 256, 65_535, 65_536, 2 ** 32 - 1)
    .chain(max => fc.array(fc.integer({ min: 0, max }), size));

test('any bytes come back from base64', () => {
  forAny(fc.uint8Array({ size: 'medium' }), bytes => {
    expect(blobBytes(asBlob(bytes))).toEqual(bytes);
  });
});

test('columns of any widths and lengths come back with their values', () => {
  forAny(fc.array(anyColumn()), lists => {
    const names = Object.keys(lists);
    const columns = unpackColumns(names, packColumns(names, lists.map(toColumn)).buffer);
    expect(names.map(name => Array.from(columns[name]))).toEqual(lists);
  });
});

test('unpacking columns copies nothing', () => {
  const { buffer } = packColumns(['stops'], { stops: toColumn([1, 2, 300]) });
  expect(unpackColumns(['stops'], buffer).stops.buffer).toBe(buffer);
});

/** Stores a pattern of three calls and two trips, each with its own times, and reads it again. */
function storedAndRead({ arrivals, departures = arrivals, tripStarts = [0, 0] }) {
  const byCall = toColumn([0, 0, 0]);
  const byTrip = toColumn([0, 1]);
  const pattern = {
    ...{ stops: byCall, canBoard: byCall, canAlight: byCall },
    ...{ tripProfiles: byTrip, tripServices: byTrip, variants: [] },
    arrivals: toColumn(arrivals),
    departures: toColumn(departures),
    tripStarts: toColumn(tripStarts),
  };
  const [storedArrivals, storedDepartures] = encodeTimes(pattern);
  return toPattern({
    data: asBlob(encodePatternColumns(pattern)),
    arrivals: asBlob(storedArrivals),
    departures: storedDepartures && asBlob(storedDepartures),
    longest_seconds: Math.max(...arrivals, ...departures),
    profile_count: 2,
    ...{ variants: '[]', booked_calls: '[]', joins: '[]' },
  });
}

test("a pattern's times come back, however far apart they are", () => {
  const anyGap = fc.constantFrom(0, 90, 254, 255, 256, 510, 65_535, 65_536, 200_000);
  const row = fc.tuple(anyGap, anyGap).map(([first, second]) => [0, first, first + second]);
  const twoRows = fc.tuple(row, row).map(rows => rows.flat());
  const tripStarts = row.map(times => times.slice(1));
  forAny(fc.record({ arrivals: twoRows, departures: twoRows, tripStarts }), times => {
    const pattern = storedAndRead(times);
    expect(Object.keys(times).map(name => [...pattern[name]])).toEqual(Object.values(times));
  });
});

test('departures that equal the arrivals are held once', () => {
  const { arrivals, departures } = storedAndRead({ arrivals: [0, 60, 120, 0, 90, 180] });
  expect(departures).toBe(arrivals);
});

test('trip names in any script come back', () => {
  const text = fc.string({ unit: 'grapheme' });
  forAny(fc.array(fc.record({ id: text, shortName: text })), names => {
    expect(decodeTripNames(asBlob(encodeTripNames(names)))).toEqual(names);
  });
});

test('any shape comes back to five decimals of a degree', () => {
  const degrees = limit =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5);
  const anyShape = fc.record({
    sequences: fc.array(fc.nat()),
    points: fc.array(fc.tuple(degrees(90), degrees(180))),
    callPoints: fc.array(fc.nat()),
  });
  forAny(anyShape, shape => {
    expect(decodeShape(encodeShape(shape))).toEqual(shape);
  });
});

import fc from 'fast-check';
import { unpackColumns } from '../../src/storage/package/columnBytes';
import {
  blobBytes,
  decodeShape,
  decodePatternColumns,
  decodeTripNames,
} from '../../src/storage/package/decode';
import { PATTERN_COLUMNS } from '../../src/storage/package/format';
import { toColumn } from '../../src/transit/timetable/columns';
import { packColumns, encodeShape, encodePatternColumns, encodeTripNames } from './encode';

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

const patternWith = columns =>
  Object.fromEntries(PATTERN_COLUMNS.map(name => [name, toColumn(columns[name] ?? [])]));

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

test("any pattern's columns come back", () => {
  const column = anyColumn({ minLength: 3, maxLength: 3 });
  const anyPattern = fc.record(Object.fromEntries(PATTERN_COLUMNS.map(name => [name, column])));
  forAny(anyPattern.map(patternWith), pattern => {
    expect(decodePatternColumns(asBlob(encodePatternColumns(pattern)))).toEqual(pattern);
  });
});

test('departures that equal the arrivals are held once', () => {
  const pattern = patternWith({ arrivals: [0, 600], departures: [0, 600] });
  const { arrivals, departures } = decodePatternColumns(asBlob(encodePatternColumns(pattern)));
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

import fc from 'fast-check';
import Papa from 'papaparse';
import { tinyGtfs } from '../../__tests__/support/tinyNetwork';
import { parseDay } from '../../src/transit/time/units';
import { definitionWith } from '../__tests__/support';
import { InputError } from '../cli/InputError';
import { silentReporter } from '../cli/Reporter';
import { buildPackage } from '../package/buildPackage';
import { memorySource } from './GtfsSource';

const CLEAN = {
  ...tinyGtfs({
    trips: [
      ['Red: A 08:00, B -, C 08:20/08:21, D 25:00', { shape_id: 'S', direction_id: 0 }],
      'Blue: C 09:00, A 09:10',
    ],
    stops: {
      A: [0, 0, { parent_station: 'P' }],
      B: [500, 0, { stop_name: 'Café "Ø", East' }],
      P: [0, 0, { location_type: 1 }],
    },
    routes: { Red: { route_color: 'EE352E' } },
  }),
  'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20270105,2',
  'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nBlue-09:00,09:00:00,10:00:00,1800',
  'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,40.7,-74,1\nS,40.7,-73,2',
  'transfers.txt': 'from_stop_id,to_stop_id,transfer_type,min_transfer_time\nP,B,2,300',
  'translations.txt': 'field_name,language,translation,record_id\nstop_name,en,Park,P',
};

const ODD_CELLS = [
  ...['', ' ', '"', ',', '\n', '\0', '__proto__', "'); DROP TABLE stops; --"],
  ...['0', '1', '3', '-1', '90', '1e999', '999999999', 'NaN', 'A', 'P', 'Red-08:00'],
  ...['00:00:00', '239:59:59', '999:00:00', '00000101', '99991231'],
];

const anyTable = fc.constantFrom(...Object.keys(CLEAN));

async function checksumOf(tables) {
  const feeds = [{ name: 'x', open: async () => memorySource('x.zip', { ...CLEAN, ...tables }) }];
  const recipe = {
    definition: definitionWith({}),
    feeds,
    places: [],
    firstDay: parseDay('2027-01-04'),
  };
  return (await buildPackage(recipe, silentReporter)).entry.sha256;
}

/** A package's checksum, or the line that a maintainer would see. Any other error is a crash. */
const outcomeOf = tables =>
  checksumOf(tables).catch(error => (error instanceof InputError ? error.message : error.stack));

const PACKAGE_OR_ONE_LINE = /^([0-9a-f]{64}|x\.zip\b.+)$/;

test('a table gives the same package however a spreadsheet saves it', async () => {
  const clean = await checksumOf({});
  const anyStyle = fc.record({
    start: fc.constantFrom('', '\ufeff'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    capitals: fc.boolean(),
    firstColumn: fc.nat(4),
    blankRows: fc.nat(2),
  });
  const property = fc.asyncProperty(anyTable, anyStyle, async (table, style) => {
    const { start, newline, quotes, capitals, firstColumn, blankRows } = style;
    const [header, ...rows] = Papa.parse(CLEAN[table], { delimiter: ',' }).data.map(cells => [
      ...cells.slice(firstColumn),
      ...cells.slice(0, firstColumn),
    ]);
    const names = capitals ? header.map(name => name.toUpperCase()) : header;
    const body = Papa.unparse([names, ...rows], { newline, quotes });
    expect(await checksumOf({ [table]: start + body + newline.repeat(blankRows) })).toBe(clean);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('an odd value in any cell gives a package or one line that names the feed', async () => {
  const anyCell = fc.constantFrom(
    ...Object.entries(CLEAN).flatMap(([table, text]) =>
      [...text.matchAll(/[^,\n]+/g)].map(cell => [table, cell.index, cell.index + cell[0].length]),
    ),
  );
  const property = fc.asyncProperty(anyCell, fc.constantFrom(...ODD_CELLS), async (cell, value) => {
    const [table, start, end] = cell;
    const text = CLEAN[table].slice(0, start) + value + CLEAN[table].slice(end);
    expect(await outcomeOf({ [table]: text })).toMatch(PACKAGE_OR_ONE_LINE);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a table that breaks off into any bytes gives a package or one line', async () => {
  const property = fc.asyncProperty(
    anyTable,
    fc.nat(),
    fc.uint8Array(),
    async (table, at, noise) => {
      const start = Buffer.from(CLEAN[table].slice(0, at % CLEAN[table].length));
      expect(await outcomeOf({ [table]: Buffer.concat([start, noise]) })).toMatch(
        PACKAGE_OR_ONE_LINE,
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

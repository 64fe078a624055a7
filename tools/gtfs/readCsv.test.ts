import { chunk } from 'es-toolkit/array';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readCsv } from './readCsv';
import { TableFlaws } from './TableFlaws';

let flaws;
beforeEach(() => {
  flaws = new TableFlaws('stops.txt');
});

async function rowsOf(...pieces) {
  const rows = [];
  await readCsv(flaws, pieces, ['stop_id', 'stop_name'], row =>
    rows.push([row.id('stop_id'), row.text('stop_name')]),
  );
  return rows;
}

test.each([
  ['CRLF', 'stop_id,stop_name\r\n1,Pier\r\n'],
  ['mixed line ends', 'stop_id,stop_name\r\n\r1,Pier\n'],
  ['no last line break', 'stop_id,stop_name\n1,Pier'],
  ['quoted cells', '"stop_id","stop_name"\n"1","Pier"\n'],
  ['a space before each quote', '"stop_id", "stop_name"\n"1", "Pier"'],
  ['blank rows', '\nstop_id,stop_name\n,\n1,Pier\n \n'],
  ['spaces and capitals in the header', ' Stop ID , STOP_NAME\n1,Pier\n'],
  ['spaces around cells', 'stop_id,stop_name\n 1 , Pier \n'],
  ['another column order', 'stop_name,stop_id\nPier,1\n'],
  ['columns of its own', 'stop_id,note,stop_name\n1,new,Pier\n'],
  ['empty cells past the last column', 'stop_id,stop_name\n1,Pier,,\n'],
  ['a row that stops short', 'stop_id,stop_name,stop_desc\n1,Pier\n'],
])('a table with %s reads like a clean one', async (_, text) => {
  expect(await rowsOf(text)).toEqual([['1', 'Pier']]);
});

test.each([
  ['semicolons', 'stop_id;stop_name\n1;Pier', 'separated by commas; it is "stop_id;stop_name"'],
  ['a title row', 'Our stops\nstop_id,stop_name\n1,Pier', 'must name the columns'],
  ['a column missing', 'stop_id\n1', 'stops.txt: has no stop_name column'],
  ['a column twice', 'stop_id,stop_name,stop_name\n1,a,b', 'has two stop_name columns'],
  ['an unclosed quote', 'stop_id,stop_name\n1,"Pier\n2,Park', 'line 2: has a stray or unclosed'],
])('a table with %s is refused with the cause', async (_, text, message) => {
  await expect(rowsOf(text)).rejects.toThrow(message);
});

test('a CRLF that the stream cuts in two counts as one line', async () => {
  await expect(rowsOf('stop_id,stop_name\r', '\n1,"Pier')).rejects.toThrow('line 2');
});

describe('unreadable rows', () => {
  const table = (bad, good) =>
    `stop_id,stop_name\n${',Pier\n'.repeat(bad)}${'2,Park\n'.repeat(good)}`;

  test('an unquoted comma costs only its row', async () => {
    expect(await rowsOf('stop_id,stop_name\n1,Pier, East\n2,Park')).toEqual([['2', 'Park']]);
    expect(flaws.warnings()).toEqual([
      'stops.txt line 2: has more cells than the header has columns, so the row is left out',
    ]);
  });

  test('rows with the same flaw share one warning that names the first five', async () => {
    await rowsOf(table(7, 7));
    expect(flaws.warnings()).toEqual([
      'stops.txt lines 2, 3, 4, 5, 6 and 2 more: stop_id "" is not filled in, so the row is left out',
    ]);
  });

  test('a table in which most rows have one flaw is refused', async () => {
    await expect(rowsOf(table(3, 2))).rejects.toThrow(
      'stops.txt lines 2, 3, 4: stop_id "" is not filled in; most rows have this fault',
    );
  });

  test('a long table is refused once more rows than the limit have one flaw', async () => {
    await expect(rowsOf(table(10_001, 20_000))).rejects.toThrow('the limit is 10,000 such rows');
  });
});

test('a line past the limit is refused without reading on to its end', async () => {
  function* endless() {
    yield 'stop_id\n"1';
    for (;;) {
      yield '2\n'.repeat(50_000);
    }
  }
  await expect(readCsv(flaws, endless(), [], jest.fn())).rejects.toThrow(
    'stops.txt line 2: has an unclosed quote, or more than the limit of 1,000,000 characters',
  );
});

test('any rows come back as written, wherever the stream cuts them', async () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', 'ø', '新', ',', '"', ' ', '\n') })
    .map(text => `<${text}>`);
  const property = fc.asyncProperty(
    fc.array(fc.tuple(cell, cell)),
    fc.constantFrom('\n', '\r\n'),
    fc.integer({ min: 1, max: 20 }),
    async (rows, newline, size) => {
      const pieces = chunk([...Papa.unparse(rows, { newline })], size).map(part => part.join(''));
      expect(await rowsOf(`stop_id,stop_name${newline}`, ...pieces)).toEqual(rows);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { InputError, quote } from '../cli/InputError';
import { cellText, Row, type RowVisitor } from './Row';
import type { TableFlaws } from './TableFlaws';

/** An unclosed quote makes one line of all that follows, and every chunk parses it again. */
const MAX_LINE_CHARACTERS = 1_000_000;

const ROW_IS_LOST = 'the row is left out';

type LineVisitor = (cells: string[], line: number) => void;

/** Each a name, or several names of which one will do. */
export type RequiredColumns = readonly (string | readonly string[])[];

/** Streams a table's rows. Its header is the first line with anything on it. */
export async function readCsv(
  flaws: TableFlaws,
  text: AsyncIterable<string>,
  required: RequiredColumns,
  visit: RowVisitor,
): Promise<void> {
  let columns: Map<string, number> | undefined;
  let width = 0;
  let rowCount = 0;
  await parseLines(flaws.label, Readable.from(withPlainLineEnds(text)), (cells, line) => {
    if (cells.every(isBlank)) {
      return;
    }
    if (!columns) {
      columns = readHeader(flaws.label, cells, required);
      width = cells.length;
      return;
    }
    rowCount++;
    if (cells.length > width && !cells.slice(width).every(isBlank)) {
      flaws.noteUnreadable(
        line,
        'width',
        'has more cells than the header has columns',
        ROW_IS_LOST,
      );
      return;
    }
    const row = new Row(flaws, line, columns, cells);
    row.attempt(() => visit(row), ROW_IS_LOST);
  });
  if (width === 0) {
    flaws.note(1, 'the file is empty, as a failed export leaves it');
  }
  flaws.checkMostRowsAreReadable(rowCount);
}

/** Papa Parse takes one kind of line end, and a file that was edited on two systems has several. */
async function* withPlainLineEnds(text: AsyncIterable<string>): AsyncGenerator<string> {
  let previous = '';
  for await (const chunk of text) {
    const splitsCrlf = previous.endsWith('\r') && chunk.startsWith('\n');
    yield chunk.slice(splitsCrlf ? 1 : 0).replace(/\r\n?/g, '\n');
    previous = chunk;
  }
}

function parseLines(label: string, text: Readable, visit: LineVisitor): Promise<void> {
  let linesRead = 0;
  let charactersRead = 0;
  text.on('data', (chunk: string) => (charactersRead += chunk.length));

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: ',',
      newline: '\n',
      chunk: ({ data, errors, meta }) => {
        // A chunk's last row may be cut short; it is parsed again with the next chunk.
        const brokenRow = errors.find(({ row = 0 }) => row < data.length)?.row;
        data.forEach((cells, index) => {
          visit(cells, ++linesRead);
          if (index === brokenRow) {
            throw new InputError(`${label} line ${linesRead}`, 'has a stray or unclosed quote');
          }
        });
        if (charactersRead - meta.cursor > MAX_LINE_CHARACTERS) {
          const limit = MAX_LINE_CHARACTERS.toLocaleString('en');
          const cause = `has an unclosed quote, or more than the limit of ${limit} characters`;
          throw new InputError(`${label} line ${linesRead + 1}`, cause);
        }
      },
      complete: () => resolve(),
      error: (error: Error) => {
        text.destroy();
        reject(error);
      },
    });
  });
}

function readHeader(
  label: string,
  cells: string[],
  required: RequiredColumns,
): Map<string, number> {
  const names = cells.map(cell =>
    cellText(cell)
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
  const [missing] =
    required
      .map(choice => [choice].flat())
      .find(choice => !choice.some(name => names.includes(name))) ?? [];
  if (missing) {
    const rule = 'The first line must name the columns, separated by commas';
    throw new InputError(label, `has no ${missing} column. ${rule}; it is ${quote(cells.join())}`);
  }
  const repeated = names.find((name, index) => name !== '' && names.indexOf(name) < index);
  if (repeated) {
    throw new InputError(label, `has two ${repeated} columns`);
  }
  return new Map(names.map((name, index) => [name, index]));
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { InputError, quote } from '../cli/InputError';
import { Row, type RowVisitor } from './Row';

/** An unclosed quote makes one line of all that follows, and every chunk parses it again. */
const MAX_LINE_CHARACTERS = 1_000_000;

type LineVisitor = (cells: string[], line: number) => void;

/** Streams a table's rows. `label` is what messages call the table. */
export function readCsv(
  label: string,
  text: AsyncIterable<string>,
  requiredColumns: readonly string[],
  visit: RowVisitor,
): Promise<void> {
  const stream = Readable.from(withPlainLineEnds(text));
  return parseLines(label, stream, lineReader(label, requiredColumns, visit));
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

/** Takes the first line with anything on it as the header, and hands on the others as rows. */
function lineReader(label: string, required: readonly string[], visit: RowVisitor): LineVisitor {
  let columns: Map<string, number> | undefined;
  let width = 0;
  return (cells, line) => {
    if (cells.every(isBlank)) {
      return;
    }
    if (!columns) {
      columns = readHeader(label, cells, required);
      width = cells.length;
    } else if (cells.length > width && !cells.slice(width).every(isBlank)) {
      throw new InputError(`${label} line ${line}`, 'has more cells than the header has columns');
    } else {
      visit(new Row(label, line, columns, cells));
    }
  };
}

function readHeader(
  label: string,
  cells: string[],
  required: readonly string[],
): Map<string, number> {
  const names = cells.map(cell =>
    cell
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
  const missing = required.find(name => !names.includes(name));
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

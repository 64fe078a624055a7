import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { qualifiedId } from '../../src/transit/timetable/ids';
import { InputError, messageOf, quote } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import type { GtfsSource } from './GtfsSource';
import { Row } from './Row';

export type RowVisitor = (row: Row) => void;

/** Streams the tables of one feed. */
export class FeedTables {
  constructor(
    readonly name: string,
    private readonly source: GtfsSource,
    private readonly encoding: string,
    private readonly reporter: Reporter,
  ) {}

  id(gtfsId: string): string {
    return qualifiedId(this.name, gtfsId);
  }

  has(table: string): boolean {
    return this.source.has(table);
  }

  fault(cause: string): InputError {
    return new InputError(this.source.label, cause);
  }

  warn(message: string): void {
    this.reporter.warn(`${this.source.label}: ${message}`);
  }

  async read(table: string, required: readonly string[], visit: RowVisitor): Promise<void> {
    if (!this.has(table)) {
      throw this.fault(`${table} is missing`);
    }
    const label = `${this.source.label}: ${table}`;
    try {
      const text = Readable.from(decode(await this.source.open(table), this.encoding));
      await parseCsv(text, label, lineReader(label, required, visit));
    } catch (error) {
      throw error instanceof InputError ? error : new InputError(label, this.explain(error));
    }
  }

  async readIfPresent(
    table: string,
    required: readonly string[],
    visit: RowVisitor,
  ): Promise<void> {
    if (this.has(table)) {
      await this.read(table, required, visit);
    }
  }

  private explain(error: unknown): string {
    return (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? `is not ${this.encoding} text; name the feed's "encoding" in the region's definition`
      : `cannot be read (${messageOf(error)})`;
  }
}

type LineVisitor = (cells: string[], line: number) => void;

async function* decode(bytes: AsyncIterable<Buffer>, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const chunk of bytes) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

function parseCsv(text: Readable, label: string, visit: LineVisitor): Promise<void> {
  let linesRead = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: ',',
      chunk: ({ data, errors }) => {
        // A chunk's last row may be cut short; it is parsed again with the next chunk.
        const brokenRow = errors.find(({ row = 0 }) => row < data.length)?.row;
        data.forEach((cells, index) => {
          visit(cells, ++linesRead);
          if (index === brokenRow) {
            throw new InputError(`${label} line ${linesRead}`, 'has a stray or unclosed quote');
          }
        });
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

import { qualifiedId } from '../../src/transit/timetable/ids';
import { counted } from '../../src/wording/phrases';
import { InputError, messageOf } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import type { GtfsSource } from './GtfsSource';
import { readCsv } from './readCsv';
import type { RowVisitor } from './Row';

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

  /** Warns once about a flaw that any number of things share, such as "3 trips". */
  warnAbout(count: number, noun: string, describe: (things: string) => string): void {
    if (count > 0) {
      this.reporter.warn(`${this.source.label}: ${describe(counted(count, noun))}`);
    }
  }

  /** Reads a table that no timetable can do without. */
  async read(table: string, required: readonly string[], visit: RowVisitor): Promise<void> {
    let rowCount = 0;
    await this.readIfPresent(table, required, row => {
      rowCount++;
      visit(row);
    });
    if (rowCount === 0) {
      throw this.fault(this.has(table) ? `${table} has no rows` : `${table} is missing`);
    }
  }

  async readIfPresent(
    table: string,
    required: readonly string[],
    visit: RowVisitor,
  ): Promise<void> {
    if (!this.has(table)) {
      return;
    }
    const label = `${this.source.label}: ${table}`;
    try {
      await readCsv(label, decode(this.source.open(table), this.encoding), required, visit);
    } catch (error) {
      throw error instanceof InputError ? error : new InputError(label, this.explain(error));
    }
  }

  private explain(error: unknown): string {
    return (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? `is not ${this.encoding} text; name the feed's "encoding" in the region's definition`
      : `cannot be read (${messageOf(error)})`;
  }
}

async function* decode(bytes: AsyncIterable<Buffer>, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const chunk of bytes) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

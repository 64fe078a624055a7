import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { getOrCreate } from '../../src/transit/collections';
import { qualifiedId } from '../../src/transit/timetable/ids';
import { InputError, messageOf } from '../cli/InputError';
import type { RegionDefinition } from '../region/definition';
import type { GtfsSource } from './GtfsSource';
import { readCsv, type RequiredColumns } from './readCsv';
import type { RowVisitor } from './Row';
import { TableFlaws } from './TableFlaws';

/** Streams the tables of one feed, and gathers their flaws. */
export class FeedTables {
  private readonly encoding: string;
  private readonly flaws = new Map<string, TableFlaws>();

  constructor(
    readonly name: string,
    private readonly source: GtfsSource,
    { feeds }: RegionDefinition,
  ) {
    this.encoding = feeds.find(feed => feed.name === name)?.encoding ?? 'UTF-8';
  }

  id(gtfsId: string): string {
    return qualifiedId(this.name, gtfsId);
  }

  has(table: string): boolean {
    return this.source.has(table);
  }

  fault(cause: string): InputError {
    return new InputError(this.source.label, cause);
  }

  flawsOf(table: string): TableFlaws {
    return getOrCreate(this.flaws, table, () => new TableFlaws(`${this.source.label}: ${table}`));
  }

  warnings(): string[] {
    return [...this.flaws.values()].flatMap(flaws => flaws.warnings());
  }

  /** Reads a table that no timetable can do without. */
  async read(table: string, required: RequiredColumns, visit: RowVisitor): Promise<void> {
    let rowCount = 0;
    await this.readIfPresent(table, required, row => {
      rowCount++;
      visit(row);
    });
    if (rowCount === 0) {
      throw this.fault(this.has(table) ? `${table} has no rows` : `${table} is missing`);
    }
  }

  async readIfPresent(table: string, required: RequiredColumns, visit: RowVisitor): Promise<void> {
    if (!this.has(table)) {
      return;
    }
    const flaws = this.flawsOf(table);
    try {
      await readCsv(flaws, decode(this.source.open(table), this.encoding), required, visit);
    } catch (error) {
      // Damage shows only at the end of a table, and must not be blamed on the row that it spoilt.
      const cause = await finished(Readable.from(this.source.open(table)).resume()).then(
        () => error,
        (damage: unknown) => damage,
      );
      throw cause instanceof InputError ? cause : new InputError(flaws.label, this.explain(cause));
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

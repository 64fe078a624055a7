import type { Database } from '../../services/Database';
import { unique } from '../../transit/collections';

/** A package's rows have the shape that the builder gave them; its checksum vouches for that. */
export async function selectRows<Row>(
  database: Database,
  sql: string,
  parameters?: readonly (string | number)[],
): Promise<Row[]> {
  return (await database.select(sql, parameters)) as Row[];
}

/** Reads a table's rows by index, decoding each only once. */
export class IndexedTable<Row extends { idx: number }, Value> {
  private readonly decoded = new Map<number, Value>();

  constructor(
    private readonly database: Database,
    /** A table's name, or a query in brackets. */
    private readonly source: string,
    private readonly decode: (row: Row) => Value,
  ) {}

  async read(indexes: readonly number[]): Promise<Value[]> {
    const missing = unique(indexes).filter(index => !this.decoded.has(index));
    if (missing.length > 0) {
      const sql = `SELECT * FROM ${this.source} WHERE idx IN (${missing.join()})`;
      const rows = await selectRows<Row>(this.database, sql);
      rows.forEach(row => this.decoded.set(row.idx, this.decoded.get(row.idx) ?? this.decode(row)));
    }
    return indexes.map(index => this.decoded.get(index)!);
  }
}

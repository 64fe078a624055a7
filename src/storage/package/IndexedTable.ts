import type { Database } from '../../services/Database';
import { getOrCreate, unique } from '../../transit/collections';

/** A package's rows have the shape that the builder gave them; its checksum vouches for that. */
export async function selectRows<Row>(
  database: Database,
  sql: string,
  parameters?: readonly (string | number)[],
): Promise<Row[]> {
  return (await database.select(sql, parameters)) as Row[];
}

/** Reads a table's rows by index, and keeps what it has decoded until it holds too much. */
export class IndexedTable<Row extends { idx: number }, Value> {
  private decoded = new Map<number, Value>();

  constructor(
    private readonly database: Database,
    /** A table's name, or a query in brackets. */
    private readonly source: string,
    private readonly decode: (row: Row) => Value,
    private readonly rowsToKeep: number,
  ) {}

  async read(indexes: readonly number[]): Promise<Value[]> {
    if (this.decoded.size > this.rowsToKeep) {
      this.decoded = new Map();
    }
    const { decoded } = this;
    const missing = unique(indexes).filter(index => !decoded.has(index));
    if (missing.length > 0) {
      const sql = `SELECT * FROM ${this.source} WHERE idx IN (${missing.join()})`;
      const rows = await selectRows<Row>(this.database, sql);
      rows.forEach(row => getOrCreate(decoded, row.idx, () => this.decode(row)));
    }
    return indexes.map(index => decoded.get(index)!);
  }
}

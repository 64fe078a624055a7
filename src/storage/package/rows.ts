import type { Database } from '../../services/Database';
import { getOrCreate, unique } from '../../transit/collections';

type RowDecoder<Row, Value> = (row: Row) => Value;

/** A package's rows have the shape that the builder gave them; its checksum vouches for that. */
export async function selectRows<Row>(
  database: Database,
  sql: string,
  parameters?: readonly (string | number)[],
): Promise<Row[]> {
  return (await database.select(sql, parameters)) as Row[];
}

/** Reads a table's rows by index, and keeps what it has decoded until it holds too much. */
export function rowReader<Row extends { idx: number }, Value>(
  database: Database,
  /** A table's name, or a query in brackets. */
  source: string,
  decode: RowDecoder<Row, Value>,
  rowsToKeep: number,
): (indexes: readonly number[]) => Promise<Value[]> {
  let kept = new Map<number, Value>();
  return async indexes => {
    if (kept.size > rowsToKeep) {
      kept = new Map();
    }
    // A read that is under way goes on with its own map, even if another starts a new one.
    const decoded = kept;
    const missing = unique(indexes).filter(index => !decoded.has(index));
    if (missing.length > 0) {
      const rows = await selectRows<Row>(
        database,
        `SELECT * FROM ${source} WHERE idx IN (${missing.join()})`,
      );
      rows.forEach(row => getOrCreate(decoded, row.idx, () => decode(row)));
    }
    return indexes.map(index => decoded.get(index)!);
  };
}

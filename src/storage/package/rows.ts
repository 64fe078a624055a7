import { uniq } from 'es-toolkit/array';
import QuickLRU from 'quick-lru';
import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Pacer } from '../../transit/Pacer';

const ROWS_PER_QUERY = 2000;

type RowDecoder<Row, Value> = (row: Row) => Value;

/** A package's rows have the shape that the builder gave them; its checksum vouches for that. */
export async function selectRows<Row>(
  database: Database,
  sql: string,
  parameters?: readonly (string | number)[],
): Promise<Row[]> {
  return (await database.select(sql, parameters)) as Row[];
}

export async function selectNumber(
  database: Database,
  sql: string,
  parameters?: string[],
): Promise<number> {
  return itemAt(await selectRows<{ value: number }>(database, sql, parameters), 0).value;
}

/** Some columns of every row of a long table, in order, with pauses for touches. */
export async function selectWholeTable<Row>(
  database: Database,
  table: string,
  columns: string,
  pacer: Pacer,
): Promise<Row[]> {
  const count = await selectNumber(database, `SELECT count(*) AS value FROM ${table}`);
  const rows: Row[] = [];
  for (let first = 0; first < count; first += ROWS_PER_QUERY) {
    const sql = `SELECT ${columns} FROM ${table} WHERE idx >= ${first} ORDER BY idx LIMIT ${ROWS_PER_QUERY}`;
    rows.push(...(await selectRows<Row>(database, sql)));
    await pacer.yieldIfDue();
  }
  return rows;
}

/** Reads a table's rows by index, and caches the most recently used, decoded. */
export function rowReader<Row extends { idx: number }, Value>(
  database: Database,
  /** A table's name, or a query in brackets. */
  source: string,
  decode: RowDecoder<Row, Value>,
  rowsToKeep: number,
): (indexes: readonly number[]) => Promise<Value[]> {
  const cache = new QuickLRU<number, Value>({ maxSize: rowsToKeep });
  return async indexes => {
    // One read can be larger than the cache, so it gathers its answers by itself.
    const values = new Map(indexes.map(index => [index, cache.get(index)]));
    const missing = uniq(indexes).filter(index => values.get(index) === undefined);
    if (missing.length > 0) {
      const sql = `SELECT * FROM ${source} WHERE idx IN (${missing.join()})`;
      for (const row of await selectRows<Row>(database, sql)) {
        // Another read may have decoded it meanwhile, and callers compare patterns by identity.
        const value = cache.get(row.idx) ?? decode(row);
        cache.set(row.idx, value);
        values.set(row.idx, value);
      }
    }
    return indexes.map(index => values.get(index)!);
  };
}

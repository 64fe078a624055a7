import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Pacer } from '../../transit/Pacer';
import { blobBytes } from './decode';
import { selectNumber, selectRows } from './rows';

/** A value that is too large for one row lies in several, and is read a row at a time. */
export async function readBlob(
  database: Database,
  name: string,
  pacer: Pacer,
): Promise<ArrayBuffer> {
  const size = await selectNumber(
    database,
    'SELECT sum(length(data)) AS value FROM blobs WHERE name = ?',
    [name],
  );
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size;) {
    const sql = 'SELECT data FROM blobs WHERE name = ? AND start = CAST(? AS INTEGER)';
    const rows = await selectRows<{ data: string }>(database, sql, [name, start]);
    const part = blobBytes(itemAt(rows, 0).data);
    bytes.set(part, start);
    start += part.length;
    await pacer.yieldIfDue();
  }
  return bytes.buffer;
}

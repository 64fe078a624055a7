import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Pacer } from '../../transit/Pacer';
import { blobText, bytesOfText } from './decode';
import { selectNumber, selectRows } from './rows';

const BYTES_PER_BATCH = 128 * 1024;

export async function readBlob(
  database: Database,
  name: string,
  pacer: Pacer,
): Promise<ArrayBuffer> {
  const text = await readBlobText(database, name, pacer);
  const bytes = new Uint8Array(text.length);
  for (let start = 0; start < text.length; start += BYTES_PER_BATCH) {
    bytes.set(bytesOfText(text.slice(start, start + BYTES_PER_BATCH)), start);
    await pacer.yieldIfDue();
  }
  return bytes.buffer;
}

/**
 * A character for each byte, which spares a copy of bytes that are read only once. A value that is
 * too large for one row lies in several, and is read a row at a time.
 */
export async function readBlobText(
  database: Database,
  name: string,
  pacer: Pacer,
): Promise<string> {
  const size = await selectNumber(
    database,
    'SELECT sum(length(data)) AS value FROM blobs WHERE name = ?',
    [name],
  );
  const parts: string[] = [];
  for (let start = 0; start < size;) {
    const sql = 'SELECT data FROM blobs WHERE name = ? AND start = CAST(? AS INTEGER)';
    const rows = await selectRows<{ data: string }>(database, sql, [name, start]);
    const part = blobText(itemAt(rows, 0).data);
    parts.push(part);
    start += part.length;
    await pacer.yieldIfDue();
  }
  return parts.join('');
}

import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Position } from '../../transit/geo';
import type { Pacer } from '../../transit/Pacer';
import type { SearchIndex } from '../../transit/search/SearchIndex';
import { readAllPatterns } from '../../transit/timetable/readAllPatterns';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { TransferRule, Footpaths, Network } from '../../transit/timetable/types';
import { unpackColumns } from './columnBytes';
import { blobBytes } from './decode';
import { FOOTPATH_COLUMNS, SEARCH_COLUMNS } from './format';
import { selectRows } from './rows';

const STOPS_PER_QUERY = 2000;

export async function readNetwork(
  database: Database,
  timetable: Timetable,
  pacer: Pacer,
): Promise<Network> {
  return {
    patterns: await readAllPatterns(timetable, pacer),
    stopPositions: await readStopPositions(database, pacer),

    transferRules: await selectRows<TransferRule>(
      database,
      'SELECT from_stop AS "from", to_stop AS "to", min_seconds AS minSeconds FROM change_rules',
    ),
  };
}

export async function readFootpaths(database: Database, pacer: Pacer): Promise<Footpaths> {
  return unpackColumns(FOOTPATH_COLUMNS, await readBlob(database, 'footpaths', pacer));
}

export async function readSearchIndex(database: Database, pacer: Pacer): Promise<SearchIndex> {
  const parts = await selectRows<{ words: string }>(
    database,
    'SELECT words FROM search_words ORDER BY idx',
  );
  return {
    words: parts.flatMap(({ words }) => JSON.parse(words) as string[]),
    stationCount: await selectNumber(database, 'SELECT count(*) AS value FROM stations'),
    ...unpackColumns(SEARCH_COLUMNS, await readBlob(database, 'search', pacer)),
  };
}

async function readStopPositions(database: Database, pacer: Pacer): Promise<Position[]> {
  const count = await selectNumber(database, 'SELECT count(*) AS value FROM stops');
  const positions: Position[] = [];
  for (let first = 0; first < count; first += STOPS_PER_QUERY) {
    const sql = `SELECT lat, lon FROM stops WHERE idx >= ${first} ORDER BY idx LIMIT ${STOPS_PER_QUERY}`;
    positions.push(...(await selectRows<Position>(database, sql)));
    await pacer.yieldIfDue();
  }
  return positions;
}

async function readBlob(database: Database, name: string, pacer: Pacer): Promise<ArrayBuffer> {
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

async function selectNumber(
  database: Database,
  sql: string,
  parameters?: string[],
): Promise<number> {
  return itemAt(await selectRows<{ value: number }>(database, sql, parameters), 0).value;
}

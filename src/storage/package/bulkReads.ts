import type { Database } from '../../services/Database';
import type { Position } from '../../transit/geo';
import type { Pacer } from '../../transit/Pacer';
import { readAllPatterns } from '../../transit/timetable/readAllPatterns';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { TransferRule, Footpaths, Network } from '../../transit/timetable/types';
import { unpackColumns } from './columnBytes';
import { FOOTPATH_COLUMNS } from './format';
import { readBlob } from './readBlob';
import { selectNumber, selectRows } from './rows';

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

import type { Database } from '../../services/Database';
import type { Pacer } from '../../transit/Pacer';
import { readAllPatterns } from '../../transit/timetable/readAllPatterns';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { Network, TransferRule } from '../../transit/timetable/types';
import { selectNumber, selectRows } from './rows';
import type { TimetableFormat } from './timetableFormat';

const STOPS_PER_QUERY = 2000;

export async function readNetwork(
  database: Database,
  format: TimetableFormat,
  timetable: Timetable,
  pacer: Pacer,
): Promise<Network> {
  const stops = await readStops(database, pacer);
  const footpaths = await format.readFootpaths(database, pacer, stops);
  return {
    stops,
    patterns: await readAllPatterns(timetable, pacer),
    footpaths,
    grid: await format.readGrid(database, pacer, { stops, footpaths }),
    transferRules: await selectRows<TransferRule>(database, format.transferRulesSql),
  };
}

async function readStops(database: Database, pacer: Pacer): Promise<Network['stops']> {
  const count = await selectNumber(database, 'SELECT count(*) AS value FROM stops');
  const stops: Network['stops'] = [];
  for (let first = 0; first < count; first += STOPS_PER_QUERY) {
    const sql = `SELECT lat, lon, station FROM stops WHERE idx >= ${first} ORDER BY idx LIMIT ${STOPS_PER_QUERY}`;
    stops.push(...(await selectRows<Network['stops'][number]>(database, sql)));
    await pacer.yieldIfDue();
  }
  return stops;
}

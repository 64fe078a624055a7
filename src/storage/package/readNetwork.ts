import type { Database } from '../../services/Database';
import type { Pacer } from '../../transit/Pacer';
import { readAllPatterns } from '../../transit/timetable/readAllPatterns';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { Network, TransferRule } from '../../transit/timetable/types';
import { selectRows, selectWholeTable } from './rows';
import type { TimetableFormat } from './timetableFormat';

type StopRow = Network['stops'][number];

export async function readNetwork(
  database: Database,
  format: TimetableFormat,
  timetable: Timetable,
  pacer: Pacer,
): Promise<Network> {
  const stops = await selectWholeTable<StopRow>(database, 'stops', 'lat, lon, station', pacer);
  const footpaths = await format.readFootpaths(database, pacer, stops);
  return {
    stops,
    patterns: await readAllPatterns(timetable, pacer),
    footpaths,
    grid: await format.readGrid(database, pacer, { stops, footpaths }),
    transferRules: await selectRows<TransferRule>(database, format.transferRulesSql),
  };
}

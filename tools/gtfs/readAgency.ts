import { itemAt } from '../../src/transit/collections';
import { quote } from '../cli/InputError';
import type { FeedTables } from './FeedTables';
import type { Row } from './Row';
import { isTimeZone, keepSameTime } from './timeZones';
import type { DayRange } from './types';

export interface Agency {
  id: string;
  name: string;
  timeZoneName: string;
}

const NOT_A_ZONE = 'is not a zone like Europe/Oslo';

/** The feed's first agency, with the time zone that GTFS makes all of them share. */
export async function readAgency(tables: FeedTables, days: DayRange): Promise<Agency> {
  const rows: Row[] = [];
  await tables.read('agency.txt', ['agency_name', 'agency_timezone'], row => rows.push(row));
  const first = itemAt(rows, 0);
  return {
    id: first.text('agency_id'),
    name: first.label('agency_name') || tables.name,
    timeZoneName: sharedTimeZone(rows, days),
  };
}

function sharedTimeZone(rows: readonly Row[], days: DayRange): string {
  const zoneOf = (row: Row): string => row.text('agency_timezone');
  const shared = rows.map(zoneOf).find(isTimeZone);
  if (shared === undefined) {
    const first = itemAt(rows, 0);
    throw first.fault(`agency_timezone ${quote(zoneOf(first))} ${NOT_A_ZONE}`);
  }
  for (const row of rows.filter(other => zoneOf(other) !== shared)) {
    if (!isTimeZone(zoneOf(row))) {
      row.warn('agency_timezone', `${NOT_A_ZONE}, so ${shared} stands for it`);
    } else if (!keepSameTime(shared, zoneOf(row), days)) {
      // Nothing says which of the two clocks this agency's times are by.
      throw row.fault(`agency_timezone ${quote(zoneOf(row))} keeps other time than ${shared}`);
    }
  }
  return shared;
}

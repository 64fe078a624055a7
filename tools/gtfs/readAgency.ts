import { itemAt } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';

export interface Agency {
  id: string;
  name: string;
  timeZoneName: string;
}

/** The feed's first agency. GTFS makes all of them share one time zone. */
export async function readAgency(tables: FeedTables): Promise<Agency> {
  const agencies: Agency[] = [];
  await tables.read('agency.txt', ['agency_name', 'agency_timezone'], row => {
    const timeZoneName = row.text('agency_timezone');
    const [first] = agencies;
    if (first && first.timeZoneName !== timeZoneName) {
      row.refuse('agency_timezone', 'that of the first agency, as GTFS requires');
    }
    agencies.push({
      id: row.text('agency_id'),
      name: row.label('agency_name') || tables.name,
      timeZoneName,
    });
  });
  return itemAt(agencies, 0);
}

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
    agencies.push({
      id: row.text('agency_id'),
      name: row.label('agency_name'),
      timeZoneName: row.text('agency_timezone'),
    });
  });
  const [first] = agencies;
  if (!first) {
    throw tables.fault('agency.txt has no rows');
  }
  return first;
}

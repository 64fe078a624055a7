import type { Day } from '../../src/transit/time/units';
import type { FeedTables } from './FeedTables';
import type { FeedLine } from './readRoutes';
import type { Service } from './readServices';
import type { Translations } from './readTranslations';
import type { FeedTrip } from './types';

/** A row of trips.txt that runs within the build's dates. */
export interface TripRow extends Pick<FeedTrip, 'name' | 'route' | 'direction' | 'days'> {
  headsign: string;
  shapeId: string;
}

export interface TripRows {
  byId: Map<string, TripRow>;
  /** The last day that any trip is planned for. */
  lastDay: Day;
  /** One reason for each row that was left out. */
  faults: string[];
}

export async function readTripRows(
  tables: FeedTables,
  lines: ReadonlyMap<string, FeedLine>,
  services: ReadonlyMap<string, Service>,
  translations: Translations,
): Promise<TripRows> {
  const rows: TripRows = { byId: new Map(), lastDay: 0, faults: [] };
  await tables.read('trips.txt', ['trip_id', 'route_id', 'service_id'], row => {
    const line = lines.get(row.text('route_id'));
    const service = services.get(row.text('service_id'));
    if (!line || !service) {
      rows.faults.push(line ? 'an unknown service' : 'an unknown route');
      return;
    }
    rows.lastDay = Math.max(rows.lastDay, service.lastDay);
    if (line.isDropped || service.days.length === 0) {
      return;
    }
    const id = row.text('trip_id');
    rows.byId.set(id, {
      name: { id: tables.id(id), shortName: row.label('trip_short_name') },
      route: line.routeFor(row),
      direction: row.text('direction_id') === '' ? null : row.integer('direction_id'),
      days: service.days,
      headsign: translations.english('trip_headsign', id, row.label('trip_headsign')),
      shapeId: row.text('shape_id'),
    });
  });
  return rows;
}

import type { Day } from '../../src/transit/time/units';
import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { FeedLine } from './readRoutes';
import type { Service } from './readServices';
import type { Translations } from './readTranslations';
import type { FeedTrip } from './types';

/** A row of trips.txt that runs within the build's dates. */
export interface TripRow extends Pick<FeedTrip, 'name' | 'route' | 'direction' | 'days'> {
  headsign: string;
  shapeId: string;
  blockId: string;
}

export interface TripRows {
  byId: Map<string, TripRow>;
  /** Every id in the table, also of trips that the build has no use for. */
  listedIds: Set<string>;
  /** The first and last days that any trip of a wanted line is planned for. */
  firstDay: Day;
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
  const rows: TripRows = {
    byId: new Map(),
    listedIds: new Set(),
    firstDay: Infinity,
    lastDay: 0,
    faults: [],
  };
  const unusedServices = new Map(services);
  const readTrip = oncePerKey(['trip_id'], row => {
    const id = row.id('trip_id');
    rows.listedIds.add(id);
    unusedServices.delete(row.text('service_id'));
    const line = lines.get(row.text('route_id'));
    const service = services.get(row.text('service_id'));
    if (!line || !service) {
      rows.faults.push(line ? 'an unknown service' : 'an unknown route');
      return;
    }
    if (line.isDropped) {
      return;
    }
    rows.firstDay = Math.min(rows.firstDay, service.firstDay);
    rows.lastDay = Math.max(rows.lastDay, service.lastDay);
    if (service.days.length > 0) {
      rows.byId.set(id, {
        name: { id: tables.id(id), shortName: row.label('trip_short_name') },
        route: line.routeFor(row),
        direction: row.text('direction_id') === '' ? null : row.oneOf('direction_id', [0, 1]),
        days: service.days,
        headsign: translations.english('trip_headsign', id, row.label('trip_headsign')),
        shapeId: row.text('shape_id'),
        blockId: row.text('block_id'),
      });
    }
  });
  await tables.read('trips.txt', ['trip_id', 'route_id', 'service_id'], readTrip);
  tables.warnAbout(
    [...unusedServices.values()].filter(service => !service.isWeekly).length,
    'service',
    some => `calendar_dates.txt names ${some} that no other table has`,
  );
  return rows;
}

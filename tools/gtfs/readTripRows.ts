import type { Day } from '../../src/transit/time/units';
import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { FeedLine } from './readRoutes';
import type { Service } from './readServices';
import type { Translations } from './readTranslations';
import type { Row } from './Row';
import type { FeedTrip } from './types';

/** A row of trips.txt that runs within the build's dates. */
export interface TripRow extends Pick<FeedTrip, 'name' | 'route' | 'direction' | 'days'> {
  line: number;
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
  };
  const unusedServices = new Map(services);
  const readTrip = oncePerKey(['trip_id'], row => {
    const id = row.id('trip_id');
    rows.listedIds.add(id);
    unusedServices.delete(row.text('service_id'));
    const line = lines.get(row.text('route_id'));
    const service = services.get(row.text('service_id'));
    if (!line || !service) {
      row.leaveOut('trip', line ? 'an unknown service' : 'an unknown route');
      return;
    }
    if (line.isDropped) {
      return;
    }
    if (service.firstDay > service.lastDay) {
      row.leaveOut('trip', 'a service that never runs');
    }
    rows.firstDay = Math.min(rows.firstDay, service.firstDay);
    rows.lastDay = Math.max(rows.lastDay, service.lastDay);
    if (service.days.length > 0) {
      rows.byId.set(id, {
        line: row.line,
        name: { id: tables.id(id), shortName: row.label('trip_short_name') },
        route: line.routeFor(row),
        direction: readDirection(row),
        days: service.days,
        headsign: translations.english('trip_headsign', id, row.label('trip_headsign')),
        shapeId: row.text('shape_id'),
        blockId: row.text('block_id'),
      });
    }
  });
  await tables.read('trips.txt', ['trip_id', 'route_id', 'service_id'], readTrip);
  for (const { line } of [...unusedServices.values()].filter(service => !service.isWeekly)) {
    tables
      .flawsOf('calendar_dates.txt')
      .noteLeftOut(line, 'service', 'an id that no other table has');
  }
  return rows;
}

/** Boards can do without it, so a whole column of "N" and "S" is no reason to stop. */
function readDirection(row: Row): number | null {
  const text = row.text('direction_id');
  if (/^[01](\.0+)?$/.test(text)) {
    return Number(text);
  }
  if (text !== '') {
    row.warn('direction_id', 'is not 0 or 1, so it counts as empty');
  }
  return null;
}

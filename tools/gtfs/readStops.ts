import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { Translations } from './readTranslations';
import type { FeedStop } from './types';

const LOCATION_TYPES = [0, 1, 2, 3, 4];
const LOCATION_TYPE_STATION = 1;

/** `vehicle_type` is an extension of stops.txt, with the values of `route_type`. */
const BUS_VEHICLE_TYPE = /^(3|[27]\d\d)$/;

/** Stops and stations by their GTFS id. Entrances and pathway nodes are of no use to us. */
export async function readStops(
  tables: FeedTables,
  translations: Translations,
): Promise<Map<string, FeedStop>> {
  const stops = new Map<string, FeedStop>();
  const parentOf = new Map<FeedStop, string>();

  const readStop = oncePerKey(['stop_id'], row => {
    const locationType = row.oneOf('location_type', LOCATION_TYPES, 0);
    if (locationType > LOCATION_TYPE_STATION || row.text('stop_lat') === '') {
      return;
    }
    const id = row.id('stop_id');
    const name = row.label('stop_name') || id;
    const parent = row.text('parent_station');
    const stop: FeedStop = {
      id: tables.id(id),
      name,
      otherNames: translations.all('stop_name', id, name),
      code: row.label('stop_code') || null,
      ...row.position('stop_lat', 'stop_lon'),
      platform: row.label('platform_code') || null,
      isBusStop: BUS_VEHICLE_TYPE.test(row.text('vehicle_type')),
      parentId: parent ? tables.id(parent) : null,
      parent: null,
    };
    stops.set(id, stop);
    if (parent) {
      parentOf.set(stop, parent);
    }
  });
  await tables.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], readStop);

  parentOf.forEach((parent, stop) => {
    stop.parent = stops.get(parent) ?? null;
  });
  tables.warnAbout(
    [...parentOf.keys()].filter(stop => !stop.parent).length,
    'stop',
    some => `stops.txt lacks the parent_station of ${some}`,
  );
  return stops;
}

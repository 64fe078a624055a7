import type { Position } from '../../src/transit/geo';
import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { Translations } from './readTranslations';
import type { Row } from './Row';
import type { FeedStop } from './types';

const COLUMNS = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'];
const LOCATION_TYPES = [0, 1, 2, 3, 4];
const LOCATION_TYPE_STATION = 1;

/** `vehicle_type` is an extension of stops.txt, with the values of `route_type`. */
const BUS_VEHICLE_TYPE = /^(3|[27]\d\d)$/;

export const UNPLACED = "the stop takes its parent's position, or else trips run through it";

export interface ListedStop extends FeedStop {
  line: number;
  /** False where `lat` and `lon` mean nothing. */
  isPlaced: boolean;
  parent: ListedStop | null;
}

/** Stops and stations by their GTFS id. Entrances and pathway nodes are of no use to us. */
export async function readStops(
  tables: FeedTables,
  translations: Translations,
): Promise<Map<string, ListedStop>> {
  const stops = new Map<string, ListedStop>();
  const parentOf = new Map<ListedStop, string>();

  const readStop = oncePerKey(['stop_id'], row => {
    const locationType = row.oneOf('location_type', LOCATION_TYPES, 0);
    if (locationType > LOCATION_TYPE_STATION) {
      return;
    }
    const id = row.id('stop_id');
    const name = row.label('stop_name') || id;
    if (row.text('stop_name') === '') {
      row.warn('stop_id', 'has no stop_name, so riders see its id');
    }
    const parent = row.text('parent_station');
    const position = readPosition(row);
    const stop: ListedStop = {
      id: tables.id(id),
      name,
      otherNames: translations.all('stop_name', id, name),
      code: row.label('stop_code') || null,
      ...(position ?? { lat: 0, lon: 0 }),
      isPlaced: position !== null,
      platform: row.label('platform_code') || null,
      isBusStop: BUS_VEHICLE_TYPE.test(row.text('vehicle_type')),
      parentId: parent ? tables.id(parent) : null,
      parent: null,
      line: row.line,
    };
    stops.set(id, stop);
    if (parent) {
      parentOf.set(stop, parent);
    }
  });
  // A feed with GTFS-Flex zones need not have stops.
  await (tables.has('locations.geojson')
    ? tables.readIfPresent('stops.txt', COLUMNS, readStop)
    : tables.read('stops.txt', COLUMNS, readStop));

  parentOf.forEach((parent, stop) => {
    stop.parent = stops.get(parent) ?? null;
    if (!stop.parent) {
      tables.flawsOf('stops.txt').note(stop.line, 'the parent_station is not in the table');
    }
  });
  return stops;
}

function readPosition(row: Row): Position | null {
  if (Number(row.text('stop_lat')) === 0 && Number(row.text('stop_lon')) === 0) {
    row.warn('stop_id', `has no position or is at 0,0, so ${UNPLACED}`);
    return null;
  }
  return row.attempt(() => row.position('stop_lat', 'stop_lon'), UNPLACED);
}

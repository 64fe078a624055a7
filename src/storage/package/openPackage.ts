import type { Database } from '../../services/Database';
import type { Bounds } from '../../transit/geo';
import type { RegionPackage } from '../../transit/RegionPackage';
import type { Route, TimetableInfo } from '../../transit/timetable/types';
import { barrierGround, type Barrier } from './format1/barrierGround';
import { openFormat1Places } from './format1/openPlaces';
import { FORMAT_1_TIMETABLE } from './format1/timetableFormat';
import { openBaseMap } from './openBaseMap';
import { openStreets } from './openStreets';
import { openTimetable } from './openTimetable';
import { selectRows } from './rows';
import { openPlaces } from './search/openPlaces';
import { CURRENT_TIMETABLE } from './timetableFormat';

interface Meta {
  formatVersion: number;
  info: TimetableInfo & { barriers: Barrier[] };
  routes: Route[];
  streetTiles: number[];
  mapBounds: Bounds | null;
}

/** Opens a package of any released format, so that updating the app never costs a timetable. */
export async function openPackage(database: Database): Promise<RegionPackage> {
  const { formatVersion, info, routes, streetTiles, mapBounds } = await readMeta(database);
  switch (formatVersion) {
    case 1:
      return {
        timetable: openTimetable(database, FORMAT_1_TIMETABLE, info, routes),
        places: openFormat1Places(database),
        ground: barrierGround(info.barriers),
        baseMap: null,
      };
    case 2:
      return {
        timetable: openTimetable(database, CURRENT_TIMETABLE, info, routes),
        places: openPlaces(database),
        ground: openStreets(database, streetTiles),
        baseMap: mapBounds && openBaseMap(database, mapBounds),
      };
    default:
      throw new Error('The package is in a format that this version cannot read');
  }
}

async function readMeta(database: Database): Promise<Meta> {
  const rows = await selectRows<{ name: string; json: string }>(database, 'SELECT * FROM meta');
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])) as Meta;
}

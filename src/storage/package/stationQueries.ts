import { chunk, uniqBy } from 'es-toolkit/array';
import type { Database } from '../../services/Database';
import { getOrCreate } from '../../transit/collections';
import { longitudeScale } from '../../transit/geo';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { Station } from '../../transit/timetable/types';
import { selectRows } from './rows';

type StationQueries = Pick<
  Timetable,
  'stationsWithin' | 'stationsByIndex' | 'stationsByStopId' | 'nearestStation'
>;

/** Older SQLite takes at most 999 parameters, and each id is bound twice. */
const IDS_PER_QUERY = 450;
const NUMBER = 'CAST(? AS REAL)';

export function stationQueries(database: Database): StationQueries {
  return {
    stationsByIndex: indexes => readStations(database, indexes.join()),

    stationsWithin: ({ south, north, west, east }) =>
      readStations(
        database,
        `SELECT station FROM stops
         WHERE lat BETWEEN ${NUMBER} AND ${NUMBER} AND lon BETWEEN ${NUMBER} AND ${NUMBER}`,
        [south, north, west, east],
      ),

    stationsByStopId: async stopIds => {
      const found = await Promise.all(
        chunk(stopIds, IDS_PER_QUERY).map(ids => {
          const marks = ids.map(() => '?').join();
          return readStations(
            database,
            `SELECT station FROM stops WHERE id IN (${marks}) OR parent_id IN (${marks})`,
            [...ids, ...ids],
          );
        }),
      );
      return uniqBy(found.flat(), station => station.index);
    },

    nearestStation: async ({ lat, lon }, mode) => {
      const [nearest] = await readStations(
        database,
        `SELECT idx FROM (
           SELECT idx, lat - ${NUMBER} AS north, (lon - ${NUMBER}) * ${NUMBER} AS east
           FROM stations WHERE departing_modes LIKE ?
         ) ORDER BY north * north + east * east LIMIT 1`,
        [lat, lon, longitudeScale(lat), mode === 'all' ? '%"%' : `%"${mode}"%`],
      );
      return nearest ?? null;
    },
  };
}

interface StopRow {
  idx: number;
  id: string;
  station: number;
  own_name: string | null;
  lat: number;
  lon: number;
  platform: string | null;
  parent_id: string | null;
  patterns: string;
  name: string;
  other_names: string;
  routes: string;
  station_lat: number;
  station_lon: number;
}

/** Whole stations, chosen by a list of indexes or by a query that gives them. */
async function readStations(
  database: Database,
  indexes: string,
  parameters?: readonly (string | number)[],
): Promise<Station[]> {
  const rows = await selectRows<StopRow>(
    database,
    `SELECT stops.*, name, other_names, routes, stations.lat AS station_lat, stations.lon AS station_lon
     FROM stops JOIN stations ON stations.idx = station WHERE station IN (${indexes})`,
    parameters,
  );
  const stations = new Map<number, Station>();
  rows.forEach(row => {
    getOrCreate(stations, row.station, () => emptyStation(row)).stops.push({
      index: row.idx,
      id: row.id,
      name: row.own_name ?? row.name,
      lat: row.lat,
      lon: row.lon,
      platform: row.platform,
      parentStationId: row.parent_id,
      patterns: JSON.parse(row.patterns) as number[],
    });
  });
  return Array.from(stations.values());
}

function emptyStation(row: StopRow): Station {
  return {
    index: row.station,
    name: row.name,
    otherNames: JSON.parse(row.other_names) as string[],
    lat: row.station_lat,
    lon: row.station_lon,
    routes: JSON.parse(row.routes) as number[],
    stops: [],
  };
}

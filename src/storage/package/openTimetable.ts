import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Timetable } from '../../transit/timetable/Timetable';
import type {
  Shape,
  Route,
  NamedStop,
  TimetableInfo,
  TripName,
} from '../../transit/timetable/types';
import { decodeShape, decodeTripNames } from './decode';
import { readNetwork } from './readNetwork';
import { rowReader, selectRows } from './rows';
import { stationQueries } from './stationQueries';
import type { TimetableFormat } from './timetableFormat';

interface DataRow {
  idx: number;
  data: string;
}

interface NamedStopRow extends Omit<NamedStop, 'otherName'> {
  idx: number;
  other_names: string;
}

const NAMED_STOPS = `(
  SELECT stops.idx AS idx, id, name, other_names, stops.lat AS lat, stops.lon AS lon, platform
  FROM stops JOIN stations ON stations.idx = station
)`;

/** The planner holds every pattern anyway. The others add up to a few megabytes. */
const ROWS_TO_KEEP = {
  patterns: Infinity,
  stops: 2000,
  nameBlocks: 200,
  shapes: 50,
};

export function openTimetable(
  database: Database,
  format: TimetableFormat,
  info: TimetableInfo,
  routes: Route[],
): Timetable {
  const nameBlocks = rowReader(database, 'trip_names', toTripNames, ROWS_TO_KEEP.nameBlocks);
  const timetable: Timetable = {
    info,
    routes,
    ...stationQueries(database),
    patternsOfRoutes: async indexes => {
      const sql = `SELECT idx FROM patterns WHERE route IN (${indexes.join()})`;
      return (await selectRows<{ idx: number }>(database, sql)).map(row => row.idx);
    },
    namedStops: rowReader(database, NAMED_STOPS, toNamedStop, ROWS_TO_KEEP.stops),
    patterns: rowReader(database, 'patterns', format.toPattern, ROWS_TO_KEEP.patterns),
    shapes: rowReader(database, format.shapesTable, toShape, ROWS_TO_KEEP.shapes),
    tripNames: async numbers => {
      const blocks = await nameBlocks(
        numbers.map(number => Math.floor(number / format.tripNamesPerBlock)),
      );
      return numbers.map((number, at) =>
        itemAt(itemAt(blocks, at), number % format.tripNamesPerBlock),
      );
    },
    readNetwork: pacer => readNetwork(database, format, timetable, pacer),
  };
  return timetable;
}

function toNamedStop({ id, name, other_names, lat, lon, platform }: NamedStopRow): NamedStop {
  const [otherName = null] = JSON.parse(other_names) as string[];
  return { id, name, otherName, lat, lon, platform };
}

function toShape(row: DataRow): Shape {
  return decodeShape(row.data);
}

function toTripNames(row: DataRow): TripName[] {
  return decodeTripNames(row.data);
}

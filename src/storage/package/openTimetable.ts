import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Timetable } from '../../transit/timetable/Timetable';
import type {
  Shape,
  Pattern,
  Route,
  NamedStop,
  TimetableInfo,
  TripName,
  TripVariant,
} from '../../transit/timetable/types';
import { readFootpaths, readNetwork } from './bulkReads';
import { decodeShape, decodePatternColumns, decodeTripNames } from './decode';
import { TRIP_NAMES_PER_BLOCK } from './format';
import { rowReader, selectRows } from './rows';
import { stationQueries } from './stationQueries';

interface DataRow {
  idx: number;
  data: string;
}

interface PatternRow extends DataRow {
  route: number;
  direction: number | null;
  first_trip: number;
  longest_seconds: number;
  variants: string;
}

interface StoredVariant {
  headsigns: TripVariant['headsigns'];
  course: number;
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

export function openTimetable(database: Database, info: TimetableInfo, routes: Route[]): Timetable {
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
    patterns: rowReader(database, 'patterns', toPattern, ROWS_TO_KEEP.patterns),
    shapes: rowReader(database, 'courses', toShape, ROWS_TO_KEEP.shapes),
    tripNames: async numbers => {
      const blocks = await nameBlocks(
        numbers.map(number => Math.floor(number / TRIP_NAMES_PER_BLOCK)),
      );
      return numbers.map((number, at) => itemAt(itemAt(blocks, at), number % TRIP_NAMES_PER_BLOCK));
    },
    readNetwork: pacer => readNetwork(database, timetable, pacer),
    readFootpaths: pacer => readFootpaths(database, pacer),
  };
  return timetable;
}

function toNamedStop({ id, name, other_names, lat, lon, platform }: NamedStopRow): NamedStop {
  const [otherName = null] = JSON.parse(other_names) as string[];
  return { id, name, otherName, lat, lon, platform };
}

function toPattern(row: PatternRow): Pattern {
  return {
    index: row.idx,
    route: row.route,
    direction: row.direction,
    firstTripNumber: row.first_trip,
    longestSeconds: row.longest_seconds,
    variants: (JSON.parse(row.variants) as StoredVariant[]).map(({ headsigns, course }) => ({
      headsigns,
      shape: course,
    })),
    ...decodePatternColumns(row.data),
  };
}

function toShape(row: DataRow): Shape {
  return decodeShape(row.data);
}

function toTripNames(row: DataRow): TripName[] {
  return decodeTripNames(row.data);
}

import type { Database } from '../../services/Database';
import { itemAt } from '../../transit/collections';
import type { Timetable } from '../../transit/timetable/Timetable';
import type {
  Pattern,
  Place,
  Route,
  StopLabel,
  TimetableInfo,
} from '../../transit/timetable/types';
import { readNetwork, readSearchIndex } from './bulkReads';
import { decodeCourse, decodePatternColumns, decodeTripNames } from './encodings';
import { PACKAGE_FORMAT_VERSION, TRIP_NAMES_PER_BLOCK } from './format';
import { IndexedTable, selectRows } from './IndexedTable';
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

const STOP_LABELS = `(
  SELECT stops.idx AS idx, id, name, stops.lat AS lat, stops.lon AS lon, platform
  FROM stops JOIN stations ON stations.idx = station
)`;

export async function openTimetable(database: Database): Promise<Timetable> {
  const meta = await readMeta(database);
  if (meta.formatVersion !== PACKAGE_FORMAT_VERSION) {
    throw new Error('The package is in a format that this version cannot read');
  }

  const stopLabels = new IndexedTable(database, STOP_LABELS, toStopLabel, 2000);
  const places = new IndexedTable(database, 'places', toPlace, 2000);
  const patterns = new IndexedTable(database, 'patterns', toPattern, Infinity);
  const courses = new IndexedTable(
    database,
    'courses',
    (row: DataRow) => decodeCourse(row.data),
    100,
  );
  const nameBlocks = new IndexedTable(
    database,
    'trip_names',
    (row: DataRow) => decodeTripNames(row.data),
    1000,
  );

  const timetable: Timetable = {
    info: meta.info as TimetableInfo,
    routes: meta.routes as Route[],
    ...stationQueries(database),
    stopLabels: indexes => stopLabels.read(indexes),
    places: indexes => places.read(indexes),
    patterns: indexes => patterns.read(indexes),
    courses: indexes => courses.read(indexes),
    tripNames: async numbers => {
      const blocks = await nameBlocks.read(
        numbers.map(number => Math.floor(number / TRIP_NAMES_PER_BLOCK)),
      );
      return numbers.map((number, at) => itemAt(itemAt(blocks, at), number % TRIP_NAMES_PER_BLOCK));
    },
    readNetwork: pacer => readNetwork(database, timetable, pacer),
    readSearchIndex: pacer => readSearchIndex(database, pacer),
  };
  return timetable;
}

async function readMeta(database: Database): Promise<Record<string, unknown>> {
  const rows = await selectRows<{ name: string; json: string }>(database, 'SELECT * FROM meta');
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

function toStopLabel({ id, name, lat, lon, platform }: StopLabel & { idx: number }): StopLabel {
  return { id, name, lat, lon, platform };
}

function toPlace({ name, lat, lon }: Place & { idx: number }): Place {
  return { name, lat, lon };
}

function toPattern(row: PatternRow): Pattern {
  return {
    index: row.idx,
    route: row.route,
    direction: row.direction,
    firstTripNumber: row.first_trip,
    longestSeconds: row.longest_seconds,
    variants: JSON.parse(row.variants) as Pattern['variants'],
    ...decodePatternColumns(row.data),
  };
}

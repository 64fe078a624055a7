import { chunk, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';
import {
  GRID_COLUMNS,
  PACKAGE_FORMAT_VERSION,
  TRIP_NAMES_PER_BLOCK,
} from '../../src/storage/package/format';
import { ENTRY_COLUMNS } from '../../src/storage/package/search/format';
import { itemAt } from '../../src/transit/collections';
import { modesOf } from '../../src/transit/modes';
import type { Station } from '../../src/transit/timetable/types';
import { STREET_COLUMNS } from '../../src/transit/walking/StreetTile';
import { SEARCH_SCHEMA, searchRows } from '../search/searchRows';
import type { PackageContents } from './buildContents';
import {
  encodeFootpaths,
  encodeShape,
  encodePatternColumns,
  encodeTimes,
  encodeTripNames,
  packColumns,
} from './encode';
import { PACKAGE_SCHEMA } from './schema';

/** Small enough for Android's cursor, and for the app to decode one between two frames. */
const BLOB_PART_BYTES = 192 * 1024;

export async function writeDatabase(contents: PackageContents): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  try {
    database.run(PACKAGE_SCHEMA + SEARCH_SCHEMA);
    database.run('BEGIN');
    Object.entries(rowsOf(contents)).forEach(([table, rows]) => insert(database, table, rows));
    database.run('COMMIT; VACUUM');
    return database.export();
  } finally {
    database.close();
  }
}

/** Each table's rows, with their cells in the order of `PACKAGE_SCHEMA`. */
function rowsOf(contents: PackageContents): Record<string, SqlValue[][]> {
  const { info, routes, stations, search, patterns, tripNames, shapes } = contents;
  const json = JSON.stringify;
  return {
    meta: [
      ['formatVersion', json(PACKAGE_FORMAT_VERSION)],
      ['info', json(info)],
      ['routes', json(routes)],
      ['streetTiles', json(contents.streetTiles.map(tile => tile.key))],
      ['mapBounds', json(contents.baseMap?.bounds ?? null)],
    ],
    stations: stations.map(station => [
      station.index,
      station.name,
      json(station.otherNames),
      station.lat,
      station.lon,
      json(station.routes),
      json(departingModes(station, contents)),
    ]),
    stops: stations.flatMap(station =>
      station.stops.map(stop => [
        stop.index,
        stop.id,
        station.index,
        stop.name === station.name ? null : stop.name,
        stop.lat,
        stop.lon,
        stop.platform,
        stop.parentStationId,
        json(stop.patterns),
      ]),
    ),
    patterns: patterns.map(pattern => [
      pattern.index,
      pattern.route,
      pattern.direction,
      pattern.firstTripNumber,
      pattern.longestSeconds,
      pattern.arrivals.length / pattern.stops.length,
      json(pattern.variants),
      json(pattern.bookedCalls),
      json(pattern.joins),
      encodePatternColumns(pattern),
      ...encodeTimes(pattern),
    ]),
    trip_names: chunk(tripNames, TRIP_NAMES_PER_BLOCK).map((names, block) => [
      block,
      encodeTripNames(names),
    ]),
    shapes: shapes.map((shape, index) => [index, encodeShape(shape)]),
    transfer_rules: contents.transferRules.map(({ from, to, minSeconds }) => [
      from,
      to,
      minSeconds,
    ]),
    ...searchRows(search),
    street_tiles: contents.streetTiles.map(({ key, names, columns }) => [
      key,
      json(names),
      packColumns(STREET_COLUMNS, columns),
    ]),
    map_tiles: (contents.baseMap?.tiles ?? []).map(({ index, column, row, data }) => [
      index,
      column,
      row,
      data,
    ]),
    blobs: [
      ...Object.entries(encodeFootpaths(contents.footpaths)).flatMap(([name, bytes]) =>
        blobParts(`footpath_${name}`, bytes),
      ),
      ...blobParts(
        'grid',
        packColumns(GRID_COLUMNS, { ...contents.grid, ...contents.grid.footpaths }),
      ),
      ...blobParts('search', packColumns(ENTRY_COLUMNS, search.entries)),
    ],
  };
}

/** The modes that riders can board at a station, which is less than call there at a terminus. */
function departingModes({ stops }: Station, { patterns, routes }: PackageContents): string[] {
  const boarded = stops.flatMap(stop =>
    stop.patterns
      .map(index => itemAt(patterns, index))
      .filter(pattern =>
        pattern.stops.some((at, call) => at === stop.index && pattern.canBoard[call]),
      ),
  );
  return uniq(boarded.flatMap(pattern => modesOf(itemAt(routes, pattern.route))));
}

function blobParts(name: string, bytes: Uint8Array): SqlValue[][] {
  return range(Math.ceil(bytes.length / BLOB_PART_BYTES)).map(part => {
    const start = part * BLOB_PART_BYTES;
    return [name, start, bytes.subarray(start, start + BLOB_PART_BYTES)];
  });
}

function insert(database: Database, table: string, rows: SqlValue[][]): void {
  const [first] = rows;
  if (first) {
    const statement = database.prepare(
      `INSERT INTO ${table} VALUES (${first.map(() => '?').join()})`,
    );
    rows.forEach(row => statement.run(row));
    statement.free();
  }
}

import type { Database } from '../../services/Database';
import { itemAt, lastOf } from '../../transit/collections';
import { UnpausedPacer, type Pacer } from '../../transit/Pacer';
import type { RegionPackage } from '../../transit/RegionPackage';
import { ENTRY_KINDS } from '../../transit/search/kinds';
import type { SearchIndex } from '../../transit/search/SearchIndex';
import { tripNumbersOf } from '../../transit/timetable/runs';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { Pattern, Station } from '../../transit/timetable/types';
import { openPackage } from './openPackage';

/**
 * Opens a package and reads from each of its parts, or rejects with what is wrong. A checksum
 * shows only that a file is the one that was published.
 */
export async function checkPackage(database: Database): Promise<RegionPackage> {
  await checkPages(database);
  const parts = await openPackage(database);
  // Android stops timers while the app is in the background, and each query is a pause already.
  const pacer = new UnpausedPacer();
  await checkTimetable(parts.timetable, pacer);
  await checkSearch(await parts.places.readSearchIndex(pacer));
  await parts.ground.walksFrom((await centralStation(parts.timetable)).stops);
  // No tile has this index, and a map may have no tiles. It shows that the table is there.
  await parts.baseMap?.tiles([0]);
  return parts;
}

async function checkPages(database: Database): Promise<void> {
  const [verdict] = Object.values(itemAt(await database.select('PRAGMA quick_check(1)'), 0));
  if (verdict !== 'ok') {
    throw new Error(`SQLite finds the package damaged: ${String(verdict)}`);
  }
}

async function checkTimetable(timetable: Timetable, pacer: Pacer): Promise<void> {
  const { patterns } = await timetable.readNetwork(pacer);
  requireAll('patterns', patterns);
  // A table that was cut short lacks the rows of the last pattern.
  await checkPattern(timetable, lastOf(patterns));
}

async function checkPattern(timetable: Timetable, pattern: Pattern): Promise<void> {
  requireAll('routes', [timetable.routes[pattern.route]]);
  requireAll('stops', await timetable.namedStops(Array.from(pattern.stops)));
  requireAll('trip names', await timetable.tripNames(tripNumbersOf(pattern)));
  requireAll('shapes', await timetable.shapes(pattern.variants.map(({ shape }) => shape)));
}

async function checkSearch(index: SearchIndex): Promise<void> {
  const { kinds } = index.entries;
  // Stations come first, and have their names in the timetable.
  if (ENTRY_KINDS[lastOf(kinds)] !== 'station') {
    const last = [kinds.length - 1];
    await Promise.all([index.readNames(last), index.readHouses(last, 1), index.readCorners(last)]);
  }
}

async function centralStation(timetable: Timetable): Promise<Station> {
  const { south, west, north, east } = timetable.info.bounds;
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const station = await timetable.nearestStation(centre, 'all');
  if (!station) {
    throw new Error('The package has no station with departures');
  }
  return station;
}

function requireAll(what: string, rows: readonly unknown[]): void {
  if (rows.length === 0 || rows.includes(undefined)) {
    throw new Error(`The package lacks some of its ${what}`);
  }
}

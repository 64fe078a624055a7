import { difference, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getOrCreate, itemAt, lastOf } from '../../src/transit/collections';
import { boundsOf } from '../../src/transit/geo';
import { MODES, modesOf } from '../../src/transit/modes';
import { UnpausedPacer } from '../../src/transit/Pacer';
import { DAY, isoDay, type Day } from '../../src/transit/time/units';
import { serviceDayStart } from '../../src/transit/time/zone';
import { buildGrid } from '../../src/transit/timetable/grid';
import { lineName } from '../../src/transit/timetable/lineName';
import {
  type Footpaths,
  type Grid,
  type TransferRule,
  type Route,
  type TimetableInfo,
} from '../../src/transit/timetable/types';
import type { StreetTile } from '../../src/transit/walking/StreetTile';
import { InputError } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import type { DayRange, Feed, FeedTrip } from '../gtfs/types';
import { buildBaseMap, type BuiltMap } from '../map/buildBaseMap';
import { readExtracts } from '../osm/readExtracts';
import type { ExtractInput } from '../osm/types';
import { regionOf, type RegionDefinition } from '../region/definition';
import { buildSearch, type SearchContents } from '../search/buildSearch';
import type { ListedPlace } from '../search/collectPlaces';
import { buildStreets } from '../streets/buildStreets';
import { checkCrowding } from './checkCrowding';
import { buildFootpaths } from './footpaths';
import { Numbering } from './Numbering';
import { buildPatterns, type BuiltPatterns } from './patterns';
import { sparePlatformsOf } from './sparePlatforms';
import { buildStations, countDailyCalls, type BuiltStation } from './stations';
import { regionTimeZone } from './timeZone';
import { buildTransferRules } from './transferRules';

/** Everything that goes into a package. */
export interface PackageContents extends BuiltPatterns {
  info: TimetableInfo;
  routes: Route[];
  stations: BuiltStation[];
  search: SearchContents;
  footpaths: Footpaths;
  grid: Grid;
  transferRules: TransferRule[];
  streetTiles: StreetTile[];
  baseMap: BuiltMap | null;
}

interface ContentsContext {
  definition: RegionDefinition;
  days: DayRange;
  places: ListedPlace[];
  extracts: readonly ExtractInput[];
  reporter: Reporter;
}

export async function buildContents(
  feeds: readonly Feed[],
  context: ContentsContext,
): Promise<PackageContents> {
  const { definition, days, places, extracts, reporter } = context;
  checkForService(feeds, context);
  const running = feeds.filter(feed => hasService(feed, days));
  const zone = regionTimeZone(itemAt(feeds, 0), feeds.slice(1), days);
  const allTrips = feeds.flatMap(feed => feed.trips);
  const serviceDays = serviceDaysFor(allTrips, days);
  const trips = allTrips.filter(trip => lastOf(trip.days) >= itemAt(serviceDays, 0));
  const transfers = feeds.flatMap(feed => feed.transfers);

  const routes = uniq(trips.map(trip => trip.route)).sort(compareRoutes);
  const stopLists = uniq(trips.map(trip => trip.stopList));
  const stops = uniq(stopLists.flatMap(list => list.stops)).sort((a, b) => a.lat - b.lat);
  checkCrowding(stops, trips);
  const stopNumbering = new Numbering(stops);

  const services = new Numbering<string>();
  const serviceIndexes = new Map<readonly Day[], number>();
  const built = buildPatterns(trips, {
    stops: stopNumbering,
    routes: new Numbering(routes),
    dayStart: day => serviceDayStart(zone, day),
    serviceOf: trip =>
      getOrCreate(serviceIndexes, trip.days, () =>
        services.indexOf(serviceDays.map(day => (trip.days.includes(day) ? '1' : '0')).join('')),
      ),
  });
  const stations = buildStations(stopNumbering, transfers, built.patterns, countDailyCalls(trips));
  const idleStops = difference(feeds, running).flatMap(feed => feed.stops);
  const osm = await readExtracts(extracts, stops, reporter, idleStops);
  const { streetTiles, ground } = buildStreets(osm, stops, reporter);
  reporter.progress('Measuring the walks between stops');
  const footpaths = await buildFootpaths(stations, ground);
  reporter.progress('Indexing names and addresses');
  const search = buildSearch({ stations, routes, osm, places });

  return {
    ...built,
    routes,
    search,
    footpaths,
    grid: await buildGrid({ stops, footpaths }, new UnpausedPacer()),
    streetTiles,
    baseMap: buildBaseMap(osm, reporter),
    stations,
    transferRules: buildTransferRules(stops, footpaths, transfers),
    info: {
      region: regionOf(definition, { hasStreets: osm.extractBounds.length > 0 }),
      zone,
      firstDay: Math.max(days.first, Math.min(...running.map(feed => feed.firstDay))),
      lastDay: Math.min(days.last, Math.max(...feeds.map(feed => feed.lastDay))),
      feeds: feeds.map(({ name, operator, firstDay, lastDay }) => ({
        name,
        operator,
        firstDay,
        lastDay,
      })),
      calendar: {
        firstDay: itemAt(serviceDays, 0),
        dayStarts: serviceDays.map(day => serviceDayStart(zone, day)),
        services: services.values(),
      },
      modes: MODES.filter(mode => routes.some(route => modesOf(route).includes(mode))),
      bounds: boundsOf(stops),
      liveSources: definition.liveSources,
      sparePlatforms: sparePlatformsOf(feeds, stops),
      patternCount: built.patterns.length,
    },
  };
}

function checkForService(
  feeds: readonly Feed[],
  { definition, days, reporter }: ContentsContext,
): void {
  const idle = feeds.filter(feed => !hasService(feed, days));
  const where = definition.clip ? ' inside the "clip" box' : '';
  const cause = `no service${where} from ${isoDay(days.first)} to ${isoDay(days.last)}`;
  const describe = ({ label, lastDay }: Feed): string =>
    lastDay > 0 && lastDay < days.first ? `${label} (ended ${isoDay(lastDay)})` : label;
  if (idle.length === feeds.length) {
    throw new InputError(idle.map(describe).join(', '), cause);
  }
  idle.forEach(feed => reporter.warn(`${describe(feed)}: ${cause}`));
  feeds
    .filter(feed => !idle.includes(feed) && feed.firstDay > days.first)
    .forEach(feed => reporter.warn(`${feed.label}: no service until ${isoDay(feed.firstDay)}`));
}

function hasService({ trips }: Feed, days: DayRange): boolean {
  return trips.some(trip => lastOf(trip.days) >= days.first);
}

/** The package's days, after those whose runs may still be under way when it begins. */
function serviceDaysFor(trips: readonly FeedTrip[], days: DayRange): Day[] {
  const latestTime = trips.reduce(
    (latest, trip) => Math.max(latest, trip.start + lastOf(trip.times.arrivals)),
    DAY,
  );
  const first = days.first - Math.floor(latestTime / DAY);
  return range(days.last - first + 1).map(offset => first + offset);
}

const naturalOrder = new Intl.Collator('en', { numeric: true });

/** Screens list lines by their index, so this is the order that riders see. */
function compareRoutes(a: Route, b: Route): number {
  return (
    MODES.indexOf(a.mode) - MODES.indexOf(b.mode) || naturalOrder.compare(lineName(a), lineName(b))
  );
}

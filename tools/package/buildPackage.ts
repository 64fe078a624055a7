import type { CatalogEntry } from '../../src/api/catalog';
import { describePackage } from '../../src/storage/package/describePackage';
import { PACKAGE_FORMAT_VERSION } from '../../src/storage/package/format';
import { MODE_FILTERS, passesFilter } from '../../src/transit/modes';
import type { Day } from '../../src/transit/time/units';
import type { Route } from '../../src/transit/timetable/types';
import type { Reporter } from '../cli/Reporter';
import type { GtfsSource } from '../gtfs/GtfsSource';
import { readFeed } from '../gtfs/readFeed';
import { MAX_RUN_DAYS } from '../gtfs/Row';
import type { Feed } from '../gtfs/types';
import type { ExtractInput } from '../osm/types';
import type { RegionDefinition } from '../region/definition';
import type { ListedPlace } from '../search/collectPlaces';
import { buildContents } from './buildContents';
import { checksum } from './checksum';
import { recasedPlaces, recaseFeed } from './recaseNames';
import { writeDatabase } from './writeDatabase';

const PACKAGE_DAYS = 35;

export interface FeedInput {
  name: string;
  open: () => Promise<GtfsSource>;
}

export interface PackageRecipe {
  definition: RegionDefinition;
  feeds: readonly FeedInput[];
  /** A region with none has no streets. */
  extracts?: readonly ExtractInput[];
  places: ListedPlace[];
  firstDay: Day;
}

export interface BuiltPackage {
  entry: CatalogEntry;
  bytes: Uint8Array;
}

/** GTFS and OpenStreetMap in, package out. The same input always gives the same bytes. */
export async function buildPackage(
  recipe: PackageRecipe,
  reporter: Reporter,
): Promise<BuiltPackage> {
  const { definition, extracts = [] } = recipe;
  const places = recasedPlaces(recipe.places, definition);
  const days = { first: recipe.firstDay, last: recipe.firstDay + PACKAGE_DAYS - 1 };
  const daysToRead = { ...days, first: days.first - MAX_RUN_DAYS };

  const feeds: Feed[] = [];
  for (const { name, open } of recipe.feeds) {
    reporter.progress(`Reading ${name} (${feeds.length + 1} of ${recipe.feeds.length})`);
    const feed = await readFeed(name, await open(), { definition, days: daysToRead, reporter });
    recaseFeed(feed, definition);
    feeds.push(feed);
  }

  reporter.progress('Finding patterns and stations');
  const contents = await buildContents(feeds, { definition, days, places, extracts, reporter });
  reporter.progress(
    `${contents.stations.length} stations, ${contents.tripNames.length} trips, ${places.length} places`,
  );
  reporter.progress(`Lines under each chip: ${countLinesByChip(contents.routes)}`);

  const bytes = await writeDatabase(contents);
  const sha256 = checksum(bytes);
  const description = describePackage(contents.info);
  const packageVersion = `${description.firstDay}-${sha256.slice(0, 8)}`;
  return {
    bytes,
    entry: {
      ...description,
      formatVersion: PACKAGE_FORMAT_VERSION,
      packageVersion,
      packageSizeBytes: bytes.length,
      sha256,
    },
  };
}

function countLinesByChip(routes: readonly Route[]): string {
  return MODE_FILTERS.map(filter => {
    const ids = routes.filter(route => passesFilter(route, filter)).map(route => route.id);
    return `${filter} ${new Set(ids).size}`;
  }).join(', ');
}

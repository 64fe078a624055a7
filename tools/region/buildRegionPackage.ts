import path from 'node:path';
import { systemClock } from '../../src/lib/systemClock';
import { itemAt } from '../../src/transit/collections';
import { DAY, type Day } from '../../src/transit/time/units';
import { localDay } from '../../src/transit/time/zone';
import type { Reporter } from '../cli/Reporter';
import { FeedTables } from '../gtfs/FeedTables';
import { readAgency } from '../gtfs/readAgency';
import { timeZoneOf } from '../gtfs/timeZones';
import { buildPackage, type BuiltPackage, type FeedInput } from '../package/buildPackage';
import type { RegionDefinition } from './definition';
import { REGIONS_FOLDER } from './loadDefinition';
import { checkPlacesAreIn, readPlaces } from './readPlaces';
import type { RegionSources } from './regionSources';

interface RegionBuild {
  definition: RegionDefinition;
  sources: RegionSources;
  /** Today in the region if left out. */
  firstDay?: Day;
  /** In place of the definition's. */
  placesFile?: string;
}

/** The one way from a definition and its files to a package, for every command. */
export async function buildRegionPackage(
  { definition, sources, firstDay: askedDay, placesFile = placesFileOf(definition) }: RegionBuild,
  reporter: Reporter,
): Promise<BuiltPackage> {
  const places = placesFile ? await readPlaces(placesFile, reporter) : [];
  const firstDay = askedDay ?? (await todayAt(itemAt(sources.feeds, 0), definition));
  const built = await buildPackage({ ...sources, definition, places, firstDay }, reporter);
  if (placesFile) {
    checkPlacesAreIn(built.entry.bounds, places, placesFile);
  }
  return built;
}

/** By this machine's date, a city further west could get a package that starts tomorrow. */
async function todayAt({ name, open }: FeedInput, definition: RegionDefinition): Promise<Day> {
  const now = systemClock.now();
  const days = { first: Math.floor(now / DAY), last: Math.ceil(now / DAY) };
  const { timeZoneName } = await readAgency(new FeedTables(name, await open(), definition), days);
  return localDay(timeZoneOf(timeZoneName, days), now);
}

function placesFileOf({ places }: RegionDefinition): string | undefined {
  return places && path.resolve(REGIONS_FOLDER, places.file);
}

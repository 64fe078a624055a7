import path from 'node:path';
import { systemClock } from '../../src/lib/systemClock';
import { DAY, type Day } from '../../src/transit/time/units';
import type { Reporter } from '../cli/Reporter';
import { buildPackage, type BuiltPackage } from '../package/buildPackage';
import type { RegionDefinition } from './definition';
import { REGIONS_FOLDER } from './loadDefinition';
import { checkPlacesAreIn, readPlaces } from './readPlaces';
import type { RegionSources } from './regionSources';

interface RegionBuild {
  definition: RegionDefinition;
  sources: RegionSources;
  /** Today if left out. */
  firstDay?: Day;
  /** In place of the definition's. */
  placesFile?: string;
}

/** The one way from a definition and its files to a package, for every command. */
export async function buildRegionPackage(
  { definition, sources, firstDay = today(), placesFile = placesFileOf(definition) }: RegionBuild,
  reporter: Reporter,
): Promise<BuiltPackage> {
  const places = placesFile ? await readPlaces(placesFile, reporter) : [];
  const built = await buildPackage({ ...sources, definition, places, firstDay }, reporter);
  if (placesFile) {
    checkPlacesAreIn(built.entry.bounds, places, placesFile);
  }
  return built;
}

function today(): Day {
  return Math.floor((systemClock.now() + systemClock.utcOffset()) / DAY);
}

function placesFileOf({ places }: RegionDefinition): string | undefined {
  return places && path.resolve(REGIONS_FOLDER, places.file);
}

import type { Reporter } from '../cli/Reporter';
import type { RegionDefinition } from '../region/definition';
import { withSoundDirections } from './directions';
import { FeedTables } from './FeedTables';
import type { GtfsSource } from './GtfsSource';
import { readAgency } from './readAgency';
import { readRoutes } from './readRoutes';
import { readServices } from './readServices';
import { readStops } from './readStops';
import { readTransfers } from './readTransfers';
import { readTranslations } from './readTranslations';
import { readTripRows } from './readTripRows';
import { readTrips } from './readTrips';
import { withReplacementBuses } from './replacementBuses';
import type { DayRange, Feed } from './types';

interface ReadOptions {
  definition: RegionDefinition;
  days: DayRange;
  reporter: Reporter;
}

export async function readFeed(
  name: string,
  source: GtfsSource,
  options: ReadOptions,
): Promise<Feed> {
  const tables = new FeedTables(name, source, options.definition);
  try {
    return { name, label: source.label, ...(await readTables(tables, options)) };
  } finally {
    // They may be what explains a fault.
    tables.warnings().forEach(warning => options.reporter.warn(warning));
  }
}

async function readTables(
  tables: FeedTables,
  { definition, days }: ReadOptions,
): Promise<Omit<Feed, 'name' | 'label'>> {
  const settings = definition.feeds.find(feed => feed.name === tables.name);
  const agency = await readAgency(tables, days);
  const translations = await readTranslations(tables);
  const lines = await readRoutes(tables, {
    agency,
    translations,
    modeRules: definition.modeRules,
    dropRoutes: settings?.dropRoutes,
  });
  const services = await readServices(tables, days);
  const tripRows = await readTripRows(tables, lines, services, translations);
  const stops = await readStops(tables, translations);
  const trips = await readTrips(tables, tripRows, { stops, translations, clip: definition.clip });

  return {
    operator: settings?.operator ?? agency.name,
    timeZoneName: agency.timeZoneName,
    // A feed that plans no trip starts at Infinity, which JSON cannot hold.
    firstDay: Math.min(tripRows.firstDay, tripRows.lastDay),
    lastDay: tripRows.lastDay,
    stops: [...stops.values()],
    trips: withSoundDirections(withReplacementBuses(trips)),
    transfers: await readTransfers(tables, stops),
  };
}

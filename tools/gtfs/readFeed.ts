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
  { definition, days, reporter }: ReadOptions,
): Promise<Feed> {
  const settings = definition.feeds.find(feed => feed.name === name);
  const tables = new FeedTables(name, source, settings?.encoding ?? 'UTF-8', reporter);

  const agency = await readAgency(tables);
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
    name,
    label: source.label,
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

import { groupBy } from '../../src/transit/collections';
import { isInside } from '../../src/transit/geo';
import type { Reporter } from '../cli/Reporter';
import type { RegionDefinition } from '../region/definition';
import { CallCompactor } from './CallCompactor';
import { cleanCalls } from './cleanCalls';
import { FeedTables } from './FeedTables';
import type { GtfsSource } from './GtfsSource';
import { readAgency } from './readAgency';
import { readFrequencies } from './readFrequencies';
import { readRoutes } from './readRoutes';
import { readServices } from './readServices';
import { readShapes } from './readShapes';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTransfers } from './readTransfers';
import { readTranslations, type Translations } from './readTranslations';
import { readTripRows, type TripRows } from './readTripRows';
import type { DayRange, Feed, FeedTrip } from './types';

interface FeedContext {
  definition: RegionDefinition;
  days: DayRange;
  reporter: Reporter;
}

export async function readFeed(
  name: string,
  source: GtfsSource,
  { definition, days, reporter }: FeedContext,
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
  const tripRows = await readTripRows(
    tables,
    lines,
    await readServices(tables, days),
    translations,
  );

  return {
    name,
    label: source.label,
    operator: settings?.operator ?? agency.name,
    timeZoneName: agency.timeZoneName,
    lastDay: tripRows.lastDay,
    trips: await readTrips(tables, tripRows, translations, definition),
    transfers: await readTransfers(tables),
  };
}

async function readTrips(
  tables: FeedTables,
  { byId, faults }: TripRows,
  translations: Translations,
  { clip }: RegionDefinition,
): Promise<FeedTrip[]> {
  const stops = await readStops(tables, translations);
  const frequencies = await readFrequencies(tables);
  const shapes = await readShapes(tables, new Set([...byId.values()].map(row => row.shapeId)));
  const callsByTrip = await readStopTimes(tables, stops, tripId => byId.has(tripId));
  const compactor = new CallCompactor(text => translations.english('stop_headsign', '', text));

  const trips: FeedTrip[] = [];
  const allFaults = [...faults];
  for (const [id, { headsign, shapeId, ...row }] of byId) {
    const calls = cleanCalls(callsByTrip.get(id) ?? []);
    callsByTrip.delete(id);
    if (typeof calls === 'string') {
      allFaults.push(calls);
      continue;
    }
    const callsInRegion = clip ? calls.filter(call => isInside(call.stop, clip)) : calls;
    if (callsInRegion.length >= 2) {
      const compact = compactor.compact(callsInRegion, headsign);
      for (const start of frequencies.get(id) ?? [compact.start]) {
        trips.push({ ...row, ...compact, start, shape: shapes.get(shapeId) ?? null });
      }
    }
  }

  groupBy(allFaults, fault => fault).forEach(({ length }, fault) =>
    tables.warn(`left out ${length} ${length === 1 ? 'trip' : 'trips'} with ${fault}`),
  );
  return trips;
}

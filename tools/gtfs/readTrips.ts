import { itemAt, lastOf } from '../../src/transit/collections';
import type { Bounds } from '../../src/transit/geo';
import { isInside } from '../region/isInside';
import { CallCompactor } from './CallCompactor';
import { cleanCalls } from './cleanCalls';
import type { FeedTables } from './FeedTables';
import { joinTrips, type TripInBlock } from './joinTrips';
import { placeStops } from './placeStops';
import { readFrequencies } from './readFrequencies';
import { readShapes } from './readShapes';
import type { ListedStop } from './readStops';
import { readStopTimes, type ListedCall } from './readStopTimes';
import type { Translations } from './readTranslations';
import type { TripRow, TripRows } from './readTripRows';
import type { FeedTrip } from './types';

interface TripContext {
  stops: ReadonlyMap<string, ListedStop>;
  translations: Translations;
  clip: Bounds | undefined;
}

/** Joins the rows of trips.txt with their calls, frequencies and shapes. */
export async function readTrips(
  tables: FeedTables,
  rows: TripRows,
  { stops, translations, clip }: TripContext,
): Promise<FeedTrip[]> {
  const frequencies = await readFrequencies(tables, rows.listedIds);
  const shapes = await readShapes(tables, [...rows.byId.values()]);
  const callsByTrip = await readStopTimes(tables, stops, rows);
  const callsOf = (id: string): ListedCall[] => callsByTrip.get(id) ?? [];
  placeStops(
    [...stops.values()],
    [...rows.byId].filter(([, row]) => !isFlight(row)).map(([id]) => callsOf(id)),
    tables.flawsOf('stops.txt'),
  );
  const compactor = new CallCompactor(text => translations.english('stop_headsign', '', text));

  const trips: FeedTrip[] = [];
  const joinable = new Map<string, TripInBlock>();
  for (const [id, row] of rows.byId) {
    const { name, route, direction, days, headsign, shapeId, blockId } = row;
    const listed = callsOf(id);
    const calls = cleanCalls(listed);
    callsByTrip.delete(id);
    if ('reason' in calls) {
      const { reason, call } = calls;
      tables
        .flawsOf(call ? 'stop_times.txt' : 'trips.txt')
        .noteLeftOut((call ?? row).line, 'trip', reason);
      continue;
    }
    const callsInRegion = clip ? calls.filter(call => isInside(call.stop, clip)) : calls;
    if (callsInRegion.length < 2) {
      continue;
    }
    const compact = compactor.compact(callsInRegion, headsign || terminusName(listed));
    const shape = shapes.get(shapeId) ?? null;
    const listedStart = itemAt(listed, 0).departure ?? itemAt(calls, 0).departure;
    const secondsToRegion = itemAt(callsInRegion, 0).departure - listedStart;
    for (const runStart of frequencies.get(id) ?? [listedStart]) {
      const start = runStart + secondsToRegion;
      trips.push({ name, route, direction, days, shape, start, goesOnAs: [], ...compact });
    }
    if (!frequencies.has(id)) {
      joinable.set(id, { trip: lastOf(trips), blockId });
    }
  }
  await joinTrips(tables, joinable);
  return trips;
}

/** Flights are too fast to say anything about where a stop can be. */
function isFlight({ route }: TripRow): boolean {
  return route.routeType >= 1100 && route.routeType < 1200;
}

function terminusName(calls: readonly ListedCall[]): string {
  const { stop } = lastOf(calls);
  return (stop?.parent ?? stop)?.name ?? '';
}

import { uniq } from 'es-toolkit/array';
import { groupBy, itemAt, lastOf } from '../../src/transit/collections';
import type { Bounds } from '../../src/transit/geo';
import { isInside } from '../region/isInside';
import { CallCompactor } from './CallCompactor';
import { cleanCalls, type Call } from './cleanCalls';
import type { FeedTables } from './FeedTables';
import { joinTrips, type TripInBlock } from './joinTrips';
import { readFrequencies } from './readFrequencies';
import { readShapes } from './readShapes';
import { readStopTimes } from './readStopTimes';
import type { Translations } from './readTranslations';
import type { TripRows } from './readTripRows';
import type { FeedStop, FeedTrip } from './types';

interface TripContext {
  stops: ReadonlyMap<string, FeedStop>;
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
  const shapes = await readShapes(tables, uniq([...rows.byId.values()].map(row => row.shapeId)));
  const callsByTrip = await readStopTimes(tables, stops, rows);
  const compactor = new CallCompactor(text => translations.english('stop_headsign', '', text));

  const trips: FeedTrip[] = [];
  const joinable = new Map<string, TripInBlock>();
  const faults = [...rows.faults];
  for (const [id, { name, route, direction, days, headsign, shapeId, blockId }] of rows.byId) {
    const calls = cleanCalls(callsByTrip.get(id) ?? []);
    callsByTrip.delete(id);
    if (typeof calls === 'string') {
      faults.push(calls);
      continue;
    }
    const callsInRegion = clip ? calls.filter(call => isInside(call.stop, clip)) : calls;
    if (callsInRegion.length < 2) {
      continue;
    }
    const compact = compactor.compact(callsInRegion, headsign || terminusName(calls));
    const shape = shapes.get(shapeId) ?? null;
    const listedStart = itemAt(calls, 0).departure;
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

  groupBy(faults, fault => fault).forEach(({ length }, fault) =>
    tables.warnAbout(length, 'trip', some => `left out ${some} with ${fault}`),
  );
  return trips;
}

function terminusName(calls: readonly Call[]): string {
  const { stop } = lastOf(calls);
  return (stop.parent ?? stop).name;
}

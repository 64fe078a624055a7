import { getOrCreate } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';
import type { TripRows } from './readTripRows';
import type { FeedStop } from './types';

/** A row of stop_times.txt, before its trip has been checked. */
export interface ListedCall {
  sequence: number;
  stop: FeedStop | undefined;
  arrival: number | null;
  departure: number | null;
  canBoard: boolean;
  canAlight: boolean;
  mustBook: boolean;
  headsign: string;
}

/** The longest bus lines make a few hundred. */
const MAX_CALLS_PER_TRIP = 2000;

const PICKUP_AND_DROP_OFF_TYPES = [0, 1, 2, 3];
const NOT_AVAILABLE = 1;
const MUST_PHONE = 2;
const COLUMNS = ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'];

/** The calls of the wanted trips, by trip id, in the order of the file. */
export async function readStopTimes(
  tables: FeedTables,
  stops: ReadonlyMap<string, FeedStop>,
  { byId, listedIds }: TripRows,
): Promise<Map<string, ListedCall[]>> {
  // An id cut from a line keeps that part of the file in memory, so the keys are those of trips.txt.
  const callsByTrip = new Map<string, ListedCall[]>([...byId.keys()].map(id => [id, []]));
  const headsigns = new Map<string, string>();
  let strayRows = 0;

  await tables.read('stop_times.txt', COLUMNS, row => {
    const tripId = row.text('trip_id');
    const calls = callsByTrip.get(tripId);
    if (!calls) {
      strayRows += listedIds.has(tripId) ? 0 : 1;
      return;
    }
    if (calls.length === MAX_CALLS_PER_TRIP) {
      throw row.fault(`takes its trip past the limit of ${MAX_CALLS_PER_TRIP} calls`);
    }
    const arrival = row.optionalTime('arrival_time');
    const departure = row.optionalTime('departure_time');
    const headsign = row.label('stop_headsign');
    const pickup = row.oneOf('pickup_type', PICKUP_AND_DROP_OFF_TYPES, 0);
    calls.push({
      sequence: row.integer('stop_sequence'),
      stop: stops.get(row.text('stop_id')),
      arrival: arrival ?? departure,
      departure: departure ?? arrival,
      canBoard: pickup !== NOT_AVAILABLE,
      mustBook: pickup === MUST_PHONE,
      canAlight: row.oneOf('drop_off_type', PICKUP_AND_DROP_OFF_TYPES, 0) !== NOT_AVAILABLE,
      // One copy of each text, since a feed can repeat it on millions of rows.
      headsign: getOrCreate(headsigns, headsign, () => headsign),
    });
  });
  tables.warnAbout(
    strayRows,
    'row',
    some => `left out ${some} of stop_times.txt with an unknown trip`,
  );
  return callsByTrip;
}

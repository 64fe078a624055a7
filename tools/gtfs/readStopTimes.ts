import { getOrCreate } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';
import type { FeedStop } from './types';

/** A row of stop_times.txt, before its trip has been checked. */
export interface ListedCall {
  sequence: number;
  stop: FeedStop | undefined;
  arrival: number | null;
  departure: number | null;
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
}

const NOT_AVAILABLE = 1;
const COLUMNS = ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'];

/** The calls of the wanted trips, by trip id, in the order of the file. */
export async function readStopTimes(
  tables: FeedTables,
  stops: ReadonlyMap<string, FeedStop>,
  isWanted: (tripId: string) => boolean,
): Promise<Map<string, ListedCall[]>> {
  const callsByTrip = new Map<string, ListedCall[]>();
  const headsigns = new Map<string, string>();

  await tables.read('stop_times.txt', COLUMNS, row => {
    const tripId = row.text('trip_id');
    if (!isWanted(tripId)) {
      return;
    }
    const arrival = row.optionalTime('arrival_time');
    const departure = row.optionalTime('departure_time');
    const headsign = row.label('stop_headsign');
    getOrCreate(callsByTrip, tripId, (): ListedCall[] => []).push({
      sequence: row.integer('stop_sequence'),
      stop: stops.get(row.text('stop_id')),
      arrival: arrival ?? departure,
      departure: departure ?? arrival,
      canBoard: row.integer('pickup_type', 0) !== NOT_AVAILABLE,
      canAlight: row.integer('drop_off_type', 0) !== NOT_AVAILABLE,
      // One copy of each text, since a feed can repeat it on millions of rows.
      headsign: getOrCreate(headsigns, headsign, () => headsign),
    });
  });
  return callsByTrip;
}

import { partition, uniqBy } from 'es-toolkit/array';
import { getOrCreate } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';
import type { ListedStop } from './readStops';
import type { TripRows } from './readTripRows';
import type { TableFlaws } from './TableFlaws';

/** A row of stop_times.txt, before its trip has been checked. */
export interface ListedCall {
  line: number;
  sequence: number;
  stop: ListedStop | undefined;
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

/** A GTFS-Flex call has a zone in place of its stop, or a window in place of its times. */
const FLEX_COLUMNS = ['location_id', 'location_group_id', 'start_pickup_drop_off_window'];
const COLUMNS = [
  'trip_id',
  'stop_sequence',
  ...['stop_id', 'arrival_time', 'departure_time'].map(column => [column, ...FLEX_COLUMNS]),
];

/** The calls of the wanted trips, by trip id, in order. */
export async function readStopTimes(
  tables: FeedTables,
  stops: ReadonlyMap<string, ListedStop>,
  { byId, listedIds }: TripRows,
): Promise<Map<string, ListedCall[]>> {
  // An id cut from a line keeps that part of the file in memory, so the keys are those of trips.txt.
  const callsByTrip = new Map<string, ListedCall[]>([...byId.keys()].map(id => [id, []]));
  const headsigns = new Map<string, string>();
  let flexRows = 0;
  let trip: { id: string; calls: ListedCall[] | undefined } | undefined;

  await tables.read('stop_times.txt', COLUMNS, row => {
    const tripId = row.text('trip_id');
    // A trip's rows mostly come together, and looking up a long id is slow.
    trip = tripId === trip?.id ? trip : { id: tripId, calls: callsByTrip.get(tripId) };
    const { calls } = trip;
    if (!calls) {
      if (!listedIds.has(tripId)) {
        row.leaveOut('row', 'an unknown trip');
      }
      return;
    }
    if (calls.length === MAX_CALLS_PER_TRIP) {
      throw row.fault(`takes its trip past the limit of ${MAX_CALLS_PER_TRIP} calls`);
    }
    const arrival = row.optionalTime('arrival_time');
    const departure = row.optionalTime('departure_time');
    const stop = stops.get(row.text('stop_id'));
    if ((!stop || arrival === null) && FLEX_COLUMNS.some(column => row.text(column) !== '')) {
      row.leaveOut('row', 'a GTFS-Flex zone or time window');
      flexRows++;
      return;
    }
    const headsign = row.label('stop_headsign');
    const pickup = row.oneOf('pickup_type', PICKUP_AND_DROP_OFF_TYPES, 0);
    calls.push({
      line: row.line,
      sequence: row.integer('stop_sequence'),
      stop,
      arrival: arrival ?? departure,
      departure: departure ?? arrival,
      canBoard: pickup !== NOT_AVAILABLE,
      mustBook: pickup === MUST_PHONE,
      canAlight: row.oneOf('drop_off_type', PICKUP_AND_DROP_OFF_TYPES, 0) !== NOT_AVAILABLE,
      // One copy of each text, since a feed can repeat it on millions of rows.
      headsign: getOrCreate(headsigns, headsign, () => headsign),
    });
  });
  if (flexRows > 0 && [...callsByTrip.values()].every(calls => calls.length < 2)) {
    throw tables.fault('has only GTFS-Flex trips, which run on demand and have no timetable');
  }

  const flaws = tables.flawsOf('stop_times.txt');
  callsByTrip.forEach((calls, id) => callsByTrip.set(id, inSequence(calls, flaws)));
  return callsByTrip;
}

function inSequence(calls: ListedCall[], flaws: TableFlaws): ListedCall[] {
  calls.sort((a, b) => a.sequence - b.sequence);
  if (!calls.some(repeatsSequence)) {
    return calls;
  }
  const distinct = uniqBy(calls, call => JSON.stringify({ ...call, line: 0, stop: call.stop?.id }));
  const repeats = distinct.filter(repeatsSequence);
  // Several repeats are a second trip under the same id, which must not lengthen the first.
  const secondTripLine =
    repeats.length > 1 ? Math.min(...repeats.map(call => call.line)) : Infinity;
  const [leftOut, kept] = partition(
    distinct,
    call => call === repeats[0] || call.line >= secondTripLine,
  );
  leftOut.forEach(({ line }) =>
    flaws.noteLeftOut(line, 'row', 'a repeated trip_id and stop_sequence'),
  );
  return kept;
}

function repeatsSequence(call: ListedCall, index: number, calls: readonly ListedCall[]): boolean {
  return index > 0 && call.sequence === calls[index - 1]?.sequence;
}

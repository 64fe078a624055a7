import { groupBy, itemAt, lastOf } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import { MINUTE } from '../../src/transit/time/units';
import type { FeedTables } from './FeedTables';
import type { FeedTrip } from './types';

/** After a longer stand, a vehicle is on its layover and riders are put off. */
const MAX_WAIT_ABOARD_SECONDS = 5 * MINUTE;

/** Keeps rounded coordinates from making a turn out of nothing. */
const TURN_TOLERANCE_METRES = 1;

const IN_SEAT = '4';
const IN_SEAT_FORBIDDEN = '5';

export interface TripInBlock {
  trip: FeedTrip;
  /** Empty where the feed does not say which vehicle runs the trip. */
  blockId: string;
}

/** Fills in each trip's `goesOnAs`, from blocks first and then from the feed's explicit word. */
export async function joinTrips(
  tables: FeedTables,
  tripsById: ReadonlyMap<string, TripInBlock>,
): Promise<void> {
  const inBlocks = [...tripsById.values()].filter(({ blockId }) => blockId !== '');
  const startingAt = groupBy(
    inBlocks,
    ({ blockId, trip }) => `${blockId}\n${itemAt(trip.stopList.stops, 0).id}`,
  );
  for (const { blockId, trip } of inBlocks) {
    trip.goesOnAs = (startingAt.get(`${blockId}\n${lastOf(trip.stopList.stops).id}`) ?? [])
      .map(other => other.trip)
      .filter(next => follows(trip, next, MAX_WAIT_ABOARD_SECONDS) && !turnsBack(trip, next))
      .map(next => next.name.id);
  }

  await tables.readIfPresent('transfers.txt', ['transfer_type'], row => {
    const type = row.text('transfer_type');
    const first = tripsById.get(row.text('from_trip_id'))?.trip;
    const second = tripsById.get(row.text('to_trip_id'))?.trip;
    if (first && second && (type === IN_SEAT || type === IN_SEAT_FORBIDDEN)) {
      const others = first.goesOnAs.filter(id => id !== second.name.id);
      first.goesOnAs =
        type === IN_SEAT && follows(first, second, Infinity) ? [...others, second.name.id] : others;
    }
  });
}

function follows(first: FeedTrip, second: FeedTrip, maxWaitSeconds: number): boolean {
  const waitSeconds = second.start - first.start - lastOf(first.times.arrivals);
  return first !== second && waitSeconds >= 0 && waitSeconds <= maxWaitSeconds;
}

/** At a terminus, the stops before and after the join lie nearer each other than the join. */
function turnsBack(first: FeedTrip, second: FeedTrip): boolean {
  const { stops } = first.stopList;
  const before = itemAt(stops, stops.length - 2);
  const join = lastOf(stops);
  const after = itemAt(second.stopList.stops, 1);
  const farthest = Math.max(metresBetween(before, join), metresBetween(after, join));
  return metresBetween(before, after) + TURN_TOLERANCE_METRES < farthest;
}

import { chunk, uniq } from 'es-toolkit/array';
import { itemAt } from '../collections';
import { gtfsIdOf } from '../timetable/ids';
import { tripNumbersOf } from '../timetable/runs';
import type { Pattern, TripName } from '../timetable/types';
import type { FeedContext } from './FeedContext';
import type { TripUpdate } from './tripUpdate';

const TRIPS_PER_QUERY = 2000;

interface FoundTrip {
  pattern: Pattern;
  trip: number;
  name: TripName;
}

/**
 * The trips that some updates name, on whatever days they run, by the feed's trip id. A package has no
 * index of those ids, so this looks among the trips of some patterns.
 */
export async function findTrips(
  { timetable, pacer }: Pick<FeedContext, 'timetable' | 'pacer'>,
  patterns: readonly Pattern[],
  updates: readonly TripUpdate[],
): Promise<Map<string, FoundTrip>> {
  const wanted = new Set(updates.map(update => update.trip.tripId));
  const trips = uniq(wanted.size > 0 ? patterns : []).flatMap(pattern =>
    tripNumbersOf(pattern).map((number, trip) => ({ pattern, trip, number })),
  );
  const found = new Map<string, FoundTrip>();
  for (const some of chunk(trips, TRIPS_PER_QUERY)) {
    const names = await timetable.tripNames(some.map(({ number }) => number));
    names.forEach((name, at) => {
      if (wanted.has(gtfsIdOf(name.id))) {
        found.set(gtfsIdOf(name.id), { ...itemAt(some, at), name });
      }
    });
    await pacer.yieldIfDue();
  }
  return found;
}

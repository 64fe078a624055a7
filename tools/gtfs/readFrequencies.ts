import { getOrCreate } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';

/** São Paulo, whose every trip is a frequency, has about 200,000. */
const MAX_FREQUENCY_RUNS = 2_000_000;

/** The start times of each frequency trip, by trip id. */
export async function readFrequencies(
  tables: FeedTables,
  tripIds: ReadonlySet<string>,
): Promise<Map<string, Set<number>>> {
  const periods: { tripId: string; first: number; headway: number; runs: number }[] = [];
  let totalRuns = 0;
  await tables.readIfPresent(
    'frequencies.txt',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    row => {
      const first = row.time('start_time');
      const headway = row.integer('headway_secs') || row.refuse('headway_secs', 'above zero');
      const end = row.time('end_time');
      if (end < first) {
        row.refuse('end_time', 'after start_time; times past midnight go on from 24:00:00');
      }
      const runs = Math.ceil((end - first) / headway);
      periods.push({ tripId: row.text('trip_id'), first, headway, runs });
      totalRuns += runs;
      if (totalRuns > MAX_FREQUENCY_RUNS) {
        const limit = MAX_FREQUENCY_RUNS.toLocaleString('en');
        throw tables.fault(`frequencies.txt gives more than the limit of ${limit} runs`);
      }
    },
  );

  tables.warnAbout(
    periods.filter(({ tripId }) => !tripIds.has(tripId)).length,
    'row',
    some => `left out ${some} of frequencies.txt with an unknown trip`,
  );

  const startsByTrip = new Map<string, Set<number>>();
  for (const { tripId, first, headway, runs } of periods) {
    const starts = getOrCreate(startsByTrip, tripId, () => new Set<number>());
    for (let run = 0; run < runs; run++) {
      starts.add(first + run * headway);
    }
  }
  return startsByTrip;
}

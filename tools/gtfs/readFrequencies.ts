import { getOrCreate } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';
import type { Row } from './Row';

/** São Paulo, whose every trip is a frequency, has about 200,000. */
const MAX_FREQUENCY_RUNS = 2_000_000;

/** The cabins of a gondola come this often. Anything less is minutes written as seconds. */
const MIN_HEADWAY_SECONDS = 10;

const COLUMNS = ['trip_id', 'start_time', 'end_time', 'headway_secs'];

/** The start times of each frequency trip, by trip id. */
export async function readFrequencies(
  tables: FeedTables,
  tripIds: ReadonlySet<string>,
): Promise<Map<string, Set<number>>> {
  const startsByTrip = new Map<string, Set<number>>();
  let totalRuns = 0;
  await tables.readIfPresent('frequencies.txt', COLUMNS, row => {
    if (!tripIds.has(row.text('trip_id'))) {
      row.leaveOut('row', 'an unknown trip');
      return;
    }
    // This comes first so that a trip with no readable period never runs at its sample times.
    const starts = getOrCreate(startsByTrip, row.text('trip_id'), () => new Set<number>());
    const { first, end, headway } = readPeriod(row);
    for (let start = first; start < end; start += headway) {
      starts.add(start);
      totalRuns++;
    }
    if (totalRuns > MAX_FREQUENCY_RUNS) {
      const limit = MAX_FREQUENCY_RUNS.toLocaleString('en');
      throw tables.fault(`frequencies.txt gives more than the limit of ${limit} runs`);
    }
  });
  return startsByTrip;
}

function readPeriod(row: Row): { first: number; end: number; headway: number } {
  const first = row.time('start_time');
  const end = row.time('end_time');
  const headway = row.integer('headway_secs');
  if (headway < MIN_HEADWAY_SECONDS) {
    row.refuse('headway_secs', `at least the limit of ${MIN_HEADWAY_SECONDS} seconds`);
  }
  if (end <= first) {
    row.warn('end_time', 'is not after start_time, so the row gives no runs');
  }
  return { first, end, headway };
}

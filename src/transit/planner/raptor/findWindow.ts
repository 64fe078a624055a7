import { range } from 'es-toolkit/math';
import { lastOf } from '../../collections';
import { HOUR, MINUTE } from '../../time/units';
import { firstRunStarting } from '../network/timedPatterns';
import { earliestArrivals, PATTERNS_PER_BATCH, type Arrivals } from './earliestArrivals';
import { endingAfter, fromFarEnd, startingAfter, type Query } from './query';

/** Most trips end within this time, and many of a network's patterns do not run in it. */
const LIKELY_TRIP_SECONDS = 3 * HOUR;

/** How much later than on the grid of cells the real arrival is looked for, nearest first. */
const GRID_ERRORS_SECONDS = [7, 12, 19, 30, 45].map(minutes => minutes * MINUTE);

/** The stretch of time that all options lie in. */
export interface Window {
  /** It starts and ends with the window. */
  query: Query;
  /** The earliest arrival with any rides, or Infinity. */
  fastestSeconds: number;
  /** Right for the stops of any trip that makes the earliest arrival. */
  fastest: Arrivals;
  /** For the whole window: no trip is anywhere sooner. */
  bounds: Arrivals;
}

interface Fastest extends Pick<Window, 'fastest' | 'bounds'> {
  /** No trip that makes the earliest arrival leaves after this. */
  leaveBy: number;
}

export async function findWindow(
  whole: Query,
  windowSeconds: number,
  reachSeconds = LIKELY_TRIP_SECONDS + windowSeconds,
): Promise<Window> {
  const query = await withoutIdlePatterns(endingAfter(whole, reachSeconds));
  const { fastest, bounds, leaveBy } = await findFastest(query, windowSeconds);
  const fastestSeconds = lastOf(fastest.totals);

  const end = Math.min(fastestSeconds, query.directWalkSeconds) + windowSeconds;
  if (end > query.horizonSeconds && query.horizonSeconds < whole.horizonSeconds) {
    return findWindow(whole, windowSeconds, end);
  }
  if (leaveBy > windowSeconds && fastestSeconds <= query.directWalkSeconds) {
    const back = await searchBack(endingAfter(query, fastestSeconds), fastest);
    const windowStart = fastestSeconds - lastOf(back.totals) - windowSeconds;
    if (windowStart > 0) {
      return findWindow(startingAfter(whole, windowStart), windowSeconds, end - windowStart);
    }
  }
  return { query: endingAfter(query, end), fastestSeconds, fastest, bounds };
}

/**
 * A search of every stop is slow, because of their millions of footpaths. One on the grid of cells
 * is quick and a little too hopeful, and leaves few stops that could be on the way.
 */
async function findFastest(query: Query, windowSeconds: number): Promise<Fastest> {
  const { cells, stops } = query.ahead;
  const marginSeconds = lastOf(GRID_ERRORS_SECONDS) + windowSeconds;
  const onGrid = await earliestArrivals(query, cells, { marginSeconds });
  if (lastOf(onGrid.totals) === Infinity) {
    return { fastest: onGrid, bounds: onGrid, leaveBy: 0 };
  }

  for (const error of GRID_ERRORS_SECONDS) {
    const trial = endingAfter(query, lastOf(onGrid.totals) + error);
    const back = await searchBack(trial, onGrid);
    if (lastOf(back.totals) < Infinity) {
      const fastest = await earliestArrivals(trial, stops, {
        marginSeconds: Infinity,
        bounds: back,
      });
      return { fastest, bounds: onGrid, leaveBy: trial.horizonSeconds - lastOf(back.totals) };
    }
  }
  const exact = await earliestArrivals(query, stops, { marginSeconds: windowSeconds });
  return { fastest: exact, bounds: exact, leaveBy: lastOf(exact.totals) };
}

/** For each stop, how long before the horizon the rider must be there. */
function searchBack(query: Query, bounds: Arrivals): Promise<Arrivals> {
  return earliestArrivals(fromFarEnd(query), query.back.stops, { marginSeconds: Infinity, bounds });
}

async function withoutIdlePatterns(query: Query): Promise<Query> {
  const { ahead, start, horizonSeconds, pacer } = query;
  const usable = query.usable.slice();
  await pacer.inBatches(range(usable.length), PATTERNS_PER_BATCH, batch =>
    batch.forEach(index => {
      const pattern = ahead.patterns.at(index);
      const nextStart = pattern.starts[firstRunStarting(pattern, start - pattern.longestSeconds)];
      if (nextStart === undefined || nextStart > start + horizonSeconds) {
        usable[index] = 0;
      }
    }),
  );
  return { ...query, usable };
}

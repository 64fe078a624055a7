import { HOUR } from '../../time/units';
import { MAX_RIDES } from '../limits';
import { earliestArrivals, sketchTimeToGo } from './bounds';
import type { CostToGo, Reach } from './CostToGo';
import { narrowedTo, type Query } from './query';
import { UNREACHED } from './StopCosts';

/** Most trips end within this time, and half of a network's patterns do not run in it. */
const LIKELY_TRIP_SECONDS = 3 * HOUR;

/** The earliest arrival with so many rides, where that is earlier than with any fewer. */
export interface Arrival {
  rides: number;
  seconds: number;
  reach: Reach;
}

interface Window {
  /** Its horizon is the end of the window. */
  query: Query;
  timeToGo: CostToGo;
  /** Those inside the window, fewest rides first. */
  arrivals: Arrival[];
}

/** The fastest arrival sets the window. The next few hours are tried before the whole horizon. */
export async function findWindow(
  whole: Query,
  seconds = LIKELY_TRIP_SECONDS + whole.windowSeconds,
): Promise<Window> {
  const query = narrowedTo(whole, seconds);
  const timeToGo = await sketchTimeToGo(query);
  const reach = await earliestArrivals(
    query,
    MAX_RIDES,
    await timeToBeat(query, timeToGo),
    timeToGo,
  );

  const fastest = Math.min(whole.directWalkSeconds ?? Infinity, ...reach.totals);
  const windowEnd = Math.min(fastest + whole.windowSeconds, whole.horizonSeconds);
  if (windowEnd > query.horizonSeconds) {
    return findWindow(whole, windowEnd);
  }
  const arrivals = reach.totals
    .map((total, rides) => ({ rides, seconds: total, reach }))
    .filter(
      arrival => arrival.seconds <= windowEnd && arrival.seconds < reach.totals[arrival.rides - 1]!,
    );
  return { query: narrowedTo(query, windowEnd), timeToGo, arrivals };
}

/** The arrival with the fewest rides. It is cheap to find, and spares the full search much work. */
async function timeToBeat(query: Query, timeToGo: CostToGo): Promise<number> {
  const limit = Math.min(query.directWalkSeconds ?? Infinity, query.horizonSeconds);
  // Trying MAX_RIDES too would be the full search itself.
  for (let rides = 1; rides < MAX_RIDES; rides++) {
    const { totals } = await earliestArrivals(query, rides, limit, timeToGo);
    if (totals[rides] !== UNREACHED) {
      return totals[rides]!;
    }
  }
  return limit;
}

import { range } from '../collections';
import { MINUTE } from '../time/units';
import {
  earliestArrivals,
  exactTimeToGo,
  linesRunning,
  sketchTimeToGo,
  walkingToGo,
} from './bounds';
import type { EndWalk } from './graph';
import { MAX_RIDES } from './limits';
import type { Journey, Query } from './query';
import { leastTotal, UNREACHED, type CostToGo, type Reach } from './rounds';
import { leastWalkingWithin } from './WalkingSearch';

/** The earliest arrival with so many rides, where that is earlier than with any fewer. */
interface Arrival {
  rides: number;
  seconds: number;
  reach: Reach;
}

/** A few journeys inside the window, among which is the best for each of the three labels. */
export async function findJourneys(query: Query): Promise<Journey[]> {
  const timeToGo = await sketchTimeToGo(query);
  const arrivals = await findArrivals(query, timeToGo);
  const walk = query.directWalkSeconds;
  const journeys: Journey[] =
    walk === null ? [] : [{ rides: [], seconds: walk, walkSeconds: walk }];

  const fastest = Math.min(...[...arrivals, ...journeys].map(({ seconds }) => seconds));
  if (fastest > query.horizonSeconds) {
    return [];
  }
  const windowEnd = Math.min(fastest + query.windowSeconds, query.horizonSeconds);

  const inWindow = arrivals.filter(({ seconds }) => seconds <= windowEnd);
  const fewestRidesAndFastest = inWindow.filter((_, at) => at === 0 || at === inWindow.length - 1);
  for (const arrival of fewestRidesAndFastest) {
    journeys.push(await leastWalkingFor(query, arrival));
  }

  const walkToBeat = Math.min(...journeys.map(({ walkSeconds }) => walkSeconds));
  const leastWalking = await findLeastWalking(query, windowEnd, walkToBeat, timeToGo);
  return leastWalking ? [...journeys, leastWalking] : journeys;
}

/** Fewest rides first. Finding that one alone is cheap, and it gives the full search a time to beat. */
async function findArrivals(query: Query, timeToGo: CostToGo): Promise<Arrival[]> {
  const limit = Math.min(query.directWalkSeconds ?? Infinity, query.horizonSeconds);
  let reach = await earliestArrivals(query, 1, limit, timeToGo);
  let fewestRides = 1;
  while (reach.totals[fewestRides] === UNREACHED && fewestRides < MAX_RIDES) {
    reach = await earliestArrivals(query, ++fewestRides, limit, timeToGo);
  }
  if (fewestRides < MAX_RIDES) {
    reach = await earliestArrivals(query, MAX_RIDES, reach.totals[fewestRides]!, timeToGo);
  }
  return reach.totals
    .map((seconds, rides) => ({ rides, seconds, reach }))
    .filter(({ rides, seconds }) => rides > 0 && seconds < reach.totals[rides - 1]!);
}

/** Of the trips that make an arrival, the one with the least walking. */
async function leastWalkingFor(query: Query, { rides, seconds, reach }: Arrival): Promise<Journey> {
  const timeToGo = await exactTimeToGo(query, rides, seconds, reach);
  const zeros = new Int32Array(query.stopSlots.length);
  const unknown = range(rides + 1).map(() => zeros);
  const walkToGo = { alighted: unknown, ready: unknown, slots: query.stopSlots };
  const journey = (await leastWalkingWithin(query, {
    rides,
    seconds,
    walkSeconds: Infinity,
    timeToGo,
    walkToGo,
  }))!;
  return journey;
}

/** Raises a walking budget from the least conceivable until a trip fits the window. */
async function findLeastWalking(
  anyTime: Query,
  seconds: number,
  walkToBeat: number,
  timeToGo: CostToGo,
): Promise<Journey | null> {
  const query = { ...anyTime, usable: linesRunning(anyTime, seconds) };
  const firstWalk = shortest(query.firstWalks);
  const endWalks = firstWalk + shortest(query.lastWalks);

  let budget = endWalks;
  for (let spare = 3 * MINUTE; budget <= walkToBeat; spare *= 2) {
    const ceiling = Math.min(endWalks + spare, walkToBeat);
    const walkToGo = await walkingToGo(query, ceiling - firstWalk);
    const floor = leastTotal(walkToGo.alighted[MAX_RIDES]!, query.firstWalks);
    for (
      budget = Math.min(Math.max(budget, floor), ceiling + MINUTE);
      budget <= ceiling;
      budget += MINUTE
    ) {
      const journey = await leastWalkingWithin(query, {
        rides: MAX_RIDES,
        seconds,
        walkSeconds: budget,
        timeToGo,
        walkToGo,
      });
      if (journey) {
        return journey;
      }
    }
  }
  return null;
}

function shortest(walks: readonly EndWalk[]): number {
  return Math.min(...walks.map(({ seconds }) => seconds));
}

import { MINUTE } from '../../time/units';
import { MAX_RIDES } from '../limits';
import { shortestOf } from '../network/graph';
import { exactTimeToGo, walkingToGo } from './bounds';
import { atLeast, fromOtherEnd, type CostToGo } from './CostToGo';
import { findWindow, type Arrival } from './findWindow';
import type { Journey, Query } from './query';
import { searchAllCriteria } from './WalkingSearch';

/** The walking allowed beyond the shortest first and last walks, before it starts to double. */
const FIRST_SPARE_WALK_SECONDS = 2 * MINUTE;

/** With this much to spare, walking no longer fences the search in, and an exact bound on time pays. */
const WIDE_SPARE_WALK_SECONDS = 15 * MINUTE;

/** A few journeys inside the window, among which is the best for each of the three labels. */
export async function findJourneys(wholeQuery: Query): Promise<Journey[]> {
  const { query, timeToGo, arrivals } = await findWindow(wholeQuery);

  const journeys = walkAllTheWay(query);
  const fewestRidesAndFastest = arrivals.filter((_, at) => at === 0 || at === arrivals.length - 1);
  for (const arrival of fewestRidesAndFastest) {
    journeys.push(await journeyForArrival(query, arrival));
  }

  const canRide = query.firstWalks.length > 0 && query.lastWalks.length > 0;
  if (journeys.length === 0 || !canRide || query.fastestOnly) {
    return journeys;
  }
  const knownWalk = Math.min(...journeys.map(({ walkSeconds }) => walkSeconds));
  return journeys.concat((await journeyWithLeastWalking(query, knownWalk, timeToGo)) ?? []);
}

function walkAllTheWay({ directWalkSeconds: seconds, horizonSeconds }: Query): Journey[] {
  return seconds !== null && seconds <= horizonSeconds
    ? [{ rides: [], seconds, walkSeconds: seconds }]
    : [];
}

/** Of the trips that make an arrival, the one with the least walking. */
async function journeyForArrival(
  query: Query,
  { rides, seconds, reach }: Arrival,
): Promise<Journey> {
  const unknown = atLeast(0, query);
  const timeToGetThere = fromOtherEnd(reach, query.stopSlots, unknown);
  const journey = await searchAllCriteria(query, {
    rides,
    seconds,
    walkSeconds: Infinity,
    timeToGo: await exactTimeToGo(query, rides, seconds, timeToGetThere),
    walkToGo: unknown,
  });
  if (!journey) {
    throw new Error('No trip makes an arrival that an earlier search found');
  }
  return journey;
}

/** Raises a walking budget from near the least conceivable until a trip fits the window. */
async function journeyWithLeastWalking(
  query: Query,
  knownWalk: number,
  sketchedTimeToGo: CostToGo,
): Promise<Journey | null> {
  const firstWalk = shortestOf(query.firstWalks);
  const endWalks = firstWalk + shortestOf(query.lastWalks);
  const seconds = query.horizonSeconds;
  let timeToGo = sketchedTimeToGo;

  for (let spare = FIRST_SPARE_WALK_SECONDS; ; spare *= 2) {
    if (spare >= WIDE_SPARE_WALK_SECONDS && timeToGo === sketchedTimeToGo) {
      timeToGo = await exactTimeToGo(query, MAX_RIDES, seconds, atLeast(0, query));
    }
    const walkSeconds = Math.min(endWalks + spare, knownWalk);
    const walkToGo = await walkingToGo(query, walkSeconds - firstWalk);
    const journey = await searchAllCriteria(query, {
      rides: MAX_RIDES,
      seconds,
      walkSeconds,
      timeToGo,
      walkToGo,
    });
    if (journey || walkSeconds === knownWalk) {
      return journey;
    }
  }
}

import { HOUR, MINUTE } from '../../time/units';
import { MAX_RIDES } from '../limits';
import { shortestOf } from '../network/graph';
import { earliestArrivals, exactTimeToGo, sketchTimeToGo, walkingToGo } from './bounds';
import { atLeast, fromOtherEnd, type CostToGo, type Reach } from './CostToGo';
import { narrowedTo, type Journey, type Query } from './query';
import { UNREACHED } from './StopCosts';
import { leastWalkingWithin } from './WalkingSearch';

/** Most trips end within this time, and half of a network's lines do not run in it. */
const LIKELY_TRIP_SECONDS = 3 * HOUR;

/** The walking allowed beyond the shortest first and last walks, before it starts to double. */
const FIRST_SPARE_WALK_SECONDS = 2 * MINUTE;

/** With this much to spare, walking no longer fences the search in, and an exact bound on time pays. */
const WIDE_SPARE_WALK_SECONDS = 8 * FIRST_SPARE_WALK_SECONDS;

/** The earliest arrival with so many rides, where that is earlier than with any fewer. */
interface Arrival {
  rides: number;
  seconds: number;
  reach: Reach;
}

interface Survey {
  /** Its horizon is the end of the window. */
  query: Query;
  timeToGo: CostToGo;
  arrivals: Arrival[];
}

/** A few journeys inside the window, among which is the best for each of the three labels. */
export async function findJourneys(wholeQuery: Query): Promise<Journey[]> {
  const { query, timeToGo, arrivals } = await surveyArrivals(wholeQuery);

  const walk = query.directWalkSeconds;
  const journeys: Journey[] =
    walk !== null && walk <= query.horizonSeconds
      ? [{ rides: [], seconds: walk, walkSeconds: walk }]
      : [];
  const fewestRidesAndFastest = arrivals.filter((_, at) => at === 0 || at === arrivals.length - 1);
  for (const arrival of fewestRidesAndFastest) {
    journeys.push(await leastWalkingFor(query, arrival));
  }
  if (journeys.length === 0 || query.fastestOnly) {
    return journeys;
  }

  const knownWalk = Math.min(...journeys.map(({ walkSeconds }) => walkSeconds));
  const leastWalking = await findLeastWalking(query, knownWalk, timeToGo);
  return leastWalking ? [...journeys, leastWalking] : journeys;
}

/** Finds the arrivals inside the window, looking at the next few hours before the whole horizon. */
async function surveyArrivals(
  whole: Query,
  seconds = LIKELY_TRIP_SECONDS + whole.windowSeconds,
): Promise<Survey> {
  const query = narrowedTo(whole, seconds);
  const timeToGo = await sketchTimeToGo(query);
  const arrivals = await findArrivals(query, timeToGo);

  const fastest = Math.min(
    whole.directWalkSeconds ?? Infinity,
    ...arrivals.map(arrival => arrival.seconds),
  );
  const windowEnd = Math.min(fastest + whole.windowSeconds, whole.horizonSeconds);
  if (windowEnd > query.horizonSeconds) {
    return surveyArrivals(whole, windowEnd);
  }
  return {
    query: { ...query, horizonSeconds: windowEnd },
    timeToGo,
    arrivals: arrivals.filter(arrival => arrival.seconds <= windowEnd),
  };
}

/** Fewest rides first. Finding that one alone is cheap, and it gives the full search a time to beat. */
async function findArrivals(query: Query, timeToGo: CostToGo): Promise<Arrival[]> {
  const limit = Math.min(query.directWalkSeconds ?? Infinity, query.horizonSeconds);
  let withFewestRides = UNREACHED;
  for (let rides = 1; rides < MAX_RIDES && withFewestRides === UNREACHED; rides++) {
    withFewestRides = (await earliestArrivals(query, rides, limit, timeToGo)).totals[rides]!;
  }

  const reach = await earliestArrivals(
    query,
    MAX_RIDES,
    Math.min(limit, withFewestRides),
    timeToGo,
  );
  return reach.totals
    .map((seconds, rides) => ({ rides, seconds, reach }))
    .filter(({ rides, seconds }) => rides > 0 && seconds < reach.totals[rides - 1]!);
}

/** Of the trips that make an arrival, the one with the least walking. */
async function leastWalkingFor(query: Query, { rides, seconds, reach }: Arrival): Promise<Journey> {
  const timeToGo = await exactTimeToGo(query, rides, seconds, fromOtherEnd(reach, query.stopSlots));
  const walkToGo = atLeast(0, query.ahead.map.stopCount);
  return (await leastWalkingWithin(query, {
    rides,
    seconds,
    walkSeconds: seconds,
    timeToGo,
    walkToGo,
  }))!;
}

/** Raises a walking budget from near the least conceivable until a trip fits the window. */
async function findLeastWalking(
  query: Query,
  knownWalk: number,
  sketchedTimeToGo: CostToGo,
): Promise<Journey | null> {
  const firstWalk = shortestOf(query.firstWalks);
  const endWalks = firstWalk + shortestOf(query.lastWalks);

  const seconds = query.horizonSeconds;
  let timeToGo = sketchedTimeToGo;

  for (let spare = FIRST_SPARE_WALK_SECONDS; ; spare *= 2) {
    if (spare === WIDE_SPARE_WALK_SECONDS) {
      timeToGo = await exactTimeToGo(
        query,
        MAX_RIDES,
        seconds,
        atLeast(0, query.ahead.map.stopCount),
      );
    }
    const walkSeconds = Math.min(endWalks + spare, knownWalk);
    const walkToGo = await walkingToGo(query, walkSeconds - firstWalk);
    const fence = {
      rides: MAX_RIDES,
      seconds,
      walkSeconds,
      timeToGo,
      walkToGo,
    };
    const journey = await leastWalkingWithin(query, fence);
    if (journey || walkSeconds === knownWalk) {
      return journey;
    }
  }
}

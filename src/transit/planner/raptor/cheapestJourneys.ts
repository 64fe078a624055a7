import { MINUTE } from '../../time/units';
import { mirrorRide } from '../network/mirror';
import { stretchesOf } from '../network/throughRides';
import type { Stretch, TimedPatterns } from '../network/timedPatterns';
import { Budget, shortestOf, type Limits, type Weights } from './Budget';
import { endingAfter, type Journey, type Query } from './query';
import { searchTails } from './searchTails';
import type { Tail } from './StopBags';

/** How far over the least conceivable cost the first search goes, and how each next one grows. */
const FIRST_SPARE_COST = 30 * MINUTE;
const GROWTH = 1.35;

/**
 * A few journeys within the limits, among them all that cost the least. The work grows steeply
 * with the cost allowed, so low limits are tried first.
 */
export async function cheapestJourneys(
  query: Query,
  weights: Weights,
  limits: Limits,
): Promise<Journey[]> {
  const endWalksCost =
    weights.walkFactor * (shortestOf(query.firstWalks) + shortestOf(query.lastWalks));
  const least = leastCostOfRides(weights, limits) + endWalksCost;

  for (const cost of growingCosts(least, limits.cost)) {
    const inTime = endingAfter(query, cost - endWalksCost);
    const trips = await searchTails(inTime, new Budget(query, weights, { ...limits, cost }));
    if (trips.length > 0) {
      // Of trips that are otherwise equal, the one that leaves last comes first.
      return trips
        .sort((a, b) => a.seconds - b.seconds)
        .map(trip => toJourney(trip, query.back.patterns));
    }
  }
  return [];
}

function leastCostOfRides(
  { changeSeconds }: Weights,
  { bounds, rides, earliestArrival }: Limits,
): number {
  const costs = bounds.totals
    .slice(1, rides + 1)
    .map((total, changes) => Math.max(total, earliestArrival) + changes * changeSeconds);
  return Math.min(...costs);
}

/** They end with the most. There are none where even the least is more. */
function growingCosts(least: number, most: number): number[] {
  const costs: number[] = [];
  for (let spare = FIRST_SPARE_COST; least + spare < most; spare *= GROWTH) {
    costs.push(least + Math.floor(spare));
  }
  return least <= most ? [...costs, most] : [];
}

function toJourney(trip: Tail, mirrored: TimedPatterns): Journey {
  const rides: Stretch[][] = [];
  const walks: number[] = [];
  for (let tail: Tail | null = trip; tail; tail = tail.rest) {
    if (tail.ride) {
      const { last, boardCall, alightCall } = tail.ride;
      rides.push(mirrorRide(stretchesOf(mirrored, last, boardCall, alightCall), mirrored));
    } else {
      walks.push(tail.walkSeconds - (tail.rest?.walkSeconds ?? 0));
    }
  }
  return {
    arrival: trip.arrival,
    changes: rides.length - 1,
    walkSeconds: trip.walkSeconds,
    rides,
    walks,
  };
}

import { groupBy } from '../collections';
import { MINUTE } from '../time/units';
import { MAX_RIDES } from './limits';
import type { Weights } from './raptor/Budget';
import { cheapestJourneys } from './raptor/cheapestJourneys';
import type { Window } from './raptor/findWindow';
import { endingAfter, type Journey } from './raptor/query';
import type { TripLabel } from './types';

// What riders would give up for an easier trip. With no such price, the least walking means riding
// across the city and back to save a minute on foot.
const SPARING_CHANGES: Weights = { changeSeconds: 20 * MINUTE, walkFactor: 0 };
const SPARING_WALKS: Weights = { changeSeconds: 10 * MINUTE, walkFactor: 5 };

type Comparison = (a: Journey, b: Journey) => number;

const byArrival: Comparison = (a, b) => a.arrival - b.arrival;
const byChanges: Comparison = (a, b) => a.changes - b.changes;
const byWalking: Comparison = (a, b) => a.walkSeconds - b.walkSeconds;
const byCost =
  (weights: Weights): Comparison =>
  (a, b) =>
    costOf(a, weights) - costOf(b, weights);

const LABEL_ORDER: Record<TripLabel, Comparison[]> = {
  fastest: [byArrival, byChanges, byWalking],
  fewestChanges: [byChanges, byArrival, byWalking],
  leastWalking: [byWalking, byArrival, byChanges],
};

/** Null where the window holds no trip. */
export async function fastestJourney(window: Window): Promise<Journey | null> {
  const { query, fastest, fastestSeconds } = window;
  const candidates = walkAllTheWay(window);
  if (fastestSeconds <= Math.min(query.horizonSeconds, query.directWalkSeconds)) {
    // The window knows only the arrival and the fewest rides. This finds the trip that makes them.
    const rides = fastest.totals.indexOf(fastestSeconds);
    const cost = fastestSeconds + (rides - 1) * SPARING_CHANGES.changeSeconds;
    const limits = { cost, rides, earliestArrival: fastestSeconds, bounds: fastest };
    candidates.push(
      ...(await cheapestJourneys(endingAfter(query, fastestSeconds), SPARING_CHANGES, limits)),
    );
  }
  return candidates.length > 0 ? bestOf(candidates, LABEL_ORDER.fastest) : null;
}

/** Three trips that someone would take: the fastest, one with few changes and one with little walking. */
export async function shortlist(window: Window, fastest: Journey): Promise<Journey[]> {
  const known = [fastest, ...walkAllTheWay(window)];
  // Only a trip with fewer rides can beat the fastest on changes.
  const forChanges = await withCheaper(known, window, SPARING_CHANGES, fastest.rides.length - 1);
  const fewChanges = bestOf(forChanges, [byCost(SPARING_CHANGES), byChanges, byWalking]);

  const forWalking = await withCheaper(forChanges, window, SPARING_WALKS, MAX_RIDES);
  const littleWalking = bestOf(forWalking, [byCost(SPARING_WALKS), byWalking, byArrival]);
  return [fastest, fewChanges, littleWalking];
}

/** Gives each label to its best journey. Of equal journeys the first takes all, so they show once. */
export function awardLabels(
  journeys: readonly Journey[],
  labels: readonly TripLabel[],
): Map<Journey, TripLabel[]> {
  return groupBy(labels, label => bestOf(journeys, LABEL_ORDER[label]));
}

async function withCheaper(
  known: Journey[],
  { query, fastestSeconds, bounds }: Window,
  weights: Weights,
  rides: number,
): Promise<Journey[]> {
  if (fastestSeconds > query.horizonSeconds) {
    return known;
  }
  const cost = Math.min(...known.map(journey => costOf(journey, weights)));
  return known.concat(
    await cheapestJourneys(query, weights, {
      cost,
      rides,
      earliestArrival: fastestSeconds,
      bounds,
    }),
  );
}

function walkAllTheWay({
  query: { directWalkSeconds: seconds, horizonSeconds },
}: Window): Journey[] {
  return seconds <= horizonSeconds
    ? [{ arrival: seconds, changes: 0, walkSeconds: seconds, rides: [], walks: [seconds] }]
    : [];
}

function costOf({ arrival, changes, walkSeconds }: Journey, weights: Weights): number {
  return arrival + changes * weights.changeSeconds + walkSeconds * weights.walkFactor;
}

/** Each comparison breaks the ties of the one before. */
function bestOf(journeys: readonly Journey[], order: readonly Comparison[]): Journey {
  const compare: Comparison = (a, b) => order.reduce((result, next) => result || next(a, b), 0);
  return journeys.reduce((best, journey) => (compare(journey, best) < 0 ? journey : best));
}

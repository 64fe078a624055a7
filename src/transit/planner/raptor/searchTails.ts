import { SHORT_FOOTPATH_LENGTH } from '../../walking/footpathLengths';
import { MIN_CHANGE_SECONDS } from '../limits';
import { patternsAt } from '../network/layers';
import { departureOf, firstRunFrom } from '../network/timedPatterns';
import type { Budget } from './Budget';
import { fromFarEnd, type EndWalk, type Query } from './query';
import { scanWithTails, type TailSearch } from './scanWithTails';
import { StopBags, type Tail } from './StopBags';

const ITEMS_PER_BATCH = 100;

/**
 * Multi-criteria RAPTOR, from the destination back to the origin. Going that way, a trip's arrival
 * is known from its first step, and each ride is the latest that makes the next. Returns some whole
 * trips within the budget, among them all of the cheapest.
 */
export async function searchTails(forward: Query, budget: Budget): Promise<Tail[]> {
  const query = fromFarEnd(forward);
  const { stops } = query.ahead;
  const ready = new StopBags(stops.nodeCount);
  const alighted = new StopBags(stops.nodeCount);
  const search = { query, budget, ready, alighted };
  const trips: Tail[] = [];

  for (const walk of query.firstWalks) {
    offerArrivals(walk, search);
  }
  while (budget.ridesLeft > 0 && ready.marked.length > 0) {
    budget.ridesLeft--;
    alighted.startRound();
    await query.pacer.inBatches(
      patternsAt(stops, ready.marked, query.usable),
      ITEMS_PER_BATCH,
      patterns => patterns.forEach(pattern => scanWithTails(pattern, search)),
    );
    trips.push(...walksFromOrigin(search));
    ready.startRound();
    await query.pacer.inBatches(alighted.marked, ITEMS_PER_BATCH, marked =>
      marked.forEach(stop =>
        alighted.forEachFresh(stop, tail => makeTransfers(stop, tail, search)),
      ),
    );
  }
  return trips;
}

/** Starts a tail for each vehicle that reaches a stop near the destination in time. */
function offerArrivals(
  { stop, seconds: lastSeconds, walkSeconds }: EndWalk,
  { query, budget, ready }: TailSearch,
): void {
  const { ahead, usable, start, horizonSeconds } = query;
  const { bounds, rides, earliestArrival } = budget.limits;
  const walkCost = budget.weights.walkFactor * walkSeconds;
  const earliest = Math.max(earliestArrival, bounds.alighted[rides]![stop]! + lastSeconds);
  const latest = Math.min(horizonSeconds, budget.tailCost - walkCost);
  if (latest < earliest) {
    return;
  }

  patternsAt(ahead.stops, [stop], usable).forEach(index => {
    const pattern = ahead.patterns.at(index);
    const { stops, runCount } = pattern;
    for (let call = stops.indexOf(stop); call >= 0; call = stops.indexOf(stop, call + 1)) {
      let run = firstRunFrom(pattern, call, start + horizonSeconds - latest + lastSeconds);
      for (; run < runCount; run++) {
        const seconds = departureOf(pattern, run, call) - start;
        const arrival = horizonSeconds - seconds + lastSeconds;
        if (arrival < earliest) {
          break;
        }
        ready.offer(stop, {
          seconds,
          cost: arrival + walkCost,
          walkSeconds,
          arrival,
          ride: null,
          rest: null,
        });
      }
    }
  });
}

function walksFromOrigin({ query, budget, alighted }: TailSearch): Tail[] {
  const trips: Tail[] = [];
  for (const walk of query.lastWalks.filter(({ stop }) => alighted.isMarked[stop])) {
    alighted.forEachFresh(walk.stop, rest => {
      const trip = afterWalk(
        walk.seconds,
        walk.walkSeconds,
        budget.weights.walkFactor * walk.walkSeconds,
        rest,
      );
      if (trip.seconds <= query.horizonSeconds && budget.admit(trip.cost)) {
        trips.push(trip);
      }
    });
  }
  return trips;
}

function makeTransfers(stop: number, rest: Tail, { query, budget, ready }: TailSearch): void {
  const { bounds } = budget.limits;
  const { changeSeconds, walkFactor } = budget.weights;
  const secondsLeft = query.horizonSeconds - rest.seconds;
  const mostRides = budget.affordableRides(rest.cost);
  const node = bounds.nodeOfStop[stop]!;
  let fewestRides = 1;
  while (fewestRides <= mostRides && bounds.ready[fewestRides]![node]! > secondsLeft) {
    fewestRides++;
  }
  if (fewestRides > mostRides) {
    return;
  }

  const { walkSecondsByLength } = query;
  const spareCost = budget.tailCost - rest.cost - fewestRides * changeSeconds;
  const longestWalk = walkFactor === 0 ? Infinity : spareCost / walkFactor;
  const isShortOnly = longestWalk < walkSecondsByLength[SHORT_FOOTPATH_LENGTH + 1]!;
  const lastLength = isShortOnly ? SHORT_FOOTPATH_LENGTH : Infinity;
  const fromOrigin = bounds.alighted[mostRides]!;
  const minimums = query.ahead.stops.minimumsFrom.get(stop);
  const { offsets, targets, lengths } = query.ahead.stops.footpaths;
  const end = offsets[stop + 1]!;
  for (let at = offsets[stop]!; at < end && lengths[at]! <= lastLength; at++) {
    const walkSeconds = walkSecondsByLength[lengths[at]!]!;
    // Few footpaths pass this test, and only they are worth the exact one.
    if (walkSeconds <= longestWalk && walkSeconds + fromOrigin[targets[at]!]! <= secondsLeft) {
      const target = targets[at]!;
      const seconds = Math.max(walkSeconds, minimums?.get(target) ?? MIN_CHANGE_SECONDS);
      const walkCost = walkFactor * walkSeconds;
      const rides = budget.affordableRides(rest.cost + walkCost);
      if (seconds + bounds.alighted[rides]![target]! <= secondsLeft) {
        ready.offer(target, afterWalk(seconds, walkSeconds, changeSeconds + walkCost, rest));
      }
    }
  }
}

function afterWalk(seconds: number, walkSeconds: number, cost: number, rest: Tail): Tail {
  return {
    seconds: rest.seconds + seconds,
    cost: rest.cost + cost,
    walkSeconds: rest.walkSeconds + walkSeconds,
    arrival: rest.arrival,
    ride: null,
    rest,
  };
}

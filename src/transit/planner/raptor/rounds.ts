import type { Pacer } from '../../Pacer';
import {
  FORBIDDEN,
  forEachPatternFrom,
  type Changes,
  type EndWalk,
  type PatternMap,
} from '../network/graph';
import type { CostToGo, Reach } from './CostToGo';
import { StopCosts, UNREACHED } from './StopCosts';

const STOPS_PER_BREATH = 1500;

export interface RoundSearch {
  map: PatternMap;
  changes: Changes;
  /** By pattern: 1 where it may be ridden. */
  usable: Uint8Array;
  /** `boardable` has the cost at the stops that are worth boarding at, and UNREACHED elsewhere. */
  ride: (pattern: number, firstCall: number, boardable: Int32Array, alighted: StopCosts) => void;
  starts: readonly EndWalk[];
  /** Reaching one of these lowers the limit to its cost. */
  ends: readonly EndWalk[];
  maxRides: number;
  /** They lead to no trip, but make the result a bound for one more step of a longer one. */
  changesAfterLastRide?: boolean;
  limit: number;
  toGo: CostToGo;
}

export interface RoundResult extends Reach {
  /** The least cost of a whole trip with at most so many rides. */
  totals: number[];
}

/** RAPTOR for one criterion. Each round rides every pattern once more, then makes every change. */
export async function searchInRounds(search: RoundSearch, pacer: Pacer): Promise<RoundResult> {
  const { map, changes, starts, ends, maxRides, toGo } = search;
  const alighted = new StopCosts(map.stopCount);
  const ready = new StopCosts(map.stopCount);
  const totals = [UNREACHED];
  let { limit } = search;

  for (const { stop, seconds } of starts) {
    if (seconds < ready.current[stop]!) {
      ready.lower(stop, seconds);
    }
  }

  for (let rides = 1; rides <= maxRides; rides++) {
    const ridesLeft = maxRides - rides;
    alighted.startRound();
    ridePatterns(search, ready.promising(limit, toGo.onBoarding(ridesLeft + 1)), ready, alighted);
    await pacer.breathe();

    const total = leastTotal(alighted.current, ends);
    totals.push(total <= limit ? total : UNREACHED);
    limit = Math.min(limit, total);

    if (ridesLeft > 0 || search.changesAfterLastRide) {
      ready.startRound();
      const stops = alighted.promising(limit, toGo.onAlighting(ridesLeft));
      await pacer.inBatches(stops, STOPS_PER_BREATH, batch =>
        makeChanges(changes, batch, alighted, ready, limit),
      );
    }
  }
  return { alighted: alighted.byRound, ready: ready.byRound, totals };
}

function leastTotal(alighted: Int32Array, ends: readonly EndWalk[]): number {
  return ends.reduce(
    (least, { stop, seconds }) => Math.min(least, alighted[stop]! + seconds),
    UNREACHED,
  );
}

function ridePatterns(
  { map, usable, ride }: RoundSearch,
  stops: Int32Array,
  ready: StopCosts,
  alighted: StopCosts,
): void {
  const boardable = new Int32Array(map.stopCount).fill(UNREACHED);
  const readyCosts = ready.current;
  const stopCount = stops.length;
  for (let at = 0; at < stopCount; at++) {
    const stop = stops[at]!;
    boardable[stop] = readyCosts[stop]!;
  }
  forEachPatternFrom(map, stops, usable, (pattern, firstCall) =>
    ride(pattern, firstCall, boardable, alighted),
  );
}

function makeChanges(
  changes: Changes,
  stops: Int32Array,
  alighted: StopCosts,
  ready: StopCosts,
  limit: number,
): void {
  const { firsts, targets, costs } = changes;
  const readyCosts = ready.current;
  const stopCount = stops.length;
  // Metro turns each use of an import into a call, which this loop cannot afford.
  const forbidden = FORBIDDEN;

  for (let at = 0; at < stopCount; at++) {
    const stop = stops[at]!;
    const costSoFar = alighted.current[stop]!;
    const end = endOfWalks(changes, stop, limit - costSoFar);
    for (let change = firsts[stop]!; change < end; change++) {
      if (
        costSoFar + costs[change]! < readyCosts[targets[change]!]! &&
        costs[change] !== forbidden
      ) {
        ready.lower(targets[change]!, costSoFar + costs[change]!);
      }
    }
  }
}

/** Where a stop's changes, which come shortest walk first, begin to take more than so long. */
function endOfWalks({ firsts, walkSeconds }: Changes, stop: number, maxSeconds: number): number {
  const end = firsts[stop + 1]!;
  if (walkSeconds[end - 1]! <= maxSeconds) {
    return end;
  }
  let change = firsts[stop]!;
  while (walkSeconds[change]! <= maxSeconds) {
    change++;
  }
  return change;
}

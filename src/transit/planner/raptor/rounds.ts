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

const STOPS_PER_BATCH = 1500;

export interface RoundSearch {
  map: PatternMap;
  changes: Changes;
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
  const { map, changes, ride, starts, ends, maxRides, toGo } = search;
  const alighted = new StopCosts(map.stopCount);
  const ready = new StopCosts(map.stopCount);
  const ridden = [new Uint8Array(map.patterns.length)];
  const totals = [UNREACHED];
  let { limit } = search;

  for (const { stop, seconds } of starts) {
    ready.lower(stop, seconds);
  }

  for (let rides = 1; rides <= maxRides; rides++) {
    const ridesLeft = maxRides - rides;
    const boardingStops = ready.promising(limit, toGo.onBoarding(ridesLeft + 1));
    const boardable = ready.onlyAt(boardingStops);
    const riddenSoFar = ridden[rides - 1]!.slice();
    alighted.startRound();
    forEachPatternFrom(map, boardingStops, toGo.patterns(ridesLeft + 1), (pattern, firstCall) => {
      riddenSoFar[pattern] = 1;
      ride(pattern, firstCall, boardable, alighted);
    });
    ridden.push(riddenSoFar);
    await pacer.yieldIfDue();

    const total = leastTotal(alighted.current, ends);
    totals.push(total <= limit ? total : UNREACHED);
    limit = Math.min(limit, total);

    if (ridesLeft > 0 || search.changesAfterLastRide) {
      ready.startRound();
      const stops = alighted.promising(limit, toGo.onAlighting(ridesLeft));
      await pacer.inBatches(stops, STOPS_PER_BATCH, batch =>
        makeChanges(changes, batch, alighted, ready, limit),
      );
    }
  }
  return { alighted: alighted.byRound, ready: ready.byRound, ridden, totals };
}

function leastTotal(alighted: Int32Array, ends: readonly EndWalk[]): number {
  return ends.reduce(
    (least, { stop, seconds }) => Math.min(least, alighted[stop]! + seconds),
    UNREACHED,
  );
}

function makeChanges(
  { offsets, targets, walkSeconds, costs }: Changes,
  stops: Int32Array,
  alighted: StopCosts,
  ready: StopCosts,
  limit: number,
): void {
  const readyCosts = ready.current;
  const stopCount = stops.length;

  for (let at = 0; at < stopCount; at++) {
    const stop = stops[at]!;
    const costSoFar = alighted.current[stop]!;
    const end = offsets[stop + 1]!;
    // Walks come shortest first, so no change can cost less than the last walk that was looked at.
    let floor = costSoFar;
    for (let change = offsets[stop]!; change < end; change++) {
      if (floor < readyCosts[targets[change]!]!) {
        floor = costSoFar + walkSeconds[change]!;
        if (floor > limit) {
          break;
        }
        if (costs[change] !== FORBIDDEN) {
          ready.lower(targets[change]!, costSoFar + costs[change]!);
        }
      }
    }
  }
}

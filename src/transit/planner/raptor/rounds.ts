import type { Pacer } from '../../Pacer';
import {
  FORBIDDEN,
  forEachLineFrom,
  type Changes,
  type EndWalk,
  type LineMap,
} from '../network/graph';
import type { CostToGo, Reach } from './CostToGo';
import { StopCosts, UNREACHED } from './StopCosts';

const STOPS_PER_BREATH = 1500;

export interface RoundSearch {
  map: LineMap;
  changes: Changes;
  /** By line: 1 where it may be ridden. */
  usable: Uint8Array;
  /** `boardable` has the cost at the stops that are worth boarding at, and UNREACHED elsewhere. */
  ride: (line: number, firstCall: number, boardable: Int32Array, alighted: StopCosts) => void;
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

/** RAPTOR for one criterion. Each round rides every line once more, then makes every change. */
export async function searchInRounds(search: RoundSearch, pacer: Pacer): Promise<RoundResult> {
  const { map, changes, starts, ends, maxRides, toGo } = search;
  const alighted = new StopCosts(map.stopCount);
  const ready = new StopCosts(map.stopCount);
  const totals = [UNREACHED];
  let { limit } = search;

  for (const { stop, seconds } of starts) {
    ready.lower(stop, Math.min(seconds, ready.current[stop]!));
  }

  for (let ridesLeft = maxRides; ridesLeft > 0; ridesLeft--) {
    alighted.startRound();
    rideLines(search, ready.promising(limit, toGo.onBoarding(ridesLeft)), ready, alighted);
    await pacer.breathe();

    const total = leastTotal(alighted.current, ends);
    totals.push(total <= limit ? total : UNREACHED);
    limit = Math.min(limit, total);

    if (ridesLeft > 1 || search.changesAfterLastRide) {
      ready.startRound();
      const stops = alighted.promising(limit, toGo.onAlighting(ridesLeft - 1));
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

function rideLines(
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
  forEachLineFrom(map, stops, usable, (line, firstCall) =>
    ride(line, firstCall, boardable, alighted),
  );
}

function makeChanges(
  { firsts, targets, walkSeconds, costs }: Changes,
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
    const end = firsts[stop + 1]!;
    for (let change = firsts[stop]!; change < end; change++) {
      const cost = costSoFar + costs[change]!;
      if (cost > limit && costSoFar + walkSeconds[change]! > limit) {
        break;
      }
      if (cost < readyCosts[targets[change]!]! && costs[change] !== FORBIDDEN) {
        ready.lower(targets[change]!, cost);
      }
    }
  }
}

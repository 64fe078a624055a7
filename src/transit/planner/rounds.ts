import type { Pacer } from '../Pacer';
import type { Column } from '../timetable/types';
import { FORBIDDEN, forEachLineFrom, type Changes, type EndWalk, type LineMap } from './graph';

/** Larger than any cost, and small enough to add to another. */
export const UNREACHED = 1_000_000_000;

const STOPS_PER_BATCH = 1000;

/** The least cost at each stop with at most so many rides: `alighted[rides][stop]`. */
export interface Reach {
  /** On getting off there. */
  alighted: Int32Array[];
  /** On being ready to board there, after the walk or change that leads to it. */
  ready: Int32Array[];
}

/**
 * The least that the rest of a trip can cost. It is the reach of a search from the other end, in
 * the mirror: where that one is ready to board, this one has just got off.
 */
export interface CostToGo extends Reach {
  /** For each stop, its index in the arrays. */
  slots: Column;
}

/** What riding a line reads and writes in one round. */
export interface Round {
  /** The cost at stops where the last round made a new boarding possible; UNREACHED elsewhere. */
  boardable: Int32Array;
  alighted: Int32Array;
  /** `alighted` as it was before this round, which tells a stop's first gain from later ones. */
  before: Int32Array;
  improved: number[];
}

export interface RoundSearch {
  map: LineMap;
  changes: Changes;
  /** By line: 1 where it may be ridden. */
  usable: Uint8Array;
  ride: (line: number, firstCall: number, round: Round) => void;
  starts: readonly EndWalk[];
  /** Reaching one of these lowers the limit to its cost. */
  ends: readonly EndWalk[];
  maxRides: number;
  limit: number;
  toGo: CostToGo | null;
}

export interface RoundResult extends Reach {
  /** The least cost of a whole trip with at most so many rides. */
  totals: number[];
}

/** RAPTOR for one criterion. Each round rides every line once more, then makes every change. */
export async function searchInRounds(search: RoundSearch, pacer: Pacer): Promise<RoundResult> {
  const { changes, starts, ends, maxRides, toGo } = search;
  let { limit } = search;

  let alighted = unreachedStops(search.map);
  let ready = unreachedStops(search.map);
  for (const { stop, seconds } of starts) {
    ready[stop] = Math.min(ready[stop]!, seconds);
  }
  let newlyReady = starts.map(({ stop }) => stop);
  const result: RoundResult = { alighted: [alighted], ready: [ready], totals: [UNREACHED] };

  for (let rides = 1; rides <= maxRides; rides++) {
    const ridesLeft = maxRides - rides;
    const boardings = promising(
      newlyReady,
      ready,
      limit,
      toGo?.slots,
      toGo?.alighted[ridesLeft + 1],
    );
    const round = rideLines(search, boardings, ready, alighted);
    alighted = round.alighted;

    const total = leastTotal(alighted, ends);
    result.totals.push(total <= limit ? total : UNREACHED);
    limit = Math.min(limit, total);

    const alightings = promising(
      round.improved,
      alighted,
      limit,
      toGo?.slots,
      toGo?.ready[ridesLeft],
    );
    const next = { ready: ready.slice(), before: ready, improved: [] };
    if (ridesLeft > 0) {
      const roundLimit = limit;
      await pacer.inBatches(alightings, STOPS_PER_BATCH, stops =>
        makeChanges(changes, stops, round.alighted, roundLimit, next),
      );
    }
    ({ ready, improved: newlyReady } = next);
    result.alighted.push(alighted);
    result.ready.push(ready);
  }
  return result;
}

export function leastTotal(alighted: Int32Array, ends: readonly EndWalk[]): number {
  return ends.reduce(
    (least, { stop, seconds }) => Math.min(least, alighted[stop]! + seconds),
    UNREACHED,
  );
}

/** The stops from which the trip might still be finished within the limit. */
function promising(
  stops: number[],
  costs: Int32Array,
  limit: number,
  slots?: Column,
  toGo?: Int32Array,
): number[] {
  return slots && toGo
    ? stops.filter(stop => costs[stop]! + toGo[slots[stop]!]! <= limit)
    : stops.filter(stop => costs[stop]! <= limit);
}

function rideLines(
  { map, usable, ride }: RoundSearch,
  stops: number[],
  ready: Int32Array,
  before: Int32Array,
): Round {
  const round: Round = {
    boardable: unreachedStops(map),
    alighted: before.slice(),
    before,
    improved: [],
  };
  for (const stop of stops) {
    round.boardable[stop] = ready[stop]!;
  }
  forEachLineFrom(map, stops, (line, firstCall) => {
    if (usable[line]) {
      ride(line, firstCall, round);
    }
  });
  return round;
}

function makeChanges(
  { firsts, targets, walkSeconds, costs }: Changes,
  stops: number[],
  alighted: Int32Array,
  limit: number,
  { ready, before, improved }: { ready: Int32Array; before: Int32Array; improved: number[] },
): void {
  for (const stop of stops) {
    const costSoFar = alighted[stop]!;
    const end = firsts[stop + 1]!;
    for (let change = firsts[stop]!; change < end; change++) {
      const cost = costSoFar + costs[change]!;
      if (cost > limit && costSoFar + walkSeconds[change]! > limit) {
        break;
      }
      const target = targets[change]!;
      if (cost < ready[target]! && costs[change] !== FORBIDDEN) {
        if (ready[target] === before[target]) {
          improved.push(target);
        }
        ready[target] = cost;
      }
    }
  }
}

function unreachedStops(map: LineMap): Int32Array {
  return new Int32Array(map.firsts.length - 1).fill(UNREACHED);
}

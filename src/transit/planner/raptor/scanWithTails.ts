import { throughRuns, type ThroughRun } from '../network/throughRides';
import { departureOf, firstRunFrom, type TimedPattern } from '../network/timedPatterns';
import type { Budget } from './Budget';
import type { Query } from './query';
import { ranksAsHigh, type StopBags, type Tail } from './StopBags';

export interface TailSearch {
  /** From the destination, in the mirror. */
  query: Query;
  budget: Budget;
  ready: StopBags;
  alighted: StopBags;
}

/** Someone on board during the scan of a pattern. */
interface Rider {
  last: ThroughRun;
  boardCall: number;
  tail: Tail;
  /** The run leaves its first stop so long after the search's start, with its times in this row. */
  runStart: number;
  row: number;
  /** By node: how soon they can have come from the origin, with the rides that they can afford. */
  fromOrigin: Int32Array;
}

/** The route scan for several criteria: everyone rides along whom nobody else on board beats. */
export function scanWithTails(index: number, search: TailSearch): void {
  const pattern = search.query.ahead.patterns.at(index);
  const { stops, canBoard, canAlight, callCount } = pattern;
  const { isMarked } = search.ready;
  let riders: Rider[] = [];
  let call = 0;

  const pickUp = (tail: Tail): void => {
    const run = runWorthTaking(riders, tail, pattern, call, search);
    if (run !== null) {
      riders = riders.filter(other => other.last.run < run || !ranksAsHigh(tail, other.tail));
      riders.push(riderOn({ pattern: index, run, before: null }, pattern, call, tail, search));
    }
  };

  for (; call < callCount; call++) {
    const stop = stops[call]!;
    if (riders.length > 0 && canAlight[call]) {
      setDown(riders, pattern, call, stop, search);
    }
    if (isMarked[stop] && canBoard[call]) {
      search.ready.forEachFresh(stop, pickUp);
    }
  }
  if (pattern.continuations.length > 0) {
    riders.forEach(rider => stayAboard(rider, search));
  }
}

/** The run that a tail catches, unless a rider beats it or nobody from the origin can be on it. */
function runWorthTaking(
  riders: readonly Rider[],
  tail: Tail,
  pattern: TimedPattern,
  call: number,
  { query, budget }: TailSearch,
): number | null {
  // An earlier run is earlier at every stop, so a newcomer is of use only on a run that comes
  // before those of all riders who rank as high.
  let runToBeat = pattern.runCount;
  for (let at = 0; at < riders.length; at++) {
    const other = riders[at]!;
    if (other.last.run < runToBeat && ranksAsHigh(other.tail, tail)) {
      runToBeat = other.last.run;
    }
  }
  const readyAt = query.start + tail.seconds;
  if (runToBeat === 0 || departureOf(pattern, runToBeat - 1, call) < readyAt) {
    return null;
  }

  const run = firstRunFrom(pattern, call, readyAt);
  const secondsLeft = query.start + query.horizonSeconds - departureOf(pattern, run, call);
  const fromOrigin = budget.limits.bounds.alighted[budget.affordableRides(tail.cost) + 1]!;
  return fromOrigin[pattern.stops[call]!]! <= secondsLeft ? run : null;
}

function riderOn(
  last: ThroughRun,
  { starts, rows }: TimedPattern,
  boardCall: number,
  tail: Tail,
  { query, budget }: TailSearch,
): Rider {
  const { ready } = budget.limits.bounds;
  const rides = budget.affordableRides(tail.cost);
  return {
    last,
    boardCall,
    tail,
    runStart: starts[last.run]! - query.start,
    row: rows[last.run]!,
    fromOrigin: ready[rides]!,
  };
}

/** Offers each rider's tail at a stop, if they can have come there in time. */
function setDown(
  riders: Rider[],
  pattern: TimedPattern,
  call: number,
  stop: number,
  { query, budget, alighted }: TailSearch,
): void {
  const node = budget.limits.bounds.nodeOfStop[stop]!;
  for (let at = 0; at < riders.length; at++) {
    const rider = riders[at]!;
    const seconds = rider.runStart + pattern.arrivals[rider.row + call]!;
    const secondsLeft = query.horizonSeconds - seconds;
    if (rider.fromOrigin[node]! <= secondsLeft) {
      const { last, boardCall, tail } = rider;
      const { cost, walkSeconds, arrival } = tail;
      alighted.offer(stop, {
        seconds,
        cost,
        walkSeconds,
        arrival,
        ride: { last, boardCall, alightCall: call },
        rest: tail,
      });
    }
  }
}

function stayAboard({ last: first, boardCall, tail }: Rider, search: TailSearch): void {
  const { ahead, usable, start, horizonSeconds } = search.query;
  const boarded = { pattern: first.pattern, firstRun: first.run, lastRun: Infinity };
  for (const last of throughRuns(ahead.patterns, usable, boarded, start + horizonSeconds)) {
    const pattern = ahead.patterns.at(last.pattern);
    const riders = [riderOn(last, pattern, boardCall, tail, search)];
    pattern.stops.forEach((stop, call) => {
      if (pattern.canAlight[call]) {
        setDown(riders, pattern, call, stop, search);
      }
    });
  }
}

import { MIN_CHANGE_SECONDS } from '../limits';
import { patternsAt } from '../network/layers';
import { throughRuns, type ThroughRun } from '../network/throughRides';
import { arrivalOf, departureOf, firstRunFrom } from '../network/timedPatterns';
import type { Arrivals } from './earliestArrivals';
import { fromFarEnd, type EndWalk, type Query } from './query';
import { ranksAsHigh, StopBags, type Tail } from './StopBags';

/** A trip's cost is its arrival plus so much for each change and each second on foot. */
export interface Weights {
  changeSeconds: number;
  walkFactor: number;
}

export interface Limits {
  cost: number;
  rides: number;
  /** No trip arrives before this. */
  earliestArrival: number;
  /** No trip is at a stop before these. */
  bounds: Arrivals;
}

/** Someone on board during the scan of a pattern. */
interface Rider {
  last: ThroughRun;
  boardCall: number;
  tail: Tail;
  /** By node: how soon they can have come from the origin, with the rides that they can afford. */
  fromOrigin: Int32Array;
}

/**
 * Multi-criteria RAPTOR, from the destination back to the origin, in the mirror. Going that way, a
 * trip's arrival is known from its first step, and each ride is the latest that makes the next.
 */
export class CostSearch {
  private readonly mirrored: Query;
  private readonly ready: StopBags;
  private readonly alighted: StopBags;
  /** The most that a tail may cost, leaving room for the shortest walk from the origin. */
  private readonly budget: number;
  private ridesLeft: number;

  constructor(
    query: Query,
    private readonly weights: Weights,
    private readonly limits: Limits,
  ) {
    this.mirrored = fromFarEnd(query);
    this.ready = new StopBags(query.back.stops.nodeCount);
    this.alighted = new StopBags(query.back.stops.nodeCount);
    this.budget = limits.cost - weights.walkFactor * shortestOf(query.firstWalks);
    this.ridesLeft = limits.rides;
  }

  /** Whole trips within the limits, among them the cheapest, fewest rides first. */
  async run(): Promise<Tail[]> {
    const { ready, alighted } = this;
    const { ahead, usable, firstWalks, pacer } = this.mirrored;
    const trips: Tail[] = [];

    firstWalks.forEach(walk => this.offerArrivals(walk));
    while (this.ridesLeft > 0 && ready.marked.length > 0) {
      this.ridesLeft--;
      alighted.startRound();
      await pacer.map(patternsAt(ahead.stops, ready.marked, usable), index =>
        this.scanPattern(index),
      );
      trips.push(...this.walksFromOrigin());
      ready.startRound();
      await pacer.map(alighted.marked, stop =>
        alighted.fresh[stop]!.forEach(tail => this.transferFrom(stop, tail)),
      );
    }
    return trips;
  }

  /** Starts a tail for each vehicle that reaches a stop near the destination in time. */
  private offerArrivals({ stop, seconds: lastSeconds, walkSeconds }: EndWalk): void {
    const { ahead, usable, start, horizonSeconds } = this.mirrored;
    const walkCost = this.weights.walkFactor * walkSeconds;
    const latest = Math.min(horizonSeconds, this.budget - walkCost);
    if (latest < this.limits.earliestArrival) {
      return;
    }
    for (const index of patternsAt(ahead.stops, [stop], usable)) {
      const pattern = ahead.patterns.at(index);
      const stops = ahead.stops.nodesOfPattern[index]!;
      for (let call = stops.indexOf(stop); call >= 0; call = stops.indexOf(stop, call + 1)) {
        let run = firstRunFrom(pattern, call, start + horizonSeconds - latest + lastSeconds);
        for (; run < pattern.starts.length; run++) {
          const seconds = departureOf(pattern, run, call) - start;
          const arrival = horizonSeconds - seconds + lastSeconds;
          if (arrival < this.limits.earliestArrival) {
            break;
          }
          this.ready.offer(stop, {
            seconds,
            cost: arrival + walkCost,
            walkSeconds,
            arrival,
            ride: null,
            rest: null,
          });
        }
      }
    }
  }

  private scanPattern(index: number): void {
    const { ahead } = this.mirrored;
    const { canBoard, canAlight, continuations } = ahead.patterns.at(index);
    const stops = ahead.stops.nodesOfPattern[index]!;
    const waiting = this.ready.fresh;
    const callCount = stops.length;
    let riders: Rider[] = [];

    for (let call = 0; call < callCount; call++) {
      const stop = stops[call]!;
      if (riders.length > 0 && canAlight[call]) {
        this.setDown(riders, call, stop);
      }
      const tails = waiting[stop];
      if (tails && canBoard[call]) {
        riders = this.pickUp(riders, tails, index, call);
      }
    }
    if (continuations.length > 0) {
      riders.forEach(rider => this.stayAboard(rider));
    }
  }

  /** An earlier run is earlier at every stop, so it beats a later one whose tail ranks no higher. */
  private pickUp(
    onBoard: Rider[],
    tails: readonly Tail[],
    index: number,
    boardCall: number,
  ): Rider[] {
    const pattern = this.mirrored.ahead.patterns.at(index);
    return tails.reduce((riders, tail) => {
      const run = firstRunFrom(pattern, boardCall, this.mirrored.start + tail.seconds);
      if (
        run === pattern.starts.length ||
        riders.some(other => other.last.run <= run && ranksAsHigh(other.tail, tail))
      ) {
        return riders;
      }
      const kept = riders.filter(other => other.last.run < run || !ranksAsHigh(tail, other.tail));
      const fromOrigin = this.limits.bounds.ready[this.affordableRides(tail.cost)]!;
      kept.push({ last: { pattern: index, run, before: null }, boardCall, tail, fromOrigin });
      return kept;
    }, onBoard);
  }

  private setDown(riders: readonly Rider[], alightCall: number, stop: number): void {
    const { ahead, start, horizonSeconds } = this.mirrored;
    const node = this.limits.bounds.layer.nodeOfStop[stop]!;
    for (let at = 0; at < riders.length; at++) {
      const { last, boardCall, tail, fromOrigin } = riders[at]!;
      const seconds = arrivalOf(ahead.patterns.at(last.pattern), last.run, alightCall) - start;
      if (seconds + fromOrigin[node]! <= horizonSeconds) {
        const { cost, walkSeconds, arrival } = tail;
        const ride = { last, boardCall, alightCall };
        this.alighted.offer(stop, { seconds, cost, walkSeconds, arrival, ride, rest: tail });
      }
    }
  }

  private stayAboard(rider: Rider): void {
    const { ahead, usable, start, horizonSeconds } = this.mirrored;
    const boarded = { pattern: rider.last.pattern, firstRun: rider.last.run, lastRun: Infinity };
    for (const last of throughRuns(ahead.patterns, usable, boarded, start + horizonSeconds)) {
      const { canAlight } = ahead.patterns.at(last.pattern);
      const riders = [{ ...rider, last }];
      ahead.stops.nodesOfPattern[last.pattern]!.forEach((stop, call) => {
        if (canAlight[call]) {
          this.setDown(riders, call, stop);
        }
      });
    }
  }

  private transferFrom(stop: number, rest: Tail): void {
    const { ahead, horizonSeconds, walkSecondsByLength } = this.mirrored;
    const { changeSeconds, walkFactor } = this.weights;
    const { layer, ready, alighted } = this.limits.bounds;
    const { nodeOfStop } = layer;

    const secondsLeft = horizonSeconds - rest.seconds;
    const mostRides = this.affordableRides(rest.cost);
    let fewestRides = 1;
    while (fewestRides <= mostRides && ready[fewestRides]![nodeOfStop[stop]!]! > secondsLeft) {
      fewestRides++;
    }
    if (fewestRides > mostRides) {
      return;
    }

    const spareCost = this.budget - rest.cost - fewestRides * changeSeconds;
    const fromOrigin = alighted[mostRides]!;
    const minimums = ahead.stops.minimumsFrom.get(stop);
    const { offsets, targets, lengths } = ahead.stops.footpaths;
    const end = offsets[stop + 1]!;
    for (let at = offsets[stop]!; at < end; at++) {
      const walkSeconds = walkSecondsByLength[lengths[at]!]!;
      if (walkFactor * walkSeconds <= spareCost) {
        const target = targets[at]!;
        const minimum = minimums?.get(target) ?? MIN_CHANGE_SECONDS;
        const seconds = walkSeconds > minimum ? walkSeconds : minimum;
        if (seconds + fromOrigin[nodeOfStop[target]!]! <= secondsLeft) {
          this.ready.offer(target, {
            seconds: rest.seconds + seconds,
            cost: rest.cost + changeSeconds + walkFactor * walkSeconds,
            walkSeconds: rest.walkSeconds + walkSeconds,
            arrival: rest.arrival,
            ride: null,
            rest,
          });
        }
      }
    }
  }

  private walksFromOrigin(): Tail[] {
    const { lastWalks, horizonSeconds } = this.mirrored;
    return lastWalks
      .flatMap(({ stop, seconds, walkSeconds }) =>
        (this.alighted.fresh[stop] ?? []).map(rest => ({
          seconds: rest.seconds + seconds,
          cost: rest.cost + this.weights.walkFactor * walkSeconds,
          walkSeconds: rest.walkSeconds + walkSeconds,
          arrival: rest.arrival,
          ride: null,
          rest,
        })),
      )
      .filter(({ seconds, cost }) => seconds <= horizonSeconds && cost <= this.limits.cost);
  }

  /** How many more rides can come before a tail, each with its change. */
  private affordableRides(cost: number): number {
    return Math.min(this.ridesLeft, Math.floor((this.budget - cost) / this.weights.changeSeconds));
  }
}

export function shortestOf(walks: readonly EndWalk[]): number {
  return Math.min(...walks.map(({ walkSeconds }) => walkSeconds));
}

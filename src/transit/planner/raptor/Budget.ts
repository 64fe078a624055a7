import type { Arrivals } from './earliestArrivals';
import type { EndWalk, Query } from './query';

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

/** What the start of a trip must leave room for: its cost, its rides and its time. */
export class Budget {
  /** Before the ride that the search has come to. */
  ridesLeft: number;
  /** The most that a tail may cost, leaving room for the shortest walk from the origin. */
  tailCost: number;
  private readonly firstWalkCost: number;

  constructor(
    query: Query,
    readonly weights: Weights,
    readonly limits: Limits,
  ) {
    this.ridesLeft = limits.rides;
    this.firstWalkCost = weights.walkFactor * shortestOf(query.firstWalks);
    this.tailCost = limits.cost - this.firstWalkCost;
  }

  /** Lowers the budget to a whole trip's cost. False if the trip is over it. */
  admit(tripCost: number): boolean {
    const isWithin = tripCost - this.firstWalkCost <= this.tailCost;
    if (isWithin) {
      this.tailCost = tripCost - this.firstWalkCost;
    }
    return isWithin;
  }

  /** How many more rides can come before a tail, each with its change. */
  affordableRides(cost: number): number {
    const rides = Math.floor((this.tailCost - cost) / this.weights.changeSeconds);
    return rides < this.ridesLeft ? rides : this.ridesLeft;
  }
}

export function shortestOf(walks: readonly EndWalk[]): number {
  return Math.min(...walks.map(({ walkSeconds }) => walkSeconds));
}

import type { Column } from '../../timetable/types';

/** Larger than any cost, and small enough to add to another. */
export const UNREACHED = 1_000_000_000;

/** The least that the rest of a trip can cost from a stop: `costs[slots[stop]]`. */
export interface Bound {
  costs: Int32Array;
  slots: Column;
}

/** The least cost found at each stop, and the stops where the current round has lowered it. */
export class StopCosts {
  /** The costs as each round left them, so `byRound[n]` holds the least with at most n rides. */
  readonly byRound: Int32Array[];
  current: Int32Array;
  private before: Int32Array;
  private readonly lowered: Int32Array;
  private loweredCount = 0;

  constructor(stopCount: number) {
    this.before = new Int32Array(stopCount).fill(UNREACHED);
    this.current = this.before.slice();
    this.byRound = [this.current];
    this.lowered = new Int32Array(stopCount);
  }

  startRound(): void {
    this.before = this.current;
    this.current = this.current.slice();
    this.byRound.push(this.current);
    this.loweredCount = 0;
  }

  /** Does nothing where the stop's cost is already as low. */
  lower(stop: number, cost: number): void {
    const known = this.current[stop]!;
    if (cost < known) {
      this.current[stop] = cost;
      if (known === this.before[stop]) {
        this.lowered[this.loweredCount++] = stop;
      }
    }
  }

  /** The stops lowered in this round from which the trip might still end within a limit. */
  promising(limit: number, { costs: toGo, slots }: Bound): Int32Array {
    const { current, lowered, loweredCount } = this;
    const stops = new Int32Array(loweredCount);
    let count = 0;
    for (let at = 0; at < loweredCount; at++) {
      const stop = lowered[at]!;
      if (current[stop]! + toGo[slots[stop]!]! <= limit) {
        stops[count++] = stop;
      }
    }
    return stops.subarray(0, count);
  }

  /** The costs at some stops, with UNREACHED everywhere else. */
  onlyAt(stops: Int32Array): Int32Array {
    const { current } = this;
    const costs = new Int32Array(current.length).fill(UNREACHED);
    const stopCount = stops.length;
    for (let at = 0; at < stopCount; at++) {
      const stop = stops[at]!;
      costs[stop] = current[stop]!;
    }
    return costs;
  }
}

import type { ThroughRun } from '../network/throughRides';

/** The rest of a trip, from some stop to the destination. */
export interface Tail {
  /** How long before the search's horizon the rider must be at the stop. */
  seconds: number;
  cost: number;
  walkSeconds: number;
  arrival: number;
  /** The ride that starts here, as the mirror sees it. Null where the next step is on foot. */
  ride: { last: ThroughRun; boardCall: number; alightCall: number } | null;
  rest: Tail | null;
}

/** Whatever comes before them, the first makes a trip that ranks no lower than the second's. */
export function ranksAsHigh(a: Tail, b: Tail): boolean {
  return (a.cost - b.cost || a.walkSeconds - b.walkSeconds || a.arrival - b.arrival) <= 0;
}

/** A link in a stop's list of tails, newest first. */
interface Entry {
  tail: Tail;
  round: number;
  older: Entry | undefined;
}

/** For each stop, the tails that no other beats on both time and rank: a Pareto set. */
export class StopBags {
  /** By stop: 1 where the current round has given it a tail. */
  readonly isMarked: Uint8Array;
  marked: number[] = [];
  round = 0;
  private readonly newest: (Entry | undefined)[];

  constructor(stopCount: number) {
    this.isMarked = new Uint8Array(stopCount);
    this.newest = new Array<Entry | undefined>(stopCount);
  }

  startRound(): void {
    this.round++;
    this.isMarked.fill(0);
    this.marked = [];
  }

  /** Keeps a tail unless the stop has one as good, which never has more rides. */
  offer(stop: number, tail: Tail): void {
    const older = this.newest[stop];
    for (let other = older; other; other = other.older) {
      if (other.tail.seconds <= tail.seconds && ranksAsHigh(other.tail, tail)) {
        return;
      }
    }

    const entry: Entry = { tail, round: this.round, older };
    for (let kept = entry; kept.older;) {
      if (tail.seconds <= kept.older.tail.seconds && ranksAsHigh(tail, kept.older.tail)) {
        kept.older = kept.older.older;
      } else {
        kept = kept.older;
      }
    }
    this.newest[stop] = entry;
    if (!this.isMarked[stop]) {
      this.isMarked[stop] = 1;
      this.marked.push(stop);
    }
  }

  /** Visits the tails that the current round has given a stop. */
  forEachFresh(stop: number, visit: (tail: Tail) => void): void {
    for (let entry = this.newest[stop]; entry?.round === this.round; entry = entry.older) {
      visit(entry.tail);
    }
  }
}

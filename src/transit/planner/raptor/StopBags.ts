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

/** For each stop, the tails that no other beats on both time and rank: a Pareto set. */
export class StopBags {
  /** By stop: the tails of the current round. */
  readonly fresh: (Tail[] | undefined)[];
  /** The stops that have any. */
  marked: number[] = [];
  private readonly all = new Map<number, Tail[]>();

  constructor(stopCount: number) {
    this.fresh = new Array<Tail[] | undefined>(stopCount);
  }

  startRound(): void {
    this.marked.forEach(stop => (this.fresh[stop] = undefined));
    this.marked = [];
  }

  /** Keeps a tail unless the stop has one as good, which never has more rides. */
  offer(stop: number, tail: Tail): void {
    const known = this.all.get(stop) ?? [];
    if (known.some(other => beats(other, tail))) {
      return;
    }
    known.push(tail);
    this.all.set(stop, known);

    const fresh = this.fresh[stop]?.filter(other => !beats(tail, other));
    if (fresh) {
      fresh.push(tail);
    } else {
      this.marked.push(stop);
    }
    this.fresh[stop] = fresh ?? [tail];
  }
}

function beats(a: Tail, b: Tail): boolean {
  return a.seconds <= b.seconds && ranksAsHigh(a, b);
}

import type { Ride } from './query';

/** One way of getting to a stop. */
export interface Label {
  seconds: number;
  walkSeconds: number;
  /** Null where the last step was on foot. */
  ride: Ride | null;
  previous: Label | null;
}

const EMPTY: readonly Label[] = [];

/** For each stop, the labels that no other beats on both time and walking: a Pareto set. */
export class StopBags {
  private readonly all = new Map<number, Label[]>();
  private added = new Map<number, Label[]>();

  at(stop: number): readonly Label[] {
    return this.all.get(stop) ?? EMPTY;
  }

  /** Whether the stop has a label that is at least as good. It never has more rides. */
  beats(stop: number, seconds: number, walkSeconds: number): boolean {
    for (const label of this.at(stop)) {
      if (label.seconds <= seconds && label.walkSeconds <= walkSeconds) {
        return true;
      }
    }
    return false;
  }

  add(stop: number, label: Label): void {
    this.all.set(stop, withLabel(this.all.get(stop), label));
    this.added.set(stop, withLabel(this.added.get(stop), label));
  }

  /** The labels added since the last call, by stop. */
  takeNew(): Map<number, Label[]> {
    const { added } = this;
    this.added = new Map();
    return added;
  }
}

function withLabel(bag: Label[] | undefined, label: Label): Label[] {
  return bag
    ? bag
        .filter(old => old.seconds < label.seconds || old.walkSeconds < label.walkSeconds)
        .concat(label)
    : [label];
}

import type { Ride } from './rides';

/** One way of getting to a stop. */
export interface BagLabel {
  seconds: number;
  walkSeconds: number;
  /** Null where the last step was on foot. */
  ride: Ride | null;
  previous: BagLabel | null;
}

/** A link in a stop's list of labels, newest first. */
export interface BagEntry extends BagLabel {
  round: number;
  older: BagEntry | undefined;
}

/** For each stop, the labels that no other beats on both time and walking: a Pareto set. */
export class StopBags {
  /** By stop: the last round that gave it a label. */
  readonly lastRounds: Uint8Array;
  round = 1;
  private readonly newest: (BagEntry | undefined)[];
  private readonly touched: Int32Array;
  private touchedCount = 0;

  constructor(stopCount: number) {
    this.lastRounds = new Uint8Array(stopCount);
    this.newest = new Array<BagEntry | undefined>(stopCount);
    this.touched = new Int32Array(stopCount);
  }

  startRound(): void {
    this.round++;
    this.touchedCount = 0;
  }

  /** Keeps a label unless the stop has one as good, which never has more rides. */
  offer(
    stop: number,
    seconds: number,
    walkSeconds: number,
    ride: Ride | null,
    previous: BagLabel | null,
  ): void {
    const { round } = this;
    const older = this.lastRounds[stop] === 0 ? undefined : this.newest[stop];
    for (let other = older; other; other = other.older) {
      if (other.seconds <= seconds && other.walkSeconds <= walkSeconds) {
        return;
      }
    }

    const entry: BagEntry = { seconds, walkSeconds, ride, previous, round, older };
    for (let kept = entry; kept.older;) {
      if (seconds <= kept.older.seconds && walkSeconds <= kept.older.walkSeconds) {
        kept.older = kept.older.older;
      } else {
        kept = kept.older;
      }
    }
    this.newest[stop] = entry;
    if (this.lastRounds[stop] !== round) {
      this.lastRounds[stop] = round;
      this.touched[this.touchedCount++] = stop;
    }
  }

  /** The stops that have gained a label in this round. */
  freshStops(): Int32Array {
    return this.touched.subarray(0, this.touchedCount);
  }

  forEachFresh(stop: number, visit: (label: BagLabel, stop: number) => void): void {
    for (let entry = this.newest[stop]; entry?.round === this.round; entry = entry.older) {
      visit(entry, stop);
    }
  }
}

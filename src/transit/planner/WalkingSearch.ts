import { FORBIDDEN, forEachLineFrom } from './graph';
import type { Journey, Query, Ride } from './query';
import type { CostToGo } from './rounds';
import { firstRunFrom } from './runLists';
import { StopBags, type Label } from './StopBags';

/** What a trip must stay within, and what is known to lie ahead of each stop. */
export interface Fence {
  rides: number;
  seconds: number;
  walkSeconds: number;
  timeToGo: CostToGo;
  walkToGo: CostToGo;
}

/** Someone on board during the scan of a line. */
interface Rider {
  run: number;
  boardCall: number;
  from: Label;
}

/**
 * Multi-criteria RAPTOR: the trip with the least walking inside a fence, then the earliest, then
 * the one with the fewest rides. Rounds count the rides, and each stop keeps every mix of time and
 * walking that no other beats.
 */
export async function leastWalkingWithin(query: Query, fence: Fence): Promise<Journey | null> {
  const search = new WalkingSearch(query, fence);
  for (let ridesLeft = fence.rides - 1; ridesLeft >= 0; ridesLeft--) {
    await search.takeRides(ridesLeft);
    search.walkToDestination();
    if (ridesLeft > 0) {
      await search.makeChanges(ridesLeft);
    }
  }
  return search.best;
}

class WalkingSearch {
  best: Journey | null = null;
  private walkBudget: number;
  private readonly ready = new StopBags();
  private readonly alighted = new StopBags();

  constructor(
    private readonly query: Query,
    private readonly fence: Fence,
  ) {
    this.walkBudget = fence.walkSeconds;
    const walkToGo = fence.walkToGo.alighted[fence.rides]!;
    const timeToGo = fence.timeToGo.alighted[fence.rides]!;
    for (const { stop, seconds } of query.firstWalks) {
      if (
        seconds + walkToGo[stop]! <= fence.walkSeconds &&
        seconds + timeToGo[fence.timeToGo.slots[stop]!]! <= fence.seconds
      ) {
        this.ready.add(stop, { seconds, walkSeconds: seconds, ride: null, previous: null });
      }
    }
  }

  async takeRides(ridesLeft: number): Promise<void> {
    const boarders = this.ready.takeNew();
    const scans: [line: number, firstCall: number][] = [];
    forEachLineFrom(this.query.ahead.map, Array.from(boarders.keys()), (line, firstCall) => {
      if (this.query.usable[line]) {
        scans.push([line, firstCall]);
      }
    });
    await this.query.pacer.map(scans, ([line, call]) =>
      this.rideLine(line, call, boarders, ridesLeft),
    );
  }

  walkToDestination(): void {
    for (const last of this.query.lastWalks) {
      for (const label of this.alighted.at(last.stop)) {
        const seconds = label.seconds + last.seconds;
        const walkSeconds = label.walkSeconds + last.seconds;
        const isBetter =
          !this.best || walkSeconds < this.best.walkSeconds || seconds < this.best.seconds;
        if (seconds <= this.fence.seconds && walkSeconds <= this.walkBudget && isBetter) {
          this.best = { rides: ridesTo(label), seconds, walkSeconds };
          this.walkBudget = walkSeconds;
        }
      }
    }
  }

  async makeChanges(ridesLeft: number): Promise<void> {
    await this.query.pacer.map(Array.from(this.alighted.takeNew()), ([stop, labels]) =>
      labels.forEach(label => this.changeFrom(stop, label, ridesLeft)),
    );
  }

  private rideLine(
    line: number,
    firstCall: number,
    boarders: Map<number, Label[]>,
    ridesLeft: number,
  ): void {
    const { stops, canBoard, canAlight, arrivals, departures } = this.query.ahead.map.lines[line]!;
    const runs = this.query.ahead.runs[line]!;
    const { start } = this.query;
    const { walkBudget, fence } = this;
    const walkToGo = fence.walkToGo.ready[ridesLeft]!;
    const timeToGo = fence.timeToGo.ready[ridesLeft]!;
    const { slots } = fence.timeToGo;
    const callCount = stops.length;
    let riders: Rider[] = [];

    for (let call = firstCall; call < callCount; call++) {
      const stop = stops[call]!;
      for (const { run, boardCall, from } of riders) {
        const { walkSeconds } = from;
        if (walkSeconds + walkToGo[stop]! <= walkBudget && canAlight[call]) {
          const seconds = runs.starts[run]! + arrivals[runs.rows[run]! + call]! - start;
          if (
            seconds + timeToGo[slots[stop]!]! <= fence.seconds &&
            !this.alighted.beats(stop, seconds, walkSeconds)
          ) {
            const ride = { line, run, boardCall, alightCall: call };
            this.alighted.add(stop, { seconds, walkSeconds, ride, previous: from });
          }
        }
      }
      const waiting = boarders.get(stop);
      if (waiting && canBoard[call]) {
        for (const from of waiting) {
          const run = firstRunFrom(
            runs,
            departures,
            call,
            start + from.seconds,
            runs.starts.length,
          );
          if (run < runs.starts.length) {
            riders = withRider(riders, { run, boardCall: call, from });
          }
        }
      }
    }
  }

  private changeFrom(stop: number, previous: Label, ridesLeft: number): void {
    const { firsts, targets, walkSeconds: walks, costs } = this.query.ahead.changes;
    const { walkBudget, fence } = this;
    const walkToGo = fence.walkToGo.alighted[ridesLeft]!;
    const timeToGo = fence.timeToGo.alighted[ridesLeft]!;
    const { slots } = fence.timeToGo;
    const end = firsts[stop + 1]!;

    for (let change = firsts[stop]!; change < end; change++) {
      const walkSeconds = previous.walkSeconds + walks[change]!;
      if (walkSeconds > walkBudget) {
        break;
      }
      const target = targets[change]!;
      const seconds = previous.seconds + costs[change]!;
      if (
        walkSeconds + walkToGo[target]! <= walkBudget &&
        seconds + timeToGo[slots[target]!]! <= fence.seconds &&
        costs[change] !== FORBIDDEN &&
        !this.ready.beats(target, seconds, walkSeconds)
      ) {
        this.ready.add(target, { seconds, walkSeconds, ride: null, previous });
      }
    }
  }
}

/** An earlier run is earlier at every stop, so riders compare by run and walking. */
function withRider(riders: Rider[], newcomer: Rider): Rider[] {
  const beats = (a: Rider, b: Rider): boolean =>
    a.run <= b.run && a.from.walkSeconds <= b.from.walkSeconds;
  return riders.some(rider => beats(rider, newcomer))
    ? riders
    : riders.filter(rider => !beats(newcomer, rider)).concat(newcomer);
}

function ridesTo(label: Label | null): Ride[] {
  return label ? ridesTo(label.previous).concat(label.ride ?? []) : [];
}

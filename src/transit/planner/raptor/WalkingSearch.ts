import { FORBIDDEN, forEachPatternFrom, shortestOf } from '../network/graph';
import { firstRunFrom } from '../network/runLists';
import type { CostToGo } from './CostToGo';
import { readyAfter, type Journey, type Query } from './query';
import type { Ride } from './rides';
import { StopBags, type BagLabel } from './StopBags';

const PATTERNS_PER_BATCH = 100;
const STOPS_PER_BATCH = 200;

/** What a trip must stay within, and what is known to lie ahead of each stop. */
export interface Fence {
  rides: number;
  seconds: number;
  walkSeconds: number;
  timeToGo: CostToGo;
  walkToGo: CostToGo;
}

/** Someone on board during the scan of a pattern. */
interface Rider {
  run: number;
  boardCall: number;
  from: BagLabel;
}

/**
 * Multi-criteria RAPTOR: the trip with the least walking inside a fence, then the earliest, then
 * the one with the fewest rides. Rounds count the rides, and each stop keeps every mix of time and
 * walking that no other beats.
 */
export async function searchAllCriteria(query: Query, fence: Fence): Promise<Journey | null> {
  const search = new WalkingSearch(query, fence);
  search.walkFromOrigin();
  for (let rides = 1; rides <= fence.rides; rides++) {
    const ridesLeft = fence.rides - rides;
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
  /** Falls to the best trip's walking as trips are found. */
  private walkBudget: number;
  private readonly ready: StopBags;
  private readonly alighted: StopBags;

  constructor(
    private readonly query: Query,
    private readonly fence: Fence,
  ) {
    this.walkBudget = fence.walkSeconds;
    this.ready = new StopBags(query.ahead.map.stopCount);
    this.alighted = new StopBags(query.ahead.map.stopCount);
  }

  walkFromOrigin(): void {
    const { fence } = this;
    const { costs: timeToGo, slots } = fence.timeToGo.onBoarding(fence.rides);
    const walkAllowed = this.walkBudget - shortestOf(this.query.lastWalks);
    for (const walk of this.query.firstWalks) {
      const seconds = readyAfter(walk, this.query);
      if (walk.seconds <= walkAllowed && seconds + timeToGo[slots[walk.stop]!]! <= fence.seconds) {
        this.ready.offer(walk.stop, seconds, walk.seconds, null, null);
      }
    }
  }

  async takeRides(ridesLeft: number): Promise<void> {
    const { ahead, pacer } = this.query;
    const withinTime = this.fence.timeToGo.patterns(ridesLeft + 1);
    const withinWalking = this.fence.walkToGo.patterns(ridesLeft + 1);
    const scans: { pattern: number; firstCall: number }[] = [];
    forEachPatternFrom(ahead.map, this.ready.freshStops(), withinTime, (pattern, firstCall) => {
      if (withinWalking[pattern]) {
        scans.push({ pattern, firstCall });
      }
    });
    this.alighted.startRound();
    await pacer.inBatches(scans, PATTERNS_PER_BATCH, batch =>
      batch.forEach(({ pattern, firstCall }) => this.ridePattern(pattern, firstCall, ridesLeft)),
    );
  }

  walkToDestination(): void {
    for (const last of this.query.lastWalks) {
      this.alighted.forEachFresh(last.stop, label => {
        const seconds = label.seconds + last.seconds;
        const walkSeconds = label.walkSeconds + last.seconds;
        const isBetter =
          !this.best || (walkSeconds - this.best.walkSeconds || seconds - this.best.seconds) < 0;
        if (seconds <= this.fence.seconds && walkSeconds <= this.walkBudget && isBetter) {
          this.best = { rides: ridesTo(label), seconds, walkSeconds };
          this.walkBudget = walkSeconds;
        }
      });
    }
  }

  async makeChanges(ridesLeft: number): Promise<void> {
    const changeFrom = this.changeMaker(ridesLeft);
    this.ready.startRound();
    await this.query.pacer.inBatches(this.alighted.freshStops(), STOPS_PER_BATCH, stops =>
      stops.forEach(stop => this.alighted.forEachFresh(stop, changeFrom)),
    );
  }

  private ridePattern(pattern: number, firstCall: number, ridesLeft: number): void {
    const {
      ready,
      alighted,
      fence,
      walkBudget,
      query: { ahead, start },
    } = this;
    const { stops, canBoard, canAlight, arrivals } = ahead.map.patterns[pattern]!;
    const { starts, rows } = ahead.runs[pattern]!;
    const { costs: walkToGo, slots: walkSlots } = fence.walkToGo.onAlighting(ridesLeft);
    const { costs: timeToGo, slots: timeSlots } = fence.timeToGo.onAlighting(ridesLeft);
    const callCount = stops.length;
    let riders: Rider[] = [];

    for (let call = firstCall; call < callCount; call++) {
      const stop = stops[call]!;
      const walkAllowed = walkBudget - walkToGo[walkSlots[stop]!]!;
      if (walkAllowed >= 0 && canAlight[call]) {
        const timeAllowed = fence.seconds - timeToGo[timeSlots[stop]!]!;
        for (const { run, boardCall, from } of riders) {
          const seconds = starts[run]! + arrivals[rows[run]! + call]! - start;
          if (from.walkSeconds <= walkAllowed && seconds <= timeAllowed) {
            alighted.offer(
              stop,
              seconds,
              from.walkSeconds,
              { pattern, run, boardCall, alightCall: call },
              from,
            );
          }
        }
      }
      if (ready.lastRounds[stop] === ready.round && canBoard[call]) {
        riders = this.board(riders, pattern, call);
      }
    }
  }

  private board(onBoard: Rider[], pattern: number, call: number): Rider[] {
    const { ahead, start } = this.query;
    const { stops, departures } = ahead.map.patterns[pattern]!;
    const runs = ahead.runs[pattern]!;
    let riders = onBoard;
    this.ready.forEachFresh(stops[call]!, from => {
      // An earlier run is earlier at every stop, so a newcomer is of use only on a run that comes
      // before those of all riders who have walked as little.
      let runToBeat = runs.starts.length;
      for (const rider of riders) {
        if (rider.from.walkSeconds <= from.walkSeconds && rider.run < runToBeat) {
          runToBeat = rider.run;
        }
      }
      const run = firstRunFrom(runs, departures, call, start + from.seconds, runToBeat);
      if (run < runToBeat) {
        riders = riders.filter(
          rider => rider.run < run || rider.from.walkSeconds < from.walkSeconds,
        );
        riders.push({ run, boardCall: call, from });
      }
    });
    return riders;
  }

  private changeMaker(ridesLeft: number): (from: BagLabel, stop: number) => void {
    const { ready, fence, walkBudget } = this;
    const { offsets, targets, walkSeconds: walks, costs } = this.query.ahead.changes;
    const { costs: walkToGo, slots: walkSlots } = fence.walkToGo.onBoarding(ridesLeft);
    const { costs: timeToGo, slots: timeSlots } = fence.timeToGo.onBoarding(ridesLeft);
    const walkAllowed = walkBudget - shortestOf(this.query.lastWalks);

    return (from, stop) => {
      const end = offsets[stop + 1]!;
      for (let change = offsets[stop]!; change < end; change++) {
        const walkSeconds = from.walkSeconds + walks[change]!;
        if (walkSeconds > walkAllowed) {
          break;
        }
        const target = targets[change]!;
        const seconds = from.seconds + costs[change]!;
        if (
          walkSeconds + walkToGo[walkSlots[target]!]! <= walkBudget &&
          seconds + timeToGo[timeSlots[target]!]! <= fence.seconds &&
          costs[change] !== FORBIDDEN
        ) {
          ready.offer(target, seconds, walkSeconds, null, from);
        }
      }
    };
  }
}

function ridesTo(label: BagLabel | null): Ride[] {
  return label ? ridesTo(label.previous).concat(label.ride ?? []) : [];
}

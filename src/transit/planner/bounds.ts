import { MINUTE } from '../time/units';
import { MAX_RIDES } from './limits';
import type { Query } from './query';
import { rideByTimetable, rideWithoutWaiting } from './riding';
import { searchInRounds, UNREACHED, type CostToGo, type Reach, type RoundResult } from './rounds';
import { firstRunFrom } from './runLists';

// Quick searches for one criterion each. They fence in the slow search for all three.

/** From each stop, a time to the destination that no trip can beat. */
export async function sketchTimeToGo(query: Query): Promise<CostToGo> {
  const { map, changes } = query.back.sketch;
  const reach = await searchInRounds(
    {
      map,
      changes,
      usable: query.usable,
      ride: (line, call, round) =>
        rideWithoutWaiting(map.lines[line]!, map.lines[line]!, call, round),
      starts: query.lastWalks.map(({ stop, seconds }) => ({
        stop: query.cellSlots[stop]!,
        seconds,
      })),
      ends: [],
      maxRides: MAX_RIDES,
      limit: query.horizonSeconds,
      toGo: null,
    },
    query.pacer,
  );
  return { ...reach, slots: query.cellSlots };
}

/** The earliest arrival with each number of rides up to a maximum, where it is within a limit. */
export function earliestArrivals(
  query: Query,
  maxRides: number,
  limit: number,
  toGo: CostToGo,
): Promise<RoundResult> {
  const { map, changes, runs } = query.ahead;
  return searchInRounds(
    {
      map,
      changes,
      usable: query.usable,
      ride: (line, call, round) =>
        rideByTimetable(map.lines[line]!, runs[line]!, query.start, call, round),
      starts: query.firstWalks,
      ends: query.lastWalks,
      maxRides,
      limit,
      toGo,
    },
    query.pacer,
  );
}

/** From each stop, how long before an arrival the rider must be there to make it. */
export async function exactTimeToGo(
  query: Query,
  rides: number,
  seconds: number,
  outward: Reach,
): Promise<CostToGo> {
  const fromTheEnd: Query = {
    ...query,
    ahead: query.back,
    back: query.ahead,
    start: -(query.start + seconds),
    firstWalks: query.lastWalks,
    lastWalks: [],
  };
  const reach = await earliestArrivals(fromTheEnd, rides, seconds, {
    ...outward,
    slots: query.stopSlots,
  });
  return { ...reach, slots: query.stopSlots };
}

const NO_TIMES = new Uint8Array(0xffff);
const FREE_RIDE = { arrivals: NO_TIMES, departures: NO_TIMES };

/** From each stop, the least walking that is still to come, where that is within a limit. */
export async function walkingToGo(query: Query, limit: number): Promise<CostToGo> {
  const { map, changes } = query.back;
  const reach = await searchInRounds(
    {
      map,
      changes: { ...changes, costs: changes.walkSeconds },
      usable: query.usable,
      ride: (line, call, round) => rideWithoutWaiting(map.lines[line]!, FREE_RIDE, call, round),
      starts: query.lastWalks,
      ends: [],
      maxRides: MAX_RIDES,
      limit,
      toGo: null,
    },
    query.pacer,
  );
  return { ...reach, slots: query.stopSlots };
}

/** Narrows the usable lines to those with a run under way in the first so many seconds. */
export function linesRunning({ ahead, usable, start }: Query, seconds: number): Uint8Array {
  return usable.map((isUsable, index) => {
    const { arrivals, longestSeconds } = ahead.map.lines[index]!;
    const runs = ahead.runs[index]!;
    const run = firstRunFrom(runs, arrivals, 0, start - longestSeconds, runs.starts.length);
    return run < runs.starts.length && runs.starts[run]! <= start + seconds ? isUsable : 0;
  });
}

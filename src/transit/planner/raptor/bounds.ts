import { shortestOf } from '../network/graph';
import { atLeast, fromOtherEnd, type CostToGo } from './CostToGo';
import { mirrorQuery, readyAfter, type Query } from './query';
import { rideByTimetable, rideWithoutWaiting } from './riding';
import { searchInRounds, type RoundResult } from './rounds';

// Quick searches for one criterion each. They fence in the slow search for all three.

/** A trip's first rides stay near its origin and need no bound, so bounds look only this far back. */
const BOUNDED_RIDES = 3;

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
      ride: (pattern, call, boardable, alighted) =>
        rideByTimetable(
          map.patterns[pattern]!,
          runs[pattern]!,
          query.start,
          call,
          boardable,
          alighted,
        ),
      starts: query.firstWalks.map(walk => ({ stop: walk.stop, seconds: readyAfter(walk, query) })),
      ends: query.lastWalks,
      maxRides,
      limit,
      toGo,
    },
    query.pacer,
  );
}

/** From each stop, a time to the destination that no trip can beat. */
export async function sketchTimeToGo(query: Query): Promise<CostToGo> {
  const { map, changes } = query.back.sketch;
  const reach = await searchInRounds(
    {
      map,
      changes,
      ride: (pattern, call, boardable, alighted) =>
        rideWithoutWaiting(
          map.patterns[pattern]!,
          map.patterns[pattern]!,
          call,
          boardable,
          alighted,
        ),
      starts: query.lastWalks.map(({ stop, seconds }) => ({
        stop: query.cellSlots[stop]!,
        seconds,
      })),
      ends: [],
      maxRides: BOUNDED_RIDES,
      changesAfterLastRide: true,
      limit: query.horizonSeconds,
      toGo: atLeast(0, query),
    },
    query.pacer,
  );
  return fromOtherEnd(reach, query.cellSlots, atLeast(0, query));
}

/** From each stop, how long before an arrival the rider must be there to make it. */
export async function exactTimeToGo(
  query: Query,
  rides: number,
  seconds: number,
  timeToGetThere: CostToGo,
): Promise<CostToGo> {
  // It must not stop at the latest departure: an earlier one may walk less.
  const fromTheEnd = { ...mirrorQuery(query, query.start + seconds), lastWalks: [] };
  const reach = await earliestArrivals(fromTheEnd, rides, seconds, timeToGetThere);
  return fromOtherEnd(reach, query.stopSlots, atLeast(0, query));
}

/** Riding costs no walking, so this is a row of zeros that is longer than any pattern. */
const NO_TIMES = new Uint8Array(0xffff);
const FREE_RIDE = { arrivals: NO_TIMES, departures: NO_TIMES };

/** From each stop, the least walking that is still to come, where that is within a limit. */
export async function walkingToGo(query: Query, limit: number): Promise<CostToGo> {
  const { map, changes } = query.back;
  const reach = await searchInRounds(
    {
      map,
      changes: { ...changes, costs: changes.walkSeconds },
      ride: (pattern, call, boardable, alighted) =>
        rideWithoutWaiting(map.patterns[pattern]!, FREE_RIDE, call, boardable, alighted),
      starts: query.lastWalks,
      ends: [],
      maxRides: BOUNDED_RIDES,
      limit,
      toGo: atLeast(0, query),
    },
    query.pacer,
  );
  return fromOtherEnd(reach, query.stopSlots, atLeast(shortestOf(query.lastWalks), query));
}

import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getOrCreate, itemAt } from '../../src/transit/collections';
import type { Day, Instant } from '../../src/transit/time/units';
import type { FeedTrip, RunTimes } from '../gtfs/types';

/**
 * Splits trips that make the same calls into groups in which no run passes another, on any date.
 * The planner relies on that: the first run to leave a stop is the first to reach every later one.
 */
export function separateOvertakers(
  trips: readonly FeedTrip[],
  dayStart: (day: Day) => Instant,
): FeedTrip[][] {
  const rivals = findRivals(trips, dayStart);
  const groups: Set<FeedTrip>[] = [];
  for (const trip of trips.toSorted((a, b) => a.start - b.start)) {
    const ownRivals = [...(rivals.get(trip) ?? [])];
    const group = groups.find(members => !ownRivals.some(rival => members.has(rival)));
    if (group) {
      group.add(trip);
    } else {
      groups.push(new Set([trip]));
    }
  }
  return groups.map(group => [...group]);
}

/** For each trip, those that it passes or is passed by. */
function findRivals(
  trips: readonly FeedTrip[],
  dayStart: (day: Day) => Instant,
): Map<FeedTrip, Set<FeedTrip>> {
  const rivals = new Map<FeedTrip, Set<FeedTrip>>();
  const greatestGain = spreadOf(uniq(trips.map(trip => trip.times)));
  if (greatestGain === 0) {
    return rivals;
  }

  const runs = trips
    .flatMap(trip => trip.days.map(day => ({ trip, start: dayStart(day) + trip.start })))
    .sort((a, b) => a.start - b.start);
  runs.forEach((leader, index) => {
    for (let next = index + 1; next < runs.length; next++) {
      const follower = itemAt(runs, next);
      const headStart = follower.start - leader.start;
      if (headStart >= greatestGain) {
        break;
      }
      if (!keepsOrder(leader.trip.times, follower.trip.times, headStart)) {
        getOrCreate(rivals, leader.trip, () => new Set()).add(follower.trip);
        getOrCreate(rivals, follower.trip, () => new Set()).add(leader.trip);
      }
    }
  });
  return rivals;
}

function keepsOrder(leader: RunTimes, follower: RunTimes, headStart: number): boolean {
  if (leader === follower) {
    return true;
  }
  // Runs that start together have no order to keep, so they may share a pattern only as twins.
  return (
    headStart > 0 &&
    leader.arrivals.every((time, call) => time <= follower.arrivals[call]! + headStart) &&
    leader.departures.every((time, call) => time <= follower.departures[call]! + headStart)
  );
}

/** The most that any run can gain on another. */
function spreadOf(profiles: readonly RunTimes[]): number {
  const rows = profiles.map(({ arrivals, departures }) => [...arrivals, ...departures]);
  const spreads = range(itemAt(rows, 0).length).map(column => {
    const times = rows.map(row => itemAt(row, column));
    return Math.max(...times) - Math.min(...times);
  });
  return Math.max(...spreads);
}

import { neighbours } from '../transit/collections';
import { spareSeconds } from '../transit/following/problems';
import { ridesOf } from '../transit/planner/rides';
import type { Itinerary, PlanRequest } from '../transit/planner/types';
import { durationText, minutesBetween } from '../transit/time/format';
import { MINUTE } from '../transit/time/units';

/** An arrival this far ahead of the deadline is worth pointing out. */
const NOTABLY_EARLY_MINUTES = 30;

/** "Arrives 28 min late", against the deadline that the rider asked for. */
export function deadlineNote(
  { arriveAt }: Itinerary,
  { mode, time }: Pick<PlanRequest, 'mode' | 'time'>,
): string | null {
  if (mode !== 'arriveBy') {
    return null;
  }
  if (arriveAt > time) {
    const minutesLate = minutesBetween(time, arriveAt);
    return `Arrives ${minutesLate === 0 ? 'seconds' : durationText(minutesLate)} late`;
  }
  const minutes = minutesBetween(arriveAt, time);
  return minutes >= NOTABLY_EARLY_MINUTES ? `Arrives ${durationText(minutes)} early` : null;
}

/** For changes with less than a minute to spare, where the second vehicle does not wait. */
export function tightChangeNote(itinerary: Itinerary): string | null {
  const names = neighbours(ridesOf(itinerary))
    .filter(([from, to]) => spareSeconds({ from, to }) < MINUTE && !to.legs[0]?.isTimedChange)
    .map(([from]) => from.to.name);
  const [first] = names;
  if (first === undefined) {
    return null;
  }
  return names.length > 1 ? `${names.length} tight changes` : `Tight change at ${first}`;
}

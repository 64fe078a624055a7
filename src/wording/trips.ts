import { itemAt } from '../transit/collections';
import { MAX_COUNTDOWN_MINUTES } from '../transit/departures/countdown';
import { ridesOf } from '../transit/planner/rides';
import type { Itinerary, PlanRequest, TripLabel } from '../transit/planner/types';
import {
  clockDigits,
  clockTime,
  dayAndTime,
  durationText,
  isMorning,
  isSameDay,
  minutesBetween,
  timeInSentence,
} from '../transit/time/format';
import { MINUTE, type Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { counted, facts, clauses } from './phrases';
import { frequencyText } from './rides';

export const LABEL_NAMES: Record<TripLabel, string> = {
  fastest: 'Fastest',
  fewestChanges: 'Fewest changes',
  leastWalking: 'Least walking',
};

/** "08:05 – 08:40". On a 12-hour clock, an am or pm that the two share is said once. */
export function timeSpan(zone: TimeZone, from: Instant, to: Instant): string {
  const start =
    isMorning(zone, from) === isMorning(zone, to) ? clockDigits(zone, from) : clockTime(zone, from);
  return `${start} – ${clockTime(zone, to)}`;
}

export function tripMinutes({ departAt, arriveAt }: Itinerary): number {
  return minutesBetween(departAt, arriveAt);
}

/** Set only where the clock times alone would pass for today's. */
export function otherDayNote(
  { departAt, arriveAt }: Itinerary,
  zone: TimeZone,
  now: Instant,
): string | null {
  if (!isSameDay(zone, departAt, now)) {
    return dayAndTime(zone, departAt, now);
  }
  return isSameDay(zone, arriveAt, now) ? null : `Arrives ${timeInSentence(zone, arriveAt, now)}`;
}

/** What an option costs and saves against the fastest: "6 min later, 9 min less walking". */
export function tradeOff(
  trip: Itinerary,
  options: readonly Itinerary[],
  mode: PlanRequest['mode'],
): string | null {
  const fastest = itemAt(options, 0);
  if (trip === fastest) {
    return whyFastest(fastest, options, mode);
  }
  const extraChanges = trip.changes - fastest.changes;
  const extraWalk = (trip.walkSeconds - fastest.walkSeconds) / MINUTE;
  return clauses(
    timeCost(trip, fastest, mode),
    extraChanges !== 0 &&
      counted(Math.abs(extraChanges), extraChanges > 0 ? 'more change' : 'fewer change'),
    extraWalk !== 0 && `${Math.abs(extraWalk)} min ${extraWalk > 0 ? 'more' : 'less'} walking`,
  );
}

/** The fastest need not be the shortest. */
function whyFastest(
  fastest: Itinerary,
  options: readonly Itinerary[],
  mode: PlanRequest['mode'],
): string | null {
  if (mode === 'arriveBy') {
    return 'Leaves latest';
  }
  const looksSlower = options.some(
    other =>
      tripMinutes(other) < tripMinutes(fastest) &&
      minutesBetween(fastest.arriveAt, other.arriveAt) > 0,
  );
  return looksSlower ? 'Arrives first' : null;
}

function timeCost(trip: Itinerary, fastest: Itinerary, mode: PlanRequest['mode']): string {
  if (mode === 'arriveBy') {
    const earlier = minutesBetween(trip.departAt, fastest.departAt);
    return earlier === 0 ? 'Same departure' : `Leave ${durationText(earlier)} earlier`;
  }
  const later = minutesBetween(fastest.arriveAt, trip.arriveAt);
  return later === 0 ? 'Same arrival' : `${durationText(later)} later`;
}

/** "1 change · 9 min walk" */
export function effortText(itinerary: Itinerary): string {
  if (ridesOf(itinerary).length === 0) {
    return 'Walk all the way';
  }
  const changes = itinerary.changes === 0 ? 'No changes' : counted(itinerary.changes, 'change');
  const walkMinutes = itinerary.walkSeconds / MINUTE;
  return facts(changes, walkMinutes === 0 ? 'No walking' : `${walkMinutes} min walk`);
}

/** "Leave in 4 min", for a trip that starts within the hour. */
export function leaveText(itinerary: Itinerary, now: Instant): string | null {
  // Rounded down like a countdown, so that it never promises time that the rider does not have.
  const minutes = Math.floor((itinerary.departAt - now) / MINUTE);
  if (hasLeft(itinerary, now) || minutes > MAX_COUNTDOWN_MINUTES) {
    return null;
  }
  return minutes > 0 ? `Leave in ${minutes} min` : 'Leave now';
}

export function hasLeft({ departAt }: Itinerary, now: Instant): boolean {
  return minutesBetween(departAt, now) > 0;
}

/** "Catch the 08:04 from Times Sq-42 St, every 4 min" */
export function boardingText(itinerary: Itinerary, zone: TimeZone): string | null {
  const [first] = ridesOf(itinerary);
  return first
    ? clauses(
        `Catch the ${clockDigits(zone, first.depart)} from ${first.from.name}`,
        frequencyText(first, zone),
      )
    : null;
}

import { ridesOf } from '../transit/planner/rides';
import type { Itinerary, NoRouteCause, PlanOutcome } from '../transit/planner/types';
import {
  clockTime,
  durationText,
  minutesBetween,
  timeAfter,
  timeInSentence,
} from '../transit/time/format';
import type { Instant } from '../transit/time/units';
import type { TimeZone } from '../transit/time/zone';
import { lineName } from '../transit/timetable/lineName';
import { clauses } from './phrases';
import { leadsElsewhere, walkText } from './walks';

/** A trip is the last one for a while if missing it costs this much. */
const LAST_ONE_MINUTES = 60;

/** "Last one until 05:28", from the best way on for a rider who misses the trip at some moment. */
export function lastOneNote(
  trip: Itinerary,
  missedAt: Instant,
  ifMissed: PlanOutcome,
  zone: TimeZone,
): string | null {
  if (ifMissed.kind === 'noRoute') {
    return lacksTimetable(ifMissed.cause) ? 'May be the last one' : 'Last one for 24 hours';
  }
  const [next] = ifMissed.kind === 'trips' ? ifMissed.itineraries : [];
  if (!next) {
    return null;
  }
  const minutesLost = minutesBetween(trip.arriveAt, next.arriveAt);
  if (minutesLost < LAST_ONE_MINUTES) {
    return null;
  }
  const boardAt = ridesOf(next)[0]?.depart ?? next.departAt;
  return minutesBetween(missedAt, next.departAt) < LAST_ONE_MINUTES
    ? `Missing it costs ${durationText(minutesLost)}`
    : `Last one until ${timeAfter(zone, boardAt, trip.departAt)}`;
}

/** The next way on after a missed change, and what it costs against the plan. */
export function wayOnText(
  outcome: PlanOutcome,
  planned: Itinerary,
  zone: TimeZone,
  now: Instant,
): string {
  if (outcome.kind === 'noRoute' && lacksTimetable(outcome.cause)) {
    return 'The timetable on this phone does not cover the next way on.';
  }
  const [way] = outcome.kind === 'trips' ? outcome.itineraries : [];
  if (!way) {
    return 'There is no other way on within 24 hours.';
  }
  const later = minutesBetween(planned.arriveAt, way.arriveAt);
  const arrival = clauses(
    `Arrive ${timeInSentence(zone, way.arriveAt, now)}`,
    later === 0
      ? 'with no time lost'
      : `${durationText(Math.abs(later))} ${later > 0 ? 'later' : 'sooner'}`,
  );

  const [first, ...others] = ridesOf(way);
  if (!first) {
    return `Walk from here. ${arrival}.`;
  }
  const time = clockTime(zone, first.depart);
  const line = lineName(first.route);
  // "The 08:38 45" would read as one number.
  const vehicle = /^\d/.test(line) ? `${line} at ${time}` : `${time} ${line}`;
  const [start] = way.legs;
  const take =
    start?.kind === 'walk' && leadsElsewhere(start)
      ? `${walkText(start)} for the ${vehicle}`
      : `Take the ${vehicle}`;
  return `${clauses(take, ...others.map(ride => `then the ${lineName(ride.route)}`))}. ${arrival}.`;
}

/** Missing data must not read as missing service. */
function lacksTimetable(cause: NoRouteCause | null): boolean {
  return cause === 'outsideTimetable' || cause === 'operatorOutsideTimetable';
}

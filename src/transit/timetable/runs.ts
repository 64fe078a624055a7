import { range } from 'es-toolkit/math';
import { firstIndexWhere } from '../collections';
import type { Day, Instant } from '../time/units';
import type { Calendar, Pattern, TripVariant } from './types';

/** One trip on one day. */
export interface Run {
  pattern: Pattern;
  trip: number;
  serviceDay: Day;
  start: Instant;
}

/** The runs that leave a pattern's first stop in a period, both ends included, in order. */
export function runsStarting(
  calendar: Calendar,
  pattern: Pattern,
  from: Instant,
  to: Instant,
): Run[] {
  const runs: Run[] = [];
  forEachRun(calendar, pattern, from, to, (trip, start, serviceDay) =>
    runs.push({ pattern, trip, serviceDay, start }),
  );
  return runs.sort((a, b) => a.start - b.start);
}

/** Visits the same runs day by day, which is almost in order: yesterday's 25:10 comes before today's 00:50. */
export function forEachRun(
  { firstDay, dayStarts, services }: Calendar,
  { tripStarts, tripServices }: Pattern,
  from: Instant,
  to: Instant,
  visit: (trip: number, start: Instant, serviceDay: Day) => void,
): void {
  const tripCount = tripStarts.length;
  const earliestDayStart = from - tripStarts[tripCount - 1]!;
  const firstTripFrom = (seconds: number): number =>
    firstIndexWhere(tripCount, trip => tripStarts[trip]! >= seconds);

  let day = firstIndexWhere(dayStarts.length, index => dayStarts[index]! >= earliestDayStart);
  for (; day < dayStarts.length && dayStarts[day]! <= to; day++) {
    const dayStart = dayStarts[day]!;
    const end = firstTripFrom(Math.floor(to - dayStart) + 1);
    for (let trip = firstTripFrom(from - dayStart); trip < end; trip++) {
      if (services[tripServices[trip]!]![day] === '1') {
        visit(trip, dayStart + tripStarts[trip]!, firstDay + day);
      }
    }
  }
}

/** The run of a trip that starts at an instant. */
export function runOf(calendar: Calendar, pattern: Pattern, trip: number, start: Instant): Run {
  const day = calendar.dayStarts.indexOf(start - pattern.tripStarts[trip]!);
  return { pattern, trip, serviceDay: calendar.firstDay + day, start };
}

/** The runs that may be on their way at some time in a period. */
export function runsUnderWay(
  calendar: Calendar,
  pattern: Pattern,
  from: Instant,
  to: Instant,
): Run[] {
  return runsStarting(calendar, pattern, from - pattern.longestSeconds, to);
}

export function arrivalAt({ pattern, trip, start }: Run, call: number): Instant {
  return start + pattern.arrivals[timesRow(pattern, trip) + call]!;
}

export function departureAt({ pattern, trip, start }: Run, call: number): Instant {
  return start + pattern.departures[timesRow(pattern, trip) + call]!;
}

/** Where a trip's times begin in its pattern's `arrivals` and `departures`. */
function timesRow(pattern: Pattern, trip: number): number {
  return pattern.tripProfiles[trip]! * pattern.stops.length;
}

export function variantOf({ pattern, trip }: Run): TripVariant {
  return pattern.variants[pattern.tripVariants[trip]!]!;
}

export function headsignAt(run: Run, call: number): string {
  const { headsigns } = variantOf(run);
  return headsigns[firstIndexWhere(headsigns.length, at => headsigns[at]![0] > call) - 1]![1];
}

/** What `Timetable.tripNames` takes. */
export function tripNumberOf({ pattern, trip }: Run): number {
  return pattern.firstTripNumber + trip;
}

/** The same for all of a pattern's trips, on whatever days they run. */
export function tripNumbersOf({ firstTripNumber, tripStarts }: Pattern): number[] {
  return range(tripStarts.length).map(trip => firstTripNumber + trip);
}

export function isSameRun(a: Run, b: Run): boolean {
  return tripNumberOf(a) === tripNumberOf(b) && a.serviceDay === b.serviceDay;
}

/** False where a train passes through, or stops only for its own needs. */
export function servesRiders(pattern: Pattern, call: number): boolean {
  return pattern.canBoard[call] === 1 || pattern.canAlight[call] === 1;
}

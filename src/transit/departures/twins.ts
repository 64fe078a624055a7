import { uniqWith } from 'es-toolkit/array';
import { groupBy, lastOf } from '../collections';
import { feedOf } from '../timetable/ids';
import { lineName } from '../timetable/lineName';
import { arrivalAt, departureAt, headsignAt } from '../timetable/runs';
import type { Departure, RunCall } from './types';

// Twins are one vehicle that the timetable lists twice: under two trips, two route ids or two feeds.

/** A departure or a live call, at the one station that all of them share. */
type Listing = Pick<Departure, 'route' | 'runCall'>;

/** Keeps the first of each set of twins. */
export function withoutTwins<T extends Listing>(listings: readonly T[]): T[] {
  return Array.from(groupBy(listings, timetabledAt).values()).flatMap(together =>
    together.length > 1 ? uniqWith(together, areTwins) : together,
  );
}

export function timetabledAt({ runCall }: Listing): number | null {
  return runCall && departureAt(runCall.run, runCall.call);
}

export function areTwins(a: Listing, b: Listing): boolean {
  const isSameLine = lineName(a.route) === lineName(b.route) && a.route.vehicle === b.route.vehicle;
  if (!a.runCall || !b.runCall || !isSameLine || timetabledAt(a) !== timetabledAt(b)) {
    return false;
  }
  // A railway can give all of its lines one short name, such as IC.
  return areInOneFeed(a, b)
    ? a.route.longName === b.route.longName &&
        stopAndLastStop(a.runCall) === stopAndLastStop(b.runCall)
    : headsignAndEnd(a.runCall) === headsignAndEnd(b.runCall);
}

export function areInOneFeed(a: Listing, b: Listing): boolean {
  return feedOf(a.route.id) === feedOf(b.route.id);
}

function stopAndLastStop({ run: { pattern }, call }: RunCall): string {
  return `${pattern.stops[call] ?? ''} ${lastOf(pattern.stops)}`;
}

/** Each feed has stops of its own, so those cannot be compared. */
function headsignAndEnd({ run, call }: RunCall): string {
  return `${headsignAt(run, call).toLowerCase()} ${arrivalAt(run, run.pattern.stops.length - 1)}`;
}

import type { TimeZone } from '../../src/transit/time/zone';
import { InputError } from '../cli/InputError';
import { keepSameTime, timeZoneOf } from '../gtfs/timeZones';
import type { DayRange, Feed } from '../gtfs/types';

/** The zone that all of a region's feeds share. */
export function regionTimeZone(first: Feed, others: readonly Feed[], days: DayRange): TimeZone {
  const name = first.timeZoneName;
  const odd = others.find(feed => !keepSameTime(name, feed.timeZoneName, days));
  if (odd) {
    const cause = `its time zone, ${odd.timeZoneName}, is not that of ${first.label}, ${name}`;
    throw new InputError(odd.label, cause);
  }
  return timeZoneOf(name, days);
}

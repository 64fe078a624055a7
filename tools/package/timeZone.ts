import { firstIndexWhere } from '../../src/transit/collections';
import { DAY, HOUR, MINUTE, toDate, type Instant } from '../../src/transit/time/units';
import type { TimeZone } from '../../src/transit/time/zone';
import { InputError, quote } from '../cli/InputError';
import type { DayRange, Feed } from '../gtfs/types';

/** A phone can keep a package long after its timetable ends, and its clock must still be right. */
const MARGIN_DAYS = 400;

/** The zone that all of a region's feeds share. */
export function regionTimeZone(first: Feed, others: readonly Feed[], days: DayRange): TimeZone {
  const zone = timeZoneOf(first, days);
  for (const feed of others.filter(({ timeZoneName }) => timeZoneName !== zone.name)) {
    if (JSON.stringify({ ...timeZoneOf(feed, days), name: zone.name }) !== JSON.stringify(zone)) {
      const cause = `its time zone, ${feed.timeZoneName}, is not that of ${first.label}, ${zone.name}`;
      throw new InputError(feed.label, cause);
    }
  }
  return zone;
}

function timeZoneOf(feed: Feed, days: DayRange): TimeZone {
  const format = offsetFormat(feed);
  const offsetAt = (instant: Instant): number => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(format.format(toDate(instant))) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  };

  const start = (days.first - MARGIN_DAYS) * DAY;
  const changes: TimeZone['changes'] = [];
  for (let from = start; from < (days.last + MARGIN_DAYS) * DAY; from += DAY) {
    const offset = offsetAt(from + DAY);
    if (offset !== offsetAt(from)) {
      const second = firstIndexWhere(DAY, elapsed => offsetAt(from + elapsed) === offset);
      changes.push({ at: from + second, offset });
    }
  }
  return { name: feed.timeZoneName, offset: offsetAt(start), changes };
}

function offsetFormat({ label, timeZoneName }: Feed): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: timeZoneName, timeZoneName: 'longOffset' });
  } catch {
    const cause = `agency_timezone ${quote(timeZoneName)} is not a zone like Europe/Oslo`;
    throw new InputError(`${label}: agency.txt`, cause);
  }
}

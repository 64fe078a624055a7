import { isEqual } from 'es-toolkit/predicate';
import { firstIndexWhere } from '../../src/transit/collections';
import { DAY, HOUR, MINUTE, toDate, type Instant } from '../../src/transit/time/units';
import type { TimeZone } from '../../src/transit/time/zone';
import type { DayRange } from './types';

/** A phone can keep a package long after its timetable ends, and its clock must still be right. */
const MARGIN_DAYS = 400;

export function isTimeZone(name: string): boolean {
  try {
    offsetFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** Such as Europe/Oslo and Europe/Stockholm. */
export function keepSameTime(name: string, otherName: string, days: DayRange): boolean {
  return (
    name === otherName || isEqual(timeZoneOf(name, days), { ...timeZoneOf(otherName, days), name })
  );
}

/** A zone with its offset changes around some days. */
export function timeZoneOf(name: string, days: DayRange): TimeZone {
  const format = offsetFormat(name);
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
  return { name, offset: offsetAt(start), changes };
}

function offsetFormat(name: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
}

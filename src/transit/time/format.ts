import { itemAt } from '../collections';
import { DAY, MINUTE, toDate, weekdayOf, type Day, type Instant } from './units';
import { clockSeconds, localDay, type TimeZone } from './zone';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const NEAR_DAYS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "08:05". Seconds are dropped, never rounded, so an arrival cannot read later than its departure. */
export function clockTime(zone: TimeZone, instant: Instant): string {
  const minutes = Math.floor(clockSeconds(zone, instant) / MINUTE);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** "12 Dec" */
export function dateText(day: Day): string {
  const date = toDate(day * DAY);
  return `${date.getUTCDate()} ${itemAt(MONTHS, date.getUTCMonth())}`;
}

/** "Today", "Tomorrow" or "Sat 12 Dec". */
export function dayText(zone: TimeZone, instant: Instant, now: Instant): string {
  const day = localDay(zone, instant);
  return (
    NEAR_DAYS.get(day - localDay(zone, now)) ??
    `${itemAt(WEEKDAYS, weekdayOf(day))} ${dateText(day)}`
  );
}

export function isSameDay(zone: TimeZone, a: Instant, b: Instant): boolean {
  return localDay(zone, a) === localDay(zone, b);
}

/** "08:05" today, and "Tomorrow 05:12" on any other day. */
export function dayAndTime(zone: TimeZone, instant: Instant, now: Instant): string {
  const time = clockTime(zone, instant);
  return isSameDay(zone, instant, now) ? time : `${dayText(zone, instant, now)} ${time}`;
}

/** The same in the middle of a sentence: "05:12 tomorrow" or "05:12 on Sat 12 Dec". */
export function timeInSentence(zone: TimeZone, instant: Instant, now: Instant): string {
  const time = clockTime(zone, instant);
  const daysAhead = localDay(zone, instant) - localDay(zone, now);
  const day = NEAR_DAYS.get(daysAhead)?.toLowerCase() ?? `on ${dayText(zone, instant, now)}`;
  return daysAhead === 0 ? time : `${time} ${day}`;
}

/** The minutes between two times as their clock times show them, so that figures on a card add up. */
export function minutesBetween(from: Instant, to: Instant): number {
  return Math.floor(to / MINUTE) - Math.floor(from / MINUTE);
}

/** "45 min", "2 h" or "4 h 50". */
export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${twoDigits(minutes % 60)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

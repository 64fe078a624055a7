import { itemAt } from '../collections';
import { DAY, HOUR, MINUTE, toDate, weekdayOf, type Day, type Instant } from './units';
import { clockSeconds, localDay, type TimeZone } from './zone';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const NEAR_DAYS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "08:05", or "8:05 am" with a space that does not break. */
export function clockTime(zone: TimeZone, instant: Instant): string {
  const halfOfDay = isMorning(zone, instant) ? 'am' : 'pm';
  const digits = clockDigits(zone, instant);
  return zone.hourCycle === 12 ? `${digits}\u00a0${halfOfDay}` : digits;
}

export function isMorning(zone: TimeZone, instant: Instant): boolean {
  return clockSeconds(zone, instant) < 12 * HOUR;
}

/** "08:05" or "8:05". Seconds are dropped, so an arrival cannot read later than its departure. */
export function clockDigits(zone: TimeZone, instant: Instant): string {
  const seconds = clockSeconds(zone, instant);
  const hour = Math.floor(seconds / HOUR);
  const shownHour = zone.hourCycle === 12 ? hour % 12 || 12 : twoDigits(hour);
  return `${shownHour}:${twoDigits(Math.floor((seconds % HOUR) / MINUTE))}`;
}

/** "12 Dec" */
export function dateText(day: Day): string {
  const date = toDate(day * DAY);
  return `${date.getUTCDate()} ${itemAt(MONTHS, date.getUTCMonth())}`;
}

/** "Today", "Tomorrow" or "Sat 12 Dec", with the year when it is not this one. */
export function dayText(zone: TimeZone, instant: Instant, now: Instant): string {
  const day = localDay(zone, instant);
  const today = localDay(zone, now);
  const yearOf = (each: Day): number => toDate(each * DAY).getUTCFullYear();
  const year = yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`;
  return (
    NEAR_DAYS.get(day - today) ?? `${itemAt(WEEKDAYS, weekdayOf(day))} ${dateText(day)}${year}`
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

/** "05:12 next day", for a time within a day after another, which need not be today. */
export function timeAfter(zone: TimeZone, instant: Instant, earlier: Instant): string {
  const time = clockTime(zone, instant);
  return isSameDay(zone, instant, earlier) ? time : `${time} next day`;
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

/** Whole seconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** A calendar date, as days since 1970-01-01. */
export type Day = number;

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toDate(instant: Instant): Date {
  return new Date(instant * 1000);
}

export function toInstant(date: Date): Instant {
  return Math.floor(date.getTime() / 1000);
}

/** Reads ISO 8601 text that has an offset or `Z`. */
export function parseInstant(text: string): Instant {
  return toInstant(new Date(text));
}

/** Reads `2027-01-08` or GTFS's `20270108`. Null for anything else, 30 February included. */
export function parseDay(text: string): Day | null {
  const iso = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const day = parseInstant(`${iso}T00:00:00Z`) / DAY;
  return Number.isInteger(day) && isoDay(day) === iso ? day : null;
}

export function isoInstant(instant: Instant): string {
  return toDate(instant).toISOString().replace('.000', '');
}

export function isoDay(day: Day): string {
  return isoInstant(day * DAY).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return toDate(day * DAY).getUTCDay();
}

import { DAY, HOUR, type Day, type Instant } from './units';

export const HOUR_CYCLES = [12, 24] as const;
export type HourCycle = (typeof HOUR_CYCLES)[number];

/** A zone with its offset changes written out, because `Intl` cannot be trusted on phones. */
export interface TimeZone {
  name: string;
  /** Seconds ahead of UTC before the first change. */
  offset: number;
  /** In time order. */
  changes: { at: Instant; offset: number }[];
  /** How its times are written for the rider. A package's own zone has none, which means 24. */
  hourCycle?: HourCycle;
}

export function offsetAt(zone: TimeZone, instant: Instant): number {
  let { offset } = zone;
  for (const change of zone.changes) {
    if (change.at <= instant) {
      offset = change.offset;
    }
  }
  return offset;
}

export function localDay(zone: TimeZone, instant: Instant): Day {
  return Math.floor((instant + offsetAt(zone, instant)) / DAY);
}

/** What the region's clocks show, as seconds after 00:00. */
export function clockSeconds(zone: TimeZone, instant: Instant): number {
  return (instant + offsetAt(zone, instant)) % DAY;
}

/** When the region's clocks show a time on a date. */
export function instantAt(zone: TimeZone, day: Day, seconds: number): Instant {
  const asIfUtc = day * DAY + seconds;
  const estimate = asIfUtc - offsetAt(zone, asIfUtc);
  return asIfUtc - offsetAt(zone, estimate);
}

/** Timetables count from 12 hours before noon, which is not midnight when the clocks change. */
export function serviceDayStart(zone: TimeZone, day: Day): Instant {
  return instantAt(zone, day, 12 * HOUR) - 12 * HOUR;
}

import { clockTime, durationText } from '../transit/time/format';
import { MINUTE, type Instant } from '../transit/time/units';
import { offsetAt, type TimeZone } from '../transit/time/zone';

/** "Clocks go back 1 h at 02:00", or null where they do not change in a period. */
export function clockChangeNote(zone: TimeZone, from: Instant, to: Instant): string | null {
  const change = zone.changes.find(({ at }) => at > from && at <= to);
  if (!change) {
    return null;
  }
  const offsetBefore = offsetAt(zone, from);
  const minutes = (change.offset - offsetBefore) / MINUTE;
  const time = clockTime({ ...zone, offset: offsetBefore, changes: [] }, change.at);
  return `Clocks go ${minutes > 0 ? 'forward' : 'back'} ${durationText(Math.abs(minutes))} at ${time}`;
}

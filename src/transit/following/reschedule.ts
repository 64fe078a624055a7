import { MINUTE, type Instant } from '../time/units';
import { isAboutDelay, type Warning } from './warnings';

/** A train that is held outside a station slips by seconds, and must not sound the alarm each time. */
const WARN_AGAIN_SECONDS = 3 * MINUTE;

/** When each warning was set to fire, by its id. */
export type ScheduledWarnings = Record<string, Instant>;

export interface Rescheduling {
  toSet: Warning[];
  toCancel: string[];
  scheduled: ScheduledWarnings;
}

/** What the phone must be told, to go from the warnings that it has to those that are wanted. */
export function reschedule(
  wanted: readonly Warning[],
  before: ScheduledWarnings,
  now: Instant,
): Rescheduling {
  const isWanted = (id: string): boolean => wanted.some(warning => warning.id === id);
  // One that stops being true is forgotten and may sound again, unless it is about a wavering delay.
  const sounded: ScheduledWarnings = Object.fromEntries(
    Object.entries(before).filter(
      ([id, fireAt]) => fireAt <= now && (isWanted(id) || isAboutDelay(id)),
    ),
  );
  const toSet = wanted.filter(({ id, fireAt, usefulUntil }) => {
    const soundedAt = sounded[id] ?? -Infinity;
    return usefulUntil > now && fireAt >= soundedAt + WARN_AGAIN_SECONDS;
  });
  const scheduled = {
    ...sounded,
    ...Object.fromEntries(toSet.map(({ id, fireAt }) => [id, fireAt])),
  };
  const toCancel = Object.keys(before).filter(id => !isWanted(id) || !(id in scheduled));
  return { toSet, toCancel, scheduled };
}

import { MINUTE, type Instant } from '../time/units';

/** A train that is held outside a station slips by seconds, and must not sound the alarm each time. */
const WARN_AGAIN_SECONDS = 5 * MINUTE;

export interface Warning {
  id: string;
  fireAt: Instant;
  /** After this the warning is of no use. */
  arriveAt: Instant;
  title: string;
  body: string;
}

/** When each notification was set to fire, by its id. */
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
  // One that has sounded but is no longer true is taken back, and may then sound again.
  const fired = Object.fromEntries(
    Object.entries(before).filter(
      ([id, fireAt]) => fireAt <= now && wanted.some(warning => warning.id === id),
    ),
  );
  const toSet = wanted.filter(({ id, fireAt, arriveAt }) =>
    id in fired ? fireAt > now + WARN_AGAIN_SECONDS : arriveAt > now,
  );
  const scheduled = {
    ...fired,
    ...Object.fromEntries(toSet.map(({ id, fireAt }) => [id, fireAt])),
  };
  return { toSet, toCancel: Object.keys(before).filter(id => !(id in scheduled)), scheduled };
}

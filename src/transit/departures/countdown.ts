import { MINUTE, type Instant } from '../time/units';
import type { Departure } from './types';

/** A departure further off than this shows its clock time alone. */
export const MAX_COUNTDOWN_MINUTES = 60;

export type DepartureTimes = Pick<Departure, 'scheduledAt' | 'estimatedAt'>;

export function expectedAt(departure: DepartureTimes): Instant {
  return departure.estimatedAt ?? departure.scheduledAt;
}

/** It stays at zero for the few seconds until a board drops what has left. */
export function countdownMinutes(departure: DepartureTimes, now: Instant): number {
  return Math.max(Math.floor((expectedAt(departure) - now) / MINUTE), 0);
}

import type { Instant } from '../transit/time/units';

export interface Clock {
  now(): Instant;
  /** Seconds that the phone's own zone is ahead of UTC. */
  utcOffset(): number;
}

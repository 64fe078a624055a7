import type { Clock } from '../services/Clock';
import { MINUTE, toInstant } from '../transit/time/units';

export function clockFrom(read: () => Date): Clock {
  return { now: () => toInstant(read()), utcOffset: () => -read().getTimezoneOffset() * MINUTE };
}

export const systemClock = clockFrom(() => new Date());

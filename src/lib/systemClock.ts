import type { Clock } from '../services/Clock';
import { MINUTE, toInstant } from '../transit/time/units';

export const systemClock: Clock = {
  now: () => toInstant(new Date()),
  utcOffset: () => -new Date().getTimezoneOffset() * MINUTE,
};

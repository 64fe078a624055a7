import type { HourCycle } from '../transit/time/zone';
import type { Units } from '../wording/distances';

/** How times and distances are written. */
export interface Formats {
  hourCycle: HourCycle;
  units: Units;
}

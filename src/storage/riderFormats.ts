import type { Formats } from '../services/Formats';
import type { Settings } from './recordSchemas';

/** The rider's own choice, and the phone's where they have made none. */
export function riderFormats(chosen: Pick<Settings, keyof Formats>, phone: Formats): Formats {
  return { hourCycle: chosen.hourCycle ?? phone.hourCycle, units: chosen.units ?? phone.units };
}

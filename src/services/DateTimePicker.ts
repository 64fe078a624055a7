import type { Instant } from '../transit/time/units';
import type { HourCycle } from '../transit/time/zone';

/**
 * The phone's own picker, shown for as long as it is mounted. iOS draws a wheel in place and
 * reports each turn. Android draws nothing in place: it asks for the date and then the time in two
 * dialogs, reports once, and asks to be closed.
 */
export interface DateTimePickerProps {
  value: Instant;
  timeZoneName: string;
  hourCycle?: HourCycle;
  onChange: (value: Instant) => void;
  onClose: () => void;
}

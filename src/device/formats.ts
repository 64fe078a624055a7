import { uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Formats } from '../services/Formats';

export function readPhoneFormats(): Formats {
  return {
    hourCycle: uses24HourClock() ? 24 : 12,
    units: usesMetricSystem() ? 'kilometres' : 'miles',
  };
}

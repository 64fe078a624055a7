import type { ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useClockValue } from '../../hooks/app/useClock';
import {
  countdownMinutes,
  expectedAt,
  MAX_COUNTDOWN_MINUTES,
  type DepartureTimes,
} from '../../transit/departures/countdown';
import { clockDigits } from '../../transit/time/format';
import { AppText } from '../AppText';

/**
 * Goes with a `Countdown`, except while that shows the clock time itself. A board never looks far
 * enough ahead to need am or pm.
 */
export function ClockTime({ departure }: { departure: DepartureTimes }): ReactElement | null {
  const { zone } = useRegion();
  const isFarOff = useClockValue(now => countdownMinutes(departure, now) > MAX_COUNTDOWN_MINUTES);
  return isFarOff ? null : (
    <AppText variant="smallFact" color="caption">
      {clockDigits(zone, expectedAt(departure))}
    </AppText>
  );
}

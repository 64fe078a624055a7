import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { useClockValue } from '../../hooks/app/useClock';
import {
  countdownMinutes,
  expectedAt,
  MAX_COUNTDOWN_MINUTES,
  type DepartureTimes,
} from '../../transit/departures/countdown';
import { clockTime } from '../../transit/time/format';
import { AppText } from '../AppText';
import { SourceTag } from './SourceTag';

export interface DepartureTimeProps extends DepartureTimes {
  /** A departure sooner than this is dimmed. */
  walkMinutes: number | null;
}

/** Follows the clock by itself, so that a tick redraws this one figure and not the list around it. */
export const DepartureTime = memo(function Countdown({
  walkMinutes,
  ...times
}: DepartureTimeProps): ReactElement {
  const minutes = useClockValue(now => countdownMinutes(times, now));
  const time = clockTime(useRegion().zone, expectedAt(times));
  const isLive = times.estimatedAt !== null;
  const inTimeColor = isLive ? 'accentText' : 'text';
  const color = minutes < (walkMinutes ?? 0) ? 'faint' : inTimeColor;

  return (
    <View style={styles.cell}>
      {minutes > MAX_COUNTDOWN_MINUTES ? (
        <AppText variant="smallFigure" color={color}>
          {time}
        </AppText>
      ) : (
        <>
          <AppText variant="figure" color={color}>
            {minutes === 0 ? 'Now' : minutes}
            {minutes > 0 && (
              <AppText variant="tag" color="caption" style={styles.unit}>
                {' '}
                min
              </AppText>
            )}
          </AppText>
          <AppText variant="fact" color="caption">
            {time}
          </AppText>
        </>
      )}
      <SourceTag isLive={isLive} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    minWidth: 66,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  // Android would give the whole line a nested text's height, and cut off the figure.
  unit: { letterSpacing: 0, lineHeight: undefined },
});

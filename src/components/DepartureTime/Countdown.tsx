import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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

export interface CountdownProps {
  departure: DepartureTimes;
  /** A departure sooner than this is dimmed. */
  walkMinutes: number | null;
  size: keyof typeof SIZES;
}

/** With a space that does not break. */
const UNIT = '\u00a0min';

/** `words` is for "Now" and for a clock time, which are wider than a count of minutes. */
const SIZES = {
  large: { figure: 'countdown', words: 'countdownWords', dimmed: 'faint' },
  medium: { figure: 'laterCountdown', words: 'laterCountdown', dimmed: 'caption' },
  small: { figure: 'tag', words: 'tag', dimmed: 'caption' },
} as const;

/** Follows the clock by itself, so that a tick redraws this one figure and not the list around it. */
export function Countdown({ departure, walkMinutes, size }: CountdownProps): ReactElement {
  const { zone } = useRegion();
  const { figure, words, dimmed } = SIZES[size];
  const minutes = useClockValue(now => countdownMinutes(departure, now));
  const inTimeColor = departure.estimatedAt === null ? 'text' : 'accentText';
  const color = minutes < (walkMinutes ?? 0) ? dimmed : inTimeColor;

  if (minutes === 0 || minutes > MAX_COUNTDOWN_MINUTES) {
    return (
      <AppText variant={words} color={color}>
        {minutes === 0 ? 'Now' : clockDigits(zone, expectedAt(departure))}
      </AppText>
    );
  }
  return (
    <AppText variant={figure} color={color}>
      {minutes}
      {size === 'small' ? (
        UNIT
      ) : (
        <AppText variant="tag" color="caption" style={styles.unit}>
          {UNIT}
        </AppText>
      )}
    </AppText>
  );
}

// Android would give the whole line a nested text's height, and cut off the figure.
const styles = StyleSheet.create({ unit: { letterSpacing: 0, lineHeight: undefined } });

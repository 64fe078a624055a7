import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { radius, themedStyles, useColors, useRoom, visibleOn } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Row';

export interface CallRowProps {
  time: string;
  name: string;
  note?: string | null;
  lineColor: string;
  /** The line begins or ends at this row. */
  isFirst?: boolean;
  isLast?: boolean;
  /** Emphasises the stop where the rider gets on or off. */
  isKey?: boolean;
  /** The vehicle has left it, so its part of the line is grey. */
  isPassed?: boolean;
  trailing?: ReactNode;
}

/** One stop of a ride. Rows with no gap between them join up into a line. */
export function CallRow({
  time,
  name,
  note,
  lineColor,
  isFirst,
  isLast,
  isKey,
  isPassed,
  trailing,
}: CallRowProps): ReactElement {
  const styles = useStyles();
  const isCramped = useRoom() === 'cramped';
  const colors = useColors();
  const shade = isPassed ? colors.faint : visibleOn(colors.card, lineColor);
  const standsOut = isKey && !isPassed;
  // Monospace times of one length keep the line straight.
  const timeLength = useRegion().zone.hourCycle === 12 ? '10:00 am'.length : '10:00'.length;
  const line = { backgroundColor: shade };
  const clock = (
    <AppText variant="fact" color={isKey ? 'text' : 'caption'}>
      {time.padStart(timeLength, '\u00a0')}
    </AppText>
  );
  return (
    <Row accessible gap={10}>
      {!isCramped && clock}
      <View style={[styles.track, isPassed && styles.faded]}>
        <View style={[styles.half, !isFirst && line]} />
        <View style={[styles.half, !isLast && line]} />
        <View style={[styles.dot, isKey && styles.keyDot, { borderColor: shade }]} />
      </View>
      <View style={styles.words}>
        {isCramped && clock}
        <AppText variant={isKey ? 'row' : 'small'} color={standsOut ? 'text' : 'secondary'}>
          {name}
        </AppText>
        {note ? (
          <AppText variant="fact" color="caption">
            {note}
          </AppText>
        ) : null}
        {isCramped && <Row>{trailing}</Row>}
      </View>
      {!isCramped && trailing}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  track: { width: 18, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.45 },
  half: { flex: 1, width: 4 },
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderWidth: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  keyDot: { width: 18, height: 18, borderWidth: 4 },
  words: { flex: 1, paddingVertical: 6 },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
  trailing,
}: CallRowProps): ReactElement {
  const styles = useStyles();
  const isCramped = useRoom() === 'cramped';
  const shade = visibleOn(useColors().card, lineColor);
  const line = { backgroundColor: shade };
  const clock = (
    <AppText variant="fact" color={isKey ? 'text' : 'caption'}>
      {time}
    </AppText>
  );
  return (
    <Row accessible gap={10}>
      {!isCramped && clock}
      <View style={styles.track}>
        <View style={[styles.half, !isFirst && line]} />
        <View style={[styles.half, !isLast && line]} />
        <View style={[styles.dot, isKey && styles.keyDot, { borderColor: shade }]} />
      </View>
      <View style={styles.words}>
        {isCramped && clock}
        <AppText variant={isKey ? 'row' : 'small'} color={isKey ? 'text' : 'secondary'}>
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

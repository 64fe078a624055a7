import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useRoom } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

export interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function SegmentedControl<Value>({
  segments,
  chosen,
  onChoose,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isCramped = useRoom() === 'cramped';
  return (
    <View role="radiogroup" style={[styles.track, isCramped && styles.stacked]}>
      {segments.map(({ value, label }) => (
        <Tappable
          key={label}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && styles.chosen]}>
          <AppText
            variant="control"
            color={value === chosen ? 'accentText' : 'secondary'}
            style={styles.label}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radius.sheet,
    backgroundColor: colors.well,
  },
  stacked: { flexDirection: 'column' },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.sheet },
  chosen: { backgroundColor: colors.card, boxShadow: `0 2px 6px ${colors.shadow}` },
  label: { textAlign: 'center' },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TONES, useColors, type Tone } from '../../theme';
import { AppText } from '../AppText';

export interface TagProps {
  label: string;
  tone?: Tone;
  size?: 'regular' | 'compact';
}

export function Tag({ label, tone = 'neutral', size = 'regular' }: TagProps): ReactElement {
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles[size], { backgroundColor: useColors()[fill] }]}>
      <AppText variant="tag" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: 4, paddingHorizontal: 10, borderRadius: radius.pill, flexShrink: 1 },
  compact: { paddingVertical: 1, paddingHorizontal: 5, borderRadius: radius.pill },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TONES, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[fill] }]}>
      <Icon name={icon} size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});

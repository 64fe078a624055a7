import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom, type Tone } from '../../theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Tappable, type TappableProps } from '../Tappable';

export interface ListRowProps extends Pick<
  TappableProps,
  'onPress' | 'role' | 'aria-label' | 'aria-checked' | 'style' | 'disabled'
> {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  /** Under the caption. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  caption,
  children,
  trailing,
  style,
  ...control
}: ListRowProps): ReactElement {
  const Frame = control.onPress ? Tappable : View;
  const hasTile = useRoom() !== 'cramped';
  return (
    <Frame style={[styles.row, style]} {...control}>
      {hasTile && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {caption ? (
          <AppText variant="fact" color="caption">
            {caption}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 3 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TONES, useColors, useRoom, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

export interface ButtonProps extends Pick<
  TappableProps,
  'repeats' | 'style' | 'disabled' | 'aria-label'
> {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  size?: 'large' | 'small';
  icon?: IconName;
}

const LOOKS = {
  primary: { text: 'onAccent', fill: 'accent' },
  tint: TONES.accent,
  quiet: { text: 'text', fill: 'well' },
  card: { text: 'text', fill: 'card' },
  danger: TONES.danger,
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export function Button({
  label,
  look = 'primary',
  size = 'large',
  icon,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { text, fill } = LOOKS[look];
  const backgroundColor = useColors()[fill];
  const isCramped = useRoom() === 'cramped';
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, styles[size], { backgroundColor }, style]}
      {...rest}>
      {icon && !isCramped && <Icon name={icon} size={18} color={text} />}
      <AppText variant={size === 'large' ? 'row' : 'control'} color={text} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radius.pill,
  },
  large: { paddingVertical: 16, paddingHorizontal: 18 },
  small: { paddingVertical: 10, paddingHorizontal: 16 },
  label: { flexShrink: 1, textAlign: 'center' },
});

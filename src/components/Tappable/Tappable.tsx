import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  role = 'button',
  style,
  disabled,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { isSecondTap } from './doubleTap';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Takes every tap of a quick run, as a stepper must. Other controls take a double tap as one. */
  repeats?: boolean;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  role = 'button',
  style,
  disabled,
  repeats = false,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  const press = (event?: GestureResponderEvent): void => {
    const isSecond = event !== undefined && isSecondTap(event);
    if (repeats || !isSecond) {
      onPress?.();
    }
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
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

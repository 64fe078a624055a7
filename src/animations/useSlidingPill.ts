import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { SLIDE } from './timings';

interface SlidingPill {
  style: AnimatedStyle<ViewStyle>;
  /** The `onLayout` of the item that the pill should lie under. */
  moveTo: (event: LayoutChangeEvent) => void;
}

export function useSlidingPill(): SlidingPill {
  const left = useSharedValue(0);
  const width = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    width: width.get(),
    transform: [{ translateX: left.get() }],
  }));

  const moveTo = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const isFirstLayout = width.get() === 0;
    left.set(isFirstLayout ? layout.x : withTiming(layout.x, SLIDE));
    width.set(isFirstLayout ? layout.width : withTiming(layout.width, SLIDE));
  };
  return { style, moveTo };
}

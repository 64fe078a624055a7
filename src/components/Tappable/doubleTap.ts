import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MILLISECONDS = 350;
const DOUBLE_TAP_POINTS = 16;

// One for the whole app, since the first tap often puts another control under the finger.
let lastTap = { time: -Infinity, x: 0, y: 0 };

/** Notes a tap, and tells whether it came straight after another in the same spot. */
export function isSecondTap({ timeStamp, nativeEvent }: GestureResponderEvent): boolean {
  const before = lastTap;
  lastTap = { time: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  return (
    Math.abs(lastTap.time - before.time) < DOUBLE_TAP_MILLISECONDS &&
    Math.hypot(lastTap.x - before.x, lastTap.y - before.y) < DOUBLE_TAP_POINTS
  );
}

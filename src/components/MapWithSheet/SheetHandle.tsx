import { useBottomSheet } from '@gorhom/bottom-sheet';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { SNAP } from './useMapLayout';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A sheet scrolls only when it is up, and a screen reader cannot raise the library's own handle. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  const sheet = useBottomSheet();
  const nearestSnap = (): number => Math.round(sheet.animatedIndex.get());
  const moveBy = (steps: number): void =>
    sheet.snapToIndex(clamp(nearestSnap() + steps, SNAP.lowered, SNAP.raised));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => (nearestSnap() === SNAP.raised ? moveBy(-1) : sheet.expand()));
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Details panel"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.handle}>
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  handle: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 42, height: 5, borderRadius: radius.pill, backgroundColor: colors.faint },
}));

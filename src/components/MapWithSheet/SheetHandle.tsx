import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radius, themedStyles, TOUCH_TARGET } from '../../theme';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A sheet scrolls only when it is up, and a screen reader cannot raise the library's own handle. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  const sheet = useBottomSheet();
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => (sheet.animatedIndex.get() < 0.5 ? sheet.expand() : sheet.collapse()));
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Details panel"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? sheet.expand() : sheet.collapse()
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

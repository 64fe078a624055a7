import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A sheet scrolls only when it is up, and a screen reader cannot raise the library's own handle. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  const sheet = useBottomSheet();
  return (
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
  );
}

const useStyles = themedStyles(colors => ({
  handle: { alignItems: 'center', padding: 10 },
  grip: { width: 42, height: 5, borderRadius: radius.pill, backgroundColor: colors.faint },
}));

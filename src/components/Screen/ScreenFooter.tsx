import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';

/** The main action, fixed under whatever scrolls. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[styles.footer, { marginBottom: useSafeAreaInsets().bottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingVertical: 12, paddingHorizontal: space.gutter },
});

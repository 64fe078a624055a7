import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { useBarsHeight } from './useBarsHeight';

/** The main action, fixed under whatever scrolls. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return <View style={[styles.footer, { marginBottom: useBarsHeight() }]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingVertical: 12, paddingHorizontal: space.gutter },
});

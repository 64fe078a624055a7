import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface RowProps extends ViewProps {
  gap?: number;
  wraps?: boolean;
}

export function Row({ gap = 8, wraps = false, style, ...rest }: RowProps): ReactElement {
  return <View style={[styles.row, { gap }, wraps && styles.wraps, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface RowProps extends ViewProps {
  gap?: number;
  wraps?: boolean;
  /** Between wrapped lines, where it differs from `gap`. */
  rowGap?: number;
}

export function Row({
  gap = 8,
  wraps = false,
  rowGap = gap,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { columnGap: gap, rowGap }, wraps && styles.wraps, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '../../theme';
import { useContentStyle } from './useContentStyle';

export interface ScreenScrollProps extends ScrollViewProps {
  /** Leaves out the padding for the home and tab bars, which the ScreenFooter below adds. */
  isAboveFooter?: boolean;
}

export function ScreenScroll({ isAboveFooter, ...rest }: ScreenScrollProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[useContentStyle(), isAboveFooter && styles.aboveFooter]}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ aboveFooter: { paddingBottom: space.betweenCards } });

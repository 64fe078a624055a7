import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '../../theme';
import { useContentStyle } from './useContentStyle';

/** `useContentStyle` for a FlatList, with separators because it leaves `gap` out of its measurements. */
export function useListSpacing(): {
  contentContainerStyle: ViewStyle;
  ItemSeparatorComponent: () => ReactElement;
} {
  return { contentContainerStyle: { ...useContentStyle(), gap: 0 }, ItemSeparatorComponent: Gap };
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: space.betweenCards } });

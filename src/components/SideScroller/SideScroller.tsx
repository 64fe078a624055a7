import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { space } from '../../theme';

/** A row that scrolls sideways, out to the screen's edges. It works inside sheets too. */
export function SideScroller(
  props: Pick<ViewProps, 'children' | 'role' | 'aria-label'>,
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  content: { flexGrow: 1, gap: space.betweenChips, paddingHorizontal: space.gutter },
});

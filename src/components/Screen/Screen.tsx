import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';

export interface ScreenProps extends PropsWithChildren {
  /** Stays in place while the rest scrolls. */
  header?: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      {header && <View style={styles.header}>{header}</View>}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { gap: 12, paddingTop: space.gutter, paddingBottom: 10, paddingHorizontal: space.gutter },
}));

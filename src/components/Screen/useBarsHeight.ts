import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabBar } from '../../theme';

/** How much of the screen's end lies under the home bar and, on a tab, the tab bar. */
export function useBarsHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  return isTab ? Math.max(bottom, tabBar.minMargin) + tabBar.height : bottom;
}

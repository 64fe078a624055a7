import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabBar } from '../../theme';

/** The height that the home bar and, on a tab, the tab bar cover at the bottom of the screen. */
export function useBarsHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  return isTab ? Math.max(bottom, tabBar.minMargin) + tabBar.height : bottom;
}

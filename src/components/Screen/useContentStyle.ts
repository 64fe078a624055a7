import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TAB_BAR_CLEARANCE } from '../../theme';

/** Gutters and gaps for a scrolling column of cards, which ends clear of the tab and home bars. */
export function useContentStyle(): ViewStyle {
  const isUnderTabBar = useContext(TabBarLayoutContext) !== undefined;
  return {
    gap: space.betweenCards,
    paddingTop: 4,
    paddingHorizontal: space.gutter,
    paddingBottom: useSafeAreaInsets().bottom + (isUnderTabBar ? TAB_BAR_CLEARANCE : space.gutter),
  };
}

import type { ViewStyle } from 'react-native';
import { space } from '../../theme';
import { useBarsHeight } from './useBarsHeight';

/** Gutters and gaps for a scrolling column of cards, which ends clear of the tab and home bars. */
export function useContentStyle(): ViewStyle {
  return {
    gap: space.betweenCards,
    paddingTop: 4,
    paddingHorizontal: space.gutter,
    paddingBottom: useBarsHeight() + space.gutter,
  };
}

import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../theme';

/** A list's `refreshControl`. It spins for the rider's own pulls, not for automatic refreshes. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const onRefresh = (): void => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

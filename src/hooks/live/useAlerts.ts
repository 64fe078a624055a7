import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { minBy, uniq } from 'es-toolkit/array';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { ServiceAlert } from '../../transit/live/types';
import {
  alertsForRoutes,
  withFreshAlerts,
  type CachedAlerts,
} from '../../transit/saved/cachedAlerts';
import { MINUTE, type Instant } from '../../transit/time/units';
import type { Route } from '../../transit/timetable/types';
import { useNow } from '../app/useClock';
import { useIsOffline } from '../app/useIsOffline';
import { LIVE_REFRESH_MILLISECONDS } from './useLiveCalls';

export interface Alerts {
  alerts: ServiceAlert[];
  fetchedAt: Instant | null;
  mayBeOutdated: boolean;
  isLoading: boolean;
  refresh: () => Promise<unknown>;
}

/** The alerts for some routes. What is heard is stored, to be shown again with no signal. */
export function useAlerts(routes: readonly Route[]): Alerts {
  const { clock } = useServices();
  const { alerts: store } = useStores();
  const { key, region, liveFeed } = useRegion();
  const isOffline = useIsOffline();
  const now = useNow(MINUTE);
  const routeIds = uniq(routes.map(route => route.id));

  const stored = (): CachedAlerts =>
    store.get().find(({ regionId }) => regionId === region.id) ?? {
      regionId: region.id,
      fetchedAt: null,
      alerts: [],
    };

  const { data, isLoading, refetch } = useQuery({
    queryKey: [key, 'alerts', routeIds],
    queryFn: async ({ signal }) => {
      const heard = await liveFeed.getAlerts(routeIds);
      const cached = withFreshAlerts(stored(), heard, routeIds, clock.now());
      if (!signal.aborted) {
        // The alerts are shown even if they cannot be kept for later.
        store
          .update(all => [...all.filter(({ regionId }) => regionId !== region.id), cached])
          .catch(() => undefined);
      }
      return { cached, isWhole: heard.isWhole };
    },
    enabled: useIsFocused() && region.alertsSupported && !isOffline,
    staleTime: 0,
    refetchInterval: LIVE_REFRESH_MILLISECONDS,
  });

  const cached = (isOffline ? undefined : data?.cached) ?? stored();
  const alerts = alertsForRoutes(cached.alerts, routeIds, now);
  return {
    alerts,
    // The region's last fetch may have been for other lines.
    fetchedAt: minBy(alerts, alert => alert.fetchedAt)?.fetchedAt ?? cached.fetchedAt,
    mayBeOutdated: isOffline || data?.isWhole === false,
    isLoading,
    refresh: refetch,
  };
}

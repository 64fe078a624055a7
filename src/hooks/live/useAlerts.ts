import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { partition, uniq } from 'es-toolkit/array';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { ServiceAlert } from '../../transit/live/types';
import {
  alertsForRoutes,
  isUpcoming,
  lastChecked,
  withFreshAlerts,
  type CachedAlerts,
} from '../../transit/saved/cachedAlerts';
import { MINUTE, type Instant } from '../../transit/time/units';
import type { Route } from '../../transit/timetable/types';
import { useNow } from '../app/useClock';
import { useIsOffline } from '../app/useIsOffline';
import { LIVE_REFRESH_MILLISECONDS } from './useLiveCalls';

export interface Alerts {
  current: ServiceAlert[];
  upcoming: ServiceAlert[];
  /** The oldest check that these come from. */
  fetchedAt: Instant | null;
  /** Routes that have a feed, but whose alerts have never been heard. */
  unchecked: Route[];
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
      checkedAt: {},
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
  const [upcoming, current] = partition(alerts, alert => isUpcoming(alert, now));
  const covered = routes.filter(route => liveFeed.hasAlertsFor(route));
  const checkTimes = [
    ...covered.flatMap(({ id }) => lastChecked(cached, id) ?? []),
    ...alerts.map(alert => alert.fetchedAt),
  ];
  return {
    current,
    upcoming,
    fetchedAt: checkTimes.length > 0 ? Math.min(...checkTimes) : null,
    unchecked: covered.filter(({ id }) => lastChecked(cached, id) === null),
    mayBeOutdated: isOffline || data?.isWhole === false,
    isLoading,
    refresh: refetch,
  };
}

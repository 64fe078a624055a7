import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DepartureOptions, LiveDepartures } from '../../api/LiveFeed';
import { useRegion } from '../../context/RegionContext';
import { groupBy } from '../../transit/collections';
import { asLapsed } from '../../transit/departures/mergeLive';
import type { LiveCall } from '../../transit/live/types';
import type { Station } from '../../transit/timetable/types';
import { useIsOffline } from '../app/useIsOffline';
import { useCachedCalls } from './useCachedCalls';

export const LIVE_REFRESH_MILLISECONDS = 30_000;
const NO_CALLS: LiveCall[] = [];
const NOTHING_HEARD = { offlineRoutes: [], liveRoutes: [] };

export interface LiveCalls extends Omit<LiveDepartures, 'trouble'> {
  callsAt: (station: Station) => LiveCall[];
  isPhoneOffline: boolean;
  isLoading: boolean;
  refresh: () => Promise<unknown>;
}

/** Live times at some stops, refreshed while they are wanted and the app is in front. */
export function useLiveCalls(
  stopIds: readonly string[],
  isWanted: boolean,
  options?: DepartureOptions,
): LiveCalls {
  const { key, liveFeed } = useRegion();
  const isPhoneOffline = useIsOffline();

  const { data, isLoading, refetch } = useQuery({
    queryKey: [key, 'live', stopIds, options, isPhoneOffline],
    queryFn: async () =>
      isPhoneOffline
        ? { calls: asLapsed(await liveFeed.cachedDepartures(stopIds)), ...NOTHING_HEARD }
        : liveFeed.getDepartures(stopIds, options),
    enabled: isWanted && stopIds.length > 0,
    placeholderData: (previous, query) => (query?.queryKey[0] === key ? previous : undefined),
    staleTime: 0,
    refetchInterval: LIVE_REFRESH_MILLISECONDS,
  });
  // The first answer can take seconds, and a train known to be canceled must not show meanwhile.
  const cached = useCachedCalls(stopIds, isLoading);

  const known = data?.calls ?? cached;
  const calls = known.length > 0 ? known : NO_CALLS;
  const callsAt = useMemo(() => {
    const byStop = groupBy(calls, call => call.stopId);
    return (station: Station) => station.stops.flatMap(stop => byStop.get(stop.id) ?? []);
  }, [calls]);
  const { offlineRoutes, liveRoutes } = data ?? NOTHING_HEARD;
  return {
    calls,
    callsAt,
    offlineRoutes,
    liveRoutes,
    isPhoneOffline,
    isLoading,
    refresh: refetch,
  };
}

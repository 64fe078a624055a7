import { useQuery } from '@tanstack/react-query';
import { useRegion } from '../../context/RegionContext';
import type { LiveCall } from '../../transit/live/types';

/** What earlier requests have brought in about some stops, read afresh each time that it is wanted. */
export function useCachedCalls(stopIds: readonly string[], isWanted: boolean): LiveCall[] {
  const { key, liveFeed } = useRegion();
  const { data } = useQuery({
    queryKey: [key, 'cachedCalls', stopIds],
    queryFn: () => liveFeed.cachedDepartures(stopIds),
    enabled: isWanted,
    staleTime: 0,
  });
  return data ?? [];
}

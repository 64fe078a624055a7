import { useQuery } from '@tanstack/react-query';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { showToast } from '../../lib/toast';
import { isFinished, stopsToWatch } from '../../transit/following/trip';
import type { LiveCall } from '../../transit/live/types';
import { useClockValue } from '../app/useClock';
import { useIsOffline } from '../app/useIsOffline';
import { useWatched } from '../app/useWatched';
import { LIVE_REFRESH_MILLISECONDS } from '../live/useLiveCalls';

/** Keeps the followed trip's warnings in step with live times, on whichever screen the rider is. */
export function useTripWatcher(): void {
  const { follower } = useStores();
  const { key, region, liveFeed } = useRegion();
  const trip = useWatched(follower.trip);
  const isOffline = useIsOffline();
  const seemsOver = useClockValue(now => trip !== null && isFinished(trip, now));

  const fetchCalls = async (): Promise<LiveCall[]> => {
    if (trip?.regionId !== region.id) {
      return [];
    }
    const { stopIds, undisclosed } = stopsToWatch(trip.itinerary);
    return isOffline
      ? liveFeed.cachedDepartures(stopIds)
      : (await liveFeed.getDepartures(stopIds, { undisclosed })).calls;
  };

  const refresh = async (calls: LiveCall[]): Promise<void> => {
    const outcome = await follower.refresh(calls);
    if (outcome === 'alarmsDenied' || outcome === 'notificationsDenied') {
      const what = outcome === 'alarmsDenied' ? 'Alarms' : 'Notifications';
      showToast(`${what} are off, so your trip is no longer being followed.`);
    }
  };

  useQuery({
    // A trip that seems over may only be late, so the feed is asked once more before it ends.
    queryKey: [key, 'followedTrip', trip?.itinerary.id, isOffline, seemsOver],
    queryFn: async ({ signal }) => {
      const calls = await fetchCalls();
      if (!signal.aborted) {
        refresh(calls).catch(() => showToast('Your trip’s warnings could not be updated.'));
      }
      return null;
    },
    enabled: trip !== null,
    staleTime: 0,
    refetchInterval: LIVE_REFRESH_MILLISECONDS,
    notifyOnChangeProps: [],
  });
}

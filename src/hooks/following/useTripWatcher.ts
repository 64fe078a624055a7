import { useQuery } from '@tanstack/react-query';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { showToast } from '../../lib/toast';
import { readReports } from '../../transit/following/readReports';
import type { RunReports } from '../../transit/following/runReport';
import { stopsToWatch, type FollowedTrip } from '../../transit/following/trip';
import { tripState } from '../../transit/following/tripState';
import { useClockValue } from '../app/useClock';
import { useIsOffline } from '../app/useIsOffline';
import { useWatched } from '../app/useWatched';
import { LIVE_REFRESH_MILLISECONDS } from '../live/useLiveCalls';
import { useLiveView } from './useLiveView';

/** Keeps the followed trip's warnings in step with live times, on whichever screen the rider is. */
export function useTripWatcher(): void {
  const { follower } = useStores();
  const { key, region, liveFeed } = useRegion();
  const trip = useWatched(follower.trip);
  const isOffline = useIsOffline();
  const liveView = useLiveView();
  const endsAt = trip ? tripState(trip, liveView().now).endsAt : Infinity;
  const seemsOver = useClockValue(now => now >= endsAt);

  const askOperators = async (): Promise<void> => {
    if (trip?.regionId === region.id && !isOffline) {
      const { stopIds, undisclosed } = stopsToWatch(trip.itinerary);
      await liveFeed.getDepartures(stopIds, { undisclosed });
    }
  };

  const latestReports = async (followed: FollowedTrip): Promise<RunReports> =>
    followed.regionId === region.id ? readReports(followed, liveView()) : followed.reports;

  const refresh = async (): Promise<void> => {
    const outcome = await follower.refresh(latestReports);
    if (outcome === 'alarmsDenied' || outcome === 'notificationsDenied') {
      const what = outcome === 'alarmsDenied' ? 'Alarms' : 'Notifications';
      showToast(`${what} are off, so your trip is no longer being followed.`);
    }
  };

  useQuery({
    // A trip that seems over may only be late, so the feed is asked once more before it ends.
    queryKey: [key, 'followedTrip', trip?.itinerary.id, isOffline, seemsOver],
    queryFn: async ({ signal }) => {
      await askOperators();
      if (!signal.aborted) {
        refresh().catch(() => showToast('Your trip’s warnings could not be updated.'));
      }
      return null;
    },
    enabled: trip !== null,
    staleTime: 0,
    refetchInterval: LIVE_REFRESH_MILLISECONDS,
    notifyOnChangeProps: [],
  });
}

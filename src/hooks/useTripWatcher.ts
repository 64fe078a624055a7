import { useEffect } from 'react';
import { useRegion } from '../context/RegionContext';
import { useStores } from '../context/StoresContext';
import { reportFailedSave } from '../lib/toast';
import { isFinished, stopsToWatch } from '../transit/following/trip';
import { useClockValue } from './useClock';
import { useLiveCalls } from './useLiveCalls';
import { useWatched } from './useWatched';

/** Keeps the followed trip's warnings in step with live times, on whichever screen the rider is. */
export function useTripWatcher(): void {
  const { follower } = useStores();
  const { region } = useRegion();
  const trip = useWatched(follower.trip);

  const { stopIds, undisclosed } = trip
    ? stopsToWatch(trip.itinerary)
    : { stopIds: [], undisclosed: [] };
  const { calls, isLoading } = useLiveCalls(stopIds, trip?.regionId === region.id, { undisclosed });
  const isOver = useClockValue(now => trip !== null && isFinished(trip, now));

  useEffect(() => {
    // A trip that seems over may only be late, so the feed gets its say first.
    if (!isLoading) {
      reportFailedSave(follower.refresh(calls));
    }
  }, [follower, calls, isLoading, isOver]);
}

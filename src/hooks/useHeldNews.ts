import { useRegion } from '../context/RegionContext';
import { useServices } from '../context/ServicesContext';
import { rideNews, type RideNews } from '../transit/following/rideNews';
import { stopsToWatch } from '../transit/following/trip';
import type { Itinerary } from '../transit/planner/types';
import { usePackageQuery } from './usePackageQuery';

/** What the app already knows about a trip's rides. It asks nobody, so the trip stays private. */
export function useHeldNews(itinerary: Itinerary): RideNews[] {
  const { clock } = useServices();
  const { liveFeed } = useRegion();
  const calls = usePackageQuery(['heldCalls', itinerary.id], () =>
    liveFeed.heldDepartures(stopsToWatch(itinerary).stopIds),
  );
  return rideNews(itinerary, calls ?? [], clock.now());
}

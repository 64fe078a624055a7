import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRegion } from '../context/RegionContext';
import { useServices } from '../context/ServicesContext';
import { rideNews, type RideNews } from '../transit/following/rideNews';
import { stopsToWatch } from '../transit/following/trip';
import type { Itinerary } from '../transit/planner/types';

/** What the app already knows about a trip's rides. It asks nobody, so the trip stays private. */
export function useHeldNews(itinerary: Itinerary): RideNews[] {
  const { clock } = useServices();
  const { key, liveFeed } = useRegion();
  const { data: calls } = useQuery({
    queryKey: [key, 'heldCalls', itinerary.id],
    queryFn: () => liveFeed.heldDepartures(stopsToWatch(itinerary).stopIds),
    // More may have been heard by the time that the rider comes back to this screen.
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return rideNews(itinerary, calls ?? [], clock.now());
}

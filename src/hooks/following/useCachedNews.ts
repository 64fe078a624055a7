import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { rideNews, type RideNews } from '../../transit/following/rideNews';
import { stopsToWatch } from '../../transit/following/trip';
import type { Itinerary } from '../../transit/planner/types';
import { useCachedCalls } from '../live/useCachedCalls';

/** What the app already knows about a trip's rides. It asks nobody, so the trip stays private. */
export function useCachedNews(itinerary: Itinerary): RideNews[] {
  const { clock } = useServices();
  // More may have been heard by the time that the rider comes back to this screen.
  const calls = useCachedCalls(stopsToWatch(itinerary).stopIds, useIsFocused());
  return rideNews(itinerary, calls, clock.now());
}

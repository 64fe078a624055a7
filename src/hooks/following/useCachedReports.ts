import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRegion } from '../../context/RegionContext';
import { readReports } from '../../transit/following/readReports';
import type { RunReports } from '../../transit/following/runReport';
import type { ReportedTrip } from '../../transit/following/trip';
import { useLiveView } from './useLiveView';

/** What the app already knows about a trip's runs. It asks nobody, so the trip stays private. */
export function useCachedReports(trip: ReportedTrip, isWanted = true): RunReports {
  const { key } = useRegion();
  const liveView = useLiveView();
  const { data } = useQuery({
    queryKey: [key, 'runReports', trip.itinerary.id],
    queryFn: () => readReports(trip, liveView()),
    // More may have been heard by the time that the rider comes back to this screen.
    enabled: useIsFocused() && isWanted,
    staleTime: 0,
  });
  return data ?? trip.reports;
}

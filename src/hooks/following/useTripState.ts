import type { ReportedTrip } from '../../transit/following/trip';
import { tripState, type TripState } from '../../transit/following/tripState';
import type { Instant } from '../../transit/time/units';
import { useNow } from '../app/useClock';

/** Bus stops can be under a minute apart. */
const STEP_SECONDS = 15;

/** A trip's state, and the time that it holds for. */
export function useTripState(trip: ReportedTrip): { state: TripState; now: Instant } {
  const now = useNow(STEP_SECONDS);
  return { state: tripState(trip, now), now };
}

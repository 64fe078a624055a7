import type { Instant } from '../time/units';
import { placeOf } from '../timetable/stations';
import type { Itinerary, PlanRequest, RideLeg, TripEnd } from './types';

/** From where a ride is boarded, just after it has gone. */
export function ifRideMissed(
  request: PlanRequest,
  ride: Pick<RideLeg, 'from' | 'depart'>,
): PlanRequest {
  return fastestAfter(request, placeOf(ride.from), ride.depart);
}

/** From the door, just too late for a trip. */
export function ifTripMissed(request: PlanRequest, { departAt }: Itinerary): PlanRequest {
  return fastestAfter(request, request.origin, departAt);
}

function fastestAfter(
  { destination, modes, walkSpeedMps, avoid }: PlanRequest,
  origin: TripEnd,
  missedAt: Instant,
): PlanRequest {
  return {
    origin,
    destination,
    mode: 'departAt',
    time: missedAt + 1,
    modes,
    walkSpeedMps,
    avoid,
    fastestOnly: true,
  };
}

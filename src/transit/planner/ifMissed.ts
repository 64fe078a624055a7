import { maxBy } from 'es-toolkit/array';
import { HOUR, type Instant } from '../time/units';
import { placeOf } from '../timetable/stations';
import { ridesOf, type Ride } from './rides';
import type { Itinerary, PlanRequest, TripEnd } from './types';

type Boarding = Pick<Ride, 'from' | 'depart'>;

/** From where a ride is boarded, just after it has gone. */
export function ifRideMissed(request: PlanRequest, { from, depart }: Boarding): PlanRequest {
  return fastestAfter(request, placeOf(from), depart);
}

/** From the door, or from the longest rare ride: a late start may still catch that one another way. */
export function ifTripMissed(request: PlanRequest, trip: Itinerary): PlanRequest {
  const rides = ridesOf(trip);
  const rareRide = maxBy(rides.filter(isRare), ({ depart, arrive }) => arrive - depart);
  return rareRide && rareRide !== rides[0]
    ? ifRideMissed(request, rareRide)
    : fastestAfter(request, request.origin, trip.departAt);
}

function isRare({ depart, legs }: Ride): boolean {
  return (legs[0]?.frequency?.nextDepartures[0] ?? Infinity) - depart >= HOUR;
}

function fastestAfter(request: PlanRequest, origin: TripEnd, missedAt: Instant): PlanRequest {
  const time = missedAt + 1;
  return { ...request, origin, mode: 'departAt', time, boardFrom: time, fastestOnly: true };
}

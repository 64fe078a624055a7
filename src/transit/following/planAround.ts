import { itemAt } from '../collections';
import { MIN_CHANGE_SECONDS } from '../planner/limits';
import type { PlanRequest } from '../planner/types';
import type { Instant } from '../time/units';
import { placeOf } from '../timetable/stations';
import type { TripProblem } from './rideNews';
import type { ChosenTrip } from './trip';

/** The request for a way around a trip's problem, from as far as the rider can get. */
export function planAround(
  { ride, after }: TripProblem,
  { request, itinerary: { legs, departAt } }: ChosenTrip,
  now: Instant,
): PlanRequest {
  const broken = { routeId: ride.route.id, runId: ride.runId };
  const again = { ...request, avoid: [...(request.avoid ?? []), broken] };
  if (now < departAt) {
    return { ...again, time: Math.max(now, request.time), notBefore: now };
  }
  if (!after) {
    // A rider who has set out gets to the stop just as the ride was due.
    const time = Math.max(now, ride.depart);
    return { ...again, mode: 'departAt', origin: placeOf(ride.from), time };
  }

  // A change that needs more than its walk has a minimum of its own, as others there likely do.
  const walkSeconds = itemAt(legs, legs.indexOf(ride) - 1).arrive - after.ride.arrive;
  const minimum = ride.changeSeconds > walkSeconds ? ride.changeSeconds : MIN_CHANGE_SECONDS;
  return {
    ...again,
    mode: 'departAt',
    origin: placeOf(after.ride.to),
    time: Math.max(now, after.arrive),
    boardFrom: after.arrive + minimum,
  };
}

import { uniqBy } from 'es-toolkit/array';
import { itemAt, lastOf } from '../collections';
import { MIN_CHANGE_SECONDS } from '../planner/limits';
import type { Ride } from '../planner/rides';
import type { AvoidedRun, PlanRequest, RideLeg } from '../planner/types';
import type { Instant } from '../time/units';
import { placeOf } from '../timetable/stations';
import type { OnwardRequest } from './keptRides';
import { walkSecondsOf } from './problems';
import { isRiddenInFull, type RideState } from './rideStates';
import { reportOn } from './runReport';
import type { ChosenTrip } from './trip';
import type { TripState } from './tripState';

/**
 * The questions that could mend a trip: from where the rider is, unless they are on board, and from
 * the end of each ride that they can still take.
 */
export function waysOn(trip: ChosenTrip, state: TripState, now: Instant): OnwardRequest[] {
  const { rides, progress, problems } = state;
  const fromHere = progress.stage === 'onBoard' ? [] : [fromWhereRiderIs(trip, state, now)];
  const afterRides = rides.flatMap((ride, index) => {
    const next = rides[index + 1];
    const endsTrip = !next && isRiddenInFull(ride);
    return ride.ridden && index >= progress.index && !endsTrip
      ? afterRide(trip, ride.ridden, next, now)
      : [];
  });
  const causes = problems.map(problem => problem.cause);
  return [...fromHere, ...afterRides].map(request => avoiding(request, runsOf(causes)));
}

export function avoiding(request: OnwardRequest, runs: readonly AvoidedRun[]): OnwardRequest {
  return { ...request, avoid: uniqBy([...(request.avoid ?? []), ...runs], run => run.runId) };
}

export function runsOf(legs: readonly RideLeg[]): AvoidedRun[] {
  return legs.map(({ route, runId }) => ({ routeId: route.id, runId }));
}

function fromWhereRiderIs(trip: ChosenTrip, state: TripState, now: Instant): PlanRequest {
  const { request, itinerary } = trip;
  const { rides, progress } = state;
  if (now < itinerary.departAt) {
    return { ...request, time: Math.max(now, request.time), notBefore: now };
  }

  const left = rides[progress.index - 1]?.ridden;
  if (!left) {
    // A rider who has set out gets to the stop just as the ride was due.
    const { from, depart } = itemAt(rides, 0).planned;
    return { ...request, mode: 'departAt', origin: placeOf(from), time: Math.max(now, depart) };
  }

  const next = rides[progress.index];
  const walk = next?.change?.walk;
  const fromStop = fromEndOf(left, next, request, now);
  return walk && walk.arrive <= now ? { ...fromStop, origin: walk.to } : fromStop;
}

function afterRide(
  { request, itinerary, reports }: ChosenTrip,
  ride: Ride,
  next: RideState | undefined,
  now: Instant,
): OnwardRequest {
  const { runId } = lastOf(ride.legs);
  const count = itinerary.legs.findIndex(leg => leg.kind === 'ride' && leg.runId === runId) + 1;
  // In the new trip, the stop that the rider was told to get off at is simply their stop.
  const legs = itinerary.legs
    .slice(0, count)
    .map(leg => (leg.kind === 'ride' ? (reportOn(leg, reports).divertedLeg ?? leg) : leg));
  const rideLegs = legs.filter(leg => leg.kind === 'ride');
  const keptReports = Object.fromEntries(
    rideLegs.map(leg => [
      leg.runId,
      { ...reportOn(leg, reports), status: 'running' as const, skipsTo: false, divertedLeg: null },
    ]),
  );
  const kept = { request, legs, reports: keptReports, changeSeconds: leastChangeSeconds(next) };
  return avoiding({ ...fromEndOf(ride, next, request, now), kept }, runsOf(rideLegs));
}

function fromEndOf(
  ride: Ride,
  next: RideState | undefined,
  request: PlanRequest,
  now: Instant,
): PlanRequest {
  return {
    ...request,
    mode: 'departAt',
    origin: placeOf(ride.to),
    time: Math.max(now, ride.arrive),
    boardFrom: ride.arrive + leastChangeSeconds(next),
  };
}

/** A change that needs more than its walk has a minimum of its own, as others there likely do. */
function leastChangeSeconds(next: RideState | undefined): number {
  const change = next?.change;
  const hasOwnMinimum = change && change.to.changeSeconds > walkSecondsOf(change.walk);
  return Math.max(hasOwnMinimum ? change.to.changeSeconds : 0, MIN_CHANGE_SECONDS);
}

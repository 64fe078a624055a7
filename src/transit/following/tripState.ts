import type { Ride } from '../planner/rides';
import type { Itinerary } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import { expectedItinerary } from './expectedItinerary';
import type { TripProblem } from './problems';
import { isRiddenInFull, rideStates, type RideState } from './rideStates';
import type { ReportedTrip } from './trip';
import { warningsFor, type Warning } from './warnings';

const FINISH_AFTER_SECONDS = 10 * MINUTE;

/** Where the clock puts a rider who does as they are told. `index` counts the trip's rides. */
export type Progress =
  /** Before the time to leave, and then walking to a ride or waiting for it. */
  | { stage: 'atDoor' | 'boarding'; index: number; ride: Ride }
  /** The last of `stopsLeft` is where they get off. */
  | { stage: 'onBoard'; index: number; ride: Ride; stopsLeft: Ride['intermediateStops'] }
  /** The trip has broken before the ride at `index`, or before its last walk. */
  | { stage: 'stranded'; index: number }
  | { stage: 'lastWalk' | 'arrived'; index: number };

export interface TripState {
  /** The trip at its expected times. */
  itinerary: Itinerary;
  rides: RideState[];
  progress: Progress;
  problems: TripProblem[];
  warnings: Warning[];
  /** Null when the trip no longer gets the rider there. */
  arriveAt: Instant | null;
  /** When it stops being followed. */
  endsAt: Instant;
}

/** All that screens and notifications say about a trip comes from here. */
export function tripState(trip: ReportedTrip, now: Instant): TripState {
  const itinerary = expectedItinerary(trip);
  const rides = rideStates(trip, itinerary, now);
  const arriveAt = rides.every(isRiddenInFull) ? itinerary.arriveAt : null;
  // A broken trip lasts as long as it was meant to, or as long as its rider is on board.
  const getOffTimes = rides.flatMap(({ ridden }) => ridden?.arrive ?? []);
  const lastMoment = arriveAt ?? Math.max(trip.itinerary.arriveAt, ...getOffTimes);
  return {
    itinerary,
    rides,
    progress: progressAt(now, rides, itinerary.departAt, arriveAt),
    problems: rides.flatMap(ride => ride.problems),
    warnings: warningsFor(rides, itinerary),
    arriveAt,
    endsAt: lastMoment + FINISH_AFTER_SECONDS,
  };
}

function progressAt(
  now: Instant,
  rides: readonly RideState[],
  departAt: Instant,
  arriveAt: Instant | null,
): Progress {
  for (const [index, { ridden: ride }] of rides.entries()) {
    if (!ride) {
      return { stage: 'stranded', index };
    }
    if (now < ride.depart) {
      const isAtDoor = now < departAt && departAt < ride.depart;
      return { stage: isAtDoor ? 'atDoor' : 'boarding', index, ride };
    }
    if (now < ride.arrive) {
      const stops = [...ride.intermediateStops, { ...ride.to, arrive: ride.arrive }];
      return { stage: 'onBoard', index, ride, stopsLeft: stops.filter(stop => stop.arrive > now) };
    }
  }
  const index = rides.length;
  if (arriveAt === null) {
    return { stage: 'stranded', index };
  }
  return { stage: now < arriveAt ? 'lastWalk' : 'arrived', index };
}

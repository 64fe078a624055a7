import { lastOf } from '../collections';
import { ridesOf } from '../planner/ridesOf';
import type { Itinerary, PlanRequest } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import type { ScheduledWarnings } from './reschedule';
import type { RideNews } from './rideNews';

const FINISH_AFTER_SECONDS = 10 * MINUTE;

/** A trip with all that is needed to show it and to plan on from it, whatever becomes of the package. */
export interface ChosenTrip {
  regionId: string;
  request: PlanRequest;
  itinerary: Itinerary;
}

export interface FollowedTrip extends ChosenTrip {
  /** The latest word on each ride. */
  news: RideNews[];
}

export interface ActiveTrip extends FollowedTrip {
  scheduled: ScheduledWarnings;
}

export function expectedArrival({ itinerary, news }: FollowedTrip): Instant {
  const lastRide = ridesOf(itinerary).at(-1);
  return itinerary.arriveAt + (lastRide ? (news.at(-1) ?? lastRide).arrive - lastRide.arrive : 0);
}

export function isFinished(trip: FollowedTrip, now: Instant): boolean {
  return now >= expectedArrival(trip) + FINISH_AFTER_SECONDS;
}

/** Where rides begin and end. The first and last of them give away the trip's two ends. */
export function stopsToWatch(itinerary: Itinerary): { stopIds: string[]; undisclosed: string[] } {
  const stopIds = ridesOf(itinerary).flatMap(ride => [ride.from.id, ride.to.id]);
  return {
    stopIds,
    undisclosed: stopIds.filter(id => id === stopIds[0] || id === lastOf(stopIds)),
  };
}

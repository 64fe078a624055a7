import { ridesOf } from '../planner/followUps';
import type { RideLeg } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import { lineTowards } from '../timetable/lineName';
import type { RideNews } from './rideNews';
import type { FollowedTrip } from './trip';

const WARNING_SECONDS = 2 * MINUTE;

export interface Warning {
  id: string;
  fireAt: Instant;
  /** After this the warning is of no use. */
  arriveAt: Instant;
  title: string;
  body: string;
}

export function warningId(rideIndex: number): string {
  return `ride-${rideIndex}`;
}

/** One before the end of each ride, up to the first that is canceled. */
export function warningsFor(trip: FollowedTrip): Warning[] {
  const rides = ridesOf(trip.itinerary);
  const firstCanceled = trip.news.findIndex(news => news.isCanceled);
  return rides.slice(0, firstCanceled < 0 ? undefined : firstCanceled).map((ride, index) => {
    const { depart, arrive } = trip.news[index] ?? ride;
    const next = rides[index + 1];
    return {
      id: warningId(index),
      // On a very short ride, the warning waits until the rider is on board.
      fireAt: Math.max(arrive - WARNING_SECONDS, depart),
      arriveAt: arrive,
      title: `${next ? 'Change' : 'Get off'} at ${ride.to.name}`,
      body: next ? changeText(ride, next, trip.news[index + 1]) : endText(trip),
    };
  });
}

function changeText(ride: RideLeg, next: RideLeg, nextNews: RideNews | undefined): string {
  if (nextNews?.isCanceled) {
    return `The ${lineTowards(next)} is canceled. Open the app to plan again.`;
  }
  const where = [
    next.from.name !== ride.to.name && next.from.name,
    next.from.platform && `platform ${next.from.platform}`,
  ];
  const from = where.filter(Boolean).join(', ');
  return `Next: ${lineTowards(next)}${from ? `, from ${from}` : ''}.`;
}

function endText({ itinerary }: FollowedTrip): string {
  const last = itinerary.legs.at(-1);
  return last?.kind === 'walk'
    ? `Then walk ${(last.arrive - last.depart) / MINUTE} min to ${last.to.name}.`
    : 'This is the end of your trip.';
}

import { range } from 'es-toolkit/math';
import { MAX_RIDES } from '../planner/limits';
import { ridesOf } from '../planner/ridesOf';
import type { RideLeg } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import { lineTowards } from '../timetable/lineName';
import type { Warning } from './reschedule';
import { findProblem, type TripProblem } from './rideNews';
import type { FollowedTrip } from './trip';

const WARNING_SECONDS = 2 * MINUTE;

const CANCELLATION_ID = 'cancellation';
const idOfRide = (index: number): string => `ride-${index}`;

export const WARNING_IDS = [CANCELLATION_ID, ...range(MAX_RIDES).map(idOfRide)];

/** One before the end of each ride up to the first that will not run, and one now for that. */
export function warningsFor(trip: FollowedTrip, now: Instant): Warning[] {
  const rides = ridesOf(trip.itinerary);
  const problem = findProblem(trip.itinerary, trip.news, now);

  const warnings = rides.map((ride, index) => {
    const { depart, arrive } = trip.news[index] ?? ride;
    const next = rides[index + 1];
    const usualBody = next ? changeText(ride, next) : endText(trip);
    return {
      id: idOfRide(index),
      // On a very short ride, the warning waits until the rider is on board.
      fireAt: Math.max(arrive - WARNING_SECONDS, depart),
      arriveAt: arrive,
      title: `${next ? 'Change' : 'Get off'} at ${ride.to.name}`,
      body: problem && problem.ride === next ? problemBody(problem) : usualBody,
    };
  });
  if (!problem || problem.kind === 'missedChange') {
    return warnings;
  }
  return [
    {
      id: CANCELLATION_ID,
      fireAt: now,
      arriveAt: Infinity,
      title: 'Your trip has changed',
      body: problemBody(problem),
    },
    ...warnings.slice(0, rides.indexOf(problem.ride)),
  ];
}

function problemBody({ kind, ride }: TripProblem): string {
  const line = lineTowards(ride);
  const what: Record<TripProblem['kind'], string> = {
    canceled: `The ${line} is canceled`,
    deleted: `The ${line} is no longer in the timetable`,
    missedChange: `You may miss the ${line}`,
  };
  return `${what[kind]}. Open the app to plan again.`;
}

function changeText(ride: RideLeg, next: RideLeg): string {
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

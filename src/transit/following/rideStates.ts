import { itemAt, lastOf } from '../collections';
import { ridesOf, type Ride } from '../planner/rides';
import type { Itinerary } from '../planner/types';
import type { Instant } from '../time/units';
import {
  changeProblem,
  lateProblem,
  serviceProblems,
  type Change,
  type TripProblem,
} from './problems';
import { reportOn, type RunReports } from './runReport';
import type { ReportedTrip } from './trip';

export interface RideState {
  planned: Ride;
  expected: Ride;
  /** As much of `expected` as the rider will be on board for. Null when they cannot get on. */
  ridden: Ride | null;
  /** The change onto it. Null for the first ride, and where the rider cannot get that far. */
  change: Change | null;
  /** How late it arrives. Negative when it is early. */
  delaySeconds: number;
  problems: TripProblem[];
}

/** Goes through a trip ride by ride, as far as the rider can get. */
export function rideStates(
  { itinerary, reports }: ReportedTrip,
  expectedItinerary: Itinerary,
  now: Instant,
): RideState[] {
  const plannedRides = ridesOf(itinerary);
  const states: RideState[] = [];

  for (const [index, expected] of ridesOf(expectedItinerary).entries()) {
    const planned = itemAt(plannedRides, index);
    const firstLeg = itemAt(planned.legs, 0);
    const before = states.at(-1);
    const change =
      before && isRiddenInFull(before)
        ? changeBetween(before.expected, expected, expectedItinerary)
        : null;
    const atChange = change && changeProblem(change, reports);
    const isReached = index === 0 || (change !== null && atChange?.kind !== 'missedChange');
    const running = runningPart(expected, reports);
    const ridden = isReached ? running : null;

    // A delay on an earlier ride either breaks a change or costs nothing.
    const isLast = index === plannedRides.length - 1;
    const late = ridden && isLast ? lateProblem(firstLeg, reportOn(firstLeg, reports)) : null;
    const hasBoarded = ridden !== null && ridden.depart <= now;
    const delay = hasBoarded ? null : (atChange ?? late);
    const service = serviceProblems(planned, reports);
    // A ride that cannot be boarded anyway is not also missed.
    const problems = delay && running ? [delay, ...service] : service;

    const lastLeg = lastOf(planned.legs);
    const due = (reportOn(lastLeg, reports).divertedLeg ?? lastLeg).arrive;
    states.push({
      planned,
      expected,
      ridden,
      change,
      delaySeconds: expected.arrive - due,
      problems,
    });
  }
  return states;
}

/** Whether a ride takes the rider to the stop that was planned. */
export function isRiddenInFull({ planned, ridden }: RideState): boolean {
  return ridden?.to.id === planned.to.id;
}

function changeBetween(from: Ride, to: Ride, { legs }: Itinerary): Change {
  const legBefore = itemAt(legs, legs.indexOf(itemAt(to.legs, 0)) - 1);
  return { from, to, walk: legBefore.kind === 'walk' ? legBefore : null };
}

/** A ride as far as its first problem, or null if it cannot be boarded. */
function runningPart(ride: Ride, reports: RunReports): Ride | null {
  const [first] = serviceProblems(ride, reports);
  if (!first) {
    return ride;
  }
  const isDiverted = first.kind !== 'skipsFrom' && reportOn(first.leg, reports).divertedLeg;
  const legs = ride.legs.slice(0, ride.legs.indexOf(first.leg) + (isDiverted ? 1 : 0));
  return ridesOf({ legs })[0] ?? null;
}

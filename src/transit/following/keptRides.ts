import { sumBy } from 'es-toolkit/math';
import { itemAt, lastOf } from '../collections';
import { ridesOf } from '../planner/rides';
import type { Itinerary, Leg, PlanRequest } from '../planner/types';
import { walkSecondsOf } from './problems';
import type { RunReports } from './runReport';
import type { ChosenTrip } from './trip';

/** The start of a broken trip, up to the end of a ride that the rider is on or will still take. */
export interface KeptRides {
  /** The broken trip's own question. */
  request: PlanRequest;
  legs: Leg[];
  reports: RunReports;
  /** The least time for a change after the last of the legs. */
  changeSeconds: number;
}

/** A question that may start where some kept rides end. */
export interface OnwardRequest extends PlanRequest {
  kept?: KeptRides;
}

/** The trip that an answer makes, with any kept rides in front of it. */
export function wholeTrip(
  { kept, ...request }: OnwardRequest,
  answer: Itinerary,
): Omit<ChosenTrip, 'regionId'> {
  if (!kept) {
    return { request, itinerary: answer, reports: {} };
  }
  const legs = [...kept.legs, ...startingWithChange(answer.legs, kept.changeSeconds)];
  return {
    request: { ...kept.request, modes: request.modes, avoid: request.avoid },
    reports: kept.reports,
    itinerary: {
      ...answer,
      id: `${Object.keys(kept.reports).join(' ')}@${lastOf(kept.legs).arrive} ${answer.id}`,
      departAt: itemAt(legs, 0).depart,
      changes: ridesOf({ legs }).length - 1,
      walkSeconds: sumBy(legs, walkSecondsOf),
      legs,
    },
  };
}

function startingWithChange(legs: readonly Leg[], leastSeconds: number): Leg[] {
  const firstRide = legs.find(leg => leg.kind === 'ride');
  const changeSeconds = Math.max(leastSeconds, walkSecondsOf(itemAt(legs, 0)));
  return legs.map(leg => (leg === firstRide ? { ...firstRide, changeSeconds } : leg));
}

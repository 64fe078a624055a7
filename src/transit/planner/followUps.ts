import { MINUTE } from '../time/units';
import { placeOf } from '../timetable/stations';
import type { Itinerary, PlanRequest, RideLeg } from './types';

// Requests that follow from a plan's results.

/** From where a ride is boarded, just after it has gone. */
export function ifMissed(
  { destination, modes, walkSpeedMps }: Pick<PlanRequest, 'destination' | 'modes' | 'walkSpeedMps'>,
  ride: RideLeg,
): PlanRequest {
  const time = ride.depart + 1;

  return {
    origin: placeOf(ride.from),
    destination,
    mode: 'departAt',
    time,
    modes,
    walkSpeedMps,
    fastestOnly: true,
  };
}

export interface SteppedRequest extends PlanRequest {
  /** Set when the time comes from stepping, and so is not one that the rider asked for. */
  step?: 'earlier' | 'later';
  /** The way back from a step that finds no ride to step on from. */
  steppedFrom?: SteppedRequest;
}

/** The trips that leave after the fastest one shown. */
export function laterThan(request: PlanRequest, fastest: Itinerary): SteppedRequest {
  return {
    ...request,
    step: 'later',
    steppedFrom: request,
    mode: 'departAt',
    time: startOfMinute(fastest.departAt) + MINUTE,
  };
}

/** The trips that arrive before the fastest one shown, even if they have left. */
export function earlierThan(request: PlanRequest, fastest: Itinerary): SteppedRequest {
  return {
    ...request,
    step: 'earlier',
    steppedFrom: request,
    mode: 'arriveBy',
    time: startOfMinute(fastest.arriveAt) - 1,
    notBefore: undefined,
  };
}

export function withoutSteps(request: SteppedRequest): SteppedRequest {
  return { ...request, step: undefined, steppedFrom: undefined };
}

function startOfMinute(instant: number): number {
  return instant - (instant % MINUTE);
}

import { itemAt, lastOf } from '../collections';
import type { Itinerary, Leg, RideLeg, WalkLeg } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import { reportOn, type RunReport } from './runReport';
import type { ReportedTrip } from './trip';

/** Feeds say that a vehicle waits at a timed change, but not for how long. */
const LONGEST_HOLD_SECONDS = 5 * MINUTE;

/** The same legs, at the times and to the stops that the reports give. */
export function expectedItinerary({ itinerary, reports }: ReportedTrip): Itinerary {
  const legs: Leg[] = [];
  for (const [index, leg] of itinerary.legs.entries()) {
    const next = itinerary.legs[index + 1];
    if (leg.kind === 'ride') {
      legs.push(expectedLeg(leg, reportOn(leg, reports), legs.at(-1)));
    } else if (index === 0 && next?.kind === 'ride') {
      // A late vehicle can make up time, so only an early one moves the time to leave.
      legs.push(startingAt(leg, leg.depart + Math.min(reportOn(next, reports).departDelay, 0)));
    } else {
      legs.push(startingAt(leg, legs.at(-1)?.arrive ?? leg.depart));
    }
  }
  return { ...itinerary, legs, departAt: itemAt(legs, 0).depart, arriveAt: lastOf(legs).arrive };
}

function expectedLeg(planned: RideLeg, report: RunReport, before: Leg | undefined): RideLeg {
  const leg = report.divertedLeg ?? planned;
  const mayWait = before && !report.hasDeparted;
  const heldUp = mayWait ? secondsHeld(leg, before.arrive - leg.depart - report.departDelay) : 0;
  const depart = leg.depart + report.departDelay + heldUp;
  // Stops still ahead take the arrival's delay, which live data keeps up to date.
  const delayed = (time: Instant): Instant => Math.max(time + report.arriveDelay + heldUp, depart);
  return {
    ...leg,
    depart,
    arrive: delayed(leg.arrive),
    intermediateStops: leg.intermediateStops.map((stop, index) => ({
      ...stop,
      arrive: report.passedAt[index] ?? delayed(stop.arrive),
    })),
  };
}

/** How long a leg waits for the one before, which ends some seconds after this one would leave. */
function secondsHeld({ staysAboard, isTimedChange }: RideLeg, overrun: number): number {
  const waits = staysAboard || (isTimedChange && overrun <= LONGEST_HOLD_SECONDS);
  return waits ? Math.max(overrun, 0) : 0;
}

function startingAt(walk: WalkLeg, depart: Instant): WalkLeg {
  return { ...walk, depart, arrive: depart + walk.arrive - walk.depart };
}

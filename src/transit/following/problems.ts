import { itemAt, lastOf } from '../collections';
import type { Ride } from '../planner/rides';
import type { Leg, RideLeg, WalkLeg } from '../planner/types';
import { MINUTE } from '../time/units';
import {
  faultsOf,
  reportOn,
  type RunReport,
  type RunReports,
  type ServiceFault,
} from './runReport';

/** Walks are rounded up to whole minutes, so one can be done this much faster. */
const HURRY_SECONDS = MINUTE;

/** From this delay on, another way may well be faster. */
const VERY_LATE_SECONDS = 10 * MINUTE;

/** These come from predicted times, which waver. */
export const DELAY_PROBLEMS = ['late', 'tightChange', 'missedChange'] as const;

export interface TripProblem {
  kind: ServiceFault | (typeof DELAY_PROBLEMS)[number];
  /** For a change, the leg that it leads to. */
  leg: RideLeg;
  /** The leg whose run is to blame, and how late that is. */
  cause: RideLeg;
  delaySeconds: number;
}

/** A change, at the expected times. */
export interface Change {
  from: Ride;
  to: Ride;
  walk: WalkLeg | null;
}

/** Negative when there is less time than the planner would allow. */
export function spareSeconds({ from, to }: Pick<Change, 'from' | 'to'>): number {
  return to.depart - from.arrive - to.changeSeconds;
}

export function walkSecondsOf(leg: Leg | null): number {
  return leg?.kind === 'walk' ? leg.arrive - leg.depart : 0;
}

/** Where a ride does not run or does not call, in the order that the rider would meet it. */
export function serviceProblems({ legs }: Ride, reports: RunReports): TripProblem[] {
  return legs.flatMap(leg =>
    faultsOf(reportOn(leg, reports)).map(kind => ({ kind, leg, cause: leg, delaySeconds: 0 })),
  );
}

/** A change is tight with less time than it should have, and missed with less than its walk. */
export function changeProblem(change: Change, reports: RunReports): TripProblem | null {
  const { from, to, walk } = change;
  const leg = itemAt(to.legs, 0);
  const { departDelay } = reportOn(leg, reports);
  const { arriveDelay } = reportOn(lastOf(from.legs), reports);
  if (spareSeconds(change) >= 0) {
    return null;
  }
  const isMissed = from.arrive + Math.max(walkSecondsOf(walk) - HURRY_SECONDS, 0) > to.depart;
  const blame =
    -departDelay > arriveDelay
      ? { cause: leg, delaySeconds: departDelay }
      : { cause: lastOf(from.legs), delaySeconds: arriveDelay };
  return { kind: isMissed ? 'missedChange' : 'tightChange', leg, ...blame };
}

export function lateProblem(leg: RideLeg, { departDelay }: RunReport): TripProblem | null {
  return departDelay >= VERY_LATE_SECONDS
    ? { kind: 'late', leg, cause: leg, delaySeconds: departDelay }
    : null;
}

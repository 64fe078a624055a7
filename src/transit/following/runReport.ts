import type { RideLeg } from '../planner/types';
import type { Instant } from '../time/units';
import type { RunId } from '../timetable/runId';

/** All that live data has said about the run of one leg. It outlasts the feed that said it. */
export interface RunReport {
  /** A deleted run does not run either, but riders must never be told that it is canceled. */
  status: 'running' | 'canceled' | 'deleted';
  /** Seconds behind the timetable, where the rider gets on and where they get off. */
  departDelay: number;
  arriveDelay: number;
  /** The vehicle is known to be past those stops, so later delays no longer move them. */
  hasDeparted: boolean;
  hasArrived: boolean;
  /** The same for the stops in between: when it was at each that is behind it, in order. */
  passedAt: Instant[];
  skipsFrom: boolean;
  skipsTo: boolean;
  /** The same leg to another stop, when the vehicle will not let the rider off at their own. */
  divertedLeg: RideLeg | null;
}

export type RunReports = Record<RunId, RunReport>;

export const AS_TIMETABLED: RunReport = {
  status: 'running',
  departDelay: 0,
  arriveDelay: 0,
  hasDeparted: false,
  hasArrived: false,
  passedAt: [],
  skipsFrom: false,
  skipsTo: false,
  divertedLeg: null,
};

export function reportOn({ runId }: RideLeg, reports: RunReports): RunReport {
  return reports[runId] ?? AS_TIMETABLED;
}

export type ServiceFault = 'canceled' | 'deleted' | 'skipsFrom' | 'skipsTo';

/** In the order that a rider would meet them. */
export function faultsOf(report: RunReport): ServiceFault[] {
  return report.status === 'running'
    ? (['skipsFrom', 'skipsTo'] as const).filter(skips => report[skips])
    : [report.status];
}

import { lastOf } from '../collections';
import type { Itinerary, PlanRequest } from '../planner/types';
import type { ScheduledWarnings } from './reschedule';
import type { RunReports } from './runReport';

/** A trip as it was planned, and what is known about its runs. */
export interface ReportedTrip {
  itinerary: Itinerary;
  reports: RunReports;
}

/** A trip with all that is needed to show it and to plan on from it, whatever becomes of the package. */
export interface ChosenTrip extends ReportedTrip {
  regionId: string;
  request: PlanRequest;
}

export interface FollowedTrip extends ChosenTrip {
  /** Starts the id of each of its notifications. No two Follows share one. */
  idPrefix: string;
  scheduled: ScheduledWarnings;
}

/** Where legs begin and end. The first and last of them give away the trip's two ends. */
export function stopsToWatch({ legs }: Itinerary): { stopIds: string[]; undisclosed: string[] } {
  const stopIds = legs.flatMap(leg => (leg.kind === 'ride' ? [leg.from.id, leg.to.id] : []));
  return {
    stopIds,
    undisclosed: stopIds.filter(id => id === stopIds[0] || id === lastOf(stopIds)),
  };
}

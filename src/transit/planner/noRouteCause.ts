import type { Instant } from '../time/units';
import { localDay } from '../time/zone';
import type { TimetableInfo } from '../timetable/types';
import { HORIZON_SECONDS } from './limits';
import { findJourneys } from './raptor/findJourneys';
import { inRealTime, type Query } from './raptor/query';
import type { NoRouteCause, PlanRequest } from './types';

/** Why nothing was found, where that is known. Modes are blamed only if there is a trip with all of them. */
export async function findNoRouteCause(
  request: PlanRequest,
  query: Query,
  { zone, firstDay, lastDay }: TimetableInfo,
): Promise<NoRouteCause | null> {
  const isCovered = (instant: Instant): boolean =>
    localDay(zone, instant) >= firstDay && localDay(zone, instant) <= lastDay;
  const { firstWalks, lastWalks } = inRealTime(query);
  const worksWith = async (change: Partial<Query>): Promise<boolean> =>
    (await findJourneys({ ...query, ...change, windowSeconds: 0, fastestOnly: true })).length > 0;

  if (!isCovered(request.time)) {
    return 'outsideTimetable';
  }
  if (query.usable.includes(0) && (await worksWith({ usable: query.usable.slice().fill(1) }))) {
    return 'modesSwitchedOff';
  }
  const isCutShort = query.horizonSeconds < HORIZON_SECONDS;
  if (isCutShort && (await worksWith({ horizonSeconds: HORIZON_SECONDS }))) {
    return 'tooLateToLeave';
  }
  if (firstWalks.length === 0) {
    return 'noStopNearOrigin';
  }
  if (lastWalks.length === 0) {
    return 'noStopNearDestination';
  }
  const horizon = request.time + (query.isMirrored ? -query.horizonSeconds : query.horizonSeconds);
  return isCovered(horizon) ? null : 'outsideTimetable';
}

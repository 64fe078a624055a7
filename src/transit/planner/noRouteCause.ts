import { localDay } from '../time/zone';
import type { TimetableInfo } from '../timetable/types';
import { HORIZON_SECONDS } from './limits';
import { findJourneys } from './raptor/findJourneys';
import { inRealTime, type Query } from './raptor/query';
import type { NoRouteCause, PlanRequest } from './types';

/** A cause is named only if it is real: modes are blamed only if there is a trip with all of them. */
export async function findNoRouteCause(
  request: PlanRequest,
  query: Query,
  { zone, firstDay, lastDay }: TimetableInfo,
): Promise<NoRouteCause | null> {
  const day = localDay(zone, request.time);
  const { firstWalks, lastWalks } = inRealTime(query);
  const worksWith = async (change: Partial<Query>): Promise<boolean> =>
    (await findJourneys({ ...query, ...change, windowSeconds: 0, fastestOnly: true })).length > 0;

  if (day < firstDay || day > lastDay) {
    return 'outsideTimetable';
  }
  if (firstWalks.length === 0) {
    return 'noStopNearOrigin';
  }
  if (lastWalks.length === 0) {
    return 'noStopNearDestination';
  }
  if (query.usable.includes(0) && (await worksWith({ usable: query.usable.slice().fill(1) }))) {
    return 'modesSwitchedOff';
  }
  const isCutShort = query.horizonSeconds < HORIZON_SECONDS;
  return isCutShort && (await worksWith({ horizonSeconds: HORIZON_SECONDS }))
    ? 'tooLateToLeave'
    : null;
}

import { isAmong, MODES } from '../modes';
import type { Instant } from '../time/units';
import { localDay } from '../time/zone';
import { missingTimetables } from '../timetable/expiry';
import type { Route, TimetableInfo } from '../timetable/types';
import { findWindow } from './raptor/findWindow';
import type { Query } from './raptor/query';
import { toQuery, type PlanInputs } from './toQuery';
import type { NoRouteCause, PlanRequest } from './types';

/** Why nothing was found, where that is known. Modes are blamed only if there is a trip with all of them. */
export async function findNoRouteCause(inputs: PlanInputs): Promise<NoRouteCause | null> {
  const { request } = inputs;
  const { info, routes } = inputs.parts.timetable;
  const isCovered = (instant: Instant): boolean =>
    localDay(info.zone, instant) >= info.firstDay && localDay(info.zone, instant) <= info.lastDay;
  const queryWith = (change: Partial<PlanRequest>): Query =>
    toQuery({ ...inputs, request: { ...request, ...change } });

  if (!isCovered(request.time)) {
    return 'outsideTimetable';
  }
  const isArriveBy = request.mode === 'arriveBy';
  if (isArriveBy && request.notBefore && (await hasTrip(queryWith({ notBefore: undefined })))) {
    return 'tooLateToLeave';
  }
  const { firstWalks, lastWalks, usable } = queryWith({ mode: 'departAt' });
  if (firstWalks.length === 0) {
    return 'noStopNearOrigin';
  }
  if (lastWalks.length === 0) {
    return 'noStopNearDestination';
  }
  if (isModeMissing(info, routes, request)) {
    return 'operatorOutsideTimetable';
  }
  if (usable.includes(0) && (await hasTrip(queryWith({ modes: MODES })))) {
    return 'modesSwitchedOff';
  }
  const { horizonSeconds } = queryWith({});
  return isCovered(request.time + (isArriveBy ? -horizonSeconds : horizonSeconds))
    ? null
    : 'outsideTimetable';
}

/** An operator of the chosen modes has no timetable for the day, which is not the rider's doing. */
function isModeMissing(
  info: TimetableInfo,
  routes: readonly Route[],
  { modes, time }: PlanRequest,
): boolean {
  return (
    missingTimetables(
      info,
      routes.filter(route => isAmong(route, modes)),
      time,
    ) !== null
  );
}

async function hasTrip(query: Query): Promise<boolean> {
  const { fastestSeconds } = await findWindow(query, 0);
  return Math.min(fastestSeconds, query.directWalkSeconds) <= query.horizonSeconds;
}

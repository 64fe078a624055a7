import { isAmong, MODES } from '../modes';
import type { Instant } from '../time/units';
import { localDay } from '../time/zone';
import { missingTimetables } from '../timetable/expiry';
import { findWindow } from './raptor/findWindow';
import { fromFarEnd, type Query } from './raptor/query';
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
  const query = toQuery(inputs);
  const { horizonSeconds, usable } = query;
  const { firstWalks, lastWalks } = isArriveBy ? fromFarEnd(query) : query;
  if (firstWalks.length === 0) {
    return 'noStopNearOrigin';
  }
  if (lastWalks.length === 0) {
    return 'noStopNearDestination';
  }
  const horizon = request.time + (isArriveBy ? -horizonSeconds : horizonSeconds);
  const routesOn = routes.filter(route => isAmong(route, request.modes));
  const searched = [request.time, horizon].filter(isCovered);
  if (searched.some(instant => missingTimetables(info, routesOn, instant))) {
    return 'operatorOutsideTimetable';
  }
  if (usable.includes(0) && (await hasTrip(queryWith({ modes: MODES })))) {
    return 'modesSwitchedOff';
  }
  return isCovered(horizon) ? null : 'outsideTimetable';
}

async function hasTrip(query: Query): Promise<boolean> {
  const { fastestSeconds } = await findWindow(query, 0);
  return Math.min(fastestSeconds, query.directWalkSeconds) <= query.horizonSeconds;
}

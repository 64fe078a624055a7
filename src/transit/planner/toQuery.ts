import { modesOf } from '../modes';
import type { Pacer } from '../Pacer';
import type { RegionPackage } from '../RegionPackage';
import { MINUTE } from '../time/units';
import { measureEndWalks } from './endWalks';
import { DEFAULT_WINDOW_MINUTES, HORIZON_SECONDS } from './limits';
import type { LoadedNetwork } from './network/LoadedNetwork';
import { mirrorQuery, type Query } from './raptor/query';
import type { PlanRequest } from './types';
import { withoutRuns } from './withoutRuns';

export async function toQuery(
  request: PlanRequest,
  { timetable, ground }: RegionPackage,
  loaded: LoadedNetwork,
  pacer: Pacer,
): Promise<Query> {
  const {
    time,
    notBefore = -Infinity,
    boardFrom = time,
    fastestOnly = false,
    avoid = [],
  } = request;
  const { patterns, stopPositions } = loaded.network;
  const { routes } = timetable;
  const views = await loaded.viewsAround(time, request.walkSpeedMps, pacer);
  const { forward, backward } = await withoutRuns(views, avoid, timetable, patterns, time);

  const isAllowed = routes.map(route => modesOf(route).some(mode => request.modes.includes(mode)));
  const usable = new Uint8Array(patterns.length);
  for (const { index, route } of patterns) {
    usable[index] = isAllowed[route] ? 1 : 0;
  }

  const departAt: Query = {
    ...(await measureEndWalks(request, ground, stopPositions)),
    isMirrored: false,
    ahead: forward,
    back: backward,
    start: time,
    firstBoardingSeconds: boardFrom - time,
    usable,
    horizonSeconds: HORIZON_SECONDS,
    windowSeconds: fastestOnly ? 0 : (request.windowMinutes ?? DEFAULT_WINDOW_MINUTES) * MINUTE,
    fastestOnly,
    stopSlots: loaded.stopSlots,
    cellSlots: loaded.cells.cellOf,
    pacer,
  };
  if (request.mode === 'departAt') {
    return departAt;
  }

  // A deadline in the past is a question about the past, so then any trip will do.
  const secondsLeft = time > notBefore ? time - notBefore : Infinity;
  return { ...mirrorQuery(departAt, time), horizonSeconds: Math.min(secondsLeft, HORIZON_SECONDS) };
}

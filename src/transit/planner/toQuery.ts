import type { Position } from '../geo';
import { isAmong } from '../modes';
import type { Pacer } from '../Pacer';
import type { RegionPackage } from '../RegionPackage';
import { MINUTE } from '../time/units';
import type { Network } from '../timetable/types';
import { secondsByLength } from '../walking/footpathLengths';
import type { Walks } from '../walking/Ground';
import { metresToNearest, stopsInReach } from '../walking/reach';
import { walkMinutes } from '../walking/rule';
import { HORIZON_SECONDS } from './limits';
import type { Period } from './network/LoadedNetwork';
import { fromFarEnd, type EndWalk, type Query } from './raptor/query';
import type { PlanRequest, TripEnd } from './types';

/** All that one plan works from. */
export interface PlanInputs {
  request: PlanRequest;
  parts: RegionPackage;
  network: Network;
  period: Period;
  fromOrigin: Walks;
  fromDestination: Walks;
  pacer: Pacer;
}

/** A station's own stops are no walk away from it. */
export function doorsOf(end: TripEnd): readonly Position[] {
  return end.stops ?? [end];
}

/** Arrive by becomes the same question in the mirror. */
export function toQuery(inputs: PlanInputs): Query {
  const { request, network, period, fromOrigin, fromDestination, pacer } = inputs;
  const { time, walkSpeedMps, notBefore = -Infinity, boardFrom = time } = request;

  const secondsFor = (metres: number): number => walkMinutes(metres, walkSpeedMps) * MINUTE;
  const endWalks = (walks: Walks, leastSeconds: number): EndWalk[] =>
    stopsInReach(walks, network.stops).map(({ stop, metres }) => {
      const walkSeconds = secondsFor(metres);
      return { stop, walkSeconds, seconds: Math.max(walkSeconds, leastSeconds) };
    });

  const departAt: Query = {
    ahead: period.forward,
    back: period.backward,
    start: time,
    horizonSeconds: HORIZON_SECONDS,
    firstWalks: endWalks(fromOrigin, request.mode === 'departAt' ? boardFrom - time : 0),
    lastWalks: endWalks(fromDestination, 0),
    directWalkSeconds: secondsFor(metresToNearest(fromOrigin, fromDestination.doors) ?? Infinity),
    walkSecondsByLength: secondsByLength(walkSpeedMps),
    usable: usablePatterns(inputs),
    pacer,
  };
  if (request.mode === 'departAt') {
    return departAt;
  }

  // A deadline in the past is a question about the past, so then any trip will do.
  const horizonSeconds = Math.min(time > notBefore ? time - notBefore : Infinity, HORIZON_SECONDS);
  return fromFarEnd({ ...departAt, start: time - horizonSeconds, horizonSeconds });
}

function usablePatterns({ request, parts, network }: PlanInputs): Uint8Array {
  const isAllowed = parts.timetable.routes.map(route => isAmong(route, request.modes));
  return new Uint8Array(network.patterns.map(({ route }) => (isAllowed[route] ? 1 : 0)));
}

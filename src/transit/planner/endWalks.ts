import type { Position } from '../geo';
import { MINUTE } from '../time/units';
import { walkMinutes, type Terrain } from '../walking';
import type { EndWalk } from './network/graph';
import type { Query } from './raptor/query';
import type { PlanRequest, TripEnd } from './types';

type EndWalks = Pick<Query, 'firstWalks' | 'lastWalks' | 'directWalkSeconds'>;

/** Every walk that can start or end a trip. A station's own stops are no walk away from it. */
export function measureEndWalks(
  request: PlanRequest,
  terrain: Terrain,
  stops: readonly Position[],
): EndWalks {
  const secondsFor = (metres: number): number => walkMinutes(metres, request.walkSpeedMps) * MINUTE;

  const walksAround = (end: TripEnd): EndWalk[] => {
    const shortest = new Map<number, number>();
    for (const { stop, metres } of doorsOf(end).flatMap(door =>
      terrain.stopsInRange(door, stops),
    )) {
      shortest.set(stop, Math.min(metres, shortest.get(stop) ?? Infinity));
    }
    return Array.from(shortest, ([stop, metres]) => ({ stop, seconds: secondsFor(metres) }));
  };

  const direct = doorsOf(request.origin)
    .flatMap(door => doorsOf(request.destination).map(terrain.walksFrom(door)))
    .filter(metres => metres !== null);

  return {
    firstWalks: walksAround(request.origin),
    lastWalks: walksAround(request.destination),
    directWalkSeconds: direct.length > 0 ? secondsFor(Math.min(...direct)) : null,
  };
}

function doorsOf(end: TripEnd): readonly Position[] {
  return end.stops ?? [end];
}

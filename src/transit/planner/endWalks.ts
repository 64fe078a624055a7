import type { Position } from '../geo';
import { MINUTE } from '../time/units';
import { walkMinutes, type Terrain } from '../walking';
import type { EndWalk } from './graph';
import type { PlanRequest, TripEnd } from './types';

export interface EndWalks {
  fromOrigin: EndWalk[];
  toDestination: EndWalk[];
  /** Null where one walk cannot link the two ends. */
  directSeconds: number | null;
}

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
    fromOrigin: walksAround(request.origin),
    toDestination: walksAround(request.destination),
    directSeconds: direct.length > 0 ? secondsFor(Math.min(...direct)) : null,
  };
}

function doorsOf(end: TripEnd): readonly Position[] {
  return end.stops ?? [end];
}

import type { Position } from '../geo';
import { MINUTE } from '../time/units';
import type { Ground, Walks } from '../walking/Ground';
import { metresToNearest, stopsInReach } from '../walking/reach';
import { walkMinutes } from '../walking/rule';
import type { EndWalk } from './network/graph';
import type { Query } from './raptor/query';
import type { PlanRequest, TripEnd } from './types';

type EndWalks = Pick<Query, 'firstWalks' | 'lastWalks' | 'directWalkSeconds'>;

/** Every walk that can start or end a trip. A station's own stops are no walk away from it. */
export async function measureEndWalks(
  { origin, destination, walkSpeedMps }: PlanRequest,
  ground: Ground,
  stops: readonly Position[],
): Promise<EndWalks> {
  const secondsFor = (metres: number): number => walkMinutes(metres, walkSpeedMps) * MINUTE;
  const toStops = (walks: Walks): EndWalk[] =>
    stopsInReach(walks, stops).map(({ stop, metres }) => ({ stop, seconds: secondsFor(metres) }));

  const fromOrigin = await ground.walksFrom(doorsOf(origin));
  const direct = metresToNearest(fromOrigin, doorsOf(destination));
  return {
    firstWalks: toStops(fromOrigin),
    lastWalks: toStops(await ground.walksFrom(doorsOf(destination))),
    directWalkSeconds: direct === null ? null : secondsFor(direct),
  };
}

function doorsOf(end: TripEnd): readonly Position[] {
  return end.stops ?? [end];
}

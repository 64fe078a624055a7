import { minBy } from 'es-toolkit/array';
import type { Position } from '../geo';
import type { Instant } from '../time/units';
import { placeOf } from '../timetable/stations';
import type { Place } from '../timetable/types';
import type { Walks } from '../walking/Ground';
import { openWalks } from '../walking/openGround';
import { ordinaryWalkMetres } from '../walking/rule';
import type { OutlinedRide } from './outline';
import type { Query } from './raptor/query';
import type { PlanInputs } from './toQuery';
import type { WalkLeg } from './types';

// A walk's minutes are those that the search used. The ground adds only its path.

type Way = Pick<WalkLeg, 'metres' | 'streets' | 'shapeSlice'>;

export function firstWalk(
  { request, fromOrigin }: PlanInputs,
  ride: OutlinedRide,
  stop: Place,
): WalkLeg {
  const depart = ride.depart - ride.walkSecondsBefore;
  return walkLeg(request.origin, stop, depart, ride.walkSecondsBefore, wayTo(stop, fromOrigin));
}

export function lastWalk(
  { request, fromDestination }: PlanInputs,
  ride: OutlinedRide,
  stop: Place,
): WalkLeg {
  const { metres, streets, shapeSlice } = wayTo(stop, fromDestination);
  const way = { metres, streets: [...streets].reverse(), shapeSlice: [...shapeSlice].reverse() };
  return walkLeg(stop, request.destination, ride.arrive, ride.walkSecondsAfter, way);
}

export async function changeWalk(
  { parts, network }: PlanInputs,
  ride: OutlinedRide,
  next: OutlinedRide,
  from: Place,
  to: Place,
): Promise<WalkLeg> {
  const isInsideStation =
    network.stops[ride.toStop]!.station === network.stops[next.fromStop]!.station;
  const walks = isInsideStation ? openWalks([from]) : await parts.ground.walksFrom([from]);
  return walkLeg(from, to, ride.arrive, ride.walkSecondsAfter, wayTo(to, walks));
}

export function wholeWalk(
  { request, fromOrigin, fromDestination }: PlanInputs,
  { start, directWalkSeconds }: Query,
): WalkLeg {
  const door = minBy(fromDestination.doors, each => fromOrigin.metresTo(each) ?? Infinity)!;
  const depart = request.mode === 'arriveBy' ? -start - directWalkSeconds : start;
  return walkLeg(
    request.origin,
    request.destination,
    depart,
    directWalkSeconds,
    wayTo(door, fromOrigin),
  );
}

function wayTo(end: Position, walks: Walks): Way {
  const { points, streets } = walks.pathTo(end);
  const metres = walks.metresTo(end) ?? ordinaryWalkMetres(walks.doors[0]!, end);
  return { metres, streets, shapeSlice: points };
}

function walkLeg(from: Place, to: Place, depart: Instant, seconds: number, way: Way): WalkLeg {
  return {
    kind: 'walk',
    from: placeOf(from),
    to: placeOf(to),
    depart,
    arrive: depart + seconds,
    ...way,
  };
}

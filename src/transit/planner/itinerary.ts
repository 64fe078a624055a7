import { range, sum } from 'es-toolkit/math';
import { lastOf } from '../collections';
import { toPoint } from '../geo';
import type { Instant } from '../time/units';
import { runIdOf } from '../timetable/runId';
import {
  arrivalAt,
  departureAt,
  headsignAt,
  servesRiders,
  tripNumberOf,
  variantOf,
} from '../timetable/runs';
import { placeOf } from '../timetable/stations';
import type { Timetable } from '../timetable/Timetable';
import type { Place } from '../timetable/types';
import { ordinaryWalkMetres } from '../walking/rule';
import type { TimedRide, TripOutline } from './outline';
import type { Itinerary, Leg, PlanRequest, RideLeg, TripLabel, WalkLeg } from './types';

/** Adds names, stops and paths. Only the trips that are shown pay for reading them. */
export async function buildItinerary(
  timetable: Timetable,
  request: PlanRequest,
  outline: TripOutline,
  labels: TripLabel[],
): Promise<Itinerary> {
  const rides = await Promise.all(outline.rides.map(ride => rideLeg(timetable, ride)));
  const legs =
    rides.length > 0 ? withWalks(rides, request, outline) : [walkAllTheWay(request, outline)];
  const walks = legs.filter(leg => leg.kind === 'walk');
  return {
    id: legs
      .map(
        leg =>
          `${leg.kind === 'ride' ? leg.tripId : toPoint(leg.to).join()}@${leg.depart}-${leg.arrive}`,
      )
      .join(' '),
    labels,
    departAt: legs[0]!.depart,
    arriveAt: lastOf(legs).arrive,
    changes: Math.max(rides.length - 1, 0),
    walkSeconds: sum(walks.map(walk => walk.arrive - walk.depart)),
    legs,
  };
}

export async function rideLeg(
  timetable: Timetable,
  { run, boardCall, alightCall, changeSeconds }: Omit<TimedRide, 'walkSeconds'>,
): Promise<RideLeg> {
  const { pattern } = run;
  const calls = range(alightCall + 1)
    .slice(boardCall)
    .filter(call => servesRiders(pattern, call));
  const [stops, [name], [shape]] = await Promise.all([
    timetable.namedStops(calls.map(call => pattern.stops[call]!)),
    timetable.tripNames([tripNumberOf(run)]),
    timetable.shapes([variantOf(run).shape]),
  ]);
  const { points, callPoints } = shape!;
  const from = stops[0]!;
  const to = lastOf(stops);
  return {
    kind: 'ride',
    route: timetable.routes[pattern.route]!,
    tripId: name!.id,
    runId: runIdOf(name!.id, run),
    staysAboard: false,
    headsign: headsignAt(run, boardCall),
    from,
    to,
    depart: departureAt(run, boardCall),
    arrive: arrivalAt(run, alightCall),
    changeSeconds,
    intermediateStops: stops
      .map((stop, at) => ({ ...stop, arrive: arrivalAt(run, calls[at]!) }))
      .slice(1, -1),
    shapeSlice: [
      toPoint(from),
      ...points.slice(callPoints[boardCall], callPoints[alightCall]! + 1),
      toPoint(to),
    ],
  };
}

function withWalks(rides: RideLeg[], request: PlanRequest, outline: TripOutline): Leg[] {
  const { firstWalkSeconds, lastWalkSeconds } = outline;
  const first = rides[0]!;
  const legs: Leg[] = [
    walkLeg(request.origin, first.from, first.depart - firstWalkSeconds, firstWalkSeconds),
  ];
  rides.forEach((ride, at) => {
    const next = rides[at + 1];
    const seconds = next ? outline.rides[at + 1]!.walkSeconds : lastWalkSeconds;
    legs.push(ride, walkLeg(ride.to, next?.from ?? request.destination, ride.arrive, seconds));
  });
  return legs.filter(leg => leg.kind === 'ride' || leg.arrive > leg.depart);
}

function walkAllTheWay(
  { origin, destination, mode, time }: PlanRequest,
  { firstWalkSeconds }: TripOutline,
): WalkLeg {
  return walkLeg(
    origin,
    destination,
    mode === 'arriveBy' ? time - firstWalkSeconds : time,
    firstWalkSeconds,
  );
}

function walkLeg(from: Place, to: Place, depart: Instant, seconds: number): WalkLeg {
  return {
    kind: 'walk',
    from: placeOf(from),
    to: placeOf(to),
    depart,
    arrive: depart + seconds,
    metres: ordinaryWalkMetres(from, to),
    streets: [],
    shapeSlice: [toPoint(from), toPoint(to)],
  };
}

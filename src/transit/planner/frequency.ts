import { uniqBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { MINUTE, type Instant } from '../time/units';
import { lineName } from '../timetable/lineName';
import { alternativesTo, type Alternative } from './alternatives';
import type { OutlinedRide } from './outline';
import type { PlanInputs } from './toQuery';
import type { Frequency, PlanRequest } from './types';

const NEXT_DEPARTURE_COUNT = 4;

/** Where no change binds a ride, another line may leave this much sooner or arrive this much later. */
const LEEWAY_SECONDS = 5 * MINUTE;

export function frequencyOf(
  inputs: PlanInputs,
  usable: Uint8Array,
  rides: readonly OutlinedRide[],
  at: number,
): Frequency {
  const { request, parts, network } = inputs;
  const ride = rides[at]!;
  const { route: ownRoute } = network.patterns[ride.stretches[0]!.pattern]!;
  const ownLine = lineName(parts.timetable.routes[ownRoute]!);
  const earliest = earliestDeparture(request, ride, rides[at - 1]);
  const latest = latestArrival(request, ride, rides[at + 1]);

  const alternatives = alternativesTo(ride, earliest, NEXT_DEPARTURE_COUNT, inputs, usable);
  const routesInTime = alternatives
    .filter(({ arrive, hasSameStops }) => hasSameStops && arrive <= latest)
    .map(({ route }) => route);
  const otherRoutes = uniqBy(routesInTime, lineName).filter(route => lineName(route) !== ownLine);
  const lines = [ownLine, ...otherRoutes.map(lineName)];
  const runs = alternatives.filter(({ route }) => lines.includes(lineName(route)));
  return { otherRoutes, nextDepartures: departuresAfter(ride.depart, runs) };
}

function earliestDeparture(
  { mode, time, boardFrom = -Infinity, notBefore = -Infinity }: PlanRequest,
  ride: OutlinedRide,
  before?: OutlinedRide,
): Instant {
  const atStop = (mode === 'departAt' ? time : notBefore) + ride.walkSecondsBefore;
  return before
    ? before.arrive + ride.changeSeconds
    : clamp(Math.max(atStop, boardFrom), ride.depart - LEEWAY_SECONDS, ride.depart);
}

function latestArrival(request: PlanRequest, ride: OutlinedRide, after?: OutlinedRide): Instant {
  const deadline = request.mode === 'arriveBy' ? request.time : Infinity;
  return after
    ? after.depart - after.changeSeconds
    : Math.min(ride.arrive + LEEWAY_SECONDS, deadline - ride.walkSecondsAfter);
}

/** A run does not count if a later one arrives as soon, as when it goes the long way round. */
function departuresAfter(instant: Instant, runs: readonly Alternative[]): Instant[] {
  const departures: Instant[] = [];
  for (const { depart } of [...runs].sort((a, b) => a.arrive - b.arrive || b.depart - a.depart)) {
    if (depart > (departures.at(-1) ?? instant)) {
      departures.push(depart);
    }
  }
  return departures.slice(0, NEXT_DEPARTURE_COUNT);
}

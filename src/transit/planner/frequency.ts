import { uniq, uniqBy } from 'es-toolkit/array';
import { MINUTE } from '../time/units';
import { lineName } from '../timetable/lineName';
import { alternativesTo } from './alternatives';
import type { OutlinedRide } from './outline';
import type { PlanInputs } from './toQuery';
import type { Frequency } from './types';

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
  const ownLine = lineName(
    parts.timetable.routes[network.patterns[ride.stretches[0]!.pattern]!.route]!,
  );

  const before = rides[at - 1];
  const after = rides[at + 1];
  const deadline = request.mode === 'arriveBy' ? request.time - ride.walkSecondsAfter : Infinity;
  const earliest = before ? before.arrive + ride.changeSeconds : ride.depart - LEEWAY_SECONDS;
  const latest = after
    ? after.depart - after.changeSeconds
    : Math.min(ride.arrive + LEEWAY_SECONDS, deadline);

  const alternatives = alternativesTo(ride, earliest, NEXT_DEPARTURE_COUNT, inputs, usable);
  const inTime = alternatives.filter(
    ({ route, arrive, hasSameStops }) =>
      hasSameStops && arrive <= latest && lineName(route) !== ownLine,
  );
  const otherRoutes = uniqBy(
    inTime.map(({ route }) => route),
    lineName,
  );
  const lines = [ownLine, ...otherRoutes.map(lineName)];
  const departures = alternatives
    .filter(({ route, depart }) => depart > ride.depart && lines.includes(lineName(route)))
    .map(({ depart }) => depart)
    .sort((a, b) => a - b);
  return { otherRoutes, nextDepartures: uniq(departures).slice(0, NEXT_DEPARTURE_COUNT) };
}

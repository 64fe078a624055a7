import { lastOf } from '../collections';
import { toPoint } from '../geo';
import { runOf } from '../timetable/runs';
import { frequencyOf } from './frequency';
import { outlineOf, type OutlinedRide } from './outline';
import type { Journey, Query } from './raptor/query';
import { rideLeg } from './rideLeg';
import type { PlanInputs } from './toQuery';
import type { Frequency, Itinerary, Leg, RideLeg, TripLabel } from './types';
import { changeWalk, firstWalk, lastWalk, wholeWalk } from './walkLegs';

export async function buildItinerary(
  inputs: PlanInputs,
  query: Query,
  journey: Journey,
  labels: TripLabel[],
): Promise<Itinerary> {
  const legs =
    journey.rides.length > 0 ? await legsOf(inputs, query, journey) : [wholeWalk(inputs, query)];
  return {
    id: legs.map(idOf).join(' '),
    labels,
    departAt: legs[0]!.depart,
    arriveAt: lastOf(legs).arrive,
    changes: journey.changes,
    walkSeconds: journey.walkSeconds,
    legs,
  };
}

function idOf(leg: Leg): string {
  return `${leg.kind === 'ride' ? leg.tripId : toPoint(leg.to).join()}@${leg.depart}-${leg.arrive}`;
}

async function legsOf(inputs: PlanInputs, query: Query, journey: Journey): Promise<Leg[]> {
  const rides = outlineOf(inputs, journey);
  const legs: Leg[] = [];
  for (const [at, ride] of rides.entries()) {
    const onBoard = await rideLegs(inputs, ride, frequencyOf(inputs, query.usable, rides, at));
    const before = rides[at - 1];
    const { from } = onBoard[0]!;
    const walk = before
      ? await changeWalk(inputs, before, ride, lastOf(legs).to, from)
      : firstWalk(inputs, ride, from);
    legs.push(walk, ...onBoard);
  }
  legs.push(lastWalk(inputs, lastOf(rides), lastOf(legs).to));
  return legs.filter(leg => leg.kind === 'ride' || leg.arrive > leg.depart);
}

function rideLegs(
  { parts: { timetable }, network, period }: PlanInputs,
  ride: OutlinedRide,
  frequency: Frequency,
): Promise<RideLeg[]> {
  const { changeSeconds, isTimedChange } = ride;
  return Promise.all(
    ride.stretches.map(async (stretch, at) => {
      const { trips, starts } = period.listed[stretch.pattern]!;
      const pattern = network.patterns[stretch.pattern]!;
      const run = runOf(
        timetable.info.calendar,
        pattern,
        trips[stretch.run]!,
        starts[stretch.run]!,
      );
      const leg = await rideLeg(timetable, { ...stretch, run });
      return at === 0
        ? { ...leg, changeSeconds, isTimedChange, frequency }
        : { ...leg, staysAboard: true };
    }),
  );
}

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
    id: legs
      .map(
        leg =>
          `${leg.kind === 'ride' ? leg.tripId : toPoint(leg.to).join()}@${leg.depart}-${leg.arrive}`,
      )
      .join(' '),
    labels,
    departAt: legs[0]!.depart,
    arriveAt: lastOf(legs).arrive,
    changes: journey.changes,
    walkSeconds: journey.walkSeconds,
    legs,
  };
}

async function legsOf(inputs: PlanInputs, query: Query, journey: Journey): Promise<Leg[]> {
  const rides = outlineOf(inputs, journey);
  const legsByRide = await Promise.all(
    rides.map((ride, at) => rideLegs(inputs, ride, frequencyOf(inputs, query.usable, rides, at))),
  );

  const legs: Leg[] = [firstWalk(inputs, rides[0]!, legsByRide[0]![0]!)];
  for (const [at, ownLegs] of legsByRide.entries()) {
    const next = rides[at + 1];
    legs.push(
      ...ownLegs,
      next
        ? await changeWalk(
            inputs,
            rides[at]!,
            next,
            lastOf(ownLegs).to,
            legsByRide[at + 1]![0]!.from,
          )
        : lastWalk(inputs, rides[at]!, lastOf(ownLegs)),
    );
  }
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
      const leg = await rideLeg(timetable, { ...stretch, run, changeSeconds: 0 });
      return at === 0
        ? { ...leg, changeSeconds, isTimedChange, frequency }
        : { ...leg, staysAboard: true };
    }),
  );
}

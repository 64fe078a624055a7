import type { Planner } from '../../src/transit/planner/Planner';
import type { Itinerary, Leg } from '../../src/transit/planner/types';
import { isoInstant } from '../../src/transit/time/units';
import type { Asked } from './requests';

export async function answerPlan(planner: Planner, request: Asked<'plan'>): Promise<object> {
  const outcome = await planner.plan({
    ...request,
    origin: { ...request.origin, name: 'Origin' },
    destination: { ...request.destination, name: 'Destination' },
  });
  return {
    ...outcome,
    itineraries: outcome.kind === 'trips' ? outcome.itineraries.map(describeTrip) : [],
  };
}

function describeTrip(trip: Itinerary): object {
  return {
    ...trip,
    departAt: isoInstant(trip.departAt),
    arriveAt: isoInstant(trip.arriveAt),
    legs: trip.legs.map(describeLeg),
  };
}

function describeLeg(leg: Leg, index: number, legs: readonly Leg[]): object {
  const [before, ride, after] = [legs[index - 1], leg, legs[index + 1]].map(other =>
    other?.kind === 'ride' ? other : null,
  );
  return {
    kind: leg.kind,
    from: leg.from.name,
    to: leg.to.name,
    depart: isoInstant(leg.depart),
    arrive: isoInstant(leg.arrive),
    routeId: ride?.route.id ?? null,
    tripId: ride?.tripId ?? null,
    staysAboard: ride?.staysAboard ?? false,
    fromStopId: (ride?.from ?? before?.to)?.id ?? null,
    toStopId: (ride?.to ?? after?.from)?.id ?? null,
    intermediateStopIds: ride?.intermediateStops.map(stop => stop.id) ?? [],
    shapeSlice: leg.shapeSlice,
  };
}

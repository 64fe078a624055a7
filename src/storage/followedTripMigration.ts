import * as v from 'valibot';
import { ordinaryWalkMetres } from '../transit/walking/rule';

// Format 1 knew a ride's trip but not its run, so the trip's id takes the place of the run's.

const ride = v.pipe(
  v.looseObject({ kind: v.literal('ride'), tripId: v.string() }),
  v.transform(old => ({ ...old, runId: old.tripId, staysAboard: false })),
);

const position = v.looseObject({ lat: v.number(), lon: v.number() });

const walk = v.pipe(
  v.looseObject({ kind: v.literal('walk'), from: position, to: position }),
  v.transform(old => ({ ...old, metres: ordinaryWalkMetres(old.from, old.to), streets: [] })),
);

const avoidedRun = v.pipe(
  v.object({ route: v.object({ id: v.string() }), tripId: v.string() }),
  v.transform(({ route, tripId }) => ({ routeId: route.id, runId: tripId })),
);

/** Turns a followed trip of format 1 into one of format 2. */
export const followedTripFromFormat1 = v.nullable(
  v.looseObject({
    request: v.looseObject({ avoid: v.optional(v.array(avoidedRun)) }),
    itinerary: v.looseObject({ legs: v.array(v.union([walk, ride])) }),
  }),
);

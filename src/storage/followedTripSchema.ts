import * as v from 'valibot';
import type { FollowedTrip } from '../transit/following/trip';
import { MODES } from '../transit/modes';
import { TRIP_LABELS } from '../transit/planner/types';
import { placeFields, tripEndSchema } from './recordSchemas';

const mode = v.picklist(MODES);
const stopFields = {
  ...placeFields,
  id: v.string(),
  otherName: v.nullable(v.string()),
  platform: v.nullable(v.string()),
};
const timeFields = { depart: v.number(), arrive: v.number() };
const legFields = { ...timeFields, shapeSlice: v.array(v.tuple([v.number(), v.number()])) };

const walk = v.object({
  ...legFields,
  kind: v.literal('walk'),
  metres: v.number(),
  streets: v.array(v.string()),
  from: v.object(placeFields),
  to: v.object(placeFields),
});

const route = v.object({
  id: v.string(),
  agencyId: v.string(),
  routeType: v.number(),
  shortName: v.string(),
  longName: v.string(),
  color: v.nullable(v.string()),
  mode,
  vehicle: mode,
  replaces: v.nullable(mode),
});

const ride = v.object({
  ...legFields,
  kind: v.literal('ride'),
  route,
  tripId: v.string(),
  runId: v.string(),
  staysAboard: v.boolean(),
  headsign: v.string(),
  from: v.object(stopFields),
  to: v.object(stopFields),
  changeSeconds: v.number(),
  isTimedChange: v.optional(v.boolean()),
  frequency: v.optional(
    v.object({ otherRoutes: v.array(route), nextDepartures: v.array(v.number()) }),
  ),
  intermediateStops: v.array(v.object({ ...stopFields, arrive: v.number() })),
});

const runReport = v.object({
  status: v.picklist(['running', 'canceled', 'deleted']),
  departDelay: v.number(),
  arriveDelay: v.number(),
  hasDeparted: v.boolean(),
  hasArrived: v.boolean(),
  passedAt: v.array(v.number()),
  skipsFrom: v.boolean(),
  skipsTo: v.boolean(),
  divertedLeg: v.nullable(ride),
});

export const followedTripSchema: v.GenericSchema<FollowedTrip> = v.object({
  regionId: v.string(),
  request: v.object({
    origin: tripEndSchema,
    destination: tripEndSchema,
    mode: v.picklist(['departAt', 'arriveBy']),
    time: v.number(),
    modes: v.array(mode),
    walkSpeedMps: v.number(),
    boardFrom: v.optional(v.number()),
    avoid: v.optional(v.array(v.object({ routeId: v.string(), runId: v.string() }))),
  }),
  itinerary: v.object({
    id: v.string(),
    labels: v.array(v.picklist(TRIP_LABELS)),
    departAt: v.number(),
    arriveAt: v.number(),
    changes: v.number(),
    walkSeconds: v.number(),
    legs: v.pipe(v.array(v.variant('kind', [walk, ride])), v.nonEmpty()),
  }),
  reports: v.record(v.string(), runReport),
  idPrefix: v.string(),
  scheduled: v.record(v.string(), v.number()),
});

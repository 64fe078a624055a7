import * as v from 'valibot';
import { MODE_FILTERS, MODES } from '../../src/transit/modes';
import { latitudeSchema, longitudeSchema } from '../../src/transit/region/region';
import { MAX_SEARCH_LENGTH } from '../../src/transit/search/Searcher';
import { parseDay, parseInstant } from '../../src/transit/time/units';
import {
  DEFAULT_WALK_SPEED_MPS,
  MAX_WALK_SPEED_MPS,
  MIN_WALK_SPEED_MPS,
} from '../../src/transit/walking/rule';

const position = { lat: latitudeSchema, lon: longitudeSchema };
const filter = v.optional(v.picklist(MODE_FILTERS), 'all');

const TIME_EXPECTED = 'Expected a time like 2027-01-08T09:00:00-05:00';
const time = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/, TIME_EXPECTED),
  // Date would take 31 September for 1 October.
  v.check(text => parseDay(text.replace(/T.*/, '')) !== null, 'Expected a date that exists'),
  v.transform(parseInstant),
  v.integer(TIME_EXPECTED),
);

export const requestSchema = v.variant('ask', [
  v.object({
    ask: v.literal('plan'),
    origin: v.object(position),
    destination: v.object(position),
    mode: v.picklist(['departAt', 'arriveBy']),
    time,
    modes: v.optional(v.array(v.picklist(MODES)), [...MODES]),
    walkSpeedMps: v.optional(
      v.pipe(v.number(), v.minValue(MIN_WALK_SPEED_MPS), v.maxValue(MAX_WALK_SPEED_MPS)),
      DEFAULT_WALK_SPEED_MPS,
    ),
    windowMinutes: v.optional(v.pipe(v.number(), v.minValue(0))),
  }),
  v.object({
    ask: v.literal('departures'),
    stopId: v.string(),
    time,
    filter,
    tripUpdates: v.optional(v.array(v.object({ feed: v.string(), file: v.string() })), []),
  }),
  v.object({ ask: v.literal('nearby'), ...position, time, filter }),
  v.object({ ask: v.literal('search'), text: v.pipe(v.string(), v.maxLength(MAX_SEARCH_LENGTH)) }),
]);

export type AskRequest = v.InferOutput<typeof requestSchema>;
export type Asked<Kind> = Extract<AskRequest, { ask: Kind }>;

import * as v from 'valibot';
import { catalogEntrySchema } from '../api/catalog';
import type { Cancellation } from '../transit/live/cancellations';
import { MODE_FILTERS } from '../transit/modes';
import type { CachedAlerts } from '../transit/saved/cachedAlerts';
import type { FollowedLine } from '../transit/saved/lines';
import type { PinnedStop } from '../transit/saved/pins';
import type { SavedPlace } from '../transit/saved/places';
import { HOUR_CYCLES } from '../transit/time/zone';
import {
  DEFAULT_WALK_SPEED_MPS,
  MAX_WALK_SPEED_MPS,
  MIN_WALK_SPEED_MPS,
} from '../transit/walking/rule';
import { UNITS } from '../wording/distances';

/** Each field has a fallback, which is its default and stands in for an impossible value. */
export const settingsSchema = v.object({
  hasSeenWelcome: v.fallback(v.boolean(), false),
  selectedRegionId: v.fallback(v.nullable(v.string()), null),
  walkSpeedMps: v.fallback(
    v.pipe(v.number(), v.minValue(MIN_WALK_SPEED_MPS), v.maxValue(MAX_WALK_SPEED_MPS)),
    DEFAULT_WALK_SPEED_MPS,
  ),
  /** Off until the rider asks, because map tiles tell Google which area is on screen. */
  showStreetMap: v.fallback(v.boolean(), false),
  filterByRegion: v.fallback(v.record(v.string(), v.fallback(v.picklist(MODE_FILTERS), 'all')), {}),
  /** These two follow the phone until the rider sets them. */
  hourCycle: v.fallback(v.optional(v.picklist(HOUR_CYCLES)), undefined),
  units: v.fallback(v.optional(v.picklist(UNITS)), undefined),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const installedPackageSchema = v.object({
  ...catalogEntrySchema.entries,
  downloadedAt: v.number(),
});
export type InstalledPackage = v.InferOutput<typeof installedPackageSchema>;

const positionFields = { lat: v.number(), lon: v.number() };
export const placeFields = { name: v.string(), ...positionFields };

export const tripEndSchema = v.object({
  ...placeFields,
  stops: v.optional(v.array(v.object(positionFields))),
});

export const savedPlaceSchema: v.GenericSchema<SavedPlace> = v.object({
  regionId: v.string(),
  nickname: v.string(),
  place: tripEndSchema,
});

export const pinSchema: v.GenericSchema<PinnedStop> = v.object({
  ...placeFields,
  regionId: v.string(),
  stopId: v.string(),
  servedBy: v.optional(v.array(v.string())),
  lines: v.optional(v.array(v.string())),
  createdAt: v.number(),
});

export const followedLineSchema: v.GenericSchema<FollowedLine> = v.object({
  regionId: v.string(),
  routeId: v.string(),
  agencyId: v.string(),
  name: v.string(),
  createdAt: v.number(),
});

export const cachedAlertsSchema: v.GenericSchema<unknown, CachedAlerts> = v.object({
  regionId: v.string(),
  checkedAt: v.optional(v.record(v.string(), v.number()), {}),
  alerts: v.array(
    v.object({
      id: v.string(),
      regionId: v.string(),
      routeIds: v.array(v.string()),
      stopIds: v.array(v.string()),
      header: v.string(),
      body: v.string(),
      severity: v.picklist(['info', 'warning', 'severe']),
      activeFrom: v.number(),
      hasNoStart: v.optional(v.boolean()),
      activeTo: v.nullable(v.number()),
      fetchedAt: v.number(),
    }),
  ),
});

export const cancellationSchema: v.GenericSchema<Cancellation> = v.object({
  routeId: v.string(),
  runId: v.string(),
  isDeleted: v.boolean(),
  endsAt: v.number(),
});

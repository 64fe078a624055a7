import type { Layer } from '../../src/transit/map/BaseMap';
import type { Tags } from '../osm/types';

/** A line's layer, and the zooms of the first tiles that hold it and that hold its name. */
export interface LineKind {
  layer: Layer;
  drawnFrom: number;
  namedFrom: number;
}

/** A name's layer, and the zooms of the views that show it. */
export interface NameKind {
  layer: Layer;
  shownFrom: number;
  shownUntil: number;
}

const NEVER = Infinity;
export const BEYOND_ANY_VIEW = 20;

const HIGHWAY: LineKind = { layer: 'highway', drawnFrom: 8, namedFrom: 14 };
const AVENUE: LineKind = { layer: 'avenue', drawnFrom: 10, namedFrom: 12 };
const ROAD: LineKind = { layer: 'road', drawnFrom: 10, namedFrom: 12 };
const MINOR_ROAD: LineKind = { layer: 'road', drawnFrom: 12, namedFrom: 14 };
const STREET: LineKind = { layer: 'street', drawnFrom: 12, namedFrom: 14 };
const RAMP: LineKind = { layer: 'street', drawnFrom: 14, namedFrom: NEVER };
const LANE: LineKind = { layer: 'lane', drawnFrom: 14, namedFrom: 14 };
const PATH: LineKind = { layer: 'path', drawnFrom: 14, namedFrom: NEVER };
const RIVER: LineKind = { layer: 'river', drawnFrom: 10, namedFrom: 10 };
export const SHORE: LineKind = { layer: 'shore', drawnFrom: 8, namedFrom: NEVER };

const HIGHWAYS = new Map(
  Object.entries({
    motorway: HIGHWAY,
    trunk: HIGHWAY,
    primary: AVENUE,
    secondary: ROAD,
    tertiary: MINOR_ROAD,
    residential: STREET,
    unclassified: STREET,
    living_street: STREET,
    busway: STREET,
    pedestrian: LANE,
    service: LANE,
    footway: PATH,
    path: PATH,
    steps: PATH,
    track: PATH,
    cycleway: PATH,
  }),
);

/** The zoom from which each kind of `place` is named. */
const PLACES = new Map(
  Object.entries({
    city: 6,
    borough: 9,
    town: 9,
    suburb: 10.5,
    village: 11,
    island: 11,
    quarter: 11.5,
    neighbourhood: 12,
    islet: 13,
  }),
);
const ZOOMS_OF_A_PLACE = 4.5;

const GREENS = Object.entries({
  leisure: /^(park|golf_course|common)$/,
  landuse: /^(forest|cemetery|recreation_ground|village_green|allotments)$/,
  natural: /^wood$/,
});

export function lineKindOf(tags: Tags): LineKind | undefined {
  if (isOutOfSight(tags) || tags.area === 'yes') {
    return undefined;
  }
  if (tags.highway === undefined) {
    return tags.waterway === 'river' || tags.waterway === 'canal' ? RIVER : undefined;
  }
  const kind = tags.highway.endsWith('_link') ? RAMP : HIGHWAYS.get(tags.highway);
  return (kind === PATH || kind === LANE) && isClutter(tags) ? undefined : kind;
}

export function areaLayerOf(tags: Tags): 'water' | 'park' | 'pier' | undefined {
  if (isOutOfSight(tags)) {
    return undefined;
  }
  if (
    tags.natural === 'water' ||
    tags.landuse === 'reservoir' ||
    /^(riverbank|dock)$/.test(tags.waterway ?? '')
  ) {
    return 'water';
  }
  if (tags.man_made === 'pier') {
    return 'pier';
  }
  // A garden with no name is mostly a flower bed or a back yard.
  const isGarden = tags.leisure === 'garden' && tags.name !== undefined;
  return isGarden || GREENS.some(([key, values]) => values.test(tags[key] ?? ''))
    ? 'park'
    : undefined;
}

export function nameKindOf({ place = '', natural }: Tags): NameKind | undefined {
  const shownFrom = PLACES.get(place);
  if (shownFrom !== undefined) {
    return { layer: 'districtName', shownFrom, shownUntil: shownFrom + ZOOMS_OF_A_PLACE };
  }
  const isSea = natural === 'bay' || natural === 'strait';
  return isSea ? { layer: 'waterName', shownFrom: 12, shownUntil: BEYOND_ANY_VIEW } : undefined;
}

/** A street with houses on it, which no sea covers. */
export function isOnDryLand(tags: Tags): boolean {
  return tags.highway === 'residential' && !tags.bridge && !tags.tunnel;
}

function isOutOfSight({ tunnel = 'no', indoor = 'no', location, level }: Tags): boolean {
  return (
    !['no', 'building_passage'].includes(tunnel) ||
    indoor !== 'no' ||
    location === 'underground' ||
    Boolean(level?.startsWith('-'))
  );
}

/** Sidewalks, crossings and cycle lanes would only outline the street that they belong to. */
function isClutter({ highway, footway, cycleway, foot = 'no', service, access }: Tags): boolean {
  return (
    footway !== undefined ||
    (highway === 'cycleway' && (foot === 'no' || cycleway !== undefined)) ||
    (service !== undefined && service !== 'alley') ||
    access === 'private'
  );
}

import { itemAt } from './collections';

export interface Position {
  lat: number;
  lon: number;
}

/** A point of a drawn line. */
export type Point = [lat: number, lon: number];

export type Segment = [start: Position, end: Position];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function metresBetween(a: Position, b: Position): number {
  const latA = a.lat * RADIANS_PER_DEGREE;
  const latB = b.lat * RADIANS_PER_DEGREE;
  const northward = Math.sin((latB - latA) / 2);
  const eastward = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine = northward * northward + Math.cos(latA) * Math.cos(latB) * (eastward * eastward);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** How long a degree of longitude is at a latitude, as a share of a degree of latitude. */
export function longitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** A box that holds every position within a distance of the centre. */
export function boundsAround({ lat, lon }: Position, metres: number): Bounds {
  const halfHeight = metres / METRES_PER_DEGREE;
  const halfWidth = halfHeight / longitudeScale(Math.min(Math.abs(lat) + halfHeight, 90));
  return {
    south: lat - halfHeight,
    west: lon - halfWidth,
    north: lat + halfHeight,
    east: lon + halfWidth,
  };
}

export function boundsOf(positions: readonly Position[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** A box with a margin all round. */
export function widened({ south, west, north, east }: Bounds, metres: number): Bounds {
  const low = boundsAround({ lat: south, lon: west }, metres);
  const high = boundsAround({ lat: north, lon: east }, metres);
  return { south: low.south, west: low.west, north: high.north, east: high.east };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
}

export function crosses([from, to]: Segment, [start, end]: Segment): boolean {
  return (
    turnsLeft(from, to, start) !== turnsLeft(from, to, end) &&
    turnsLeft(start, end, from) !== turnsLeft(start, end, to)
  );
}

function turnsLeft(a: Position, b: Position, c: Position): boolean {
  return (b.lon - a.lon) * (c.lat - a.lat) > (b.lat - a.lat) * (c.lon - a.lon);
}

/** Where a line from the origin to (run, rise) comes nearest to (x, y), from 0 to 1. */
export function shareAlong(x: number, y: number, run: number, rise: number): number {
  const share = (x * run + y * rise) / (run * run + rise * rise || 1);
  return Math.min(Math.max(share, 0), 1);
}

const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function compassPoint(from: Position, to: Position): string {
  const turns =
    Math.atan2((to.lon - from.lon) * longitudeScale(from.lat), to.lat - from.lat) / (2 * Math.PI);
  return itemAt(COMPASS, Math.round((turns + 1) * COMPASS.length) % COMPASS.length);
}

/** Zero inside the box. */
export function metresToBounds(position: Position, bounds: Bounds): number {
  return metresBetween(position, {
    lat: Math.min(Math.max(position.lat, bounds.south), bounds.north),
    lon: Math.min(Math.max(position.lon, bounds.west), bounds.east),
  });
}

export function toPoint({ lat, lon }: Position): Point {
  return [lat, lon];
}

export function toPosition([lat, lon]: Point): Position {
  return { lat, lon };
}

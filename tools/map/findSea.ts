import { minBy, partition } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { clipPolyline, type BoundingBox } from 'lineclip';
import { itemAt, lastOf, neighbours } from '../../src/transit/collections';
import { shareAlong } from '../../src/transit/geo';
import { closeCoast, cornersOf, isOnEdge } from './closeCoast';
import { joinLines } from './joinLines';
import {
  between,
  distance,
  encloses,
  isRing,
  sideOf,
  signedArea,
  type Polygon,
  type Xy,
} from './plane';
import { withHoles } from './polygons';

export interface Sea {
  water: Polygon[];
  /** The stretches of coast that could not be closed. */
  shores: Xy[][];
}

/** About 500 m. Around a gap in the coast, a box of this size is left without sea. */
const SMALLEST_BOX_DEGREES = 0.005;

const DRY_SPOTS_TO_TRY = 40;
const MAX_FLOODED_SHARE = 0.25;

/**
 * OpenStreetMap has no sea, only coastlines with the land on their left.
 * `drySpots` are known to be land: a sea that would cover them comes of a faulty coast, and is not drawn.
 */
export function findSea(
  coastlines: readonly Xy[][],
  box: BoundingBox,
  drySpots: readonly Xy[],
): Sea {
  const sea: Sea = { water: [], shores: [] };

  function fill(part: BoundingBox, coastAround: readonly Xy[][], spotsAround: readonly Xy[]): void {
    const coast = clipCoast(coastAround, part);
    const spots = spotsAround.filter(spot => isWithin(part, spot));
    const water = isUnbroken(coast, part) ? waterIn(part, coast, coastAround) : null;
    if (water && !floods(water, spots)) {
      sea.water.push(...water);
    } else if (!water && part[3] - part[1] > SMALLEST_BOX_DEGREES) {
      quartersOf(part).forEach(quarter => fill(quarter, coast, spots));
    } else {
      sea.shores.push(...coast);
    }
  }

  fill(box, clipCoast(coastlines, box), drySpots);
  return sea;
}

function clipCoast(coast: readonly Xy[][], box: BoundingBox): Xy[][] {
  const pieces = coast.flatMap(line => clipPolyline(line, box));
  return joinLines(pieces, { keepsDirection: true });
}

function isUnbroken(coast: readonly Xy[][], box: BoundingBox): boolean {
  return coast.every(
    line => isRing(line) || (isOnEdge(box, itemAt(line, 0)) && isOnEdge(box, lastOf(line))),
  );
}

function waterIn(
  box: BoundingBox,
  coast: readonly Xy[][],
  coastAround: readonly Xy[][],
): Polygon[] {
  const [rings, crossings] = partition(coast, isRing);
  const [islands, lagoons] = partition(rings, ring => signedArea(ring) > 0);
  const corners = cornersOf(box);
  const corner = itemAt(corners, 0);
  const isOpenSea =
    crossings.length === 0 && isAtSea(corner, rings.length > 0 ? rings : coastAround);
  const outlines = isOpenSea ? [[...corners, corner]] : closeCoast(crossings, box);
  return withHoles([...outlines, ...lagoons], islands);
}

/** Whether a point lies to the right of the nearest stretch of coast. */
function isAtSea(point: Xy, coast: readonly Xy[][]): boolean {
  const nearest = minBy(
    coast.flatMap(line => neighbours(line)),
    stretch => distanceTo(stretch, point),
  );
  return nearest !== undefined && sideOf(...nearest, point) < 0;
}

/** Stops just short of the stretch's ends, so that at a headland the side facing the point wins. */
function distanceTo([from, to]: [Xy, Xy], point: Xy): number {
  const length = distance(from, to);
  const share = shareAlong(
    point[0] - from[0],
    point[1] - from[1],
    to[0] - from[0],
    to[1] - from[1],
  );
  const hair = 1e-8 / length;
  return length === 0 ? Infinity : distance(point, between(from, to, clamp(share, hair, 1 - hair)));
}

function floods(water: readonly Polygon[], drySpots: readonly Xy[]): boolean {
  const stride = Math.ceil(drySpots.length / DRY_SPOTS_TO_TRY);
  const tried = drySpots.filter((_, index) => index % stride === 0);
  const rings = water.flat();
  const wet = tried.filter(spot => rings.filter(ring => encloses(ring, spot)).length % 2 === 1);
  return wet.length > tried.length * MAX_FLOODED_SHARE;
}

function isWithin([west, south, east, north]: BoundingBox, [x, y]: Xy): boolean {
  return x >= west && x <= east && y >= south && y <= north;
}

function quartersOf([west, south, east, north]: BoundingBox): BoundingBox[] {
  const [x, y] = between([west, south], [east, north], 0.5);
  return [
    [west, y, x, north],
    [x, y, east, north],
    [west, south, x, y],
    [x, south, east, y],
  ];
}

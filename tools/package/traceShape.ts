import simplify from 'simplify-js';
import { itemAt, lastOf, neighbours } from '../../src/transit/collections';
import {
  longitudeScale,
  METRES_PER_DEGREE,
  shareAlong,
  type Point,
  type Position,
} from '../../src/transit/geo';
import type { Shape } from '../../src/transit/timetable/types';

/** A shape that passes further than this from a stop is not to be trusted there. */
const MAX_STRAY_METRES = 300;
/** A shape that ends this near to a trip's first or last stop was drawn to end there. */
const TERMINUS_METRES = 50;
const SIMPLIFY_METRES = 4;

/** Metres on a flat map around the trip. */
interface Spot {
  x: number;
  y: number;
}

type Segment = [start: Spot, end: Spot];

/** Lays a trip's stops along its shape, so that a ride can be given its own piece of it. */
export function traceShape(
  stops: readonly Position[],
  shape: readonly Position[],
): Pick<Shape, 'points' | 'callPoints'> {
  const metresEast = METRES_PER_DEGREE * longitudeScale(itemAt(stops, 0).lat);
  const toSpot = ({ lat, lon }: Position): Spot => ({
    x: lon * metresEast,
    y: lat * METRES_PER_DEGREE,
  });
  const toPoint = ({ x, y }: Spot): Point => [y / METRES_PER_DEGREE, x / metresEast];

  const line = shape.map(toSpot);
  const anchors = anchorStops(stops.map(toSpot), line);
  const path = [itemAt(anchors, 0).spot];
  const callPoints = [0];
  for (const [from, to] of neighbours(anchors)) {
    const between =
      from.segment === null || to.segment === null
        ? []
        : line.slice(from.segment + 1, to.segment + 1);
    path.push(...simplify([from.spot, ...between, to.spot], SIMPLIFY_METRES, true).slice(1));
    callPoints.push(path.length - 1);
  }
  return { points: path.map(toPoint), callPoints };
}

interface Anchor {
  spot: Spot;
  /** Null where the stop is off the shape. */
  segment: number | null;
}

function anchorStops(stops: Spot[], line: Spot[]): Anchor[] {
  const segments = neighbours(line);
  const chosen =
    segments.length > 0 ? withEndLoops(chooseSegments(stops, segments), stops, line) : [];
  return stops.map((stop, call) => {
    const segment = chosen[call] ?? null;
    const spot = segment === null ? stop : nearestOn(segments[segment]!, stop);
    return distance(spot, stop) <= MAX_STRAY_METRES
      ? { spot, segment }
      : { spot: stop, segment: null };
  });
}

/**
 * A segment for each stop, never going back along the shape, with the least total distance.
 * Taking each stop's nearest segment instead would put a loop's second visit on its first.
 */
function chooseSegments(stops: Spot[], segments: Segment[]): number[] {
  // costs[call][segment]: the least total for the calls so far, using segments up to this one.
  const costs: Float64Array[] = [];
  for (const stop of stops) {
    const before = costs.at(-1);
    const row = new Float64Array(segments.length);
    let least = Infinity;
    segments.forEach((segment, index) => {
      const stray = Math.min(distance(nearestOn(segment, stop), stop), MAX_STRAY_METRES);
      least = Math.min(least, stray + (before?.[index] ?? 0));
      row[index] = least;
    });
    costs.push(row);
  }

  const chosen: number[] = [];
  let segment = segments.length - 1;
  for (const row of costs.toReversed()) {
    segment = row.indexOf(row[segment]!);
    chosen.unshift(segment);
  }
  return chosen;
}

/** A bus often passes its terminus and turns before it stops, and that pass may be the nearer one. */
function withEndLoops(chosen: number[], stops: Spot[], line: Spot[]): number[] {
  const first = itemAt(chosen, 0);
  const last = lastOf(chosen);
  return [
    isLoopAt(itemAt(stops, 0), line.slice(0, first + 1)) ? 0 : first,
    ...chosen.slice(1, -1),
    isLoopAt(lastOf(stops), line.slice(last + 1).reverse()) ? line.length - 2 : last,
  ];
}

/** Whether an end of the shape, given from its tip, is at the stop and then leaves it. */
function isLoopAt(stop: Spot, end: Spot[]): boolean {
  const isAtStop = (spot: Spot): boolean => distance(spot, stop) <= TERMINUS_METRES;
  return isAtStop(itemAt(end, 0)) && !end.every(isAtStop);
}

function nearestOn([start, end]: Segment, spot: Spot): Spot {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const share = shareAlong(spot.x - start.x, spot.y - start.y, dx, dy);
  return { x: start.x + dx * share, y: start.y + dy * share };
}

function distance(a: Spot, b: Spot): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

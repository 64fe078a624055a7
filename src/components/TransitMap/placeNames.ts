import { minBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { neighbours } from '../../transit/collections';
import type { Spot } from './projection';

export interface Box extends Spot {
  width: number;
  height: number;
}

export interface NamedSpot extends Spot {
  name: string;
}

const HEIGHT = 20;
const PADDING = 20;
const MAX_WIDTH = 150;

// Generous estimates, in points.
const LETTER_WIDTH = 5.8;
const HALF_AGAIN_AS_WIDE = /[A-Zmw]/;
const TWICE_AS_WIDE = /[\u2e80-\uffef]/;

/** From the middle of a stop's dot. */
const GAP = 11;

/** What a name needs over its stop. */
export const NAME_HEADROOM = GAP + HEIGHT;

/** A path is looked at every so many points. */
const STEP = 6;

/**
 * Puts each name on the side of its spot where it covers least of the paths.
 * Earlier names choose first, and one with no free side is left out.
 */
export function placeNames(spots: NamedSpot[], paths: Spot[][], room: Box): (Box & NamedSpot)[] {
  if (spots.length === 0) {
    return [];
  }
  const ink = paths.flatMap(path => neighbours(path).flatMap(spotsAlong));
  const taken: Box[] = spots.map(({ x, y }) => ({
    x: x - GAP / 2,
    y: y - GAP / 2,
    width: GAP,
    height: GAP,
  }));
  return spots.flatMap(spot => {
    const free = sidesOf(spot, widthOf(spot.name)).filter(
      side => liesWithin(room, side) && !taken.some(other => overlap(side, other)),
    );
    const best = minBy(free, side => ink.filter(dot => holds(side, dot)).length);
    if (!best) {
      return [];
    }
    taken.push(best);
    return { ...best, name: spot.name };
  });
}

function widthOf(name: string): number {
  const count = (letter: RegExp): number => name.split(letter).length - 1;
  const letters = name.length + count(HALF_AGAIN_AS_WIDE) / 2 + count(TWICE_AS_WIDE);
  return Math.min(letters * LETTER_WIDTH + PADDING, MAX_WIDTH);
}

function sidesOf({ x, y }: Spot, width: number): Box[] {
  const beside = [x + GAP, x - GAP - width].map(left => ({ x: left, y: y - HEIGHT / 2 }));
  const overOrUnder = [x - width / 2, x - GAP, x + GAP - width].flatMap(left => [
    { x: left, y: y - GAP - HEIGHT },
    { x: left, y: y + GAP },
  ]);
  return [...beside, ...overOrUnder].map(corner => ({ ...corner, width, height: HEIGHT }));
}

function spotsAlong([from, to]: [Spot, Spot]): Spot[] {
  const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / STEP);
  return range(count).map(at => ({
    x: from.x + ((to.x - from.x) * at) / count,
    y: from.y + ((to.y - from.y) * at) / count,
  }));
}

function holds(box: Box, { x, y }: Spot): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

function liesWithin(room: Box, box: Box): boolean {
  return holds(room, box) && holds(room, { x: box.x + box.width, y: box.y + box.height });
}

function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

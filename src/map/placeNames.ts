import { minBy } from 'es-toolkit/array';
import { boxesOverlap, holds, type Box, type Spot } from '../transit/map/world';
import { textWidth } from './textWidth';

export interface NamedSpot extends Spot {
  name: string;
}

const HEIGHT = 20;
const PADDING = 16;
const MAX_WIDTH = 150;
const FONT_SIZE = 11.5;

/** From the middle of a stop's dot. */
const GAP = 11;

/** What a name needs over its stop. */
export const NAME_HEADROOM = GAP + HEIGHT;

/**
 * Puts each name on the side of its spot where it covers least of the paths' ink.
 * Earlier names choose first, and one with no free side is left out.
 */
export function placeNames(spots: NamedSpot[], ink: Spot[], room: Box): (Box & NamedSpot)[] {
  const taken: Box[] = spots.map(({ x, y }) => ({
    x: x - GAP / 2,
    y: y - GAP / 2,
    width: GAP,
    height: GAP,
  }));
  return spots.flatMap(spot => {
    const width = Math.min(textWidth(spot.name, FONT_SIZE) + PADDING, MAX_WIDTH);
    const free = sidesOf(spot, width).filter(
      side => liesWithin(room, side) && !taken.some(other => boxesOverlap(side, other)),
    );
    const best = minBy(free, side => ink.filter(dot => holds(side, dot)).length);
    if (!best) {
      return [];
    }
    taken.push(best);
    return { ...best, name: spot.name };
  });
}

function sidesOf({ x, y }: Spot, width: number): Box[] {
  const beside = [x + GAP, x - GAP - width].map(left => ({ x: left, y: y - HEIGHT / 2 }));
  const overOrUnder = [x - width / 2, x - GAP, x + GAP - width].flatMap(left => [
    { x: left, y: y - GAP - HEIGHT },
    { x: left, y: y + GAP },
  ]);
  return [...beside, ...overOrUnder].map(corner => ({ ...corner, width, height: HEIGHT }));
}

function liesWithin(room: Box, box: Box): boolean {
  return holds(room, box) && holds(room, { x: box.x + box.width, y: box.y + box.height });
}

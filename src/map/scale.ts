import { parallelMetres } from '../transit/map/world';
import type { Units } from '../wording/distances';
import type { Camera } from './camera';

const MAX_WIDTH = 64;
const FOOT = 0.3048;
const MILE = 5280 * FOOT;
const ROUND_NUMBERS = [500, 200, 100, 50, 20, 10, 5, 2, 1];

/** In metres, longest first. */
const ROUND_LENGTHS: Record<Units, number[]> = {
  kilometres: [1000, 1].flatMap(unit => ROUND_NUMBERS.map(count => count * unit)),
  miles: [
    ...[...ROUND_NUMBERS, 0.5].map(count => count * MILE),
    ...[1000, ...ROUND_NUMBERS].map(count => count * FOOT),
  ],
};

/** The longest round length that a scale bar has room for, and its width in points. */
export function scaleOf({ y, grain }: Camera, units: Units): { metres: number; width: number } {
  const metresPerPoint = grain * parallelMetres(y);
  const metres = ROUND_LENGTHS[units].find(length => length / metresPerPoint <= MAX_WIDTH) ?? 0;
  return { metres, width: metres / metresPerPoint };
}

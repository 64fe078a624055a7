import { sum } from 'es-toolkit/math';
import { neighbours } from '../collections';
import { metresBetween, toPosition } from '../geo';
import type { Step } from './StreetSearch';

const MOST_STREETS = 3;
/** A street that carries less of a walk than this is only crossed or touched. */
const LEAST_SHARE = 0.12;

/** The few streets that carry most of a path, in the order in which they come. */
export function mainStreets(steps: readonly Step[]): string[] {
  const lengths = new Map<string, number>();
  for (const [last, { point, street }] of neighbours(steps)) {
    const metres = metresBetween(toPosition(last.point), toPosition(point));
    lengths.set(street, (lengths.get(street) ?? 0) + metres);
  }
  const least = LEAST_SHARE * sum([...lengths.values()]);
  const named = [...lengths.keys()].filter(name => name !== '' && lengths.get(name)! > least);
  const longest = [...named]
    .sort((a, b) => lengths.get(b)! - lengths.get(a)!)
    .slice(0, MOST_STREETS);
  return named.filter(name => longest.includes(name));
}

import { sumBy } from 'es-toolkit/math';
import { metresBetween } from '../../src/transit/geo';
import { lengthOf, otherEnd, streetsByJunction, type Junction, type Street } from './Street';

/** From the middle of a wide crossroads to its corners. */
const CROSSROADS_METRES = 20;
/** The longest walk from its middle to a corner. Junctions further apart on foot are not merged. */
const CROSSROADS_WALK_METRES = 35;

/**
 * Makes one junction of each crossroads with its corners and crossings. Sidewalks then lie on their
 * street, yet every link that they gave remains.
 */
export function mergeJunctions(streets: readonly Street[]): Street[] {
  const centres = centresOf(streetsByJunction(streets));
  return streets.flatMap(street => {
    const from = centres.get(street.from)!;
    const to = centres.get(street.to)!;
    const moved = [from, to].filter(centre => centre !== street.from && centre !== street.to);
    const bends = street.bends.filter(bend =>
      moved.every(centre => metresBetween(bend, centre) > CROSSROADS_METRES),
    );
    const isInside = from === to && lengthOf(street) <= 2 * CROSSROADS_WALK_METRES;
    return isInside ? [] : { ...street, from, to, bends };
  });
}

/** The junction that takes the place of each. Those of named streets stay where they are. */
function centresOf(streetsAt: ReadonlyMap<Junction, Street[]>): Map<Junction, Junction> {
  const ranked = Array.from(streetsAt, ([junction, streets]) => ({
    junction,
    weight: sumBy(streets, ({ name }) => (name ? 10 : 1)),
  })).sort((a, b) => b.weight - a.weight);

  const centres = new Map<Junction, Junction>();
  for (const { junction: centre } of ranked) {
    const gathered = new Map(centres.has(centre) ? [] : [[centre, 0]]);
    // A Map also visits what is added on the way, so this spreads outwards from the centre.
    gathered.forEach((walked, junction) => {
      centres.set(junction, centre);
      for (const street of streetsAt.get(junction)!) {
        const next = otherEnd(street, junction);
        const metres = walked + lengthOf(street);
        const isFree = !centres.has(next) && !gathered.has(next);
        if (
          isFree &&
          metres <= CROSSROADS_WALK_METRES &&
          metresBetween(centre, next) <= CROSSROADS_METRES
        ) {
          gathered.set(next, metres);
        }
      }
    });
  }
  return centres;
}

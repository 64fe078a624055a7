import { groupBy } from '../../src/transit/collections';
import type { Corner } from '../../src/transit/search/SearchIndex';
import type { Street } from './collectStreets';
import { spacedApart } from './features';

/** Dual carriageways meet in up to four nodes. */
const SAME_CORNER_METRES = 200;

/** Wherever two streets share a node. The streets come by rising entry. */
export function collectCorners(streets: ReadonlyMap<number, Street>): Corner[] {
  const streetsAtNode = new Map<number, number[]>();
  const corners: Corner[] = [];
  streets.forEach(({ ways }, otherStreet) => {
    for (const { id, lat, lon } of ways.flatMap(way => way.nodes())) {
      const earlier = streetsAtNode.get(id) ?? [];
      if (!earlier.includes(otherStreet)) {
        corners.push(...earlier.map(street => ({ street, otherStreet, lat, lon })));
        // `push` would leave spare room in each of a million small arrays.
        streetsAtNode.set(id, earlier.concat([otherStreet]));
      }
    }
  });
  const byPair = groupBy(corners, ({ street, otherStreet }) => `${street} ${otherStreet}`);
  return [...byPair.values()].flatMap(meetings => spacedApart(meetings, SAME_CORNER_METRES));
}

import { uniqBy } from 'es-toolkit/array';
import { itemAt } from '../collections';
import type { Lookup, LookupOptions } from './Lookup';
import type { Match } from './Matcher';
import type { ScoredResult } from './SearchResult';
import { joinsStreets, wordsOf, type Token } from './tokens';

/** Added to the mean of the two streets' scores. */
const CORNER_POINTS = 12;

/** "5th" is part of many streets' names, and only their corners tell which one is meant. */
const STREETS_PER_SIDE = 60;

/** Corners typed as two streets, such as "Broadway & 72nd". */
export async function findCorners(
  lookup: Lookup,
  subject: readonly Token[],
  options: LookupOptions,
): Promise<ScoredResult[]> {
  const joinerAt = subject.findIndex(joinsStreets);
  if (joinerAt < 1 || joinerAt === subject.length - 1) {
    return [];
  }
  const streetsCalled = async (words: readonly string[]): Promise<Map<number, Match>> => {
    const asStreet: LookupOptions = { ...options, kind: 'street', limit: STREETS_PER_SIDE };
    const matches = await lookup.byName(words, asStreet);
    return new Map(matches.map(match => [match.entry, match]));
  };
  const firsts = await streetsCalled(withoutCornerOf(wordsOf(subject.slice(0, joinerAt))));
  const seconds = await streetsCalled(wordsOf(subject.slice(joinerAt + 1)));
  const corners = await lookup.index.readCorners([...firsts.keys(), ...seconds.keys()]);

  const found = corners
    .flatMap(corner => {
      const isInOrder = firsts.has(corner.street) && seconds.has(corner.otherStreet);
      const first = firsts.get(isInOrder ? corner.street : corner.otherStreet);
      const second = seconds.get(isInOrder ? corner.otherStreet : corner.street);
      return first && second
        ? { corner, first, second, score: (first.score + second.score) / 2 + CORNER_POINTS }
        : [];
    })
    .sort((a, b) => b.score - a.score);
  // A street may change its name at the corner, from West 42nd to East.
  const best = uniqBy(found, ({ corner }) => `${corner.lat} ${corner.lon}`).slice(0, options.limit);

  const streets = best.flatMap(({ first, second }) => [first.entry, second.entry]);
  const names = await lookup.index.readNames(streets);
  return best.map(({ corner: { lat, lon }, score }, at) => {
    const name = `${itemAt(names, 2 * at)} & ${itemAt(names, 2 * at + 1)}`;
    return { score, result: { name, kind: 'corner', lat, lon } };
  });
}

/** Leaves the street of "the north corner of Elm St". */
function withoutCornerOf(words: readonly string[]): readonly string[] {
  const cornerAt = words.findIndex((word, at) => word === 'corner' && words[at + 1] === 'of');
  return cornerAt < 0 ? words : words.slice(cornerAt + 2);
}

import { uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { neighbours } from '../collections';
import type { Vocabulary } from './Vocabulary';
import { SMALL_WORDS } from './words';

/** Words that people add to a name that may not have them: "the Met", "Jamaica station". */
const OPTIONAL_WORDS = [...SMALL_WORDS, 'station', 'stop', 'subway', 'train'];

const MIN_HEAD_LENGTH = 2;
const MIN_TAIL_LENGTH = 3;

export function essentialWords(typed: readonly string[]): string[] {
  return typed.filter(word => !OPTIONAL_WORDS.includes(word));
}

/** The words as typed, and the other ways that a name might space them. Loads the pages of all. */
export async function spacingsOf(
  typed: readonly string[],
  vocabulary: Vocabulary,
): Promise<string[][]> {
  // The last word may be unfinished: "the" can become "theatre".
  const words = typed.filter((word, at) => !SMALL_WORDS.includes(word) || at === typed.length - 1);
  const pairs = neighbours(words).map(pair => pair.join(''));
  await vocabulary.load([...words, ...pairs]);

  const isWord = (text: string): boolean => vocabulary.withWord(text).length > 0;
  const isWordStart = (text: string): boolean => vocabulary.withWordStart(text).length > 0;
  const replacing = (at: number, count: number, ...others: string[]): string[] => [
    ...words.slice(0, at),
    ...others,
    ...words.slice(at + count),
  ];

  // "sky tree" for Skytree. Numbers stay apart: "4 2" is not 42.
  const joined = pairs.flatMap((pair, at) =>
    !/\d/.test(pair) && isWordStart(pair) ? [replacing(at, 2, pair)] : [],
  );
  // "laguardia" for La Guardia.
  const split = words.flatMap((word, at) =>
    range(MIN_HEAD_LENGTH, word.length - MIN_TAIL_LENGTH + 1)
      .filter(cut => isWord(word.slice(0, cut)))
      .map(cut => replacing(at, 1, word.slice(0, cut), word.slice(cut))),
  );
  await vocabulary.load(split.flat());

  const spacings = [words, ...joined, ...split, essentialWords(words)];
  return uniqBy(spacings, spacing => spacing.join(' ')).filter(spacing => spacing.length > 0);
}

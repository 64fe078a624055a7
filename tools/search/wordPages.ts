import { difference } from 'es-toolkit/array';
import { getOrCreate, groupBy, itemAt } from '../../src/transit/collections';
import type { WordPage } from '../../src/transit/search/SearchIndex';
import {
  codeKey,
  keywordKey,
  leadKey,
  pageKey,
  searchWords,
  SMALL_WORDS,
} from '../../src/transit/search/words';
import { offsetsOf, toColumn } from '../../src/transit/timetable/columns';
import { LANDMARK_IMPORTANCE } from './importance';
import { otherSpellings, wordForms, wordsWithin } from './wordForms';

/** The app holds the words of this many entries in memory, whatever the size of the region. */
export const MAIN_PAGE_ENTRIES = 3000;

/** "14 St-Union Sq" goes by either of its parts. */
const BETWEEN_PARTS = /[-–/(,&@]| at /i;
const INITIALS = /^[a-z]{3,4}$/;

export interface NamedEntry {
  names: string[];
  /** Words that find it though its names lack them. */
  keywords: string[];
  codes?: string[];
  importance: number;
}

export interface WordPages {
  mainPage: WordPage;
  /** By page key. */
  pages: Map<string, WordPage>;
}

export function buildWordPages(entries: readonly NamedEntry[]): WordPages {
  const byImportance = [...entries].sort((a, b) => b.importance - a.importance);
  const mainEntries = new Set(byImportance.slice(0, MAIN_PAGE_ENTRIES));

  const formsByWord = new Map<string, string[]>();
  const formsOf = (word: string): string[] => getOrCreate(formsByWord, word, () => wordForms(word));
  const main = new Map<string, number[]>();
  const others = new Map<string, number[]>();
  entries.forEach((entry, index) => {
    const entriesByWord = mainEntries.has(entry) ? main : others;
    new Set(wordsThatFind(entry, formsOf)).forEach(word =>
      getOrCreate(entriesByWord, word, (): number[] => []).push(index),
    );
  });

  const wordsByKey = groupBy([...others.keys()], pageKey);
  return {
    mainPage: toPage([...main.keys()], main),
    pages: new Map([...wordsByKey].map(([key, words]) => [key, toPage(words, others)])),
  };
}

/** A name's words without the small ones, unless those are all that it has. */
export function mainWords(name: string): string[] {
  const words = searchWords(name);
  const main = words.filter(word => !SMALL_WORDS.includes(word));
  return main.length > 0 ? main : words;
}

function wordsThatFind(
  { names, keywords, codes = [], importance }: NamedEntry,
  formsOf: (word: string) => string[],
): string[] {
  const spellings = names.flatMap(name => [name, ...otherSpellings(name)]);
  const parts = spellings
    .flatMap(name => name.split(BETWEEN_PARTS))
    .map(mainWords)
    .filter(words => words.length > 0);
  const initials = parts.map(words => words.map(word => word.charAt(0)).join(''));
  const ownWords = spellings
    .flatMap(mainWords)
    .flatMap(word => [...formsOf(word), ...wordsWithin(word)]);
  return [
    ...ownWords,
    ...difference(keywords.flatMap(formsOf), ownWords).map(keywordKey),
    ...codes.map(code => codeKey(searchWords(code).join(''))),
    ...parts.flatMap(words => formsOf(itemAt(words, 0))).map(leadKey),
    ...(importance >= LANDMARK_IMPORTANCE ? initials.filter(text => INITIALS.test(text)) : []),
  ];
}

function toPage(words: string[], entriesByWord: ReadonlyMap<string, number[]>): WordPage {
  const lists = words.sort().map(word => entriesByWord.get(word) ?? []);
  return { words, offsets: offsetsOf(lists), entries: toColumn(lists.flat()) };
}

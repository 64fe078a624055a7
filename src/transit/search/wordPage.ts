import { firstIndexWhere } from '../collections';
import type { Column } from '../timetable/types';
import type { WordPage } from './SearchIndex';

/** The entries of some neighbouring words of a page. Each word's rise, from one offset to the next. */
export interface EntryLists {
  entries: Column;
  offsets: Column;
}

/** Empty if the page lacks the word. */
export function entriesOfWord(page: WordPage, word: string): EntryLists[] {
  const first = firstWordFrom(page.words, word);
  return page.words[first] === word ? [entriesBetween(page, first, first + 1)] : [];
}

export function entriesOfWordStart(page: WordPage, text: string): EntryLists[] {
  const { first, end } = wordsStartingWith(page.words, text);
  return first < end ? [entriesBetween(page, first, end)] : [];
}

export function wordsStartingWith(
  words: readonly string[],
  text: string,
): { first: number; end: number } {
  const first = firstWordFrom(words, text);
  const end = words[first]?.startsWith(text) ? firstWordFrom(words, `${text}\uffff`) : first;
  return { first, end };
}

function firstWordFrom(words: readonly string[], text: string): number {
  return firstIndexWhere(words.length, at => words[at]! >= text);
}

function entriesBetween({ offsets, entries }: WordPage, first: number, end: number): EntryLists {
  return { entries, offsets: offsets.subarray(first, end + 1) };
}

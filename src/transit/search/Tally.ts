import { firstIndexWhere } from '../collections';
import type { Column } from '../timetable/types';
import type { EntryLists } from './wordPage';

/** Entries that have a typed word, and what that way of having it is worth. */
export interface WordHits extends EntryLists {
  points: number;
}

/** One binary search costs about as much as reading this many entries. */
const ENTRIES_PER_SEARCH = 30;

/** Counts the typed words that each entry has. Its arrays are too large to allocate for each match. */
export class Tally {
  /** By entry. */
  readonly points: Uint16Array;
  private readonly wordsFound: Uint8Array;
  /** For each word so far, the entries that have it and all before it. */
  private found: number[][] = [];

  constructor(entryCount: number) {
    this.points = new Uint16Array(entryCount);
    this.wordsFound = new Uint8Array(entryCount);
  }

  /** Takes a word's hits, best first, and returns the entries that have had every word so far. */
  addWord(hits: readonly WordHits[]): number[] {
    const { wordsFound, points: totals } = this;
    const wordsBefore = this.found.length;
    const candidates = this.found[wordsBefore - 1];
    const longList = (candidates?.length ?? Infinity) * ENTRIES_PER_SEARCH;
    const found: number[] = [];

    const count = (entries: ArrayLike<number>, from: number, to: number, points: number): void => {
      for (let at = from; at < to; at++) {
        const entry = entries[at]!;
        if (wordsFound[entry] === wordsBefore) {
          wordsFound[entry] = wordsBefore + 1;
          totals[entry]! += points;
          found.push(entry);
        }
      }
    };

    for (const { entries, offsets, points } of candidates?.length === 0 ? [] : hits) {
      for (let word = 1; word < offsets.length; word++) {
        const from = offsets[word - 1]!;
        const to = offsets[word]!;
        if (candidates && to - from > longList) {
          const listed = among(entries.subarray(from, to), candidates);
          count(listed, 0, listed.length, points);
        } else {
          count(entries, from, to, points);
        }
      }
    }
    this.found.push(found);
    return found;
  }

  clear(): void {
    const { wordsFound, points } = this;
    this.found[0]?.forEach(entry => {
      wordsFound[entry] = 0;
      points[entry] = 0;
    });
    this.found = [];
  }
}

function among(rising: Column, candidates: readonly number[]): number[] {
  return candidates.filter(
    entry => rising[firstIndexWhere(rising.length, at => rising[at]! >= entry)] === entry,
  );
}

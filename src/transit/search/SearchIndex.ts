import type { Position } from '../geo';
import type { Column } from '../timetable/types';
import type { Area } from './Areas';
import type { GridColumns } from './grid';
import type { HouseNumber } from './houseNumber';

/**
 * An entry is one name of a station, street or place. Stations come first, under their own indexes.
 * A further name of a street or place is an entry of kind `otherName`, straight after its owner.
 */
export interface Entries extends GridColumns {
  /** Positions in `ENTRY_KINDS`. */
  kinds: Column;
  /** How likely riders are to mean it. */
  importance: Column;
  /** The words of its name, not counting small ones. */
  wordCounts: Column;
}

/** Some of the words that find entries. */
export interface WordPage {
  /** Words, and the keys of words.ts, in code-unit order. */
  words: string[];
  /** A word's entries lie in `entries` from `offsets[word]` up to `offsets[word + 1]`. */
  offsets: Column;
  entries: Column;
}

export interface House extends HouseNumber, Position {}

/** Where two streets meet. `street` is the lower of their entries. */
export interface Corner extends Position {
  street: number;
  otherStreet: number;
}

/** What search holds in memory, and how it reads the rest once that is typed. */
export interface SearchIndex {
  entries: Entries;
  /** From south to north. */
  areas: Area[];
  /** The words of the most important entries. */
  mainPage: WordPage;
  /** The words of all other entries, by `pageKey`. Undefined where no word has the key. */
  readPages(keys: readonly string[]): Promise<(WordPage | undefined)[]>;
  /** In the order asked. Stations have their names in the timetable instead. */
  readNames(entries: readonly number[]): Promise<string[]>;
  /** By street, some houses that include those whose numbers are nearest to a value. */
  readHouses(streets: readonly number[], value: number): Promise<Map<number, House[]>>;
  /** The corners whose `street` is one of these. */
  readCorners(streets: readonly number[]): Promise<Corner[]>;
}

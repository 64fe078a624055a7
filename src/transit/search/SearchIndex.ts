import type { Column } from '../timetable/types';

/** Finds entries by word. An entry is a station's index, or `stationCount` plus a place's. */
export interface SearchIndex {
  stationCount: number;
  /** Every word that finds something and every `leadKey`, in code-unit order. */
  words: string[];
  /** A word's entries lie in `entries` from `offsets[word]` up to `offsets[word + 1]`. */
  offsets: Column;
  entries: Column;
  /** By entry: how likely riders are to mean it, and its name's words, not counting small ones. */
  importance: Column;
  wordCounts: Column;
}

import { sumBy } from 'es-toolkit/math';
import { firstIndexWhere } from '../collections';
import { longitudeScale, METRES_PER_DEGREE, type Position } from '../geo';
import type { Column } from '../timetable/types';
import { STEPS_PER_DEGREE, toGrid } from './grid';
import { ENTRY_KINDS, type EntryKind } from './kinds';
import type { Entries } from './SearchIndex';

/** Entries that have a typed word, and what that way of having it is worth. */
export interface WordHits {
  entries: Column;
  points: number;
}

export interface Hits {
  /** For each typed word, best first. */
  byWord: WordHits[][];
  /** The entries whose names start as the typed text does. */
  leading: Column[];
}

export interface MatchOptions {
  limit: number;
  near: Position | null;
  kind?: EntryKind;
}

export interface Match {
  entry: number;
  /** `entry`, or the one of its other names that matched. */
  nameEntry: number;
  score: number;
  isWholeName: boolean;
}

export const WHOLE_WORD_POINTS = 24;
/** Central Park before Park Central. */
const LEAD_POINTS = 4;
const WHOLE_NAME_POINTS = 4;
const PENALTY_PER_UNTYPED_WORD = 2;
const PENALTY_PER_TENFOLD_DISTANCE = 3;
const NEXT_DOOR_STEPS = (100 / METRES_PER_DEGREE) * STEPS_PER_DEGREE;

const OTHER_NAME = ENTRY_KINDS.indexOf('otherName');

/** Finds and ranks the entries that have every typed word. */
export class Matcher {
  // By entry, and all zeros between matches. They are too large to allocate for each.
  private readonly wordsFound: Uint8Array;
  private readonly points: Uint16Array;

  constructor(private readonly entries: Entries) {
    this.wordsFound = new Uint8Array(entries.kinds.length);
    this.points = new Uint16Array(entries.kinds.length);
  }

  /** Best first. */
  match({ byWord, leading }: Hits, options: MatchOptions): Match[] {
    // The rarest word goes first, since most texts that match nothing then end at once.
    const [rarest = [], ...others] = [...byWord].sort((a, b) => countOf(a) - countOf(b));
    const touched = this.tally(rarest, 0);
    const complete = others.reduce(
      (left, hits, before) => (left.length > 0 ? this.tally(hits, before + 1) : left),
      touched,
    );
    const points = LEAD_POINTS * byWord.length;
    this.tally(
      leading.map(entries => ({ entries, points })),
      byWord.length,
    );
    const matches = this.best(complete, byWord.length, options);
    this.clear(touched);
    return matches;
  }

  /** Counts one more word for the entries that have all the words before it, and returns them. */
  private tally(hits: readonly WordHits[], wordsBefore: number): number[] {
    const { wordsFound, points: totals } = this;
    const found: number[] = [];
    for (const { entries, points } of hits) {
      for (let at = 0, end = entries.length; at < end; at++) {
        const entry = entries[at]!;
        if (wordsFound[entry] === wordsBefore) {
          wordsFound[entry] = wordsBefore + 1;
          totals[entry]! += points;
          found.push(entry);
        }
      }
    }
    return found;
  }

  /** A common word matches thousands of entries, so this keeps a short list instead of sorting them. */
  private best(found: readonly number[], typedWords: number, options: MatchOptions): Match[] {
    const { points } = this;
    const { kinds, importance, wordCounts } = this.entries;
    const { limit, near, kind } = options;
    const wantedKind = kind && ENTRY_KINDS.indexOf(kind);
    const penaltyFor = distancePenalty(this.entries, near);
    const top: Match[] = [];
    let scoreToBeat = -Infinity;

    found.forEach(nameEntry => {
      let entry = nameEntry;
      while (kinds[entry] === OTHER_NAME) {
        entry--;
      }
      if (wantedKind !== undefined && kinds[entry] !== wantedKind) {
        return;
      }
      const untypedWords = Math.max(wordCounts[nameEntry]! - typedWords, 0);
      const forWords = points[nameEntry]! / typedWords - untypedWords * PENALTY_PER_UNTYPED_WORD;
      const isWholeName = forWords === WHOLE_WORD_POINTS + LEAD_POINTS;
      const nextDoor = forWords + importance[nameEntry]! + (isWholeName ? WHOLE_NAME_POINTS : 0);
      const score = nextDoor > scoreToBeat ? nextDoor - penaltyFor(entry) : nextDoor;
      if (score > scoreToBeat) {
        const place = firstIndexWhere(top.length, at => top[at]!.score < score);
        top.splice(place, 0, { entry, nameEntry, score, isWholeName });
        top.length = Math.min(top.length, limit);
        scoreToBeat = top[limit - 1]?.score ?? -Infinity;
      }
    });
    return top;
  }

  private clear(touched: readonly number[]): void {
    const { wordsFound, points } = this;
    touched.forEach(entry => {
      wordsFound[entry] = 0;
      points[entry] = 0;
    });
  }
}

function countOf(hits: readonly WordHits[]): number {
  return sumBy(hits, ({ entries }) => entries.length);
}

function distancePenalty(
  { origin, norths, easts }: Entries,
  near: Position | null,
): (entry: number) => number {
  if (!near) {
    return () => 0;
  }
  const { north, east } = toGrid(near);
  const scale = longitudeScale(near.lat);
  return entry => {
    const northward = origin.north + norths[entry]! - north;
    const eastward = (origin.east + easts[entry]! - east) * scale;
    const steps = Math.hypot(northward, eastward);
    return PENALTY_PER_TENFOLD_DISTANCE * Math.log10(1 + steps / NEXT_DOOR_STEPS);
  };
}

import { sumBy } from 'es-toolkit/math';
import { firstIndexWhere, itemAt, lastOf } from '../collections';
import { longitudeScale, METRES_PER_DEGREE, type Position } from '../geo';
import { STEPS_PER_DEGREE, toGrid } from './grid';
import { ENTRY_KINDS, type EntryKind } from './kinds';
import type { Entries } from './SearchIndex';
import { Tally, type WordHits } from './Tally';
import type { EntryLists } from './wordPage';

export interface Hits {
  /** For each typed word, best first. */
  byWord: WordHits[][];
  /** The entries whose names start as the typed text does. */
  leading: EntryLists[];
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
  private readonly tally: Tally;

  constructor(private readonly entries: Entries) {
    this.tally = new Tally(entries.kinds.length);
  }

  /** Best first. */
  match({ byWord, leading }: Hits, options: MatchOptions): Match[] {
    const { tally } = this;
    // The rarest word leaves the fewest entries to look for under the others.
    const rarestFirst = [...byWord].sort((a, b) => countOf(a) - countOf(b));
    const complete = lastOf(rarestFirst.map(hits => tally.addWord(hits)));
    tally.addWord(worth(LEAD_POINTS * byWord.length, leading));
    const matches = this.best(complete, byWord.length, options);
    tally.clear();
    return matches;
  }

  /** A common word matches thousands of entries, so this keeps a short list instead of sorting them. */
  private best(found: readonly number[], typedWords: number, options: MatchOptions): Match[] {
    const { points } = this.tally;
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
}

export function worth(points: number, lists: readonly EntryLists[]): WordHits[] {
  return lists.map(({ entries, offsets }) => ({ entries, offsets, points }));
}

function countOf(hits: readonly WordHits[]): number {
  return sumBy(hits, ({ offsets }) => lastOf(offsets) - itemAt(offsets, 0));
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

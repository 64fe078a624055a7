import { range } from 'es-toolkit/math';
import { firstIndexWhere, itemAt } from '../collections';
import type { SearchIndex } from './SearchIndex';
import { leadKey } from './words';

export interface Match {
  entry: number;
  score: number;
}

const WHOLE_WORD_POINTS = 24;
const WORD_START_POINTS = 18;
/** Whoever types 14 seldom means 149. */
const NUMBER_START_POINTS = 6;
const TYPO_POINTS = 1;
/** For a name that starts as the typed text does: Central Park before Park Central. */
const LEAD_POINTS = 4;
const WHOLE_NAME_POINTS = 4;
const PENALTY_PER_UNTYPED_WORD = 2;

/** Shorter words, and numbers, are one slip away from too many others. */
const TYPO_PRONE = /^[a-z]{4,24}$/;
const MIN_LENGTH_FOR_UNFINISHED_TYPO = 6;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** A run of the index's words that a typed word may stand for. */
interface WordRange {
  first: number;
  end: number;
  points: number;
}

/** The best entries that have every typed word, in any order, best first. */
export function matchEntries(
  index: SearchIndex,
  typed: readonly string[],
  options: { limit: number; forgiveTypos: boolean; stationsOnly: boolean },
): Match[] {
  const { offsets, entries, importance, wordCounts } = index;
  const wordsFound = new Uint8Array(importance.length);
  const points = new Uint16Array(importance.length);
  let complete: number[] = [];

  const lead = wordStart(index.words, leadKey(itemAt(typed, 0)), LEAD_POINTS * typed.length);
  for (let at = offsets[lead.first]!, end = offsets[lead.end]!; at < end; at++) {
    points[entries[at]!] = lead.points;
  }

  typed.forEach((word, position) => {
    if (position > 0 && complete.length === 0) {
      return;
    }
    complete = [];
    // Ranges come best first, and an entry counts once for each typed word.
    for (const found of rangesFor(index.words, word, options.forgiveTypos)) {
      const end = offsets[found.end]!;
      for (let at = offsets[found.first]!; at < end; at++) {
        const entry = entries[at]!;
        if (wordsFound[entry] === position) {
          wordsFound[entry] = position + 1;
          points[entry]! += found.points;
          complete.push(entry);
        }
      }
    }
  });

  const wanted = options.stationsOnly
    ? complete.filter(entry => entry < index.stationCount)
    : complete;
  return best(wanted, options.limit, entry => {
    const untypedWords = Math.max(wordCounts[entry]! - typed.length, 0);
    const forWords = points[entry]! / typed.length - untypedWords * PENALTY_PER_UNTYPED_WORD;
    const isWholeName = forWords === WHOLE_WORD_POINTS + LEAD_POINTS;
    return forWords + importance[entry]! + (isWholeName ? WHOLE_NAME_POINTS : 0);
  });
}

export function isWordStart(words: readonly string[], text: string): boolean {
  return words[firstWordFrom(words, text)]?.startsWith(text) ?? false;
}

export function isWord(words: readonly string[], text: string): boolean {
  return words[firstWordFrom(words, text)] === text;
}

function rangesFor(words: readonly string[], typed: string, forgiveTypos: boolean): WordRange[] {
  const corrections = forgiveTypos && TYPO_PRONE.test(typed) ? oneEditAway(typed) : [];
  const corrected = typed.length >= MIN_LENGTH_FOR_UNFINISHED_TYPO ? wordStart : wholeWord;
  return [
    wholeWord(words, typed, WHOLE_WORD_POINTS),
    wordStart(words, typed, /\d$/.test(typed) ? NUMBER_START_POINTS : WORD_START_POINTS),
    ...corrections.map(text => corrected(words, text, TYPO_POINTS)),
  ];
}

function wholeWord(words: readonly string[], text: string, points: number): WordRange {
  const first = firstWordFrom(words, text);
  return { first, end: words[first] === text ? first + 1 : first, points };
}

function wordStart(words: readonly string[], text: string, points: number): WordRange {
  const first = firstWordFrom(words, text);
  const end = words[first]?.startsWith(text) ? firstWordFrom(words, `${text}\uffff`) : first;
  return { first, end, points };
}

function firstWordFrom(words: readonly string[], text: string): number {
  return firstIndexWhere(words.length, at => words[at]! >= text);
}

/** Every word with one letter dropped, swapped with the next, changed or added. */
function oneEditAway(word: string): string[] {
  return range(word.length).flatMap(at => {
    const head = word.slice(0, at);
    const tail = word.slice(at);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.map(letter => head + letter + tail.slice(1)),
      ...LETTERS.map(letter => head + letter + tail),
    ];
  });
}

/** One letter matches thousands of entries, so this keeps a short list instead of sorting them. */
function best(
  entries: readonly number[],
  limit: number,
  scoreOf: (entry: number) => number,
): Match[] {
  const top: Match[] = [];
  entries.forEach(entry => {
    const score = scoreOf(entry);
    if (top.length < limit || score > top[limit - 1]!.score) {
      top.splice(
        firstIndexWhere(top.length, at => top[at]!.score < score),
        0,
        { entry, score },
      );
      top.length = Math.min(top.length, limit);
    }
  });
  return top;
}

import { uniq, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { neighbours } from '../collections';
import { metresBetween, type Position } from '../geo';
import type { RegionPackage } from '../RegionPackage';
import { placeOf } from '../timetable/stations';
import type { Place, Station } from '../timetable/types';
import { isWord, isWordStart, matchEntries, type Match } from './matchEntries';
import type { SearchIndex } from './SearchIndex';
import { searchWords, SMALL_WORDS } from './words';

/** The longest station names have about 80 characters. */
export const MAX_SEARCH_LENGTH = 120;
const MAX_RESULTS = 25;

/** Namesakes score alike, and only their rows say which is nearest, so more are read than shown. */
const MAX_MATCHES = 120;

/** Words that people add to a name that may not have them: "the Met", "Jamaica station". */
const OPTIONAL_WORDS = [...SMALL_WORDS, 'station', 'stop', 'subway', 'train'];

/** With fewer, what is left says too little: "newark airport" is not any airport. */
const MIN_WORDS_TO_SPARE_ONE = 3;

export interface SearchResult extends Place {
  /** Null for a place. */
  station: Station | null;
}

export interface SearchOptions {
  near?: Position | null;
  stationsOnly?: boolean;
}

/** Stations and places for typed text, best first. Namesakes come nearest first. */
export async function searchNames(
  parts: RegionPackage,
  index: SearchIndex,
  text: string,
  { near = null, stationsOnly = false }: SearchOptions = {},
): Promise<SearchResult[]> {
  if (text.length > MAX_SEARCH_LENGTH) {
    throw new RangeError(`Search text is limited to ${MAX_SEARCH_LENGTH} characters`);
  }
  const matches = findMatches(index, searchWords(text), stationsOnly);
  const results = await readResults(parts, index, matches);
  const distance = (result: SearchResult): number => (near ? metresBetween(near, result) : 0);
  return matches
    .map(({ entry, score }) => ({ score, result: results.get(entry)! }))
    .sort(
      (a, b) =>
        b.score - a.score ||
        a.result.name.length - b.result.name.length ||
        distance(a.result) - distance(b.result),
    )
    .slice(0, MAX_RESULTS)
    .map(({ result }) => result);
}

export function resultFor(station: Station): SearchResult {
  return { ...placeOf(station), station };
}

function findMatches(index: SearchIndex, typed: string[], stationsOnly: boolean): Match[] {
  const match = (readings: string[][], forgiveTypos = false): Match[] =>
    readings
      .flatMap(words =>
        matchEntries(index, words, { limit: MAX_MATCHES, forgiveTypos, stationsOnly }),
      )
      .sort((a, b) => b.score - a.score);

  const readings = readingsOf(index.words, typed);
  let matches = match(readings);
  if (matches.length === 0) {
    matches = match(readings, true);
  }
  if (matches.length === 0) {
    matches = match(withOneWordLess(uniq(essentialWords(typed))));
  }
  const distinct = uniqBy(matches, ({ entry }) => entry);
  const lowestShown = distinct[MAX_RESULTS - 1]?.score ?? -Infinity;
  return distinct.filter(({ score }) => score >= lowestShown);
}

/** The words as typed, and the other ways that a name might space them. */
function readingsOf(known: readonly string[], typed: string[]): string[][] {
  const replacing = (at: number, count: number, ...words: string[]): string[] => [
    ...typed.slice(0, at),
    ...words,
    ...typed.slice(at + count),
  ];

  // "sky tree" for Skytree. Numbers stay apart: "4 2" is not 42.
  const joined = neighbours(typed).flatMap(([first, second], at) =>
    !/\d/.test(first + second) && isWordStart(known, first + second)
      ? [replacing(at, 2, first + second)]
      : [],
  );
  // "laguardia" for La Guardia.
  const split = typed.flatMap((word, at) => {
    return range(word.length)
      .map(cut => ({ head: word.slice(0, cut), tail: word.slice(cut) }))
      .filter(({ head, tail }) => head.length >= 2 && tail.length >= 3)
      .filter(({ head, tail }) => isWord(known, head) && isWordStart(known, tail))
      .map(({ head, tail }) => replacing(at, 1, head, tail));
  });

  const readings = [typed, ...joined, ...split, essentialWords(typed)];
  return uniqBy(readings, words => words.join(' ')).filter(words => words.length > 0);
}

function essentialWords(typed: readonly string[]): string[] {
  return typed.filter(word => !OPTIONAL_WORDS.includes(word));
}

/** "metropolitan museum art" for Metropolitan Museum. Without its number, a name is another place. */
function withOneWordLess(typed: readonly string[]): string[][] {
  return typed.length < MIN_WORDS_TO_SPARE_ONE
    ? []
    : typed.filter(word => !/\d/.test(word)).map(spared => typed.filter(word => word !== spared));
}

async function readResults(
  { timetable, places }: RegionPackage,
  { stationCount }: SearchIndex,
  matches: readonly Match[],
): Promise<Map<number, SearchResult>> {
  const entries = matches.map(({ entry }) => entry);
  const placeEntries = entries.filter(entry => entry >= stationCount);
  const [stations, placeRows] = await Promise.all([
    timetable.stationsByIndex(entries.filter(entry => entry < stationCount)),
    places.byIndex(placeEntries.map(entry => entry - stationCount)),
  ]);

  const results = new Map<number, SearchResult>();
  stations.forEach(station => results.set(station.index, resultFor(station)));
  placeEntries.forEach((entry, at) => results.set(entry, { ...placeRows[at]!, station: null }));
  return results;
}

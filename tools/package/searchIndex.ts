import { getOrCreate, itemAt } from '../../src/transit/collections';
import type { SearchIndex } from '../../src/transit/search/SearchIndex';
import { leadKey, searchWords, SMALL_WORDS } from '../../src/transit/search/words';
import { offsetsOf, toColumn } from '../../src/transit/timetable/columns';
import type { Place, Route } from '../../src/transit/timetable/types';
import { LANDMARK_IMPORTANCE, placeImportance, stationImportance } from './importance';
import type { BuiltStation } from './stations';
import { otherSpellings, wordForms, wordsWithin } from './wordForms';

/** "14 St-Union Sq" goes by either of its parts. */
const BETWEEN_PARTS = /[-–/(,&@]| at /i;
const INITIALS = /^[a-z]{3,4}$/;

interface Entry {
  names: string[];
  importance: number;
}

export function buildSearchIndex(
  stations: readonly BuiltStation[],
  places: readonly Place[],
  routes: readonly Route[],
): SearchIndex {
  const entries: Entry[] = [
    ...stations.map(station => ({
      // Feeds list timing points on bridges and in tunnels as stops where nobody gets on or off.
      names: station.dailyCalls > 0 ? [station.name, ...station.otherNames] : [],
      importance: stationImportance(station, routes),
    })),
    ...places.map(place => ({ names: [place.name], importance: placeImportance(place) })),
  ];

  const formsByWord = new Map<string, string[]>();
  const formsOf = (word: string): string[] => getOrCreate(formsByWord, word, () => wordForms(word));
  const entriesByWord = new Map<string, number[]>();
  entries.forEach((entry, index) =>
    new Set(wordsThatFind(entry, formsOf)).forEach(word =>
      getOrCreate(entriesByWord, word, (): number[] => []).push(index),
    ),
  );

  const words = [...entriesByWord.keys()].sort();
  const entryLists = words.map(word => entriesByWord.get(word) ?? []);
  return {
    stationCount: stations.length,
    words,
    offsets: offsetsOf(entryLists),
    entries: toColumn(entryLists.flat()),
    importance: toColumn(entries.map(entry => entry.importance)),
    wordCounts: toColumn(entries.map(({ names: [name = ''] }) => mainWords(name).length)),
  };
}

function wordsThatFind(
  { names, importance }: Entry,
  formsOf: (word: string) => string[],
): string[] {
  const spellings = names.flatMap(name => [name, ...otherSpellings(name)]);
  const parts = spellings
    .flatMap(name => name.split(BETWEEN_PARTS))
    .map(mainWords)
    .filter(words => words.length > 0);
  const initials = parts.map(words => words.map(word => word.charAt(0)).join(''));
  return [
    ...spellings.flatMap(searchWords).flatMap(word => [...formsOf(word), ...wordsWithin(word)]),
    ...parts.flatMap(words => formsOf(itemAt(words, 0))).map(leadKey),
    ...(importance >= LANDMARK_IMPORTANCE ? initials.filter(text => INITIALS.test(text)) : []),
  ];
}

function mainWords(name: string): string[] {
  return searchWords(name).filter(word => !SMALL_WORDS.includes(word));
}

import { getOrCreate, itemAt } from '../../src/transit/collections';
import type { Mode } from '../../src/transit/modes';
import type { SearchIndex } from '../../src/transit/search/SearchIndex';
import { searchWords } from '../../src/transit/search/words';
import { listStarts, toColumn } from '../../src/transit/timetable/columns';
import { routesAt } from '../../src/transit/timetable/stations';
import type { Place, Route, Station } from '../../src/transit/timetable/types';
import { withUmlautsSpelledOut, wordForms } from './wordForms';

/** Rail stations rank above places, and places above kerbside stops. */
const MODE_IMPORTANCE: Record<Mode, number> = {
  subway: 20,
  regionalRail: 20,
  ferry: 15,
  tram: 12,
  cableCar: 12,
  bus: 0,
};
const PLACE_IMPORTANCE = 8;
const MAX_POINTS_FOR_LINES = 7;

export function buildSearchIndex(
  stations: readonly Station[],
  places: readonly Place[],
  routes: readonly Route[],
): SearchIndex {
  const namesByEntry = [
    ...stations.map(station => [station.name, ...station.otherNames]),
    ...places.map(place => [place.name]),
  ];

  const entriesByWord = new Map<string, number[]>();
  const formsByWord = new Map<string, string[]>();
  namesByEntry.forEach((names, entry) => {
    const forms = [...names, ...names.map(withUmlautsSpelledOut)]
      .flatMap(searchWords)
      .flatMap(word => getOrCreate(formsByWord, word, () => wordForms(word)));
    new Set(forms).forEach(form =>
      getOrCreate(entriesByWord, form, (): number[] => []).push(entry),
    );
  });

  const words = [...entriesByWord.keys()].sort();
  const entryLists = words.map(word => entriesByWord.get(word) ?? []);
  return {
    stationCount: stations.length,
    words,
    firsts: listStarts(entryLists),
    entries: toColumn(entryLists.flat()),
    importance: toColumn([
      ...stations.map(station => importanceOf(station, routes)),
      ...places.map(() => PLACE_IMPORTANCE),
    ]),
    wordCounts: toColumn(namesByEntry.map(names => searchWords(itemAt(names, 0)).length)),
  };
}

function importanceOf(station: Station, routes: readonly Route[]): number {
  const byMode = routesAt(station, routes).map(route => MODE_IMPORTANCE[route.mode]);
  return Math.max(...byMode) + Math.min(station.routes.length, MAX_POINTS_FOR_LINES);
}

import type { Mode } from '../../src/transit/modes';
import { routesAt } from '../../src/transit/timetable/stations';
import type { Route } from '../../src/transit/timetable/types';
import type { Tags } from '../osm/types';
import type { BuiltStation } from '../package/stations';

/** Rail stations rank above most places, and places above kerbside stops. */
const MODE_IMPORTANCE: Record<Mode, number> = {
  subway: 20,
  regionalRail: 18,
  ferry: 15,
  tram: 12,
  cableCar: 12,
  bus: 0,
};
export const LANDMARK_IMPORTANCE = 15;

const MAX_POINTS_FOR_CALLS = 10;
const DAILY_CALLS_AT_A_HUB = 3000;

const STREET_IMPORTANCE = 7;
const MAX_POINTS_FOR_LENGTH = 3;
const METRES_PER_POINT = 1500;

const POINTS_FOR_WIKIDATA = 3;
const POINTS_FOR_WIKIPEDIA = 3;
const MAX_POINTS_FOR_TRANSLATIONS = 6;
const TRANSLATIONS_PER_POINT = 3;

export function stationImportance(station: BuiltStation, routes: readonly Route[]): number {
  const byMode = routesAt(station, routes).map(route => MODE_IMPORTANCE[route.mode]);
  const busyness = Math.sqrt(Math.min(station.dailyCalls / DAILY_CALLS_AT_A_HUB, 1));
  return Math.max(...byMode, 0) + Math.round(busyness * MAX_POINTS_FOR_CALLS);
}

export function streetImportance(lengthMetres: number): number {
  const forLength = Math.floor(lengthMetres / METRES_PER_POINT);
  return STREET_IMPORTANCE + Math.min(forLength, MAX_POINTS_FOR_LENGTH);
}

/** What the world knows of gets encyclopaedia entries, and names in other languages. */
export function fameOf(tags: Tags): number {
  const translations = Object.keys(tags).filter(key => key.startsWith('name:')).length;
  return (
    (tags.wikidata ? POINTS_FOR_WIKIDATA : 0) +
    (tags.wikipedia ? POINTS_FOR_WIKIPEDIA : 0) +
    Math.min(Math.floor(translations / TRANSLATIONS_PER_POINT), MAX_POINTS_FOR_TRANSLATIONS)
  );
}

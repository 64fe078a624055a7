import type { Mode } from '../../src/transit/modes';
import { searchWords } from '../../src/transit/search/words';
import { routesAt } from '../../src/transit/timetable/stations';
import type { Place, Route } from '../../src/transit/timetable/types';
import type { BuiltStation } from './stations';

/** Rail stations rank above places, and places above kerbside stops. */
const MODE_IMPORTANCE: Record<Mode, number> = {
  subway: 20,
  regionalRail: 18,
  ferry: 15,
  tram: 12,
  cableCar: 12,
  bus: 0,
};
export const LANDMARK_IMPORTANCE = 15;
const PLACE_IMPORTANCE = 8;

/** A bus stop with such a name is where people are going, like a landmark. */
const GATEWAY = /\b(airport|terminal)\b/i;

const MAX_POINTS_FOR_CALLS = 10;
const DAILY_CALLS_AT_A_HUB = 3000;

/** A places file gives names alone, so a name has to tell the kind of place. The first match wins. */
const PLACE_KINDS: [words: RegExp, importance: number][] = [
  // Fixtures that nobody travels to.
  [/\b(buoy|parking|garage|ramp|ovr?|over|(building|bldg) (\d+[a-z]?|[a-z]))\b/, 0],
  // Local places, which are often named after the landmark that is meant.
  [/\b(hote?l|inn|condo|houses|post office|playground|school|day care|senior center)\b/, 5],
  [/\b(museum|cathedral)\b/, LANDMARK_IMPORTANCE],
  // Only as the last word: a Park Cafe is not a park.
  [
    / (airport|terminal|stadium|arena|zoo|aquarium|park|botanic(al)? gardens?)$/,
    LANDMARK_IMPORTANCE,
  ],
  [/ (university|college|hospital|hosp|complex)$/, LANDMARK_IMPORTANCE],
];

export function stationImportance(station: BuiltStation, routes: readonly Route[]): number {
  const byMode = routesAt(station, routes).map(route => MODE_IMPORTANCE[route.mode]);
  const byName = GATEWAY.test(station.name) ? LANDMARK_IMPORTANCE : 0;
  const busyness = Math.sqrt(Math.min(station.dailyCalls / DAILY_CALLS_AT_A_HUB, 1));
  return Math.max(...byMode, byName) + Math.round(busyness * MAX_POINTS_FOR_CALLS);
}

export function placeImportance({ name }: Place): number {
  const words = searchWords(name).join(' ');
  return PLACE_KINDS.find(([kind]) => kind.test(words))?.[1] ?? PLACE_IMPORTANCE;
}

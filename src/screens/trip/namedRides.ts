import { ridesOf } from '../../transit/planner/ridesOf';
import type { Itinerary, RideLeg } from '../../transit/planner/types';
import { lineName } from '../../transit/timetable/lineName';

// Generous estimates, in points at the usual text size.
const ICON_WIDTH = 22;
const LETTER_WIDTH = 9;

/** The rides that the strip map has room to name, shortest names first. The others get an icon. */
export function namedRides(itinerary: Itinerary, width: number): RideLeg[] {
  let room = width - itinerary.legs.length * ICON_WIDTH;
  return ridesOf(itinerary)
    .sort((a, b) => lineName(a.route).length - lineName(b.route).length)
    .filter(({ route }) => {
      room -= lineName(route).length * LETTER_WIDTH;
      return room >= 0;
    });
}

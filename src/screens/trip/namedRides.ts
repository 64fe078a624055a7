import type { Ride } from '../../transit/planner/rides';
import type { WalkLeg } from '../../transit/planner/types';
import { lineName } from '../../transit/timetable/lineName';

// Generous estimates, in points at the usual text size.
const ICON_WIDTH = 22;
const LETTER_WIDTH = 9;

/** The rides that the strip map has room to name, shortest names first. The others get an icon. */
export function namedRides(stages: readonly (WalkLeg | Ride)[], width: number): Ride[] {
  let room = width - stages.length * ICON_WIDTH;
  return stages
    .filter(stage => stage.kind === 'ride')
    .sort((a, b) => lineName(a.route).length - lineName(b.route).length)
    .filter(({ route }) => {
      room -= lineName(route).length * LETTER_WIDTH;
      return room >= 0;
    });
}

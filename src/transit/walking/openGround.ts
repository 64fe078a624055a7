import { minBy } from 'es-toolkit/array';
import { metresBetween, toPoint, type Position } from '../geo';
import type { Ground, Walks } from './Ground';
import { MAX_WALK_METRES, ordinaryWalkMetres } from './rule';

/** Ground with no streets, where every walk is ordinary and its path is a straight line. */
export function openGround(): Ground {
  return { hasStreets: false, walksFrom: doors => Promise.resolve(openWalks(doors)) };
}

export function openWalks(doors: readonly Position[]): Walks {
  return {
    doors,
    metresTo: end => {
      let metres = Infinity;
      for (let door = 0; door < doors.length; door++) {
        metres = Math.min(metres, ordinaryWalkMetres(doors[door]!, end));
      }
      return metres <= MAX_WALK_METRES ? metres : null;
    },
    pathTo: end => {
      const door = minBy(doors, each => metresBetween(each, end)) ?? end;
      return { points: [door, end].map(toPoint), streets: [] };
    },
  };
}

import { compassPoint } from '../transit/geo';
import type { WalkLeg } from '../transit/planner/types';
import { minutesBetween } from '../transit/time/format';
import { distanceText, type Units } from './distances';

/** "Walk 4 min to Annex" */
export function walkText(walk: WalkLeg): string {
  const where = leadsElsewhere(walk) ? ` to ${walk.to.name}` : '';
  return `Walk ${minutesBetween(walk.depart, walk.arrive)} min${where}`;
}

/**
 * "350 m along Mill Lane, then Quay Street", or "350 m north-east" where no street has a name.
 * Inside one station its signs show the way.
 */
export function directionsText(walk: WalkLeg, units: Units): string {
  const distance = distanceText(walk.metres, units);
  if (walk.streets.length > 0) {
    return `${distance} along ${walk.streets.join(', then ')}`;
  }
  return `${distance} ${leadsElsewhere(walk) ? compassPoint(walk.from, walk.to) : 'between stops'}`;
}

export function leadsElsewhere({ from, to }: WalkLeg): boolean {
  return from.name !== to.name;
}

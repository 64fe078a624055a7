import { itemAt, lastOf } from '../collections';
import type { Itinerary, RideLeg } from './types';

/** From getting on a vehicle to getting off it, under the line and headsign that it is boarded as. */
export interface Ride extends Pick<
  RideLeg,
  'route' | 'headsign' | 'from' | 'to' | 'depart' | 'arrive' | 'changeSeconds' | 'intermediateStops'
> {
  /** One for each trip that the vehicle runs as. */
  legs: RideLeg[];
}

export function ridesOf({ legs }: Pick<Itinerary, 'legs'>): Ride[] {
  const legsByRide: RideLeg[][] = [];
  for (const leg of legs.filter(each => each.kind === 'ride')) {
    if (leg.staysAboard) {
      lastOf(legsByRide).push(leg);
    } else {
      legsByRide.push([leg]);
    }
  }
  return legsByRide.map(joinLegs);
}

function joinLegs(legs: RideLeg[]): Ride {
  const { route, headsign, from, depart, changeSeconds } = itemAt(legs, 0);
  const { to, arrive } = lastOf(legs);
  const intermediateStops = legs
    .flatMap(leg => [...leg.intermediateStops, { ...leg.to, arrive: leg.arrive }])
    .slice(0, -1);
  return { route, headsign, from, to, depart, arrive, changeSeconds, intermediateStops, legs };
}

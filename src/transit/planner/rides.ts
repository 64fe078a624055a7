import { itemAt, lastOf } from '../collections';
import type { Route } from '../timetable/types';
import type { Itinerary, RideLeg, WalkLeg } from './types';

/** From getting on a vehicle to getting off it, under the line and headsign that it is boarded as. */
export interface Ride extends Pick<
  RideLeg,
  | 'kind'
  | 'route'
  | 'headsign'
  | 'from'
  | 'to'
  | 'depart'
  | 'arrive'
  | 'changeSeconds'
  | 'intermediateStops'
> {
  /** One for each trip that the vehicle runs as. */
  legs: RideLeg[];
}

/** A trip's walks and rides, in order. */
export function stagesOf({ legs }: Pick<Itinerary, 'legs'>): (WalkLeg | Ride)[] {
  const stages: (WalkLeg | Ride)[] = [];
  for (const leg of legs) {
    const last = stages.at(-1);
    if (leg.kind === 'walk') {
      stages.push(leg);
    } else if (leg.staysAboard && last?.kind === 'ride') {
      stages[stages.length - 1] = joinLegs([...last.legs, leg]);
    } else {
      stages.push(joinLegs([leg]));
    }
  }
  return stages;
}

export function ridesOf(itinerary: Pick<Itinerary, 'legs'>): Ride[] {
  return stagesOf(itinerary).filter(stage => stage.kind === 'ride');
}

/** The line that was planned, and then any other that makes the same ride in time. */
export function routesOf({ route, legs }: Ride): Route[] {
  return [route, ...(itemAt(legs, 0).frequency?.otherRoutes ?? [])];
}

function joinLegs(legs: RideLeg[]): Ride {
  const { kind, route, headsign, from, depart, changeSeconds } = itemAt(legs, 0);
  const { to, arrive } = lastOf(legs);
  const intermediateStops = legs
    .flatMap(leg => [...leg.intermediateStops, { ...leg.to, arrive: leg.arrive }])
    .slice(0, -1);
  return {
    kind,
    route,
    headsign,
    from,
    to,
    depart,
    arrive,
    changeSeconds,
    intermediateStops,
    legs,
  };
}

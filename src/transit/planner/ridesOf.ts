import type { Itinerary, RideLeg } from './types';

export function ridesOf(itinerary: Itinerary): RideLeg[] {
  return itinerary.legs.filter(leg => leg.kind === 'ride');
}

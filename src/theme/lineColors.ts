import type { Mode } from '../transit/modes';
import type { Route } from '../transit/timetable/types';

/** For lines whose feed gives no colour. */
export const MODE_COLORS: Record<Mode, string> = {
  subway: '#2f6fd0',
  regionalRail: '#7a55c7',
  tram: '#c2452d',
  bus: '#5d7585',
  ferry: '#0e7c93',
  cableCar: '#96671c',
};

export function lineColor(route: Route): string {
  // White is GTFS's default, and would vanish on a card.
  return route.color && route.color !== '#ffffff' ? route.color : MODE_COLORS[route.vehicle];
}

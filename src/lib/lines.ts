import type { IconName } from '../components/Icon';
import type { Mode, ModeFilter } from '../transit/modes';
import type { Route } from '../transit/timetable/types';

// How modes and lines are named and drawn.

export const MODE_NAMES: Record<Mode | ModeFilter, string> = {
  all: 'All',
  subway: 'Subway',
  regionalRail: 'Regional rail',
  tram: 'Tram',
  bus: 'Bus',
  ferry: 'Ferry',
  cableCar: 'Cable car',
};

export const MODE_ICONS: Record<Mode | ModeFilter, IconName> = {
  all: 'view-grid-outline',
  subway: 'subway-variant',
  regionalRail: 'train',
  tram: 'tram',
  bus: 'bus',
  ferry: 'ferry',
  cableCar: 'gondola',
};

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

export const REPLACEMENT_BUS = 'Replacement bus';

export function platformText(platform: string | null): string | null {
  return platform && `Platform ${platform}`;
}

/** "departures", or under a chip, "subway departures". */
export function departuresNoun(filter: ModeFilter): string {
  return filter === 'all' ? 'departures' : `${MODE_NAMES[filter].toLowerCase()} departures`;
}

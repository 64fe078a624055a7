import type { Mode, ModeFilter } from '../transit/modes';

export const MODE_NAMES: Record<Mode | ModeFilter, string> = {
  all: 'All',
  subway: 'Subway',
  regionalRail: 'Regional rail',
  tram: 'Tram',
  bus: 'Bus',
  ferry: 'Ferry',
  cableCar: 'Cable car',
};

export const REPLACEMENT_BUS = 'Replacement bus';

export function platformText(platform: string | null): string | null {
  return platform && `Platform ${platform}`;
}

/** "departures", or under a chip, "subway departures". */
export function departuresNoun(filter: ModeFilter): string {
  return filter === 'all' ? 'departures' : `${MODE_NAMES[filter].toLowerCase()} departures`;
}

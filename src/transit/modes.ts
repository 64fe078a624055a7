export const MODES = ['subway', 'regionalRail', 'tram', 'bus', 'ferry', 'cableCar'] as const;
export type Mode = (typeof MODES)[number];

export const MODE_FILTERS = ['all', 'subway', 'regionalRail', 'bus'] as const;
export type ModeFilter = (typeof MODE_FILTERS)[number];

/** Where riders look for a line, and what turns up at the stop. */
export interface LineKind {
  mode: Mode;
  /** Differs from the mode for light rail that is filed under Subway. */
  vehicle: Mode;
  /** For a replacement bus, the mode that it stands in for. */
  replaces: Mode | null;
}

/** The modes that a line is listed under: two for a replacement bus. */
export function modesOf({ mode, replaces }: LineKind): Mode[] {
  return replaces ? [mode, replaces] : [mode];
}

export function isAmong(kind: LineKind, modes: readonly Mode[]): boolean {
  return modesOf(kind).some(mode => modes.includes(mode));
}

export function passesFilter(kind: LineKind, filter: ModeFilter): boolean {
  return filter === 'all' || modesOf(kind).includes(filter);
}

export function matchesWhole(expression: string, text: string): boolean {
  return new RegExp(`^(?:${expression})$`).test(text);
}

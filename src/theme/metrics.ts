export const radius = { tile: 14, field: 16, card: 22, sheet: 30, pill: 999 } as const;

export const space = { gutter: 18, betweenCards: 14, inCard: 16, betweenChips: 6 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The tab bar floats above the home bar, or `minMargin` from the edge on a phone without one. */
export const tabBar = { height: 56, minMargin: 12 } as const;

// The layout of a package's search tables. See docs/package-format.md.

export const ENTRY_COLUMNS = ['kinds', 'importance', 'wordCounts', 'norths', 'easts'] as const;

export const NAMES_PER_ROW = 16;

/** In a sorted list, each line starts with one digit in this base: how much it shares with the last. */
export const SHARED_LENGTH_RADIX = 36;

export const MAIN_PAGE_ROW = 0;

/** Reads a page key's code units as the digits of one number, which spares the table a text index. */
export function pageRow(key: string): number {
  return key.split('').reduce((row, unit) => row * 2 ** 16 + unit.charCodeAt(0), 0);
}

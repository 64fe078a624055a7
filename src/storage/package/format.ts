/** Raised with each change that an older app could not read. See docs/package-format.md. */
export const PACKAGE_FORMAT_VERSION = 2;

/** Trip ids are gzipped in blocks, so that naming one ride unpacks only a few of them. */
export const TRIP_NAMES_PER_BLOCK = 32;

export const PATTERN_COLUMNS = [
  'stops',
  'canBoard',
  'canAlight',
  'arrivals',
  'departures',
  'tripStarts',
  'tripProfiles',
  'tripServices',
  'tripVariants',
] as const;

export const FOOTPATH_COLUMNS = ['offsets', 'targetSteps', 'lengths'] as const;

/**
 * Rising numbers are stored as the steps between them. A step with every bit set only carries its
 * amount into the next, so that most steps fit in one byte.
 */
export function carryOf({ BYTES_PER_ELEMENT }: { BYTES_PER_ELEMENT: number }): number {
  return 2 ** (8 * BYTES_PER_ELEMENT) - 1;
}

/** Raised with each change that an older app could not read. See docs/package-format.md. */
export const PACKAGE_FORMAT_VERSION = 2;

/** Trip ids are gzipped in blocks, so that naming one ride unpacks only a few of them. */
export const TRIP_NAMES_PER_BLOCK = 64;

export const PATTERN_COLUMNS = [
  'stops',
  'canBoard',
  'canAlight',
  'tripGaps',
  'tripProfiles',
  'tripServices',
  'tripVariants',
] as const;

export const GRID_COLUMNS = ['cellOfStop', 'offsets', 'targets', 'lengths'] as const;

export const FOOTPATH_COLUMNS = ['offsets'] as const;

/**
 * Rising numbers are stored as the steps between them, a byte each. This step only carries its
 * amount into the next.
 */
export const CARRY_STEP = 255;

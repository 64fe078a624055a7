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

export const FOOTPATH_COLUMNS = ['southEnds', 'northEnds', 'offsets'] as const;

const PLACE_KINDS = [
  'place',
  'neighbourhood',
  'town',
  'airport',
  'landmark',
  'museum',
  'venue',
  'cinema',
  'park',
  'sport',
  'worship',
  'school',
  'university',
  'library',
  'health',
  'pharmacy',
  'hotel',
  'restaurant',
  'cafe',
  'bar',
  'shop',
  'grocery',
  'bank',
  'office',
  'civic',
  'building',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Packages store positions in this list, so a change to it is a change of format. */
export const ENTRY_KINDS = ['otherName', 'station', 'street', ...PLACE_KINDS] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

export type ResultKind = Exclude<EntryKind, 'otherName'> | 'address' | 'corner' | 'postcode';

import { HOUR, parseInstant } from '../units';

export const NEW_YORK = {
  name: 'America/New_York',
  offset: -5 * HOUR,
  changes: [
    { at: parseInstant('2027-03-14T07:00:00Z'), offset: -4 * HOUR },
    { at: parseInstant('2027-11-07T06:00:00Z'), offset: -5 * HOUR },
  ],
};

export const AUCKLAND = {
  name: 'Pacific/Auckland',
  offset: 13 * HOUR,
  changes: [{ at: parseInstant('2027-04-03T14:00:00Z'), offset: 12 * HOUR }],
};

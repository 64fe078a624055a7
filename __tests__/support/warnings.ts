import { at } from './tinyNetwork';

// The warnings of the town's 08:05 trip to Harbour.
export const CHANGE = 'Change at Junction';
export const END = 'Get off at Harbour';
export const ON_TIME = { [CHANGE]: at('08:13'), [END]: at('08:28') };

/** When each warning that is still to come will sound, by its title. */
export const warningsOn = phone =>
  Object.fromEntries(phone.notifications.pending.map(({ title, fireAt }) => [title, fireAt]));

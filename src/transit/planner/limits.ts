import { HOUR, MINUTE } from '../time/units';

/** Four changes. */
export const MAX_RIDES = 5;

export const MIN_CHANGE_SECONDS = 2 * MINUTE;

export const HORIZON_SECONDS = 24 * HOUR;

/**
 * Fewest changes and Least walking are chosen among trips at most this much slower than the
 * fastest. Over the whole horizon they often cost hours to save a minute on foot.
 */
export const DEFAULT_WINDOW_MINUTES = 60;

import { HOUR, MINUTE } from '../time/units';

/** Four changes. */
export const MAX_RIDES = 5;

/** Unless the feed has a rule of its own for the two stops. */
export const MIN_CHANGE_SECONDS = 2 * MINUTE;

export const HORIZON_SECONDS = 24 * HOUR;

/** An option arrives at most this much later than the fastest, and leaves at most this much earlier. */
export const DEFAULT_WINDOW_MINUTES = 60;

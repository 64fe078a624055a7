import { HOUR, MINUTE } from '../time/units';

/** Four changes. */
export const MAX_RIDES = 5;

/** Only a timed transfer needs less, since its vehicle waits. */
export const MIN_CHANGE_SECONDS = 2 * MINUTE;

export const HORIZON_SECONDS = 24 * HOUR;

/** An option arrives at most this much later than the fastest, and leaves at most this much earlier. */
export const DEFAULT_WINDOW_MINUTES = 60;

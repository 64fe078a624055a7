import { HOUR, MINUTE, type Instant } from '../time/units';
import { runsUnderWay, type Run } from '../timetable/runs';
import type { Calendar, Pattern } from '../timetable/types';

/** How long after its feed was made a prediction counts as live. */
export const LIVE_SECONDS = 3 * MINUTE;

/** A train this late is still found in the timetable. */
export const LOOK_BACK_SECONDS = 2 * HOUR;

/** Past the end of a board, so that a known cancellation outlasts a long spell offline. */
const LOOK_AHEAD_SECONDS = 3 * HOUR;

/** The runs that live data from a given time is matched against. */
export function runsAround(calendar: Calendar, pattern: Pattern, time: Instant): Run[] {
  return runsUnderWay(calendar, pattern, time - LOOK_BACK_SECONDS, time + LOOK_AHEAD_SECONDS);
}

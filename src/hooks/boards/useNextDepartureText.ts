import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { nextDeparture } from '../../transit/departures/board';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import { timeInSentence } from '../../transit/time/format';
import type { Instant } from '../../transit/time/units';

/**
 * "Next: 05:12 tomorrow", or null where nothing runs for days. `now` is when the empty board was
 * cut, since any later time would skip what leaves just after its end.
 */
export function useNextDepartureText(
  schedules: readonly StationSchedule[],
  filter: ModeFilter,
  now: Instant,
): string | null {
  const { timetable, zone } = useRegion();
  return useMemo(() => {
    const next = nextDeparture(timetable, schedules, filter, now);
    return next && `Next: ${timeInSentence(zone, next.scheduledAt, now)}`;
  }, [timetable, zone, schedules, filter, now]);
}

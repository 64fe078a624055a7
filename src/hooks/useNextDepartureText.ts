import { useMemo } from 'react';
import { useRegion } from '../context/RegionContext';
import { nextDeparture } from '../transit/departures/board';
import type { StationSchedule } from '../transit/departures/types';
import type { ModeFilter } from '../transit/modes';
import { timeInSentence } from '../transit/time/format';
import { MINUTE } from '../transit/time/units';
import { useNow } from './useClock';

/** "Next: 05:12 tomorrow", or null where nothing runs for days. */
export function useNextDepartureText(
  schedules: readonly StationSchedule[],
  filter: ModeFilter,
): string | null {
  const { timetable, zone } = useRegion();
  const now = useNow(5 * MINUTE);
  return useMemo(() => {
    const next = nextDeparture(timetable, schedules, filter, now);
    return next && `Next: ${timeInSentence(zone, next.scheduledAt, now)}`;
  }, [timetable, zone, schedules, filter, now]);
}

import { useRegion } from '../../context/RegionContext';
import type { StationSchedule } from '../../transit/departures/types';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import type { Instant } from '../../transit/time/units';
import { missingTimetables } from '../../transit/timetable/expiry';

/** Names the operators whose lines at these stations, under a chip, have no timetable for today. */
export function useMissingTimetables(
  schedules: readonly StationSchedule[],
  filter: ModeFilter,
  now: Instant,
): string | null {
  const routes = schedules
    .flatMap(({ boardings }) => boardings.map(({ route }) => route))
    .filter(route => passesFilter(route, filter));
  return missingTimetables(useRegion().timetable.info, routes, now);
}

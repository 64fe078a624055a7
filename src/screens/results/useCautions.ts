import { compact } from 'es-toolkit/array';
import { useRegion } from '../../context/RegionContext';
import { usePlanOutcome } from '../../hooks/planning/usePlanner';
import { ifTripMissed } from '../../transit/planner/ifMissed';
import { ridesOf } from '../../transit/planner/rides';
import type { Itinerary, PlanRequest } from '../../transit/planner/types';
import type { Instant } from '../../transit/time/units';
import { deadlineNote, tightChangeNote } from '../../wording/cautions';
import { clockChangeNote } from '../../wording/clockChange';
import { hasLeft, otherDayNote } from '../../wording/trips';
import { lastOneNote } from '../../wording/wayOn';

/** What a rider should know before choosing a trip. "The last one" takes a search, so it comes later. */
export function useCautions(itinerary: Itinerary, asked: PlanRequest, now: Instant): string[] {
  const { zone } = useRegion();
  const canBeMissed = ridesOf(itinerary).length > 0;
  const missed = ifTripMissed(asked, itinerary);
  const wayOn = usePlanOutcome(canBeMissed ? missed : null);
  return compact([
    otherDayNote(itinerary, zone, now),
    deadlineNote(itinerary, asked),
    canBeMissed && hasLeft(itinerary, now) && 'Already left',
    clockChangeNote(zone, itinerary.departAt, itinerary.arriveAt),
    tightChangeNote(itinerary),
    wayOn && lastOneNote(itinerary, missed.time, wayOn, zone),
  ]);
}

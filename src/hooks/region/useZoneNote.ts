import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { BOARD_MINUTES } from '../../transit/departures/board';
import { MINUTE, type Instant } from '../../transit/time/units';
import { offsetAt } from '../../transit/time/zone';
import { clockChangeNote } from '../../wording/clockChange';
import { facts } from '../../wording/phrases';
import { useClockValue } from '../app/useClock';

/**
 * "New York time" while the phone's clock shows another, and a word on any clock change in a period:
 * from now and as long as a board's, unless given. Null where clock times need no note.
 */
export function useZoneNote(period: { from?: Instant; to?: Instant } = {}): string | null {
  const { clock } = useServices();
  const { region, zone } = useRegion();
  const note = useClockValue(now => {
    const { from = now, to = from + BOARD_MINUTES * MINUTE } = period;
    const isElsewhere = offsetAt(zone, now) !== clock.utcOffset();
    return facts(isElsewhere && `${region.name} time`, clockChangeNote(zone, from, to));
  });
  return note || null;
}

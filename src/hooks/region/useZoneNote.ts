import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { offsetAt } from '../../transit/time/zone';

/** "New York time" while the phone's clock shows another, and otherwise null. */
export function useZoneNote(): string | null {
  const { clock } = useServices();
  const { region, zone } = useRegion();
  return offsetAt(zone, clock.now()) === clock.utcOffset() ? null : `${region.name} time`;
}

import { useRegion } from '../../context/RegionContext';
import type { ModeFilter } from '../../transit/modes';
import { useSetting } from '../saved/useSetting';

/** Nearby's chip, which each region remembers for itself. */
export function useModeFilter(): [ModeFilter, (filter: ModeFilter) => void] {
  const { region } = useRegion();
  const [filters, setFilters] = useSetting('filterByRegion');
  return [filters[region.id] ?? 'all', filter => setFilters({ ...filters, [region.id]: filter })];
}

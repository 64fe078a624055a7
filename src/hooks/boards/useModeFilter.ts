import { useDeferredValue } from 'react';
import { useRegion } from '../../context/RegionContext';
import type { ModeFilter } from '../../transit/modes';
import { useSetting } from '../saved/useSetting';

/** The chosen chip, which each region remembers for itself. */
export function useModeFilter(): [ModeFilter, (filter: ModeFilter) => void] {
  const { region } = useRegion();
  const [filters, setFilters] = useSetting('filterByRegion');
  return [filters[region.id] ?? 'all', filter => setFilters({ ...filters, [region.id]: filter })];
}

/** The same a moment later, so that the chip lights up at once however long a list takes to follow. */
export function useListFilter(): ModeFilter {
  return useDeferredValue(useModeFilter()[0]);
}

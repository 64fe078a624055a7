import { useEffect, useState } from 'react';
import { useRegion } from '../../context/RegionContext';
import { usePlanner } from './usePlanner';
import { useSearcher } from './useSearch';

/** Long enough for Nearby to have drawn. */
const DELAY_MILLISECONDS = 2000;

/** Loads search and the planner before they are needed, and keeps them while the region is open. */
export function useWarmUp(): void {
  const { key } = useRegion();
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [key]);

  const options = { enabled: settledKey === key, isAhead: true };
  useSearcher(options);
  usePlanner(options);
}

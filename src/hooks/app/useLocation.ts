import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { LocationReading } from '../../services/Locator';
import { metresBetween, type Position } from '../../transit/geo';
import { MINUTE } from '../../transit/time/units';

const RECENT_FIX = { maxAgeSeconds: 10 * MINUTE, timeoutSeconds: 2 };
const FRESH_FIX = { maxAgeSeconds: 15, timeoutSeconds: 12 };

/** A phone that lies still drifts by about this much. */
const JITTER_METRES = 20;

const queryKey = ['location'];

interface Location {
  /** Undefined while the first fix is awaited. */
  reading: LocationReading | undefined;
  position: Position | null;
  refresh: () => Promise<unknown>;
}

/** Answers with a recent fix at once and a fresh one when it comes, again on each return to the app. */
export function useLocation(isWanted: boolean, refreshSeconds = MINUTE): Location {
  const { locator } = useServices();
  const client = useQueryClient();

  const steadied = (reading: LocationReading): LocationReading => {
    const last = client.getQueryData<LocationReading>(queryKey);
    return last?.status === 'found' &&
      reading.status === 'found' &&
      metresBetween(last.position, reading.position) < JITTER_METRES
      ? { ...reading, position: last.position }
      : reading;
  };

  const { data: reading, refetch } = useQuery({
    queryKey,
    queryFn: async () => {
      const recent = await locator.locate(RECENT_FIX);
      // At launch it is too soon to say that there is no fix, but an old position must go at once.
      if (recent.status !== 'noFix' || client.getQueryData(queryKey)) {
        client.setQueryData(queryKey, steadied(recent));
      }
      const fresh = await locator.locate(FRESH_FIX);
      // The app may have slept for hours while it waited, so the first answer cannot be reused.
      return steadied(fresh.status === 'noFix' ? await locator.locate(RECENT_FIX) : fresh);
    },
    enabled: isWanted,
    staleTime: (MINUTE / 2) * 1000,
    refetchInterval: refreshSeconds * 1000,
    refetchOnWindowFocus: 'always',
  });
  return {
    reading,
    position: reading?.status === 'found' ? reading.position : null,
    refresh: refetch,
  };
}

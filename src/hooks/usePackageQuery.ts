import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useRegion } from '../context/RegionContext';
import type { Timetable } from '../transit/timetable/Timetable';

interface Options {
  enabled?: boolean;
  /** Goes on showing the last answer from this package until the next is ready. */
  keepsLast?: boolean;
}

/** Reads from the open package. Undefined until it has answered; a failure goes to the error screen. */
export function usePackageQuery<T>(
  keyParts: readonly unknown[],
  read: (timetable: Timetable, signal: AbortSignal) => Promise<T>,
  { enabled = true, keepsLast = false }: Options = {},
): T | undefined {
  const { key, timetable } = useRegion();
  const options: UseQueryOptions<T> = {
    queryKey: [key, ...keyParts],
    queryFn: ({ signal }) => read(timetable, signal),
    enabled,
    placeholderData: (last, query) => (keepsLast && query?.queryKey[0] === key ? last : undefined),
    throwOnError: true,
  };
  return useQuery(options).data;
}

import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useRegion } from '../../context/RegionContext';
import type { RegionPackage } from '../../transit/RegionPackage';

export interface PackageQueryOptions {
  enabled?: boolean;
  /** Goes on showing the last answer from this package until the next is ready. */
  keepsLast?: boolean;
  /** Nobody is waiting for the answer yet, so a failure is left for the screen that will. */
  isAhead?: boolean;
}

/** Reads from the open package. Undefined until it has answered; a failure goes to the error screen. */
export function usePackageQuery<T>(
  keyParts: readonly unknown[],
  read: (parts: RegionPackage, signal: AbortSignal) => Promise<T>,
  { enabled = true, keepsLast = false, isAhead = false }: PackageQueryOptions = {},
): T | undefined {
  const { key, ...parts } = useRegion();
  const options: UseQueryOptions<T> = {
    queryKey: [key, ...keyParts],
    queryFn: ({ signal }) => read(parts, signal),
    enabled,
    placeholderData: (last, query) => (keepsLast && query?.queryKey[0] === key ? last : undefined),
  };
  // Not `throwOnError`, which would also keep a screen from reading again when it is reopened.
  const { data, error } = useQuery(options);
  if (error && !isAhead) {
    throw error;
  }
  return data;
}

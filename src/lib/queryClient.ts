import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries read the package and must run offline. Their results hold typed arrays, which
      // are too large to compare, and a feed that has just timed out is not worth asking again.
      queries: {
        networkMode: 'always',
        retry: false,
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

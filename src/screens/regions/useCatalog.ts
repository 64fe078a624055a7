import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCatalog, type CatalogEntry } from '../../api/catalog';
import { useServices } from '../../context/ServicesContext';

export function useCatalog(): UseQueryResult<CatalogEntry[]> {
  const { http, config } = useServices();
  return useQuery({
    queryKey: ['catalog'],
    queryFn: () => fetchCatalog(http, config.packageHostUrl),
    staleTime: 0,
    refetchOnReconnect: true,
  });
}

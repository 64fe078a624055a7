import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { updatePackages } from '../../storage/regions/updatePackages';
import { HOUR } from '../../transit/time/units';

/** Checks for the weekly update in the background, at launch, and on returns an hour apart. */
export function usePackageUpdates(): void {
  const services = useServices();

  useEffect(() => {
    void services.backgroundTasks.register(() => updatePackages(services));
  }, [services]);

  useQuery({
    queryKey: ['packageUpdates'],
    queryFn: () => updatePackages(services).then(() => null),
    staleTime: HOUR * 1000,
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
}

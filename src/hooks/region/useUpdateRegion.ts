import { useMutation } from '@tanstack/react-query';
import { fetchCatalog } from '../../api/catalog';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { showToast } from '../../lib/toast';
import { findUpdate } from '../../storage/regions/updateRules';

/** An update that the rider asks for, on any connection. */
export function useUpdateRegion(regionId: string): { update: () => void; isUpdating: boolean } {
  const { http, config, clock } = useServices();
  const { packages } = useStores();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const catalog = await fetchCatalog(http, config.packageHostUrl);
      const installed = packages.installed.get().find(({ id }) => id === regionId);
      const entry = installed && findUpdate(installed, catalog, clock.now());
      if (!entry) {
        // The host may have taken back an update that failed, and then there is nothing to retry.
        packages.downloads.cancel(regionId);
        showToast('There is no newer timetable yet.');
      } else if (await packages.download(entry)) {
        showToast(`${entry.name} is up to date.`);
      }
    },
    onError: () => showToast('Could not check for an update. Try again when you are online.'),
  });
  return { update: () => mutate(), isUpdating: isPending };
}

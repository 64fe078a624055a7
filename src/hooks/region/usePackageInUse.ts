import { useEffect } from 'react';
import { useStores } from '../../context/StoresContext';
import type { InstalledPackage } from '../../storage/recordSchemas';
import { packageInUse } from '../../storage/stores';
import { useWatched } from '../app/useWatched';
import { useSetting } from '../saved/useSetting';

export function usePackageInUse(): InstalledPackage | undefined {
  const { packages, settings } = useStores();
  const [selectedId] = useSetting('selectedRegionId');
  const inUse = packageInUse(useWatched(packages.installed), selectedId);
  const id = inUse?.id;

  // A city that stands in for a deleted one becomes the choice, so that no download displaces it.
  useEffect(() => {
    if (id && id !== settings.get().selectedRegionId) {
      // The rider did not ask for this change, so they need not hear that it failed.
      settings.update(all => ({ ...all, selectedRegionId: id })).catch(() => undefined);
    }
  }, [id, settings]);

  return inUse;
}

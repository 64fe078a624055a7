import { fetchCatalog } from '../../api/catalog';
import type { Services } from '../../services';
import type { Connection } from '../../services/Connectivity';
import type { InstalledPackage } from '../recordSchemas';
import { openStores, packageInUse } from '../stores';
import { findUpdate, isDue, isWorthMobileData } from './updateRules';

/** The weekly update. Phones often skip background work, so it also runs whenever the app opens. */
export async function updatePackages(services: Services): Promise<void> {
  const { clock, connectivity, http, config } = services;
  const { packages, settings } = await openStores(services);
  await packages.removeStrayFiles();

  const inUse = packageInUse(packages.installed.get(), settings.get().selectedRegionId);
  // Underground the signal comes and goes, and each return would start the download anew.
  const deservesMobileData = (installed: InstalledPackage): boolean =>
    installed === inUse && !packages.downloads.get()[installed.id];
  const dueOn = (connection: Connection): InstalledPackage[] =>
    packages.installed
      .get()
      .filter(installed => isDue(installed, connection, clock.now()))
      .filter(installed => connection === 'unmetered' || deservesMobileData(installed));

  const due = dueOn(await connectivity.current());
  if (due.length === 0) {
    return;
  }
  // Nobody is waiting for this, and the next run will try again.
  const catalog = await fetchCatalog(http, config.packageHostUrl).catch(() => []);
  for (const installed of due) {
    const update = findUpdate(installed, catalog, clock.now());
    // In the meantime the rider may have left Wi-Fi, or deleted or updated the region.
    const connection = await connectivity.current();
    if (
      update &&
      dueOn(connection).includes(installed) &&
      (connection === 'unmetered' || isWorthMobileData(update, installed, clock.now()))
    ) {
      await packages.download(update);
    }
  }
}

import { fetchCatalog, type CatalogEntry } from '../api/catalog';
import type { Services } from '../services';
import type { Connection } from '../services/Connectivity';
import { DAY, parseInstant, type Instant } from '../transit/time/units';
import type { InstalledPackage } from './recordSchemas';
import { openStores, packageInUse } from './stores';

const UPDATE_AFTER_DAYS = 7;

/** Mobile data is spent only when waiting for Wi-Fi would leave the rider with no timetable. */
const LAST_RESORT_DAYS = 1;

/** The weekly update. Phones often skip background work, so it also runs whenever the app opens. */
export async function updatePackages(services: Services): Promise<void> {
  const { clock, connectivity, http, config } = services;
  const { packages, settings } = await openStores(services);
  await packages.removeStrayFiles();

  const inUse = packageInUse(packages.installed.get(), settings.get().selectedRegionId);
  // Underground the signal comes and goes, and each return would start the download anew.
  const deservesMobileData = (installed: InstalledPackage): boolean =>
    installed === inUse && packages.downloads.get()[installed.id]?.status !== 'failed';
  const findDue = async (): Promise<InstalledPackage[]> => {
    const connection = await connectivity.current();
    return packages.installed
      .get()
      .filter(installed => isDue(installed, connection, clock.now()))
      .filter(installed => connection === 'unmetered' || deservesMobileData(installed));
  };

  const due = await findDue();
  if (due.length === 0) {
    return;
  }
  // Nobody is waiting for this, and the next run will try again.
  const catalog = await fetchCatalog(http, config.packageHostUrl).catch(() => []);
  for (const installed of due) {
    const update = findUpdate(installed, catalog, clock.now());
    // In the meantime the rider may have left Wi-Fi, or deleted or updated it.
    if (update && (await findDue()).includes(installed)) {
      await packages.download(update);
    }
  }
}

/** A package that has not started yet is no update: it would take today's timetable away. */
export function findUpdate(
  installed: InstalledPackage,
  catalog: readonly CatalogEntry[],
  now: Instant,
): CatalogEntry | undefined {
  return catalog.find(
    ({ id, packageVersion, startsAt }) =>
      id === installed.id &&
      packageVersion !== installed.packageVersion &&
      parseInstant(startsAt) <= now,
  );
}

function isDue(
  { downloadedAt, lastDay }: InstalledPackage,
  connection: Connection,
  now: Instant,
): boolean {
  const daysLeft = (parseInstant(`${lastDay}T00:00:00Z`) - now) / DAY;
  const daysOld = (now - downloadedAt) / DAY;
  switch (connection) {
    case 'unmetered':
      return daysOld >= UPDATE_AFTER_DAYS || daysLeft <= UPDATE_AFTER_DAYS;
    case 'metered':
      return daysLeft <= LAST_RESORT_DAYS;
    case 'offline':
      return false;
  }
}

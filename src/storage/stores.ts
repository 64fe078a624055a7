import type { Services } from '../services';
import { clearRecords, damagedTitles, loadRecords, repairRecords, type Records } from './records';
import type { InstalledPackage } from './recordSchemas';
import { PackageStore } from './regions/PackageStore';
import { TripFollower } from './TripFollower';

/** Everything that the app keeps on the phone. Two records are changed only through their owners. */
export interface Stores extends Omit<Records, 'packages' | 'followedTrip'> {
  packages: PackageStore;
  follower: TripFollower;
  /** What could not be read at launch. It is found again at each launch until it is repaired. */
  damage: { titles: string[]; repair: () => Promise<void> };
  /** Leaves the phone as it was before the first run. */
  clear: () => Promise<void>;
}

const opened = new WeakMap<Services, Promise<Stores>>();

/** The app and a background update can share a process, and then they must share the stores. */
export function openStores(services: Services): Promise<Stores> {
  const stores = opened.get(services) ?? loadStores(services);
  opened.set(services, stores);
  // After a failure, the next caller tries again.
  stores.catch(() => opened.delete(services));
  return stores;
}

export function packageInUse(
  installed: readonly InstalledPackage[],
  selectedRegionId: string | null,
): InstalledPackage | undefined {
  return installed.find(({ id }) => id === selectedRegionId) ?? installed[0];
}

/** Pins and followed lines stay, for when the region is downloaded again. */
export async function removeRegion(
  { follower, packages, alerts }: Stores,
  regionId: string,
): Promise<void> {
  // The file goes first, because on a full disk nothing can be saved until it has.
  await packages.remove(regionId);
  if (follower.trip.get()?.regionId === regionId) {
    await follower.stop();
  }
  await alerts.update(all => all.filter(cached => cached.regionId !== regionId));
}

async function loadStores(services: Services): Promise<Stores> {
  const records = await loadRecords(services.keyValues);
  const packages = await PackageStore.load(services, records.packages);
  const follower = new TripFollower(services, records.followedTrip);
  return {
    ...records,
    packages,
    follower,
    damage: { titles: damagedTitles(records), repair: () => repairRecords(records) },
    clear: async () => {
      // The files go first, for a full disk. The settings go with them, so that Welcome shows next.
      await Promise.all([records.settings.reset(), packages.removeAll()]);
      await follower.stop().finally(() => clearRecords(records, services.keyValues));
    },
  };
}

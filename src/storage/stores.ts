import * as v from 'valibot';
import type { Services } from '../services';
import type { CachedAlerts } from '../transit/saved/cachedAlerts';
import type { FollowedLine } from '../transit/saved/lines';
import type { PinnedStop } from '../transit/saved/pins';
import { followedTripFromFormat1 } from './followedTripMigration';
import { followedTripSchema } from './followedTripSchema';
import { PackageStore } from './PackageStore';
import {
  followedLineSchema,
  cachedAlertsSchema,
  installedPackageSchema,
  pinSchema,
  settingsSchema,
  type InstalledPackage,
  type Settings,
} from './recordSchemas';
import { listOf, loadRecord, type StoredRecord } from './StoredRecord';
import { TripFollower } from './TripFollower';

/** Everything that the app keeps on the phone. */
export interface Stores {
  settings: StoredRecord<Settings>;
  /** In the rider's order. */
  pins: StoredRecord<PinnedStop[]>;
  followedLines: StoredRecord<FollowedLine[]>;
  alerts: StoredRecord<CachedAlerts[]>;
  packages: PackageStore;
  follower: TripFollower;
}

const opened = new WeakMap<Services, Stores>();

/** The app and a background update can share a process, and then they must share the stores. */
export async function openStores(services: Services): Promise<Stores> {
  const loaded = opened.get(services) ?? (await loadStores(services));
  // The other may have finished loading in the meantime.
  const stores = opened.get(services) ?? loaded;
  opened.set(services, stores);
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
  if (follower.trip.get()?.regionId === regionId) {
    await follower.stop();
  }
  await packages.remove(regionId);
  await alerts.update(all => all.filter(cached => cached.regionId !== regionId));
}

export async function clearStores(stores: Stores, { keyValues }: Services): Promise<void> {
  await stores.follower.stop();
  await Promise.all([
    stores.settings.update(() => v.parse(settingsSchema, undefined)),
    stores.pins.update(() => []),
    stores.followedLines.update(() => []),
    stores.alerts.update(() => []),
    stores.packages.removeAll(),
  ]);
  await keyValues.clear();
}

async function loadStores(services: Services): Promise<Stores> {
  const { keyValues } = services;
  // Alerts can be fetched again, so failing to read them must not keep the rider out.
  const asCache = { ...keyValues, get: (key: string) => keyValues.get(key).catch(() => null) };
  const [settings, pins, followedLines, alerts, packages, trip] = await Promise.all([
    loadRecord(keyValues, 'settings', settingsSchema),
    loadRecord(keyValues, 'pins', listOf(pinSchema)),
    loadRecord(keyValues, 'followedLines', listOf(followedLineSchema)),
    loadRecord(asCache, 'alerts', listOf(cachedAlertsSchema)),
    loadRecord(keyValues, 'packages', listOf(installedPackageSchema)),
    loadRecord(keyValues, 'followedTrip', v.fallback(v.nullable(followedTripSchema), null), [
      followedTripFromFormat1,
    ]),
  ]);
  return {
    settings,
    pins,
    followedLines,
    alerts,
    packages: new PackageStore(services, packages),
    follower: new TripFollower(services, trip),
  };
}

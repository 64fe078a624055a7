import { strFromU8 } from 'fflate';
import type { SqlJsStatic } from 'sql.js';
import { CATALOG_FILE, packageFileName, parseCatalog } from '../../src/api/catalog';
import type { Services } from '../../src/services';
import type { Formats } from '../../src/services/Formats';
import { openPackage } from '../../src/storage/package/openPackage';
import { getOrCreate, itemAt } from '../../src/transit/collections';
import { sqlJsDatabase } from '../../tools/sqlite/sqlJsDatabase';
import { FakeScheduler } from '../FakeScheduler';
import { fakeOperator, type FakeOperator } from '../live/fakeOperator';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeFileStore, type Disk } from './FakeFileStore';
import { FakeInternet, PACKAGE_HOST_URL, type FileHost } from './FakeInternet';
import { FakeLocator } from './FakeLocator';
import { GridStreetMap } from './GridStreetMap';
import { TypedDateTime } from './TypedDateTime';

/** The parts that differ between the browser and Jest. */
export interface Surroundings extends Pick<Services, 'clock' | 'keyValues'> {
  sqlJs: SqlJsStatic;
  disk: Disk;
  fileHost: FileHost;
  sha256: (bytes: Uint8Array) => string | Promise<string>;
}

export interface StandIns extends Services {
  locator: FakeLocator;
  connectivity: FakeConnectivity;
  http: FakeInternet;
  notifications: FakeScheduler;
  /** What the phone's own settings say. */
  formats: Formats;
}

/** They replace the phone's hardware and the outside world, and none of the app's logic. */
export function createStandIns({
  clock,
  keyValues,
  sqlJs,
  disk,
  fileHost,
  sha256,
}: Surroundings): StandIns {
  const operators = new Map<string, Promise<FakeOperator>>();
  const startOperator = async (regionId: string): Promise<FakeOperator> => {
    const catalog = parseCatalog(JSON.parse(strFromU8(await fileHost(CATALOG_FILE))));
    const bytes = await fileHost(
      packageFileName(
        itemAt(
          catalog.filter(({ id }) => id === regionId),
          0,
        ),
      ),
    );
    const { timetable } = await openPackage(sqlJsDatabase(sqlJs, bytes));
    return fakeOperator(timetable, clock);
  };

  const connectivity = new FakeConnectivity();
  const http = new FakeInternet(connectivity, fileHost, id =>
    getOrCreate(operators, id, () => startOperator(id)),
  );
  const files = new FakeFileStore(disk, http, sha256);
  const locator = new FakeLocator();
  const notifications = new FakeScheduler();
  const formats: Formats = { hourCycle: 24, units: 'kilometres' };

  return {
    config: { packageHostUrl: PACKAGE_HOST_URL, feedSettings: {} },
    clock,
    keyValues,
    connectivity,
    http,
    files,
    locator,
    notifications,
    databases: { open: async path => sqlJsDatabase(sqlJs, await files.read(path)) },
    backgroundTasks: { register: () => Promise.resolve() },
    // The rider goes to the phone's settings and allows everything.
    openSystemSettings: () => {
      locator.permission = 'granted';
      notifications.permission = 'granted';
      return Promise.resolve();
    },
    formats,
    readPhoneFormats: () => ({ ...formats }),
    DateTimePicker: TypedDateTime,
    StreetMap: GridStreetMap,
  };
}

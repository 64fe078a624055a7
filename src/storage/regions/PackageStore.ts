import { sortBy } from 'es-toolkit/array';
import { fetchCatalog, type CatalogEntry } from '../../api/catalog';
import type { Services } from '../../services';
import type { Database } from '../../services/Database';
import { Observable, type Watchable } from '../Observable';
import type { InstalledPackage } from '../recordSchemas';
import type { StoredRecord } from '../StoredRecord';
import { DownloadError, Downloads, type DownloadControls } from './Downloads';
import { fetchPackage } from './fetchPackage';
import { findInstalled } from './findInstalled';
import { PackageFiles, pathOf } from './PackageFiles';

type PackageServices = Pick<Services, 'files' | 'databases' | 'http' | 'config' | 'clock'>;

/** The region packages on the phone. A file gets its final name only once it has been checked. */
export class PackageStore {
  private readonly list = new Observable<InstalledPackage[]>([]);
  private readonly files: PackageFiles;
  private attempts = 0;

  /** By name. */
  readonly installed: Watchable<InstalledPackage[]> = this.list;
  readonly downloads = new Downloads();

  private constructor(
    private readonly services: PackageServices,
    private readonly record: StoredRecord<InstalledPackage[]>,
  ) {
    this.files = new PackageFiles(services, this.list);
  }

  static async load(
    services: PackageServices,
    record: StoredRecord<InstalledPackage[]>,
  ): Promise<PackageStore> {
    const store = new PackageStore(services, record);
    store.show(await findInstalled(services, record.get()));
    await store.save();
    return store;
  }

  /** Streams a package to a temporary file, checks it, then swaps it in. False if that failed. */
  download(entry: CatalogEntry): Promise<boolean> {
    return this.downloads.run(entry, controls => this.install(entry, controls));
  }

  /** Downloads whichever package the host lists by now for an entry's region. */
  add(entry: CatalogEntry): Promise<boolean> {
    const { http, config } = this.services;
    return this.downloads.run(entry, async controls => {
      const catalog = await fetchCatalog(http, config.packageHostUrl);
      const latest = catalog.find(({ id }) => id === entry.id);
      if (!latest) {
        throw new DownloadError('withdrawn');
      }
      await this.install(latest, controls);
    });
  }

  /** The file stays until the database is closed, even if a newer version is swapped in. */
  open(installed: InstalledPackage): Promise<Database> {
    return this.files.open(pathOf(installed));
  }

  /** Resolves once the files have been closed and deleted. It works on a full disk. */
  async remove(...regionIds: string[]): Promise<void> {
    const removed = this.list.get().filter(({ id }) => regionIds.includes(id));
    regionIds.forEach(id => this.downloads.cancel(id));
    this.show(this.list.get().filter(installed => !removed.includes(installed)));
    await this.files.free(removed.map(pathOf));
    await this.save();
  }

  removeAll(): Promise<void> {
    const installedIds = this.list.get().map(({ id }) => id);
    return this.remove(...installedIds, ...Object.keys(this.downloads.get()));
  }

  removeStrayFiles(): Promise<void> {
    return this.files.sweep();
  }

  private async install(entry: CatalogEntry, controls: DownloadControls): Promise<void> {
    const { files, clock } = this.services;
    // A canceled download can still be writing to its file, so each attempt has its own.
    const partial = `${pathOf(entry)}.${++this.attempts}.part`;
    const release = this.files.hold(partial, pathOf(entry));
    try {
      const checked = await fetchPackage(this.services, entry, partial, controls);
      await files.move(partial, pathOf(entry));
      if (!controls.signal.aborted) {
        const others = this.list.get().filter(({ id }) => id !== entry.id);
        this.show([...others, { ...checked, downloadedAt: clock.now() }]);
        await this.save();
      }
    } finally {
      await release();
    }
  }

  private show(packages: InstalledPackage[]): void {
    this.list.set(sortBy(packages, ['name']));
  }

  /** A list that cannot be saved costs nothing, because the next launch finds the files. */
  private async save(): Promise<void> {
    const list = this.list.get();
    if (JSON.stringify(list) !== JSON.stringify(this.record.get())) {
      await this.record.update(() => list).catch(() => undefined);
    }
  }
}

import { packageFileName, type CatalogEntry } from '../api/catalog';
import type { Services } from '../services';
import type { Database } from '../services/Database';
import { Observable, type Watchable } from './Observable';
import { PACKAGE_FORMAT_VERSION } from './package/format';
import { openPackage } from './package/openPackage';
import type { InstalledPackage } from './recordSchemas';
import type { StoredRecord } from './StoredRecord';

const FOLDER = 'packages';

export type DownloadFailure = 'interrupted' | 'damaged' | 'needsNewerApp';

export type DownloadState =
  { status: 'running'; share: number } | { status: 'failed'; failure: DownloadFailure };

/** The region packages on the phone. Whatever fails, the stored list names only whole files. */
export class PackageStore {
  /** By region id. A download that has succeeded is no longer listed. */
  readonly downloads = new Observable<Readonly<Record<string, DownloadState | undefined>>>({});
  readonly installed: Watchable<InstalledPackage[]>;
  /** One entry for each user of a file that is open or being written. */
  private readonly holds = new Set<{ paths: string[] }>();
  /** The regions that the rider has removed since their download began. */
  private readonly unwanted = new Set<string>();

  constructor(
    private readonly services: Pick<Services, 'files' | 'databases' | 'config' | 'clock'>,
    private readonly record: StoredRecord<InstalledPackage[]>,
  ) {
    this.installed = record;
  }

  /** Streams a package to a temporary file, checks it, then swaps it in. False if that failed. */
  async download(entry: CatalogEntry): Promise<boolean> {
    if (this.downloads.get()[entry.id]?.status === 'running') {
      return false;
    }
    this.unwanted.delete(entry.id);
    this.report(entry.id, { status: 'running', share: 0 });
    const hold = this.hold(partialPathOf(entry), pathOf(entry), ...this.record.get().map(pathOf));
    const failure = await this.install(entry).catch((): DownloadFailure => 'interrupted');
    await this.release(hold);
    const isWorthTelling = failure !== null && !this.unwanted.has(entry.id);
    this.report(entry.id, isWorthTelling ? { status: 'failed', failure } : undefined);
    return !failure;
  }

  /** The file stays until the database is closed, even if a newer version is swapped in. */
  async open(installed: InstalledPackage): Promise<Database> {
    const hold = this.hold(pathOf(installed));
    try {
      const database = await this.services.databases.open(pathOf(installed));
      return {
        select: (...query) => database.select(...query),
        close: () => database.close().finally(() => this.release(hold)),
      };
    } catch (error) {
      await this.release(hold);
      throw error;
    }
  }

  async remove(...regionIds: string[]): Promise<void> {
    for (const id of regionIds) {
      this.unwanted.add(id);
      if (this.downloads.get()[id]?.status === 'failed') {
        this.report(id, undefined);
      }
    }
    // The list is taken back if it cannot be saved, and then it needs its files.
    const hold = this.hold(...this.record.get().map(pathOf));
    await this.record
      .update(list => list.filter(({ id }) => !regionIds.includes(id)))
      .finally(() => this.release(hold));
  }

  removeAll(): Promise<void> {
    const installedIds = this.record.get().map(({ id }) => id);
    return this.remove(...installedIds, ...Object.keys(this.downloads.get()));
  }

  /** Deletes old versions and what a killed download left. A file that resists waits for next time. */
  async removeStrayFiles(): Promise<void> {
    const { files } = this.services;
    const paths = await files.list(FOLDER).catch(() => []);
    const wanted = [
      ...this.record.get().map(pathOf),
      ...Array.from(this.holds).flatMap(hold => hold.paths),
    ];
    await Promise.allSettled(
      paths.filter(path => !wanted.includes(path)).map(path => files.remove(path)),
    );
  }

  private async install(entry: CatalogEntry): Promise<DownloadFailure | null> {
    if (entry.formatVersion > PACKAGE_FORMAT_VERSION) {
      return 'needsNewerApp';
    }
    const { files, config, clock } = this.services;
    const partial = partialPathOf(entry);

    await files.download(`${config.packageHostUrl}/${packageFileName(entry)}`, partial, bytes =>
      this.report(entry.id, {
        status: 'running',
        share: Math.min(bytes / entry.packageSizeBytes, 1),
      }),
    );
    if ((await files.sha256(partial)) !== entry.sha256) {
      return 'damaged';
    }
    await files.move(partial, pathOf(entry));
    if (!(await this.canRead(pathOf(entry)))) {
      return 'damaged';
    }
    if (this.unwanted.has(entry.id)) {
      return 'interrupted';
    }
    await this.record.update(list =>
      [...list.filter(({ id }) => id !== entry.id), { ...entry, downloadedAt: clock.now() }].sort(
        (a, b) => (a.name < b.name ? -1 : 1),
      ),
    );
    return null;
  }

  /** The checksum shows only that this is the file that was published. */
  private canRead(path: string): Promise<boolean> {
    return this.services.databases
      .open(path)
      .then(database => openPackage(database).finally(() => database.close()))
      .then(
        () => true,
        () => false,
      );
  }

  private report(regionId: string, state: DownloadState | undefined): void {
    this.downloads.set({ ...this.downloads.get(), [regionId]: state });
  }

  private hold(...paths: string[]): { paths: string[] } {
    const hold = { paths };
    this.holds.add(hold);
    return hold;
  }

  private release(hold: { paths: string[] }): Promise<void> {
    this.holds.delete(hold);
    return this.removeStrayFiles();
  }
}

function pathOf(entry: CatalogEntry): string {
  return `${FOLDER}/${packageFileName(entry)}`;
}

function partialPathOf(entry: CatalogEntry): string {
  return `${pathOf(entry)}.part`;
}

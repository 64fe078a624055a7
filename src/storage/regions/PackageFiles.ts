import { packageFileName, type CatalogEntry } from '../../api/catalog';
import type { Services } from '../../services';
import type { Database } from '../../services/Database';
import type { Watchable } from '../Observable';

export const PACKAGE_FOLDER = 'packages';

export function pathOf(entry: CatalogEntry): string {
  return `${PACKAGE_FOLDER}/${packageFileName(entry)}`;
}

interface Hold {
  paths: string[];
  released: Promise<void>;
}

/** The folder of packages. A file stays for as long as it is installed, open or being written. */
export class PackageFiles {
  private readonly holds = new Set<Hold>();

  constructor(
    private readonly services: Pick<Services, 'files' | 'databases'>,
    private readonly installed: Watchable<readonly CatalogEntry[]>,
  ) {}

  async open(path: string): Promise<Database> {
    const release = this.hold(path);
    try {
      const database = await this.services.databases.open(path);
      return {
        select: (...query) => database.select(...query),
        close: () => database.close().finally(release),
      };
    } catch (error) {
      await release();
      throw error;
    }
  }

  /** Keeps files until the returned function is called, which also sweeps. */
  hold(...paths: string[]): () => Promise<void> {
    let onReleased: () => void;
    const hold = { paths, released: new Promise<void>(resolve => (onReleased = resolve)) };
    this.holds.add(hold);
    return async () => {
      this.holds.delete(hold);
      await this.sweep();
      onReleased();
    };
  }

  /** Deletes files that are no longer installed, as soon as they have been closed. */
  async free(paths: readonly string[]): Promise<void> {
    const holds = [...this.holds].filter(hold => hold.paths.some(path => paths.includes(path)));
    await Promise.all([this.sweep(), ...holds.map(hold => hold.released)]);
  }

  /** Deletes old versions and what a killed download left. A file that resists waits for next time. */
  async sweep(): Promise<void> {
    const { files } = this.services;
    const paths = await files.list(PACKAGE_FOLDER).catch(() => []);
    const wanted = [
      ...this.installed.get().map(pathOf),
      ...[...this.holds].flatMap(hold => hold.paths),
    ];
    await Promise.allSettled(
      paths.filter(path => !wanted.includes(path)).map(path => files.remove(path)),
    );
  }
}

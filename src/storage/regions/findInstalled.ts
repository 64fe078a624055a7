import { compact, orderBy, uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';
import type { Services } from '../../services';
import type { Database } from '../../services/Database';
import { parseInstant } from '../../transit/time/units';
import { describePackage } from '../package/describePackage';
import { openPackage } from '../package/openPackage';
import { selectNumber } from '../package/rows';
import { installedPackageSchema, type InstalledPackage } from '../recordSchemas';
import { PACKAGE_FOLDER, pathOf } from './PackageFiles';

type Storage = Pick<Services, 'files' | 'databases'>;

const EXTENSION = '.sqlite';

/**
 * The packages whose files are on the phone. The stored list only saves opening each of them, so
 * whatever it has lost or never had is read from the files again.
 */
export async function findInstalled(
  storage: Storage,
  stored: readonly InstalledPackage[],
): Promise<InstalledPackage[]> {
  const paths = (await storage.files.list(PACKAGE_FOLDER)).filter(path => path.endsWith(EXTENSION));
  const found = await Promise.all(
    paths.map(async path => {
      const listed = stored.find(entry => pathOf(entry) === path);
      if (listed?.operators) {
        return listed;
      }
      const read = await readEntry(storage, path).catch(() => undefined);
      return read ? { ...read, ...listed } : listed;
    }),
  );
  // An update that was killed just before the end leaves two files for one region.
  const newestFirst = orderBy(
    compact(found),
    ['firstDay', 'formatVersion', 'downloadedAt'],
    ['desc'],
  );
  return uniqBy(newestFirst, ({ id }) => id);
}

async function readEntry({ files, databases }: Storage, path: string): Promise<InstalledPackage> {
  const database = await databases.open(path);
  try {
    const description = describePackage((await openPackage(database)).timetable.info);
    return v.parse(installedPackageSchema, {
      ...description,
      formatVersion: await readFormatVersion(database),
      packageVersion: path.slice(`${PACKAGE_FOLDER}/${description.id}-`.length, -EXTENSION.length),
      packageSizeBytes: await files.size(path),
      sha256: await files.sha256(path),
      downloadedAt: parseInstant(description.startsAt),
    });
  } finally {
    await database.close();
  }
}

function readFormatVersion(database: Database): Promise<number> {
  const sql = "SELECT CAST(json AS INTEGER) AS value FROM meta WHERE name = 'formatVersion'";
  return selectNumber(database, sql);
}

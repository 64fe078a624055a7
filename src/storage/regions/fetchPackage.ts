import { packageFileName, type CatalogEntry } from '../../api/catalog';
import type { Services } from '../../services';
import type { Databases } from '../../services/Database';
import { checkPackage } from '../package/checkPackage';
import { describePackage } from '../package/describePackage';
import { PACKAGE_FORMAT_VERSION } from '../package/format';
import { DownloadError, type DownloadControls } from './Downloads';

/** Streams a package into a file and checks it. Gives its entry, completed from the file itself. */
export async function fetchPackage(
  { files, databases, config }: Pick<Services, 'files' | 'databases' | 'config'>,
  entry: CatalogEntry,
  path: string,
  { signal, onProgress }: DownloadControls,
): Promise<CatalogEntry> {
  if (entry.formatVersion > PACKAGE_FORMAT_VERSION) {
    throw new DownloadError('needsNewerApp');
  }
  await files.download(
    `${config.packageHostUrl}/${packageFileName(entry)}`,
    path,
    bytes => onProgress(Math.min(bytes / entry.packageSizeBytes, 1)),
    signal,
  );
  if ((await files.sha256(path)) !== entry.sha256) {
    throw new DownloadError('damaged');
  }
  const actual = await describeIfWhole(databases, path);
  // The update was chosen by the entry's days, so the file must really hold them.
  if (
    actual?.id !== entry.id ||
    actual.firstDay !== entry.firstDay ||
    actual.lastDay !== entry.lastDay
  ) {
    throw new DownloadError('damaged');
  }
  return { ...entry, ...actual };
}

function describeIfWhole(
  databases: Databases,
  path: string,
): Promise<ReturnType<typeof describePackage> | null> {
  return databases
    .open(path)
    .then(database => checkPackage(database).finally(() => database.close()))
    .then(({ timetable }) => describePackage(timetable.info))
    .catch(() => null);
}

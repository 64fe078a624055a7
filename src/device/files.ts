import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from 'react-native-fs';
import type { FileStore } from '../services/FileStore';
import { downloadTo } from './download';

/** The SQLite library can open a file in place only under this folder. */
function absolute(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function fileExists(path: string): Promise<boolean> {
  return exists(absolute(path));
}

function createFolderFor(path: string): Promise<void> {
  const file = absolute(path);
  return mkdir(file.slice(0, file.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
}

export const files: FileStore = {
  async download(url, path, onProgress, signal) {
    await createFolderFor(path);
    await downloadTo(url, absolute(path), onProgress, signal);
  },

  size: async path => (await stat(absolute(path))).size,

  sha256: path => hash(absolute(path), 'sha256'),

  async move(from, to) {
    if (!(await fileExists(from))) {
      throw new Error(`There is no file at ${from}.`);
    }
    await createFolderFor(to);
    // iOS refuses to move onto an existing file.
    await files.remove(to);
    await moveFile(absolute(from), absolute(to));
  },

  async remove(path) {
    if (await fileExists(path)) {
      await unlink(absolute(path));
    }
  },

  async list(folder) {
    const entries = (await fileExists(folder)) ? await readDir(absolute(folder)) : [];
    return entries.filter(entry => entry.isFile()).map(entry => `${folder}/${entry.name}`);
  },
};

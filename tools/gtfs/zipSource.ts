import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import { minBy, sum } from '../../src/transit/collections';
import { InputError, messageOf } from '../cli/InputError';
import type { GtfsSource } from './GtfsSource';

/** Whole countries unpack to about 3 GB. */
const MAX_UNPACKED_GIGABYTES = 8;

export async function zipSource(file: string): Promise<GtfsSource> {
  const label = path.basename(file);
  const { zip, entries } = await listZip(file).catch((error: unknown) => {
    throw new InputError(label, `cannot be read as a zip file (${messageOf(error)})`);
  });
  if (sum(entries.map(entry => entry.uncompressedSize)) > MAX_UNPACKED_GIGABYTES * 1e9) {
    zip.close();
    throw new InputError(label, `unpacks to more than the limit of ${MAX_UNPACKED_GIGABYTES} GB`);
  }

  // Some feeds are zipped inside a folder, so a table is the shallowest file of its name.
  const find = (table: string): Entry | undefined =>
    minBy(
      entries.filter(entry => path.posix.basename(entry.fileName).toLowerCase() === table),
      entry => entry.fileName.length,
    );
  const openEntry = promisify<Entry, Readable>(zip.openReadStream.bind(zip));

  return {
    label,
    has: table => find(table) !== undefined,
    open: table => {
      const entry = find(table);
      return entry ? openEntry(entry) : Promise.reject(new Error('it is missing'));
    },
    close: () => zip.close(),
  };
}

async function listZip(file: string): Promise<{ zip: ZipFile; entries: Entry[] }> {
  const zip = await promisify<string, Options, ZipFile>(yauzl.open)(file, { autoClose: false });
  const entries: Entry[] = [];
  zip.on('entry', (entry: Entry) => entries.push(entry));
  await once(zip, 'end');
  return { zip, entries };
}

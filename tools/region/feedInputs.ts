import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { InputError, messageOf } from '../cli/InputError';
import { zipSource } from '../gtfs/zipSource';
import type { FeedInput } from '../package/buildPackage';
import type { RegionDefinition } from './definition';

const DOWNLOAD_TIMEOUT_MILLISECONDS = 30 * 60 * 1000;

/** Each feed is named after its file. */
export function feedsFromFiles(files: readonly string[]): FeedInput[] {
  const names = files.map(file => path.parse(file).name);
  return files.map((file, index) => {
    const { name } = path.parse(file);
    if (name.includes(':') || names.indexOf(name) < index) {
      throw new InputError(file, 'each zip needs a name of its own, with no colon in it');
    }
    return { name, open: () => zipSource(file) };
  });
}

/** The definition's sources, each downloaded into a folder when its turn comes. */
export function feedsFromDefinition({ id, feeds }: RegionDefinition, folder: string): FeedInput[] {
  if (feeds.length === 0) {
    throw new InputError(
      `regions/${id}.json`,
      'is missing or names no feeds, and no zip was given',
    );
  }
  return feeds.map(({ name, url, fetchByHand = '' }) => {
    if (url === undefined) {
      const advice = "Then give all of the region's zips on the command line.";
      throw new InputError(`${name}.zip`, `has to be fetched by hand. ${fetchByHand} ${advice}`);
    }
    const file = path.join(folder, `${name}.zip`);
    return { name, open: () => download(url, file).then(() => zipSource(file)) };
  });
}

async function download(url: string, file: string): Promise<void> {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': 'Whistlestop package builder' },
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MILLISECONDS),
    });
    if (!response.ok || !response.body) {
      throw new Error(`status ${response.status}`);
    }
    await writeFile(file, response.body);
  } catch (error) {
    throw new InputError(
      path.basename(file),
      `could not be downloaded from ${url} (${messageOf(error)})`,
    );
  }
}

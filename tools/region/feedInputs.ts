import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { InputError, messageOf } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import type { GtfsSource } from '../gtfs/GtfsSource';
import { zipSource } from '../gtfs/zipSource';
import type { FeedInput } from '../package/buildPackage';
import type { RegionDefinition } from './definition';

const DOWNLOAD_TIMEOUT_MILLISECONDS = 30 * 60 * 1000;

interface FeedFolders {
  /** Where a maintainer keeps the feeds that have no fixed address. */
  byHand: string;
  /** Where the others are downloaded to. */
  scratch: string;
}

/** Each feed is named after its file. */
export function feedsFromFiles(
  { id, feeds }: RegionDefinition,
  files: readonly string[],
  reporter: Reporter,
): FeedInput[] {
  const names = files.map(file => path.parse(file).name);
  return files.map((file, index) => {
    const { name } = path.parse(file);
    if (!existsSync(file)) {
      throw new InputError(file, 'there is no such file');
    }
    if (name.includes(':') || names.indexOf(name) < index) {
      throw new InputError(file, 'each zip needs a name of its own, with no colon in it');
    }
    if (feeds.length > 0 && !feeds.some(feed => feed.name === name)) {
      reporter.warn(
        `${file}: regions/${id}.json has no feed "${name}", so no feed's settings or live data apply to it`,
      );
    }
    return { name, open: () => zipSource(file) };
  });
}

/** The definition's sources. Each one with an address is downloaded when its turn comes. */
export function feedsFromDefinition(
  { id, feeds }: RegionDefinition,
  folders: FeedFolders,
): FeedInput[] {
  if (feeds.length === 0) {
    throw new InputError(
      `regions/${id}.json`,
      'is missing or names no feeds, and no zip was given',
    );
  }
  return feeds.map(({ name, url, fetchByHand = '' }) => {
    if (url !== undefined) {
      return { name, open: () => downloadedSource(name, url, folders.scratch) };
    }
    const file = path.join(folders.byHand, `${name}.zip`);
    if (!existsSync(file)) {
      throw new InputError(file, `is missing, and has to be fetched by hand. ${fetchByHand}`);
    }
    return { name, open: () => zipSource(file) };
  });
}

/** An open zip is in memory, so its file goes at once and an interrupted build cannot leave it. */
async function downloadedSource(name: string, url: string, scratch: string): Promise<GtfsSource> {
  const folder = await mkdtemp(path.join(scratch, 'whistlestop-'));
  const file = path.join(folder, `${name}.zip`);
  try {
    await download(url, file);
    return await zipSource(file);
  } finally {
    await rm(folder, { recursive: true });
  }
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
    // fetch's own message is just "fetch failed".
    const cause = messageOf((error as Error).cause ?? error);
    throw new InputError(path.basename(file), `could not be downloaded from ${url} (${cause})`);
  }
}

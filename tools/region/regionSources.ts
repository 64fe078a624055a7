import { existsSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import { zipSource } from '../gtfs/zipSource';
import type { FeedInput } from '../package/buildPackage';
import type { RegionDefinition } from './definition';
import { download } from './download';
import { REGIONS_FOLDER } from './loadDefinition';

/** Downloads are kept here between runs, beside the feeds that a maintainer fetches by hand. */
export const DOWNLOADS_FOLDER = path.join(REGIONS_FOLDER, 'downloads');

/** The files that a package is built from, all on disk. */
export interface RegionSources {
  feeds: FeedInput[];
}

/** What the definition names, downloaded into a folder. */
export async function downloadedSources(
  definition: RegionDefinition,
  folder: string,
  reporter: Reporter,
): Promise<RegionSources> {
  const feeds = feedFilesIn(folder, definition);
  const missing = feeds.find(({ url, file }) => url === undefined && !existsSync(file));
  if (missing) {
    const advice = missing.fetchByHand ?? '';
    throw new InputError(missing.file, `is missing, and has to be fetched by hand. ${advice}`);
  }
  for (const { url, file } of feeds) {
    if (url !== undefined) {
      await download(url, file, reporter);
    }
  }
  return givenSources(definition, { zips: feeds.map(({ file }) => file) }, reporter);
}

/** What the definition names, from a folder that already holds it. */
export function sourcesInFolder(
  definition: RegionDefinition,
  folder: string,
  reporter: Reporter,
): RegionSources {
  const zips = feedFilesIn(folder, definition).map(({ file }) => file);
  return givenSources(definition, { zips }, reporter);
}

/** Just these files. Each feed is named after its zip. */
export function givenSources(
  { id, feeds }: RegionDefinition,
  { zips }: { zips: readonly string[] },
  reporter: Reporter,
): RegionSources {
  const names = zips.map(file => path.parse(file).name);
  const feedOf = (file: string, index: number): FeedInput => {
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
  };
  return { feeds: zips.map(feedOf) };
}

function feedFilesIn(
  folder: string,
  { id, feeds }: RegionDefinition,
): (RegionDefinition['feeds'][number] & { file: string })[] {
  if (feeds.length === 0) {
    throw new InputError(
      `regions/${id}.json`,
      'is missing or names no feeds, and no zip was given',
    );
  }
  return feeds.map(feed => ({ ...feed, file: path.join(folder, `${feed.name}.zip`) }));
}

import { createReadStream, existsSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import { zipSource } from '../gtfs/zipSource';
import type { ExtractInput } from '../osm/types';
import type { FeedInput } from '../package/buildPackage';
import { extractFileName, type RegionDefinition } from './definition';
import { download } from './download';
import { REGIONS_FOLDER } from './loadDefinition';

/** Downloads are kept here between runs, beside the feeds that a maintainer fetches by hand. */
export const DOWNLOADS_FOLDER = path.join(REGIONS_FOLDER, 'downloads');

/** The files that a package is built from, all on disk. */
export interface RegionSources {
  feeds: FeedInput[];
  extracts: ExtractInput[];
}

/** What the definition names, downloaded into a folder. `osm` takes the place of its extracts. */
export async function downloadedSources(
  definition: RegionDefinition,
  folder: string,
  reporter: Reporter,
  osm?: readonly string[],
): Promise<RegionSources> {
  const feeds = feedFilesIn(folder, definition);
  const missing = feeds.find(({ url, file }) => url === undefined && !existsSync(file));
  if (missing) {
    const advice = missing.fetchByHand ?? '';
    throw new InputError(missing.file, `is missing, and has to be fetched by hand. ${advice}`);
  }
  const extracts = osm ? [] : extractFilesIn(folder, definition);
  for (const { url, file } of [...feeds, ...extracts]) {
    if (url !== undefined) {
      await download(url, file, reporter);
    }
  }
  const zips = feeds.map(({ file }) => file);
  return givenSources(definition, { zips, osm: osm ?? extracts.map(({ file }) => file) }, reporter);
}

/** What the definition names, from a folder that holds it. `<id>.osm.pbf` replaces its extracts. */
export function sourcesInFolder(
  definition: RegionDefinition,
  folder: string,
  reporter: Reporter,
): RegionSources {
  const zips = feedFilesIn(folder, definition).map(({ file }) => file);
  const single = path.join(folder, `${definition.id}.osm.pbf`);
  const named = extractFilesIn(folder, definition).map(({ file }) => file);
  const osm = [[single], named].find(files => files.some(existsSync));
  if (!osm && named.length > 0) {
    reporter.warn(`${single} is missing, so the region has no streets`);
  }
  return givenSources(definition, { zips, osm }, reporter);
}

/** Just these files. Each feed is named after its zip. */
export function givenSources(
  { id, feeds }: RegionDefinition,
  { zips, osm = [] }: { zips: readonly string[]; osm?: readonly string[] },
  reporter: Reporter,
): RegionSources {
  const missing = [...zips, ...osm].find(file => !existsSync(file));
  if (missing !== undefined) {
    throw new InputError(missing, 'there is no such file');
  }
  const names = zips.map(file => path.parse(file).name);
  const feedOf = (file: string, index: number): FeedInput => {
    const { name } = path.parse(file);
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
  return {
    feeds: zips.map(feedOf),
    extracts: osm.map(file => ({ name: path.basename(file), open: () => createReadStream(file) })),
  };
}

function extractFilesIn(
  folder: string,
  { extracts = [] }: RegionDefinition,
): { url: string; file: string }[] {
  return extracts.map(url => ({ url, file: path.join(folder, extractFileName(url)) }));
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

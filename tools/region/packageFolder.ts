import { existsSync } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import {
  CATALOG_FILE,
  packageFileName,
  parseCatalog,
  type CatalogEntry,
} from '../../src/api/catalog';
import { InputError, messageOf } from '../cli/InputError';
import { readJson } from '../cli/readJson';
import { validate } from '../cli/validate';
import type { BuiltPackage } from '../package/buildPackage';
import { checksum } from '../package/checksum';

const PACKAGE_FILE = /^(?<regionId>.+)-\d{4}-\d\d-\d\d-[0-9a-f]{8}\.sqlite$/;

/** An entry that this version cannot read is kept as it is. One that names no region is dropped. */
const entrySchema = v.looseObject({ id: v.string() });
const catalogSchema = v.object({
  regions: v.pipe(
    v.array(v.unknown()),
    v.transform(entries => entries.filter(entry => v.is(entrySchema, entry))),
  ),
});

/** Makes the folder, and finds out before a long build whether it can take a package. */
export async function prepareFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new InputError(folder, `is not a folder that can be written to (${messageOf(error)})`);
  }
  await readCatalog(folder);
}

/**
 * Puts a package in a folder in place of the region's last one. The folder is whole at each step.
 * `keepLastFile` leaves that one's file until the next change, for downloads that are under way.
 */
export async function savePackage(
  folder: string,
  { entry, bytes }: BuiltPackage,
  { keepLastFile = false }: { keepLastFile?: boolean } = {},
): Promise<string> {
  const catalog = await readCatalog(folder);
  const previous = parseCatalog(catalog).find(({ id }) => id === entry.id);
  const regions = [...catalog.regions.filter(({ id }) => id !== entry.id), entry].sort((a, b) =>
    a.id.localeCompare(b.id),
  );

  const file = path.join(folder, packageFileName(entry));
  await mkdir(folder, { recursive: true });
  await replaceFile(file, bytes);
  await replaceFile(path.join(folder, CATALOG_FILE), `${JSON.stringify({ regions }, null, 2)}\n`);
  if (previous && previous.packageVersion !== entry.packageVersion) {
    await removeOtherVersions(folder, entry.id, keepLastFile ? [entry, previous] : [entry]);
  }
  return file;
}

export async function loadPackage(folder: string, regionId: string): Promise<BuiltPackage> {
  const entry = await findEntry(folder, regionId);
  if (!entry) {
    throw new InputError(folder, `has no package for "${regionId}"; build one with region:build`);
  }
  const file = path.join(folder, packageFileName(entry));
  const bytes = await readFile(file);
  if (checksum(bytes) !== entry.sha256) {
    throw new InputError(file, `does not match its checksum in ${CATALOG_FILE}; build it again`);
  }
  return { entry, bytes };
}

export async function findEntry(
  folder: string,
  regionId: string,
): Promise<CatalogEntry | undefined> {
  return (await listPackages(folder)).find(({ id }) => id === regionId);
}

export async function listPackages(folder: string): Promise<CatalogEntry[]> {
  return parseCatalog(await readCatalog(folder));
}

async function readCatalog(folder: string): Promise<{ regions: { id: string }[] }> {
  const file = path.join(folder, CATALOG_FILE);
  return existsSync(file) ? validate(file, catalogSchema, await readJson(file)) : { regions: [] };
}

async function removeOtherVersions(
  folder: string,
  regionId: string,
  kept: readonly CatalogEntry[],
): Promise<void> {
  const keptFiles = kept.map(packageFileName);
  for (const file of await readdir(folder)) {
    if (PACKAGE_FILE.exec(file)?.groups?.regionId === regionId && !keptFiles.includes(file)) {
      await rm(path.join(folder, file));
    }
  }
}

async function replaceFile(file: string, contents: string | Uint8Array): Promise<void> {
  const partial = `${file}.part`;
  try {
    await writeFile(partial, contents);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

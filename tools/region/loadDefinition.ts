import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../cli/InputError';
import { readJson } from '../cli/readJson';
import type { Reporter } from '../cli/Reporter';
import {
  checkFeedNames,
  defaultDefinition,
  parseDefinition,
  type RegionDefinition,
} from './definition';

export const REGIONS_FOLDER = path.relative('.', path.join(__dirname, '../../regions'));

export function definedRegionIds(): string[] {
  const files = readdirSync(REGIONS_FOLDER).filter(file => file.endsWith('.json'));
  return files.map(file => path.parse(file).name).sort();
}

export async function loadDefinition(id: string, reporter: Reporter): Promise<RegionDefinition> {
  const file = path.join(REGIONS_FOLDER, `${id}.json`);
  if (!existsSync(file)) {
    reporter.progress(`There is no ${file}, so the defaults apply`);
    return defaultDefinition(id);
  }
  const definition = parseDefinition(file, await readJson(file));
  if (definition.id !== id) {
    throw new InputError(file, `id must be "${id}", like the file's name`);
  }
  checkFeedNames(file, definition);
  return definition;
}

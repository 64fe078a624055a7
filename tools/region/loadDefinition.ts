import { existsSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../cli/InputError';
import { readJson } from '../cli/readJson';
import { defaultDefinition, parseDefinition, type RegionDefinition } from './definition';

export const REGIONS_FOLDER = path.join(__dirname, '../../regions');

export async function loadDefinition(id: string): Promise<RegionDefinition> {
  const fallback = defaultDefinition(id);
  const file = path.relative('.', path.join(REGIONS_FOLDER, `${id}.json`));
  if (!existsSync(file)) {
    return fallback;
  }
  const definition = parseDefinition(file, await readJson(file));
  if (definition.id !== id) {
    throw new InputError(file, `id must be "${id}", like the file's name`);
  }
  return definition;
}

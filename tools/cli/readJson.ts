import { readFile } from 'node:fs/promises';
import { InputError, messageOf } from './InputError';

export async function readJson(file: string): Promise<unknown> {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  } catch (error) {
    throw new InputError(file, `cannot be read as JSON (${messageOf(error)})`);
  }
}

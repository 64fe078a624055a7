import { existsSync, statSync } from 'node:fs';
import { InvalidArgumentError } from 'commander';

export function folderOption(text: string): string {
  if (!existsSync(text) || !statSync(text).isDirectory()) {
    throw new InvalidArgumentError('There is no such folder.');
  }
  return text;
}

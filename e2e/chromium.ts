import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { InputError } from '../tools/cli/InputError';

export const PHONE_SCREEN = { width: 390, height: 844 };

/** The system's Chromium, kept from making requests of its own. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findOnPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

function findOnPath(): string {
  const found = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => ['chromium', 'chromium-browser'].map(name => path.join(folder, name)))
    .find(file => existsSync(file));
  if (!found) {
    throw new InputError('chromium', 'not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return found;
}

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

export const bytesOf = path => readFileSync(join(ROOT, path));

/** A file's text with each run of white space as one space, so that layout does not matter. */
export const textOf = path => bytesOf(path).toString().replace(/\s+/g, ' ');

export const FONTS = readdirSync(join(ROOT, 'assets/fonts')).filter(name => name.endsWith('.ttf'));
export const VERSION = JSON.parse(textOf('package.json')).version;

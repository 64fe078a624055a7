import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { sum } from 'es-toolkit/math';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { groupBy, itemAt } from '../../src/transit/collections';
import { InputError, messageOf, quote } from '../cli/InputError';
import type { GtfsSource } from './GtfsSource';

/** Whole countries unpack to about 3 GB. */
const MAX_UNPACKED_GIGABYTES = 8;

/** A zip ends with this record, whose last two bytes give the length of a comment after it. */
const END_RECORD = { signature: 'PK\x05\x06', bytes: 22 };

const DAMAGED = 'the zip is damaged';

export async function zipSource(file: string): Promise<GtfsSource> {
  const label = path.basename(file);
  const { zip, entries } = await listZip(file).catch((error: unknown) => {
    throw new InputError(label, `cannot be read as a zip file (${messageOf(error)})`);
  });
  if (sum(entries.map(entry => entry.uncompressedSize)) > MAX_UNPACKED_GIGABYTES * 1e9) {
    throw new InputError(label, `unpacks to more than the limit of ${MAX_UNPACKED_GIGABYTES} GB`);
  }
  const tables = groupBy(findTables(label, entries), nameOf);
  return {
    label,
    has: table => tables.has(table),
    open: table => unpack(zip, tables.get(table) ?? []),
  };
}

async function listZip(file: string): Promise<{ zip: ZipFile; entries: Entry[] }> {
  const zip = await yauzl.fromBufferPromise(upToEndOfZip(await readFile(file)));
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    entries.push(entry);
  }
  return { zip, entries };
}

/** 511.org sends a web page after each zip, and yauzl refuses bytes past the end. */
function upToEndOfZip(bytes: Buffer): Buffer {
  const record = bytes.lastIndexOf(END_RECORD.signature, -END_RECORD.bytes);
  if (record < 0) {
    throw new Error('it is cut short, or is another kind of file');
  }
  const comment = record + END_RECORD.bytes;
  return bytes.subarray(0, comment + bytes.readUInt16LE(comment - 2));
}

/** Some feeds are zipped inside a folder, so the tables are the files beside stop_times.txt. */
function findTables(label: string, entries: Entry[]): Entry[] {
  const [stopTimes, another] = entries.filter(entry => nameOf(entry) === 'stop_times.txt');
  if (!stopTimes) {
    const innerZip = entries.find(entry => nameOf(entry).endsWith('.zip'));
    const advice = innerZip ? `; unpack ${quote(innerZip.fileName)} and give that instead` : '';
    throw new InputError(label, `stop_times.txt is missing${advice}`);
  }
  if (another) {
    const files = `${quote(stopTimes.fileName)} and ${quote(another.fileName)}`;
    throw new InputError(label, `holds more than one feed (${files}); zip each on its own`);
  }
  return entries.filter(entry => folderOf(entry) === folderOf(stopTimes));
}

async function* unpack(zip: ZipFile, namesakes: Entry[]): AsyncGenerator<Buffer> {
  if (namesakes.length !== 1) {
    throw new Error(`the zip has ${namesakes.length} files of that name`);
  }
  const entry = itemAt(namesakes, 0);
  // yauzl leaves the checksum to its caller.
  let checksum = 0;
  try {
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw entry.canDecodeFileData() ? new Error(DAMAGED) : error;
  }
  if (checksum !== entry.crc32) {
    throw new Error(DAMAGED);
  }
}

function nameOf(entry: Entry): string {
  return path.posix.basename(entry.fileName).toLowerCase();
}

function folderOf(entry: Entry): string {
  return path.posix.dirname(entry.fileName);
}

import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { retry } from 'es-toolkit/function';
import * as v from 'valibot';
import { itemAt } from '../../src/transit/collections';
import { InputError, messageOf } from '../cli/InputError';
import { readJson } from '../cli/readJson';
import type { Reporter } from '../cli/Reporter';

export interface Patience {
  /** The pause before each new try. */
  retryAfterSeconds: readonly number[];
  /** How long a host may send nothing. */
  silenceSeconds: number;
  /** How long one try may take in all. */
  totalSeconds: number;
}

const USUAL_PATIENCE: Patience = {
  retryAfterSeconds: [5, 30, 120],
  silenceSeconds: 120,
  totalSeconds: 30 * 60,
};

const NOT_MODIFIED = 304;
const REQUEST_TIMEOUT = 408;
const TOO_MANY_REQUESTS = 429;

/** Kept beside a download: where it came from, and the headers that ask whether it has changed. */
const receiptSchema = v.object({ url: v.string(), conditions: v.record(v.string(), v.string()) });

/** An answer that another try would not change. */
class Refusal extends Error {}

/** Makes `file` a copy of `url`. A copy from an earlier run stays if the host says it is current. */
export async function download(
  url: string,
  file: string,
  reporter: Reporter,
  patience = USUAL_PATIENCE,
): Promise<void> {
  const name = path.basename(file);
  await mkdir(path.dirname(file), { recursive: true });
  reporter.progress(`Fetching ${url}`);
  try {
    const outcome = await retry(() => tryDownload(url, file, patience), {
      retries: patience.retryAfterSeconds.length,
      delay: attempt => itemAt(patience.retryAfterSeconds, attempt) * 1000,
      shouldRetry: error => !(error instanceof Refusal),
    });
    reporter.progress(`${name} is ${outcome}`);
  } catch (error) {
    // fetch's own message is just "fetch failed".
    const cause = messageOf((error as Error).cause ?? error);
    throw new InputError(name, `could not be downloaded from ${url} (${cause})`);
  }
}

async function tryDownload(
  url: string,
  file: string,
  { silenceSeconds, totalSeconds }: Patience,
): Promise<'unchanged' | 'downloaded'> {
  const request = new AbortController();
  const abortAfter = (seconds: number, cause: string): NodeJS.Timeout =>
    setTimeout(() => request.abort(new Error(`${cause} ${seconds} s`)), seconds * 1000);
  const silence = abortAfter(silenceSeconds, 'nothing came for');
  const total = abortAfter(totalSeconds, 'it took over');
  const partial = `${file}.part`;
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': 'Whistlestop package builder', ...(await conditionsFor(url, file)) },
      signal: request.signal,
    });
    if (response.status === NOT_MODIFIED) {
      return 'unchanged';
    }
    await pipeline(
      bodyOf(response),
      async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          silence.refresh();
          yield chunk;
        }
      },
      createWriteStream(partial),
    );
    await rm(receiptFile(file), { force: true });
    await rename(partial, file);
    await writeFile(receiptFile(file), JSON.stringify({ url, conditions: conditionsOf(response) }));
    return 'downloaded';
  } finally {
    clearTimeout(silence);
    clearTimeout(total);
    request.abort();
    await rm(partial, { force: true });
  }
}

function bodyOf({ ok, status, body }: Response): AsyncIterable<Uint8Array> {
  if (ok && body) {
    return body;
  }
  const mayPass = status >= 500 || status === REQUEST_TIMEOUT || status === TOO_MANY_REQUESTS;
  throw mayPass ? new Error(`status ${status}`) : new Refusal(`status ${status}`);
}

function conditionsOf({ headers }: Response): Record<string, string | undefined> {
  return {
    'If-None-Match': headers.get('ETag') ?? undefined,
    'If-Modified-Since': headers.get('Last-Modified') ?? undefined,
    // Otherwise fetch adds "no-cache", which makes some hosts send the whole file.
    'Cache-Control': 'max-age=0',
  };
}

async function conditionsFor(url: string, file: string): Promise<Record<string, string>> {
  const receipt = await readJson(receiptFile(file)).catch(() => null);
  const isOfThisCopy = v.is(receiptSchema, receipt) && receipt.url === url && existsSync(file);
  return isOfThisCopy ? receipt.conditions : {};
}

function receiptFile(file: string): string {
  return `${file}.json`;
}

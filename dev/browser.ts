import { del, get, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Clock } from '../src/services/Clock';
import { HttpError } from '../src/services/Http';
import type { Surroundings } from './standIns/createStandIns';

/** Files and settings outlive the page, so a reload acts as a restart. */
export async function browserSurroundings(clock: Clock): Promise<Surroundings> {
  return {
    clock,
    sqlJs: await initSqlJs({ locateFile: () => wasmUrl }),
    disk: { get, set, keys: () => keys<string>(), delete: del },
    keyValues: {
      get: key => Promise.resolve(localStorage.getItem(key)),
      set: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
      clear: () => Promise.resolve().then(() => localStorage.clear()),
    },
    fileHost: (name, onProgress) => download(`/host/${name}?now=${clock.now()}`, onProgress),
    sha256: async bytes => {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()));
      return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}

async function download(url: string, onProgress?: (bytes: number) => void): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok || !response.body) {
    throw new HttpError('refused');
  }
  let received = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, output) => {
      received += chunk.length;
      onProgress?.(received);
      output.enqueue(chunk);
    },
  });
  return new Uint8Array(await new Response(response.body.pipeThrough(counter)).arrayBuffer());
}

import type { FileStore } from '../../src/services/FileStore';
import type { FakeInternet } from './FakeInternet';

/** Where the files really are: a Map in tests, IndexedDB in the preview. */
export interface Disk {
  get(path: string): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<string[]>;
}

export class FakeFileStore implements FileStore {
  constructor(
    private readonly disk: Disk,
    private readonly internet: FakeInternet,
    private readonly hash: (bytes: Uint8Array) => string | Promise<string>,
  ) {}

  async read(path: string): Promise<Uint8Array> {
    const bytes = await this.disk.get(path);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  }

  async download(
    url: string,
    path: string,
    onProgress: (bytes: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    signal.throwIfAborted();
    const canceled = new Promise<never>((_, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Canceled'))),
    );
    const receive = async (): Promise<Uint8Array> => {
      // As on Android, a download that fails leaves its partial file behind.
      await this.disk.set(path, new Uint8Array(0));
      return this.internet.read(url, onProgress);
    };
    await this.disk.set(path, await Promise.race([receive(), canceled]));
  }

  async size(path: string): Promise<number> {
    return (await this.read(path)).length;
  }

  async sha256(path: string): Promise<string> {
    return this.hash(await this.read(path));
  }

  async move(from: string, to: string): Promise<void> {
    await this.disk.set(to, await this.read(from));
    await this.disk.delete(from);
  }

  async remove(path: string): Promise<void> {
    await this.disk.delete(path);
  }

  async list(folder: string): Promise<string[]> {
    return [...(await this.disk.keys())].filter(path => path.startsWith(`${folder}/`));
  }
}

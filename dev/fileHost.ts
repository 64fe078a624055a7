import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Connect, Plugin } from 'vite';
import { CATALOG_FILE, packageFileName } from '../src/api/catalog';
import { getOrCreate } from '../src/transit/collections';
import { DAY, type Day } from '../src/transit/time/units';
import { messageOf } from '../tools/cli/InputError';
import { terminalReporter } from '../tools/cli/Reporter';
import type { BuiltPackage } from '../tools/package/buildPackage';
import { listPackages } from '../tools/region/packageFolder';
import { buildSample } from './buildSample';
import { SAMPLE_REGIONS } from './samples';

/** Serves /host: the samples, built for the preview's own date, and every package in a folder. */
export function fileHost(folder: string): Plugin {
  const samplesByDay = new Map<Day, Promise<BuiltPackage[]>>();

  async function read(name: string, day: Day): Promise<string | Uint8Array | undefined> {
    const samples = await getOrCreate(samplesByDay, day, () =>
      Promise.all(SAMPLE_REGIONS.map(sample => buildSample(sample, day * DAY))),
    );
    const built = await listPackages(folder);
    if (name === CATALOG_FILE) {
      return JSON.stringify({ regions: [...samples.map(({ entry }) => entry), ...built] });
    }
    return built.map(packageFileName).includes(name)
      ? readFile(path.join(folder, name))
      : samples.find(({ entry }) => packageFileName(entry) === name)?.bytes;
  }

  const attach = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use('/host', (request, response) => {
      const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
      const now = Number(searchParams.get('now') ?? Date.now() / 1000);
      read(pathname.slice(1), Math.floor(now / DAY)).then(
        body => response.writeHead(body ? 200 : 404).end(body),
        (error: unknown) => {
          terminalReporter.warn(`${pathname} cannot be served (${messageOf(error)})`);
          response.writeHead(500).end();
        },
      );
    });
  };
  return { name: 'file-host', configureServer: attach, configurePreviewServer: attach };
}

import { rmSync } from 'node:fs';
import path from 'node:path';
import { buildFeeds, scratchFolder } from '../tools/__tests__/support';
import { terminalReporter } from '../tools/cli/Reporter';
import { savePackage } from '../tools/region/packageFolder';
import { fileHost } from './fileHost';

jest.mock('./samples', () => ({ SAMPLE_REGIONS: [] }));

const folder = scratchFolder();

const request = url =>
  new Promise(end => {
    const use = (_, serve) => serve({ url }, { writeHead: () => ({ end }) }, end);
    fileHost(folder.path()).configureServer({ middlewares: { use } });
  });

test('a package that the catalogue names and the folder lacks is reported in one line', async () => {
  const warn = jest.spyOn(terminalReporter, 'warn').mockReturnValue();
  const file = await savePackage(folder.path(), await buildFeeds({ x: {} }));
  rmSync(file);
  await request(`/${path.basename(file)}`);
  expect(warn.mock.calls).toEqual([[expect.stringMatching(/^.*no such file.*$/)]]);
});

import { readdirSync, rmSync } from 'node:fs';
import { tinyGtfs } from '../__tests__/support/tinyNetwork';
import { buildFeeds, scratchFolder, startCommand, zipOf } from './__tests__/support';
import { listPackages, savePackage } from './region/packageFolder';

const sources = scratchFolder();
const host = scratchFolder();

const BUS = '1: A 08:00, B 08:10';
const BUS_ONLY = { trips: [BUS] };
const BUS_AND_RAIL = { trips: [BUS, 'CR: A 08:00, C 08:30'], routes: { CR: { route_type: 2 } } };

let lastFile;
beforeEach(async () => {
  const last = await buildFeeds({ 'boston-mbta': BUS_AND_RAIL }, { id: 'boston' });
  lastFile = await savePackage(host.path(), last);
});

/** A week after the last package. */
function refresh(network, ...options) {
  sources.write('boston-mbta.zip', zipOf(tinyGtfs(network)));
  const usual = ['--out', host.path(), '--sources', sources.path(), '--from', '2027-01-11'];
  return startCommand('tools/refreshRegions.ts', ...usual, ...options).ending;
}

const listed = async () =>
  (await listPackages(host.path())).map(({ id, firstDay }) => `${id} ${firstDay}`);

test('an ordinary week is published beside the last file', async () => {
  expect(await refresh(BUS_AND_RAIL, 'boston')).toMatchObject({
    status: 0,
    output: expect.stringMatching(/boston +published +2027-02-14\n/),
  });
  expect(await listed()).toEqual(['boston 2027-01-11']);
  expect(readdirSync(host.path())).toHaveLength(3);
});

test('a region that has lost its trains keeps its last package, and the table says why', async () => {
  expect(await refresh(BUS_ONLY, 'boston')).toMatchObject({
    status: 1,
    output: expect.stringMatching(/boston +held back +2027-02-07 .+ 0 of its 28 regional rail/),
  });
  expect(await listed()).toEqual(['boston 2027-01-04']);
  expect(readdirSync(host.path())).toHaveLength(2);
});

test('a loss that is accepted is published and still named', async () => {
  expect(await refresh(BUS_ONLY, '--accept-loss', 'boston')).toMatchObject({
    status: 0,
    output: expect.stringMatching(/published .+ accepted: .+ regional rail/),
  });
});

test('a region that cannot be built does not stop the next', async () => {
  expect(await refresh(BUS_AND_RAIL, 'berlin', 'boston')).toMatchObject({
    status: 1,
    output: expect.stringMatching(/berlin +held back +no package .+\.zip: there is no such file/),
  });
  expect(await listed()).toEqual(['boston 2027-01-11']);
});

test('a region whose last file is not there to compare with is held back', async () => {
  rmSync(lastFile);
  expect(await refresh(BUS_AND_RAIL, 'boston')).toMatchObject({
    status: 1,
    output: expect.stringContaining('the last package could not be read'),
  });
});

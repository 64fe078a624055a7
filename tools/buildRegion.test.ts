import { readdirSync, readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { street } from '../__tests__/support/streets';
import { tinyFeature, tinyGtfs } from '../__tests__/support/tinyNetwork';
import { drawnExtract } from '../dev/osm/drawnExtract';
import { ONE_TRIP, scratchFolder, startCommand, zipOf } from './__tests__/support';

const scratch = scratchFolder();
const out = scratchFolder();

const FEED = zipOf(tinyGtfs({ trips: ONE_TRIP, stops: { A: [0, 0] } }));
const BROKEN_FEED = zipOf({ ...tinyGtfs({ trips: ONE_TRIP }), 'stops.txt': '' });

async function build(zip, ...options) {
  const usual = ['--id', 'tiny', '--from', '2027-01-04', '--out', out.path()];
  const feed = scratch.write('bus.zip', zip);
  const { ending } = startCommand('tools/buildRegion.ts', ...usual, ...options, feed);
  const { status, errors } = await ending;
  return { status, lastLine: errors.at(-1) };
}

const output = () =>
  readdirSync(out.path()).map(file => [file, readFileSync(out.path(file), 'base64')]);

test('a build writes the package and the catalogue, and nothing else', async () => {
  await build(FEED);
  expect(readdirSync(out.path())).toEqual([
    'catalog.json',
    expect.stringMatching(/^tiny-2027-01-04-[0-9a-f]{8}\.sqlite$/),
  ]);
});

test('bad input ends the command with one line and a failing status', async () => {
  expect(await build(BROKEN_FEED)).toEqual({
    status: 1,
    lastLine: 'Error: bus.zip: stops.txt has no rows',
  });
});

test('a failed build leaves the previous output whole', async () => {
  await build(FEED);
  const before = output();
  await build(BROKEN_FEED);
  expect(output()).toEqual(before);
});

test('a truncated extract ends the command with one line', async () => {
  const bytes = await buffer(
    drawnExtract('town', [tinyFeature(street('Quay', [0, 0], [90, 0]))]).open(),
  );
  const whole = scratch.write('whole.osm.pbf', bytes);
  const cut = scratch.write('cut.osm.pbf', bytes.subarray(0, -9));
  expect(await build(FEED, '--osm', cut, '--osm', whole)).toEqual({
    status: 1,
    lastLine: 'Error: cut.osm.pbf: is cut short, as by a download that did not finish',
  });
});

test.each([
  ['--id', '../New York', 'Expected lower-case letters'],
  ['--from', '04/01/2027', 'Expected a date like'],
])('%s "%s" is refused with what was expected', async (option, value, advice) => {
  expect(await build(FEED, option, value)).toEqual({
    status: 1,
    lastLine: expect.stringContaining(advice),
  });
});

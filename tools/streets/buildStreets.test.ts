import { RIVER_BANKS } from '../../__tests__/support/streets';
import { metres, tinyFeature, tinyPackage } from '../../__tests__/support/tinyNetwork';
import { drawnExtract } from '../../dev/osm/drawnExtract';
import { recordingReporter } from '../__tests__/support';
import { readExtracts } from '../osm/readExtracts';
import { buildStreets } from './buildStreets';

const TOWN = { trips: ['Red: A 08:00, B 08:10'], stops: { A: [0, 150] } };

async function reportFor(...stops) {
  const reporter = recordingReporter();
  const extract = drawnExtract('town', RIVER_BANKS.map(tinyFeature));
  buildStreets(await readExtracts([extract], stops, reporter), stops, reporter);
  return [...reporter.steps, ...reporter.warnings];
}

test('the report says what share of the stops is on the map', async () => {
  expect(await reportFor(metres(0, 150), metres(0, 340), metres(0, 400))).toContain(
    '66% of the stops are on the map (2 of 3)',
  );
});

test('an extract that comes near the stops but reaches none gives a warning', async () => {
  expect(await reportFor(metres(0, 400))).toContain(
    'No stop has a street near it, so no walk will follow one',
  );
});

test('a package with streets credits OpenStreetMap', async () => {
  const { entry } = await tinyPackage({ ...TOWN, osm: RIVER_BANKS });
  expect(entry.credits).toEqual([expect.stringContaining('© OpenStreetMap contributors')]);
});

test('a package with no streets owes no credit for them', async () => {
  expect((await tinyPackage(TOWN)).entry.credits).toEqual([]);
});

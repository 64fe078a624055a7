import { recordingReporter } from '../__tests__/support';
import { silentReporter } from '../cli/Reporter';
import { definedRegionIds, loadDefinition } from './loadDefinition';

const IDS = definedRegionIds();

const load = id => loadDefinition(id, silentReporter);

test.each(IDS)('the definition of %s is valid and names its sources', async id => {
  expect((await load(id)).feeds).not.toEqual([]);
});

test.each([
  ...['new-york', 'sf-bay', 'boston', 'san-diego', 'toronto'],
  ...['berlin', 'ruhr', 'amsterdam', 'helsinki', 'oslo'],
  ...['brisbane', 'auckland', 'tokyo'],
])('%s has planning and live times', async id => {
  expect(await load(id)).toMatchObject({ plannerSupported: true, liveSupport: 'live' });
});

test.each(['london', 'hong-kong'])('%s has live times and no planning', async id => {
  expect(await load(id)).toMatchObject({ plannerSupported: false, liveSupport: 'live' });
});

test.each(['singapore', 'istanbul'])('%s is timetable-only, with alerts and planning', async id => {
  expect(await load(id)).toMatchObject({
    plannerSupported: true,
    liveSupport: 'timetableOnly',
    alertsSupported: true,
  });
});

test('a region with no definition has planning', async () => {
  expect((await load('atlantis')).plannerSupported).toBe(true);
});

test('a region with no definition has no live data', async () => {
  expect((await load('atlantis')).liveSupport).toBe('none');
});

test('a missing definition is mentioned, in case the id is misspelt', async () => {
  const reporter = recordingReporter();
  await loadDefinition('new-yrok', reporter);
  expect(reporter.steps).toEqual([expect.stringContaining('new-yrok.json, so the defaults apply')]);
});

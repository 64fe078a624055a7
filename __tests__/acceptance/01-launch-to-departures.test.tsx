import { launch } from '../support/app';
import { alderport } from '../support/cities';
import { departures, heading, showWholeList, stations } from '../support/rider';

test('the app opens on departures, with no taps', async () => {
  await launch(alderport);
  expect(heading('Nearby')).toBeOnTheScreen();
  expect(departures()).not.toHaveLength(0);
});

test('stops are sorted by walk minutes', async () => {
  await launch(alderport);
  await showWholeList();

  const minutes = stations().map(station => Number(/(\d+) minute/.exec(station)[1]));
  expect(stations()[0]).toBe('Guildhall, 2 minutes on foot');
  expect(minutes).toHaveLength(7);
  expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
});

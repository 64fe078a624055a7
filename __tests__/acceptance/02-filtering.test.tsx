import { launch } from '../support/app';
import { alderport } from '../support/cities';
import { choose, departures, showWholeList } from '../support/rider';

const linesShown = () => [...new Set(departures().map(each => each.split(' ')[0]))].sort();

test('tapping Bus leaves only bus departures', async () => {
  await launch(alderport);
  await showWholeList();
  expect(linesShown()).toEqual(expect.arrayContaining(['10', 'M1']));

  await choose('Bus');
  await showWholeList();
  expect(linesShown()).toEqual(['10', '14', '22', '5', '52']);
});

import { launch, restart } from '../support/app';
import { alderport } from '../support/cities';
import { heading, openStation, stations, tap } from '../support/rider';

test('a pinned stop goes to the top and stays there after a restart', async () => {
  await launch(alderport);
  expect(heading('Pinned')).toBeNull();

  await openStation('Corn Exchange');
  await tap('Pin stop');
  await tap('Back');
  expect(heading('Pinned')).toBeOnTheScreen();
  expect(stations()[0]).toMatch('Corn Exchange');

  await restart();
  expect(heading('Pinned')).toBeOnTheScreen();
  expect(stations()[0]).toMatch('Corn Exchange');
});

import { launch } from '../support/app';
import { alderport } from '../support/cities';
import { findStop, returnTo, tap, text } from '../support/rider';

const ALERT = 'Delays after a signal fault at Larkfield';

test('an alert is listed for as long as its line is followed', async () => {
  await launch(alderport);
  await findStop('Larkfield');
  await tap('Follow M1');
  await returnTo('Alerts');
  expect(text(ALERT)).toBeOnTheScreen();

  await tap('Unfollow M1');
  expect(text(ALERT)).toBeNull();
  expect(text('Follow a line from any stop to see its alerts here.')).toBeOnTheScreen();
});

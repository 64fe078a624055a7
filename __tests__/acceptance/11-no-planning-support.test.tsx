import { launch } from '../support/app';
import { london } from '../support/cities';
import { button, openTab, text } from '../support/rider';

test('in London the Plan button is disabled, and a message says why', async () => {
  await launch(london);
  await openTab('Plan');

  expect(button('Plan')).toBeDisabled();
  expect(text('Trip planning not available in this city')).toBeOnTheScreen();
});

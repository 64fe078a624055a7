import { launch, sendToBackground } from '../support/app';
import { town } from '../support/cities';
import { followTripTo } from '../support/rider';
import { at } from '../support/tinyNetwork';

test('a warning reaches the locked phone 2 minutes before the change at 08:15', async () => {
  const { notifications } = await launch(town);
  await followTripTo('Harbour');
  await sendToBackground();

  expect(notifications.advanceTo(at('08:12:59'))).toEqual([]);
  expect(notifications.advanceTo(at('08:13'))).toMatchObject([
    { title: 'Change at Junction', body: 'Next: Blue to Harbour.' },
  ]);
});

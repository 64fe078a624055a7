import { launch } from '../support/app';
import { alderport } from '../support/cities';
import { options, planTo } from '../support/rider';

test('in airplane mode a typed stop gets a trip, and no request is even tried', async () => {
  const phone = await launch(alderport, { connection: 'offline' });
  await planTo('Dunlin Road');

  expect(options()).not.toHaveLength(0);
  expect(phone.http.requests).toEqual([]);
});

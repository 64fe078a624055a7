import { liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const NOTICE = {
  LineName: 'M7',
  Description: 'Onarım var.',
  IsActive: true,
  UpdateDate: '2027-01-08T07:30:00.5',
};

async function istanbul(...Data) {
  const live = await liveNetwork({
    trips: ['Bus: A 08:00, B 08:10'],
    source: { format: 'metroIstanbul', provides: 'alerts', feeds: [] },
  });
  return Object.assign(live, { answer: { Success: true, Data } });
}

test.each([[[]], [['x:Bus']]])('metro alerts reach a rider who follows %j', async routeIds => {
  const live = await istanbul(NOTICE);
  expect((await live.feed.getAlerts(routeIds)).alerts).toMatchObject([
    { routeIds: [], header: 'M7', body: 'Onarım var.', activeFrom: at('07:30') },
  ]);
});

test('a notice that is not active is dropped', async () => {
  const live = await istanbul({ ...NOTICE, IsActive: false });
  expect((await live.feed.getAlerts([])).alerts).toEqual([]);
});

test('after a failure, the last alerts stand with their own fetch time', async () => {
  const live = await istanbul(NOTICE);
  await live.feed.getAlerts([]);
  Object.assign(live, { now: at('08:10'), answer: { Success: false, Data: null } });
  expect((await live.feed.getAlerts([])).alerts).toMatchObject([{ fetchedAt: at('08:00') }]);
});

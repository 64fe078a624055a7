import { FakeScheduler } from './FakeScheduler';

async function schedulerWith(times, state = {}) {
  const scheduler = Object.assign(new FakeScheduler(), state);
  for (const [id, fireAt] of Object.entries(times)) {
    await scheduler.schedule(id, fireAt, 'Title', 'Body');
  }
  return scheduler;
}

const ids = notifications => notifications.map(({ id }) => id);

test('what is due fires once, in order of time', async () => {
  const scheduler = await schedulerWith({ second: 20, first: 10, later: 21 });
  scheduler.advanceTo(20);
  scheduler.advanceTo(20);
  expect(ids(scheduler.fired)).toEqual(['first', 'second']);
});

test('scheduling an id again moves it', async () => {
  const scheduler = await schedulerWith({ change: 10 });
  await scheduler.schedule('change', 30, 'Title', 'Body');
  expect(scheduler.pending).toMatchObject([{ id: 'change', fireAt: 30 }]);
});

test('a canceled notification never fires', async () => {
  const scheduler = await schedulerWith({ change: 10, end: 20 });
  await scheduler.cancel('change');
  expect(ids(scheduler.advanceTo(20))).toEqual(['end']);
});

test('a denied permission is what a request returns', async () => {
  const scheduler = await schedulerWith({}, { permission: 'denied' });
  expect(await scheduler.requestPermission()).toBe('denied');
});

test.each([{ permission: 'denied' }, { allowsExactAlarms: false }])(
  'with %j nothing fires, and no error is raised',
  async state => {
    const scheduler = await schedulerWith({ change: 10 }, state);
    expect(scheduler.advanceTo(10)).toEqual([]);
  },
);

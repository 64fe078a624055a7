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

test('an id that is set again straight after its cancel is lost to that cancel', async () => {
  const scheduler = await schedulerWith({ change: 10 });
  await scheduler.cancel('change');
  await scheduler.schedule('change', 30, 'Title', 'Body');
  expect(scheduler.advanceTo(30)).toEqual([]);
});

test('with permission denied nothing fires, and no error is raised', async () => {
  const scheduler = await schedulerWith({ change: 10 }, { permission: 'denied' });
  expect(scheduler.advanceTo(10)).toEqual([]);
});

test('without exact alarms a notification comes an hour late', async () => {
  const scheduler = await schedulerWith({ change: 10 }, { allowsExactAlarms: false });
  expect(scheduler.pending).toMatchObject([{ fireAt: 3610 }]);
});

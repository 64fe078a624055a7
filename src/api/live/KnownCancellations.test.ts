import { late, liveNetwork, TRIP, update } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { parseDay } from '../../transit/time/units';
import { createLiveFeed } from '../createLiveFeed';

const trips = ['Red: A 08:10, B 08:20', 'Blue: Y 08:30, Z 08:40'];
const BLUE_RUN = {
  routeId: 'x:Blue',
  runId: `x:Blue-08:30\n${parseDay('2027-01-08')}\n${at('08:30')}`,
};

/** The rider has looked at the Red line's board while the feed had the Blue train as removed. */
async function afterRemoval(relationship = 'canceled') {
  const live = await liveNetwork({ trips });
  const store = {
    saved: [],
    get: () => store.saved,
    update: jest.fn(async change => (store.saved = change(store.saved))),
  };
  const start = () => createLiveFeed(live.timetable, live.services, store);
  const feed = start();
  live.publish(update({ tripId: 'Blue-08:30', scheduleRelationship: TRIP[relationship] }));
  await feed.getDepartures(['x:A']);
  return { live, feed, store, start, canceledRuns: await feed.canceledRuns() };
}

test('a cancellation is known though no board has shown its line', async () => {
  const { canceledRuns } = await afterRemoval();
  expect(canceledRuns).toEqual([BLUE_RUN]);
});

test('what is stored names no stop, and not when it was heard', async () => {
  const { store } = await afterRemoval();
  expect(store.saved).toEqual([{ ...BLUE_RUN, isDeleted: false, endsAt: at('08:40') }]);
});

test.each(['canceled', 'deleted'])('a %s run stays so after a restart offline', async status => {
  const { live, start } = await afterRemoval(status);
  live.answer = 'unreachable';
  expect((await start().getDepartures(['x:Y'])).calls).toMatchObject([{ status }]);
});

test('a cancellation is forgotten once its run is over', async () => {
  const { live, feed, store } = await afterRemoval();
  live.now = at('08:41');
  await feed.cachedDepartures(['x:A']);
  expect(store.saved).toEqual([]);
});

test('a cancellation is forgotten when the operator takes it back', async () => {
  const { live, start } = await afterRemoval();
  const feed = start();
  live.publish(update('Blue-08:30', late('Y', 5)));
  await feed.getDepartures(['x:A']);
  expect(await feed.canceledRuns()).toEqual([]);
});

test('a cancellation that is heard again is not written again', async () => {
  const { live, feed, store } = await afterRemoval();
  live.now += 30;
  live.publish(update({ tripId: 'Blue-08:30', scheduleRelationship: TRIP.canceled }));
  await feed.getDepartures(['x:A']);
  await feed.canceledRuns();
  expect(store.update).toHaveBeenCalledTimes(1);
});

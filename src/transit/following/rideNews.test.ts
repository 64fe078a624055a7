import { late, liveNetwork, STOP, update } from '../../../__tests__/support/liveNetwork';
import { oneLine, planOn } from '../../../__tests__/support/planning';
import { at } from '../../../__tests__/support/tinyNetwork';
import { findProblem, restartAfter, rideNews } from './rideNews';

/** Plans A to C, hears something about each ride, and plans again around the problem. */
async function planAgain(trips, heard, { from = 'A', now = at('08:00'), ...network } = {}) {
  const { planner, request, outcome, zone } = await planOn({ trips, ...network }, from, 'C');
  const [itinerary] = outcome.itineraries;
  const news = rideNews(itinerary, [], now).map((ride, index) => ({ ...ride, ...heard[index] }));
  const problem = findProblem(itinerary, news, now);
  const again = await planner.plan({ ...request, ...restartAfter(problem, itinerary, now) });
  return oneLine(again.itineraries[0], zone, now);
}

test('a canceled ride can be replaced by one that leaves before it', async () => {
  const trips = ['Red: A 08:00, B 08:10', 'Blue: B 08:40, C 08:50', 'Slow: B 08:20, C 09:00'];
  expect(await planAgain(trips, [{}, { isCanceled: true }])).toBe('Slow B 08:20 C 09:00');
});

test("a canceled first ride gives way to its line's next run", async () => {
  const trips = ['Red: A 08:05, C 08:15', 'Red: A 08:25, C 08:35'];
  expect(await planAgain(trips, [{ isCanceled: true }])).toBe('Red A 08:25 C 08:35');
});

test('a new plan after a delay still leaves time for the change', async () => {
  const trips = [
    'Red: A 08:00, B 08:10',
    'Blue: B 08:15, C 08:25',
    'Blue: B 08:45, C 08:55',
    'Blue: B 09:00, C 09:10',
  ];
  expect(await planAgain(trips, [{ arrive: at('08:45') }])).toBe('Blue B 09:00 C 09:10');
});

test("a new plan leaves the station's own time for the change", async () => {
  const trips = [
    'Red: A 08:00, B 08:10',
    'Blue: B 08:15, C 08:25',
    'Blue: B 08:16, C 08:26',
    'Blue: B 08:17, C 08:27',
  ];
  const rule = { from_stop_id: 'B', to_stop_id: 'B', transfer_type: 2, min_transfer_time: 300 };
  const tables = { 'transfers.txt': [rule] };
  expect(await planAgain(trips, [{ arrive: at('08:12') }], { tables })).toBe(
    'Blue B 08:17 C 08:27',
  );
});

test('a ride that is missed because it runs early is not offered again', async () => {
  const trips = ['Red: A 08:00, B 08:10', 'Blue: B 08:15, C 08:25', 'Blue: B 08:45, C 08:55'];
  expect(await planAgain(trips, [{}, { depart: at('08:11') }])).toBe('Blue B 08:45 C 08:55');
});

test('a rider who is still walking to the stop is offered nothing that leaves before they get there', async () => {
  const trips = ['Red: A 08:10, C 08:20', 'Slow: A 08:03, C 08:30', 'Red: A 08:25, C 08:35'];
  const onTheWay = { stops: { A: [600, 0] }, from: [0, 0], now: at('08:01') };
  expect(await planAgain(trips, [{ isCanceled: true }], onTheWay)).toBe('Red A 08:25 C 08:35');
});

describe('a ride from A to C', () => {
  const trips = ['Red: A 08:10, B 08:20, C 08:30, D 08:40'];
  const onTime = stopId => late(stopId, 0);
  const skip = stopId => ({ stopId, scheduleRelationship: STOP.skipped });

  /** Takes what the feed lists for the train at each time. */
  async function isCanceledAfter(listed) {
    const [itinerary] = (await planOn({ trips }, 'A', 'C')).outcome.itineraries;
    const live = await liveNetwork({ trips });
    let news;
    for (const [time, stopUpdates] of Object.entries(listed)) {
      live.now = at(time);
      live.publish(update('Red-08:10', ...stopUpdates));
      const { calls } = await live.feed.getDepartures(['x:A', 'x:C']);
      news = rideNews(itinerary, calls, live.now, news);
    }
    return news[0].isCanceled;
  }

  test.each([
    ['A', { '08:05': [skip('A'), onTime('B')], '08:11': [onTime('B')] }],
    ['C', { '08:25': [skip('C'), onTime('D')], '08:29': [onTime('D')] }],
  ])('stays canceled once the train has gone by the skipped %s', async (_, listed) => {
    expect(await isCanceledAfter(listed)).toBe(true);
  });

  test('runs again when C is put back while the rider is on board', async () => {
    const listed = { '08:15': [onTime('B'), skip('C')], '08:16': [onTime('B')] };
    expect(await isCanceledAfter(listed)).toBe(false);
  });
});

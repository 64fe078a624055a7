import { late, liveNetwork, STOP, update } from '../../../__tests__/support/liveNetwork';
import { planOn } from '../../../__tests__/support/planning';
import { at } from '../../../__tests__/support/tinyNetwork';
import { rideNews } from './rideNews';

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

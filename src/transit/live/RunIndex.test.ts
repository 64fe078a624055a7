import { range } from 'es-toolkit/math';
import { late, liveNetwork, update } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

test('two refreshes of twenty lines read their trip names once', async () => {
  const live = await liveNetwork({ trips: range(20).map(line => `${line}: A 08:10, B 08:20`) });
  const tripNames = jest.spyOn(live.timetable, 'tripNames');
  for (const minutes of [1, 2]) {
    live.now += 30;
    live.publish(update('7-08:10', late('A', minutes)));
    expect(await live.board('A')).toContain(`08:1${minutes} live`);
  }
  expect(tripNames).toHaveBeenCalledTimes(1);
});

test("an app that has been open since morning matches the evening's runs", async () => {
  const live = await liveNetwork({ trips: ['Red: A 08:10, B 08:20', 'Red: A 18:10, B 18:20'] });
  live.publish(update('Red-08:10', late('A', 1)));
  await live.board('A');
  live.now = at('18:00');
  live.publish(update('Red-18:10', late('A', 2)));
  expect(await live.board('A')).toEqual(['18:12 live']);
});

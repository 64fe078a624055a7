import { late, leaves, liveNetwork, update } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { countdownMinutes } from './countdown';

test('a late train stays on the board past its timetable time', async () => {
  const live = await liveNetwork({ trips: ['Red: A 08:00, B 08:10'] });
  live.now = at('08:03');
  live.publish(update('Red-08:00', leaves('A', '08:07')));
  const [departure] = await live.departures('A');
  expect(countdownMinutes(departure, live.now)).toBe(4);
});

test('a train that is two hours late is still found', async () => {
  const live = await liveNetwork({ trips: ['Red: A 06:01, B 06:02'] });
  live.publish(update('Red-06:01', late('A', 120)));
  expect(await live.board('A')).toEqual(['08:01 live']);
});

test.each([
  ['still live at three minutes', '08:03:00', '08:12 live'],
  ['not live after three minutes', '08:03:01', '08:10 scheduled'],
])('a prediction is %s', async (_, now, row) => {
  const live = await liveNetwork({ trips: ['Red: A 08:10, B 08:20'] });
  live.publish(update('Red-08:10', late('A', 2)));
  live.now = at(now);
  expect(await live.board('A')).toEqual([row]);
});

import { late, leaves, liveNetwork, TRIP, update } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { countdownMinutes } from './countdown';

const TWINS = ['one', 'two'].map(id => ['Red: A 08:10, B 08:20', { trip_id: id }]);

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

test('a live train stands for its identical runs', async () => {
  const live = await liveNetwork({ trips: TWINS });
  live.publish(update('two', late('A', 2)));
  expect(await live.board('A')).toEqual(['08:12 live']);
});

test.each(['canceled', 'deleted'])('a %s run leaves its identical twin', async relationship => {
  const live = await liveNetwork({ trips: TWINS });
  live.publish(update({ tripId: 'one', scheduleRelationship: TRIP[relationship] }));
  expect(await live.board('A')).toEqual(['08:10 scheduled']);
});

describe('a feed that lists every train', () => {
  const trips = [
    ['Red: A 08:00, B 08:05, C 08:10', { direction_id: 0 }],
    ['Red: A 08:20, B 08:25, C 08:30', { direction_id: 0 }],
  ];

  async function boardWith(...others) {
    const live = await liveNetwork({
      trips: [...trips, ...others],
      source: { listsEveryTrain: true },
    });
    live.publish(
      update({ tripId: '?', routeId: 'Red' }, leaves('B', '08:15'), leaves('C', '08:20')),
    );
    return live.board('B');
  }

  test('replaces the timetable up to its last live time', async () => {
    expect(await boardWith()).toEqual(['08:15 live', '08:25 scheduled']);
  });

  test('leaves other lines alone', async () => {
    expect(await boardWith('Blue: B 08:07, C 08:12')).toContain('08:07 scheduled');
  });

  test('leaves the other direction alone', async () => {
    expect(await boardWith(['Red: B 08:07, A 08:12', { direction_id: 1 }])).toContain(
      '08:07 scheduled',
    );
  });
});

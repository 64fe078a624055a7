import {
  arrives,
  late,
  leaves,
  liveNetwork,
  STOP,
  TRIP,
  update,
} from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const trips = ['Red: A 08:10, B 08:20, C 08:30, D 08:40'];
const RED = 'Red-08:10';
const SKIP_B = { stopId: 'B', scheduleRelationship: STOP.skipped };
const NO_DATA_B = { stopId: 'B', scheduleRelationship: STOP.noData };

/** The boards of A, B and C, given one update. */
async function boardsAfter(tripUpdate, now = '08:00') {
  const live = await liveNetwork({ trips });
  live.now = at(now);
  live.publish(tripUpdate);
  return (await Promise.all(['A', 'B', 'C'].map(live.board))).map(rows => rows.join());
}

test('a delay carries forward', async () => {
  const [, ...onward] = await boardsAfter(update(RED, late('B', 3)));
  expect(onward).toEqual(['08:23 live', '08:33 live']);
});

test('a delay never carries backward', async () => {
  const [atA] = await boardsAfter(update(RED, late('B', 3)));
  expect(atA).toBe('08:10 scheduled');
});

test('an early train has a negative delay', async () => {
  expect(await boardsAfter(update(RED, late('A', -2)))).toContain('08:08 live');
});

test('a time wins over a delay', async () => {
  const both = { stopId: 'A', departure: { time: at('08:15'), delay: 60 } };
  expect(await boardsAfter(update(RED, both))).toEqual(['08:15 live', '08:25 live', '08:35 live']);
});

test('an event with no delay in it is not on time', async () => {
  expect(await boardsAfter(update(RED, { stopId: 'A', departure: {} }))).toContain(
    '08:10 scheduled',
  );
});

test("a trip's own delay holds until a stop has another", async () => {
  expect(await boardsAfter({ ...update(RED, late('C', 1)), delay: 240 })).toEqual([
    '08:14 live',
    '08:24 live',
    '08:31 live',
  ]);
});

test.each([
  ['08:19', '08:30 live'],
  ['08:30', '08:30 live'],
  ['08:31', ''],
])('at %s, a stop that only the delay of the trip covers shows "%s"', async (now, row) => {
  const [, atB] = await boardsAfter({ ...update(RED, leaves('D', '08:50')), delay: 600 }, now);
  expect(atB).toBe(row);
});

test("a trip's own delay does not hold a train that has reached a later stop", async () => {
  const [, atB] = await boardsAfter({ ...update(RED, leaves('C', '08:31')), delay: 900 }, '08:32');
  expect(atB).toBe('');
});

test('a skipped stop is gone', async () => {
  const [, atB] = await boardsAfter(update(RED, late('A', 2), SKIP_B));
  expect(atB).toBe('');
});

test('a delay carries past a skipped stop', async () => {
  const [, , atC] = await boardsAfter(update(RED, late('A', 2), SKIP_B));
  expect(atC).toBe('08:32 live');
});

test('a stop with no data ends the delay', async () => {
  expect(await boardsAfter(update(RED, late('A', 2), NO_DATA_B))).toEqual([
    '08:12 live',
    '08:20 scheduled',
    '08:30 scheduled',
  ]);
});

test('an early train is gone from a stop that it has left', async () => {
  expect(await boardsAfter(update(RED, leaves('C', '08:25')), '08:17')).toEqual([
    '',
    '',
    '08:25 live',
  ]);
});

test.each(['canceled', 'deleted'])('a %s trip is gone from every stop', async relationship => {
  expect(
    await boardsAfter(update({ tripId: RED, scheduleRelationship: TRIP[relationship] })),
  ).toEqual(['', '', '']);
});

test('a replacement makes only the calls that it lists', async () => {
  const trip = { tripId: RED, scheduleRelationship: TRIP.replacement };
  expect(
    await boardsAfter(
      update(trip, leaves('A', '08:12'), leaves('C', '08:28'), arrives('D', '08:38')),
    ),
  ).toEqual(['08:12 live', '', '08:28 live']);
});

describe.each([
  ['a replacement', { scheduleRelationship: TRIP.replacement }, {}],
  ['a feed that lists every train', {}, { listsEveryTrain: true }],
])('the first stop, when %s leaves it out', (_title, trip, source) => {
  const ONWARD = [leaves('C', '08:30'), leaves('D', '08:40')];

  async function statusAt(now, stopUpdates, delay) {
    const live = await liveNetwork({ trips, source });
    live.now = at(now);
    live.publish({ ...update({ tripId: RED, ...trip }, ...stopUpdates), delay });
    return (await live.feed.getDepartures(['x:A'])).calls[0].status;
  }

  test.each([
    ['the next stop is skipped', [SKIP_B, ...ONWARD]],
    ['the next stop has no data', [NO_DATA_B, ...ONWARD]],
    ['no stop has a time', [SKIP_B]],
  ])('is passed after its time, though %s', async (_, stopUpdates) => {
    expect(await statusAt('08:15', stopUpdates)).toBe('passed');
  });

  test('is passed after its time, though the trip has since been delayed', async () => {
    expect(await statusAt('08:15', [late('B', 10)], 600)).toBe('passed');
  });

  test('is passed two minutes before its time, as a train can leave that early', async () => {
    expect(await statusAt('08:08', [leaves('B', '08:20'), ...ONWARD])).toBe('passed');
  });

  test('is skipped while its time is still ahead', async () => {
    expect(await statusAt('08:00', [SKIP_B, ...ONWARD])).toBe('skipped');
  });
});

describe('at a layover from 08:20 to 08:30', () => {
  async function boardsGiven(stopUpdate) {
    const live = await liveNetwork({ trips: ['Red: A 08:10, B 08:20/08:30, C 08:40, D 08:50'] });
    live.publish(update(RED, stopUpdate));
    return [...(await live.board('B')), ...(await live.board('C'))];
  }

  test.each(['08:15', '08:28'])('a vehicle that arrives at %s leaves on time', async time => {
    expect(await boardsGiven(arrives('B', time))).toEqual(['08:30 live', '08:40 live']);
  });

  test('a vehicle that arrives after it is due out leaves at once', async () => {
    expect(await boardsGiven(arrives('B', '08:33'))).toEqual(['08:33 live', '08:43 live']);
  });

  test('a vehicle never leaves before it arrives', async () => {
    const backwards = { ...arrives('B', '08:33'), ...leaves('B', '08:30') };
    expect(await boardsGiven(backwards)).toEqual(['08:33 live', '08:43 live']);
  });
});

test('a stale trip in a fresh feed is not live', async () => {
  expect(await boardsAfter({ ...update(RED, late('A', 2)), timestamp: at('07:00') })).toContain(
    '08:10 scheduled',
  );
});

test('a deleted trip is not called canceled', async () => {
  const live = await liveNetwork({ trips: ['Red: A 08:10, B 08:20'] });
  live.publish(update({ tripId: RED, scheduleRelationship: TRIP.deleted }));
  expect((await live.feed.getDepartures(['x:A'])).calls).toMatchObject([{ status: 'deleted' }]);
});

test.each([
  ['a live arrival', { arrivalAt: at('08:22') }],
  ['no departure', { departureAt: null }],
])('the last stop has %s', async (_, times) => {
  const live = await liveNetwork({ trips: ['Red: A 08:10, B 08:20'] });
  live.publish(update(RED, late('A', 2)));
  expect((await live.feed.getDepartures(['x:B'])).calls).toMatchObject([
    { tripId: 'x:Red-08:10', ...times },
  ]);
});

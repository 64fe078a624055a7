import { options } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';

const ALL_LABELS = 'fastest + fewestChanges + leastWalking';
const ONE_CHANGE = ['Red: A 20:00, B 20:20', 'Blue: B 20:25, Z 20:40'];
const EVENING = { time: at('20:00') };

// This is the worked example of docs/planner.md.
test('each label goes to its own best trip', async () => {
  const network = {
    stops: { A: [50, 0], B: [0, 300], Y: [9000, 600], Z: [9050, 0] },
    trips: [
      'Express: B 08:05, C 08:15',
      'Local: A 08:02, C 08:25, Y 08:35',
      'Shuttle: C 08:18, Z 08:28',
      'Shuttle: C 08:38, Z 08:48',
    ],
  };
  expect(await options(network, [0, 0], [9000, 0])).toEqual({
    fastest: 'walk 5 > Express B 08:05 C 08:15 > Shuttle C 08:18 Z 08:28 > walk 1',
    fewestChanges: 'walk 1 > Local A 08:02 Y 08:35 > walk 10',
    leastWalking: 'walk 1 > Local A 08:02 C 08:25 > Shuttle C 08:38 Z 08:48 > walk 1',
  });
});

test('of two trips that arrive together, the one with fewer changes is the fastest', async () => {
  const trips = [...ONE_CHANGE, 'Direct: A 20:01, Z 20:40'];
  expect(await options({ trips }, 'A', 'Z', EVENING)).toEqual({
    [ALL_LABELS]: 'Direct A 20:01 Z 20:40',
  });
});

test('of two stops for the same run, the nearer is used', async () => {
  const network = {
    trips: ['Red: A 08:15, B 08:17, Z 08:40'],
    stops: { A: [600, 0], B: [100, 0] },
  };
  expect(await options(network, [0, 0], 'Z')).toEqual({
    [ALL_LABELS]: 'walk 2 > Red B 08:17 Z 08:40',
  });
});

test('a change is worth 20 minutes', async () => {
  const trips = [...ONE_CHANGE, 'Direct: A 20:01, Z 21:00'];
  expect((await options({ trips }, 'A', 'Z', EVENING)).fewestChanges).toBe(
    'Direct A 20:01 Z 21:00',
  );
});

test('a trip that loses more than 20 minutes to save a change is not offered', async () => {
  const trips = [...ONE_CHANGE, 'Direct: A 20:01, Z 21:00:01'];
  expect(Object.keys(await options({ trips }, 'A', 'Z', EVENING))).toEqual([ALL_LABELS]);
});

describe('with a quick line 14 minutes from the door and a slow one beside it', () => {
  const leastWalkingWith = async (slowTrip, { slowMetres = 50, ...request } = {}) => {
    const network = {
      trips: ['Quick: Far 10:14, Z 10:30', slowTrip],
      stops: { Far: [850, 0], Near: [0, slowMetres] },
    };
    return (await options(network, [0, 0], 'Z', request)).leastWalking;
  };

  test('a minute on foot is worth five on board', async () => {
    expect(await leastWalkingWith('Slow: Near 10:14, Z 10:35', { slowMetres: 800 })).toMatch(
      'Slow',
    );
  });

  test('a trip that loses more than five minutes for each that it saves on foot is not offered', async () => {
    expect(
      await leastWalkingWith('Slow: Near 10:14, Z 10:35:01', { slowMetres: 800 }),
    ).toBeUndefined();
  });

  test('a trip may arrive an hour after the fastest', async () => {
    expect(await leastWalkingWith('Slow: Near 10:14, Z 11:30')).toMatch('Slow');
  });

  test('a trip that arrives more than an hour after the fastest is not offered', async () => {
    expect(await leastWalkingWith('Slow: Near 10:14, Z 11:30:01')).toBeUndefined();
  });

  test('a trip may leave an hour before the fastest', async () => {
    expect(await leastWalkingWith('Slow: Near 09:01, Z 10:40')).toMatch('Slow');
  });

  test('a trip that leaves more than an hour before the fastest is not offered', async () => {
    expect(await leastWalkingWith('Slow: Near 09:00:59, Z 10:40')).toBeUndefined();
  });

  test('a request can widen the window', async () => {
    expect(await leastWalkingWith('Slow: Near 08:10, Z 10:40', { windowMinutes: 1440 })).toMatch(
      'Slow',
    );
  });
});

test('nobody is sent on trains to save a minute of a short walk', async () => {
  const network = {
    trips: ['Red: A 08:05, B 08:20', 'Blue: B 08:25, Z 08:40'],
    stops: { A: [50, 0], Z: [220, 0] },
  };
  expect(await options(network, [0, 0], [270, 0])).toEqual({ [ALL_LABELS]: 'walk 5' });
});

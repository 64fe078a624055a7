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

test('a trip exactly an hour after the fastest can take a label', async () => {
  const trips = [...ONE_CHANGE, 'Direct: A 20:01, Z 21:40'];
  expect((await options({ trips }, 'A', 'Z', EVENING)).fewestChanges).toBe(
    'Direct A 20:01 Z 21:40',
  );
});

test('a trip a second later cannot', async () => {
  const trips = [...ONE_CHANGE, 'Direct: A 20:01, Z 21:40:01'];
  expect(Object.keys(await options({ trips }, 'A', 'Z', EVENING))).toEqual([ALL_LABELS]);
});

describe('with a direct trip only the next morning', () => {
  const trips = [...ONE_CHANGE, 'Direct: A 06:00, Z 06:30'];

  test('no night is lost to save one change', async () => {
    expect(Object.keys(await options({ trips }, 'A', 'Z', EVENING))).toEqual([ALL_LABELS]);
  });

  test('a window of 24 hours offers it', async () => {
    const { fewestChanges } = await options({ trips }, 'A', 'Z', {
      ...EVENING,
      windowMinutes: 1440,
    });
    expect(fewestChanges).toBe('Direct A Tomorrow 06:00 Z Tomorrow 06:30');
  });
});

import { fastest, options, planOn } from '../../../../__tests__/support/planning';
import { crossing, RIVER_BANKS } from '../../../../__tests__/support/streets';
import { at } from '../../../../__tests__/support/tinyNetwork';

describe('the first walk', () => {
  const network = { trips: ['Red: A 08:30, B 08:40'], stops: { A: [0, 0] } };

  test('can be 1,500 m, which is 1,200 m in a straight line', async () => {
    expect(await fastest(network, [1199, 0], 'B')).toBe('walk 20 > Red A 08:30 B 08:40');
  });

  test('cannot be longer than 1,500 m', async () => {
    expect(await fastest(network, [1201, 0], 'B')).toBe('no route');
  });

  test("is at the rider's own speed", async () => {
    expect(await fastest(network, [600, 0], 'B', { walkSpeedMps: 0.8 })).toBe(
      'walk 16 > Red A 08:30 B 08:40',
    );
  });

  test('starts when the rider must leave the door', async () => {
    const { outcome } = await planOn(network, [600, 0], 'B');
    expect(outcome.itineraries[0].departAt).toBe(at('08:20'));
  });
});

test('a far stop is used when it beats the near ones', async () => {
  const network = {
    trips: ['Slow: A 08:05, Z 09:30', 'Fast: B 08:20, Z 08:40'],
    stops: { A: [50, 0], B: [1100, 0] },
  };
  expect(await fastest(network, [0, 0], 'Z')).toBe('walk 18 > Fast B 08:20 Z 08:40');
});

test('two walks are never joined to reach further', async () => {
  const network = {
    trips: ['Red: A 08:30, Y 08:40', 'Blue: B 09:00, Z 09:10'],
    stops: { A: [1000, 0], B: [2000, 0] },
  };
  expect(await fastest(network, [0, 0], 'Z')).toBe('no route');
});

test('a slow walker misses a change that others make', async () => {
  const network = {
    trips: ['Red: A 08:00, B 08:10', 'Blue: C 08:15, D 08:20', 'Blue: C 08:25, D 08:30'],
    stops: { B: [0, 0], C: [300, 0] },
  };
  expect(await fastest(network, 'A', 'D', { walkSpeedMps: 0.8 })).toBe(
    'Red A 08:00 B 08:10 > walk 8 > Blue C 08:25 D 08:30',
  );
});

test('the rider stays on instead of getting off early and walking', async () => {
  const network = { trips: ['Bus: A 08:00, Y 08:20, Z 08:22'], stops: { Y: [0, 0], Z: [240, 0] } };
  expect(await fastest(network, 'A', 'Z')).toBe('Bus A 08:00 Z 08:22');
});

test('a walk that beats the bus in every way is the only option', async () => {
  const network = { trips: ['Bus: A 08:06, B 08:08'], stops: { A: [0, 300], B: [400, 300] } };
  expect(await options(network, [0, 0], [400, 0])).toEqual({
    'fastest + fewestChanges + leastWalking': 'walk 7',
  });
});

test('a trip between stations has no walk, whichever platform it uses', async () => {
  const network = {
    trips: ['Red: P1 08:00, X 08:10', 'Blue: P2 08:00, Q 08:10'],
    stops: {
      P: [0, 0, { location_type: 1 }],
      P1: [-100, 0, { parent_station: 'P' }],
      P2: [200, 0, { parent_station: 'P' }],
    },
  };
  expect(await fastest(network, 'P1', 'Q')).toBe('Blue P 08:00 Q 08:10');
});

describe('between piers 300 m apart', () => {
  const piers = { trips: ['Ferry: N 08:20, S 08:30'], stops: { N: [0, 150], S: [0, -150] } };

  test('the rider takes the ferry where there is no bridge', async () => {
    expect(await fastest({ ...piers, osm: RIVER_BANKS }, 'N', 'S')).toBe('Ferry N 08:20 S 08:30');
  });

  test('the rider walks where there is one', async () => {
    const osm = [...RIVER_BANKS, crossing(0)];
    expect(await fastest({ ...piers, osm }, 'N', 'S')).toBe('walk 5');
  });

  test('no change crosses the water', async () => {
    const network = {
      trips: ['Red: A 08:00, N 08:10', 'Blue: S 08:30, B 08:40'],
      stops: piers.stops,
      osm: RIVER_BANKS,
    };
    expect(await fastest(network, 'A', 'B')).toBe('no route');
  });
});

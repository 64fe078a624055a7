import { arriveBy, fastest } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';

const FEEDER = 'Red: A 08:00, B 08:10';

const rule = (from, to, type, seconds) => ({
  'transfers.txt': [
    { from_stop_id: from, to_stop_id: to, transfer_type: type, min_transfer_time: seconds },
  ],
});

test('exactly two minutes is enough for a change', async () => {
  const trips = [FEEDER, 'Blue: B 08:12, C 08:20'];
  expect(await fastest({ trips }, 'A', 'C')).toBe('Red A 08:00 B 08:10 > Blue B 08:12 C 08:20');
});

test('a change of less than two minutes is not made', async () => {
  const trips = [FEEDER, 'Blue: B 08:11:59, C 08:20', 'Blue: B 08:30, C 08:40'];
  expect(await fastest({ trips }, 'A', 'C')).toBe('Red A 08:00 B 08:10 > Blue B 08:30 C 08:40');
});

test('a change takes the longer of its walk and two minutes, not their sum', async () => {
  const network = { trips: [FEEDER, 'Blue: C 08:15, D 08:20'], stops: { B: [0, 0], C: [300, 0] } };
  expect(await fastest(network, 'A', 'D')).toBe(
    'Red A 08:00 B 08:10 > walk 5 > Blue C 08:15 D 08:20',
  );
});

test("a station's own change time is kept", async () => {
  const network = {
    trips: [FEEDER, 'Blue: B 08:13, C 08:23', 'Blue: B 08:15, C 08:25'],
    tables: rule('B', 'B', 2, 300),
  };
  expect(await fastest(network, 'A', 'C')).toBe('Red A 08:00 B 08:10 > Blue B 08:15 C 08:25');
});

describe.each([
  ['leaving at a time', {}],
  ['arriving by a time', arriveBy('09:00')],
])('%s', (_, request) => {
  const network = { trips: [FEEDER, 'Blue: C 08:20, D 08:30'], stops: { B: [0, 0], C: [50, 0] } };

  test('a forbidden change is not made', async () => {
    expect(await fastest({ ...network, tables: rule('B', 'C', 3) }, 'A', 'D', request)).toBe(
      'no route',
    );
  });

  test('a rule holds only in its own direction', async () => {
    expect(await fastest({ ...network, tables: rule('C', 'B', 3) }, 'A', 'D', request)).toBe(
      'Red A 08:00 B 08:10 > walk 1 > Blue C 08:20 D 08:30',
    );
  });
});

describe('along a chain of six lines', () => {
  const stops = 'ABCDEFG';
  const trips = [0, 1, 2, 3, 4, 5].map(
    n => `L${n}: ${stops[n]} 08:${n}0, ${stops[n + 1]} 08:${n}5`,
  );

  test('four changes are allowed', async () => {
    expect(await fastest({ trips }, 'A', 'F')).toMatch(/^L0 A 08:00 .* F 08:45$/);
  });

  test('a trip with five changes is not offered', async () => {
    expect(await fastest({ trips }, 'A', 'G')).toBe('no route');
  });
});

test('the rider leaves late instead of waiting at the change', async () => {
  const trips = [FEEDER, 'Red: A 08:30, B 08:40', 'Train: B 08:45, C 09:30'];
  expect(await fastest({ trips }, 'A', 'C')).toBe('Red A 08:30 B 08:40 > Train B 08:45 C 09:30');
});

test('the later run may be one that makes other stops', async () => {
  const trips = [FEEDER, 'Red: A 08:30, X 08:35, B 08:40', 'Train: B 08:45, C 09:30'];
  expect(await fastest({ trips }, 'A', 'C')).toBe('Red A 08:30 B 08:40 > Train B 08:45 C 09:30');
});

test('the rider is not left overnight at a change', async () => {
  const trips = ['Red: A 23:40, B 23:50', 'Red: A 05:40, B 05:50', 'Train: B 06:00, C 06:30'];
  expect(await fastest({ trips }, 'A', 'C', { time: at('23:30') })).toMatch(
    /^Red A Tomorrow 05:40/,
  );
});

describe('a timed transfer', () => {
  const timed = (from_stop_id, to_stop_id) => ({
    'transfers.txt': [{ from_stop_id, to_stop_id, transfer_type: 1 }],
  });

  test('needs no two minutes', async () => {
    const network = { trips: [FEEDER, 'Blue: B 08:10, D 08:20'], tables: timed('B', 'B') };
    expect(await fastest(network, 'A', 'D')).toBe('Red A 08:00 B 08:10 > Blue B 08:10 D 08:20');
  });

  test('still needs its walk', async () => {
    const network = {
      trips: [FEEDER, 'Blue: C 08:10, D 08:20', 'Blue: C 08:11, D 08:21'],
      stops: { B: [0, 0], C: [30, 0] },
      tables: timed('B', 'C'),
    };
    expect(await fastest(network, 'A', 'D')).toBe(
      'Red A 08:00 B 08:10 > walk 1 > Blue C 08:11 D 08:21',
    );
  });
});

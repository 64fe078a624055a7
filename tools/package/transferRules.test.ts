import { range } from 'es-toolkit/math';
import { Pacer } from '../../src/transit/Pacer';
import { gtfsIdOf } from '../../src/transit/timetable/ids';
import { buildFeeds } from '../__tests__/support';

const rule = (from, to, seconds, columns) => ({
  from_stop_id: from,
  to_stop_id: to,
  transfer_type: 2,
  min_transfer_time: seconds,
  ...columns,
});

/** Stop A is in station P, and B is in Q. */
const buildWith = transfers =>
  buildFeeds({
    x: {
      stops: {
        A: [0, 0, { parent_station: 'P' }],
        B: [0, 100, { parent_station: 'Q' }],
        P: [0, 0, { location_type: 1 }],
        Q: [0, 100, { location_type: 1 }],
      },
      tables: { 'transfers.txt': transfers },
    },
  });

async function rulesFrom(...transfers) {
  const { timetable } = await buildWith(transfers);
  const { transferRules } = await timetable.readNetwork(new Pacer());
  const ids = (await timetable.namedStops(range(2))).map(({ id }) => gtfsIdOf(id));
  return transferRules.map(
    ({ from, to, minSeconds }) => `${ids[from]} to ${ids[to]}: ${minSeconds ?? 'forbidden'}`,
  );
}

test('type 2 sets a minimum, in the direction given', async () => {
  expect(await rulesFrom(rule('B', 'A', 300))).toEqual(['B to A: 300']);
});

test('type 3 forbids the change, in the direction given', async () => {
  expect(await rulesFrom(rule('A', 'B', '', { transfer_type: 3 }))).toEqual(['A to B: forbidden']);
});

test('type 2 never allows less than two minutes', async () => {
  expect(await rulesFrom(rule('A', 'B', 0))).toEqual(['A to B: 120']);
});

test('type 1 needs no time of its own', async () => {
  expect(await rulesFrom(rule('A', 'B', 300, { transfer_type: 1 }))).toEqual(['A to B: 0']);
});

test('type 0 sets no rule', async () => {
  expect(await rulesFrom(rule('A', 'B', 300, { transfer_type: 0 }))).toEqual([]);
});

test("a station's rule for itself holds for a change at one of its stops", async () => {
  expect(await rulesFrom(rule('P', 'P', 300))).toEqual(['A to A: 300']);
});

test.each([
  ['stop to stop', 'stop to station', ['A', 'B'], ['A', 'Q']],
  ['stop to station', 'station to stop', ['A', 'Q'], ['P', 'B']],
  ['station to stop', 'station to station', ['P', 'B'], ['P', 'Q']],
])('%s wins over %s', async (_closer, _wider, closer, wider) => {
  expect(await rulesFrom(rule(...closer, 180), rule(...wider, 600))).toEqual(['A to B: 180']);
});

test.each(['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'])(
  'a row with a %s is not used',
  async column => {
    expect(await rulesFrom(rule('A', 'B', 300, { [column]: 'Red' }))).toEqual([]);
  },
);

test('a row with an unknown stop is reported', async () => {
  expect((await buildWith([rule('A', 'Lost', 300)])).warnings).toEqual([
    'x.zip: transfers.txt line 2: left out 1 row with an unknown stop',
  ]);
});

import { arriveBy, planOn } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';
import { ridesOf } from '../rides';

async function frequencyOf(network, rideIndex = 0, request = {}) {
  const { outcome } = await planOn(network, 'A', 'Z', request);
  return ridesOf(outcome.itineraries[0])[rideIndex].legs[0].frequency;
}

const otherLinesOf = async (...ride) =>
  (await frequencyOf(...ride)).otherRoutes.map(route => route.shortName);
const nextDepartureOf = async network => (await frequencyOf(network)).nextDepartures[0];

test("a ride's next departure skips runs that do not reach its end", async () => {
  const trips = ['2: A 08:00, Z 08:20', '2: A 08:10, M 08:15', '2: A 08:40, M 08:45, Z 09:00'];
  expect(await nextDepartureOf({ trips })).toBe(at('08:40'));
});

test("a ride's next departure may leave from another platform", async () => {
  const stops = {
    A: [0, 0, { parent_station: 'P' }],
    A2: [0, 20, { parent_station: 'P' }],
    P: [0, 0, { location_type: 1 }],
  };
  const trips = ['2: A 08:00, Z 08:20', '2: A2 08:30, Z 08:50'];
  expect(await nextDepartureOf({ trips, stops })).toBe(at('08:30'));
});

test("a through ride's next departure is the next vehicle that goes through", async () => {
  const trips = [
    ['2: A 08:00, M 08:10', { block_id: 'first' }],
    ['5: M 08:10, Z 08:20', { block_id: 'first' }],
    '2: A 08:15, M 08:25',
    ['2: A 08:30, M 08:40', { block_id: 'second' }],
    ['5: M 08:40, Z 08:50', { block_id: 'second' }],
  ];
  expect(await nextDepartureOf({ trips })).toBe(at('08:30'));
});

test("a ride's next departure may be hours away, on a run that makes other stops", async () => {
  const trips = ['2: A 08:00, Z 08:20', '2: A 14:00, M 14:10, Z 14:25'];
  expect(await nextDepartureOf({ trips })).toBe(at('14:00'));
});

test('on a loop, the next departure is from the same visit to the stop', async () => {
  const trips = ['2: A 08:00, M 08:05, A 08:10, Z 08:20', '2: A 08:30, M 08:35, A 08:40, Z 08:50'];
  expect(await nextDepartureOf({ trips })).toBe(at('08:40'));
});

test('a run that first calls across the street, going the other way, counts once', async () => {
  const stops = { A: [0, 0], Opposite: [0, 20, { stop_name: 'A' }] };
  const trips = [
    '2: Opposite 08:00, M 08:05, A 08:10, Z 08:20',
    '2: Opposite 08:30, M 08:35, A 08:40, Z 08:50',
  ];
  expect(await nextDepartureOf({ trips, stops })).toBe(at('08:40'));
});

test.each([
  ['leaving now', {}],
  ['arriving by a time', { ...arriveBy('08:30'), notBefore: at('08:00') }],
])('a line that has just left is not named for the first ride, %s', async (_, request) => {
  const trips = ['3: A 07:59, Z 08:19', '2: A 08:02, Z 08:22'];
  expect(await otherLinesOf({ trips }, 0, request)).toEqual([]);
});

describe('another line between the same two stops', () => {
  const PLANNED = ['Bus: A 08:00, B 08:10', '2: B 08:15, C 08:25', 'Ferry: C 08:28, Z 08:50'];

  test('is named if it fits between the two changes', async () => {
    expect(await otherLinesOf({ trips: [...PLANNED, '3: B 08:12, C 08:26'] }, 1)).toHaveLength(1);
  });

  test('is not named if it leaves before the rider can be there', async () => {
    expect(await otherLinesOf({ trips: [...PLANNED, '3: B 08:11, C 08:21'] }, 1)).toEqual([]);
  });

  test('is not named if it misses the next ride', async () => {
    expect(await otherLinesOf({ trips: [...PLANNED, '3: B 08:17, C 08:27'] }, 1)).toEqual([]);
  });
});

import { arriveBy, fastest, planOn } from '../../../../__tests__/support/planning';
import { ridesOf } from '../rides';

const onVehicle = (block_id, ...trips) => trips.map(trip => [trip, { block_id }]);
const THROUGH_TRAIN = onVehicle('k', 'Red: A 08:10, B 08:20', 'Blue: B 08:20, C 08:30');

async function tripOn(trips, request) {
  return (await planOn({ trips }, 'A', 'C', request)).outcome.itineraries[0];
}

test.each([
  ['leaving at a time', {}],
  ['arriving by a time', arriveBy('09:00')],
])('staying aboard is no change, %s', async (_, request) => {
  expect(await tripOn(THROUGH_TRAIN, request)).toMatchObject({
    changes: 0,
    legs: [
      { tripId: 'x:Red-08:10', staysAboard: false },
      { tripId: 'x:Blue-08:20', staysAboard: true },
    ],
  });
});

test('the legs on one vehicle are one ride, with the join among its stops', async () => {
  expect(ridesOf(await tripOn(THROUGH_TRAIN))).toMatchObject([
    { from: { name: 'A' }, intermediateStops: [{ name: 'B' }], to: { name: 'C' } },
  ]);
});

test('the rider lets a run go by to take the one that goes through', async () => {
  const trips = ['Red: A 08:00, B 08:10', ...THROUGH_TRAIN];
  expect(await fastest({ trips }, 'A', 'C')).toBe('Red A 08:10 B 08:20 > Blue B 08:20 C 08:30');
});

test('a vehicle can run as any number of trips', async () => {
  const stops = ['A', 'S1', 'S2', 'S3', 'S4', 'S5', 'S6', 'C'];
  const trips = stops
    .slice(1)
    .map((to, at) => `L${at}: ${stops[at]} 08:1${at}, ${to} 08:1${at + 1}`);
  expect((await tripOn(onVehicle('k', ...trips))).legs).toHaveLength(7);
});

test('pick-up and drop-off rules do not apply at a join', async () => {
  const trips = onVehicle(
    'k',
    'Red: A 08:10, B 08:20 no-drop-off',
    'Blue: B 08:20 no-pickup, C 08:30',
  );
  expect(await fastest({ trips }, 'A', 'C')).toBe('Red A 08:10 B 08:20 > Blue B 08:20 C 08:30');
});

test('a trip does not go on as one that runs only on other days', async () => {
  const trips = [
    THROUGH_TRAIN[0],
    ['Blue: B 08:20, C 08:30', { block_id: 'k', service_id: 'monday' }],
  ];
  expect(await fastest({ trips }, 'A', 'C')).toBe('no route');
});

test('nobody stays aboard into a mode that is switched off', async () => {
  const network = { trips: THROUGH_TRAIN, routes: { Blue: { route_type: 1 } } };
  expect(await fastest(network, 'A', 'C', { modes: ['bus'] })).toBe('no route');
});

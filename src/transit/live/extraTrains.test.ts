import { leaves, liveNetwork, TRIP, update } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const trips = [
  ['Red: A 08:10, B 08:20, C 08:30', { direction_id: 1 }],
  'Blue: Y 12:00, Z 12:10',
  ['Green: A 08:05, B 08:15', { service_id: 'monday' }],
];
const ADDED = { tripId: 'extra', routeId: 'Red', scheduleRelationship: TRIP.added };

async function callsAt(stopIds, tripUpdate) {
  const live = await liveNetwork({ trips });
  live.publish(tripUpdate);
  return (await live.feed.getDepartures(stopIds)).calls;
}

test('an unmatched train keeps one id at every stop', async () => {
  const calls = await callsAt(
    ['x:A', 'x:B'],
    update(ADDED, leaves('A', '08:05'), leaves('B', '08:15')),
  );
  expect(calls.map(call => call.tripId)).toEqual(['x:extra', 'x:extra']);
});

test('an added train shows at a stop that its line does not serve', async () => {
  const calls = await callsAt(['x:Y'], update(ADDED, leaves('Y', '08:05'), leaves('C', '08:15')));
  expect(calls).toMatchObject([{ route: { id: 'x:Red' }, headsign: 'C' }]);
});

test('a new trip is not the timetabled trip of the same id', async () => {
  const trip = { tripId: 'Red-08:10', routeId: 'Red', scheduleRelationship: TRIP.new };
  const calls = await callsAt(['x:A'], update(trip, leaves('A', '08:05'), leaves('B', '08:15')));
  expect(calls).toMatchObject([{ runCall: null }]);
});

test("a train with no route takes that of its trip, though that is another day's", async () => {
  const train = update('Green-08:05', leaves('A', '08:06'), leaves('B', '08:16'));
  expect(await callsAt(['x:A'], train)).toMatchObject([
    { route: { id: 'x:Green' }, departureAt: at('08:06') },
  ]);
});

test('a train with no known trip and no route is ignored', async () => {
  expect(await callsAt(['x:A'], update('who', leaves('A', '08:05'), leaves('B', '08:15')))).toEqual(
    [],
  );
});

test("yesterday's added train is ignored", async () => {
  const calls = ['A', 'B'].map(stop => leaves(stop, '08:05', '2027-01-07'));
  expect(await callsAt(['x:A'], update(ADDED, ...calls))).toEqual([]);
});

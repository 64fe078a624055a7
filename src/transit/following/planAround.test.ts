import { oneLine, planOn } from '../../../__tests__/support/planning';
import { at } from '../../../__tests__/support/tinyNetwork';
import { planAround } from './planAround';
import { findProblem, rideNews } from './rideNews';

/** Plans A to C, hears something about each ride, and plans again around the problem. */
async function planAgain(trips, heard, { from = 'A', now = at('08:00'), asked, ...network } = {}) {
  const { planner, request, outcome, zone } = await planOn({ trips, ...network }, from, 'C', asked);
  const [itinerary] = outcome.itineraries;
  const news = rideNews(itinerary, [], now).map((ride, index) => ({ ...ride, ...heard[index] }));
  const problem = findProblem(itinerary, news, now);
  const again = await planner.plan(planAround(problem, { request, itinerary }, now));
  return oneLine(again.itineraries[0], zone, now);
}

test('a canceled ride can be replaced by one that leaves before it', async () => {
  const trips = ['Red: A 08:00, B 08:10', 'Blue: B 08:40, C 08:50', 'Slow: B 08:20, C 09:00'];
  expect(await planAgain(trips, [{}, { isCanceled: true }])).toBe('Slow B 08:20 C 09:00');
});

test("a canceled first ride gives way to its line's next run", async () => {
  const trips = ['Red: A 08:05, C 08:15', 'Red: A 08:25, C 08:35'];
  expect(await planAgain(trips, [{ isCanceled: true }])).toBe('Red A 08:25 C 08:35');
});

test('a new plan after a delay still leaves time for the change', async () => {
  const trips = [
    'Red: A 08:00, B 08:10',
    'Blue: B 08:15, C 08:25',
    'Blue: B 08:45, C 08:55',
    'Blue: B 09:00, C 09:10',
  ];
  expect(await planAgain(trips, [{ arrive: at('08:45') }])).toBe('Blue B 09:00 C 09:10');
});

test("a new plan leaves the station's own time for the change", async () => {
  const trips = [
    'Red: A 08:00, B 08:10',
    'Blue: B 08:15, C 08:25',
    'Blue: B 08:16, C 08:26',
    'Blue: B 08:17, C 08:27',
  ];
  const rule = { from_stop_id: 'B', to_stop_id: 'B', transfer_type: 2, min_transfer_time: 300 };
  const tables = { 'transfers.txt': [rule] };
  expect(await planAgain(trips, [{ arrive: at('08:12') }], { tables })).toBe(
    'Blue B 08:17 C 08:27',
  );
});

test('a ride that is missed because it runs early is not offered again', async () => {
  const trips = ['Red: A 08:00, B 08:10', 'Blue: B 08:15, C 08:25', 'Blue: B 08:45, C 08:55'];
  expect(await planAgain(trips, [{}, { depart: at('08:11') }])).toBe('Blue B 08:45 C 08:55');
});

test('a rider who is still walking to the stop is offered nothing that leaves before they get there', async () => {
  const trips = ['Red: A 08:10, C 08:20', 'Slow: A 08:03, C 08:30', 'Red: A 08:25, C 08:35'];
  const onTheWay = { stops: { A: [600, 0] }, from: [0, 0], now: at('08:01') };
  expect(await planAgain(trips, [{ isCanceled: true }], onTheWay)).toBe('Red A 08:25 C 08:35');
});

test('the two minutes of a change are not added to its walk', async () => {
  const trips = [
    'Red: A 08:00, B 08:10',
    'Blue: Annex 08:14, C 08:24',
    'Blue: Annex 08:19, C 08:29',
    'Blue: Annex 08:40, C 08:50',
  ];
  const stops = { B: [50_000, 0], Annex: [50_240, 0] };
  expect(await planAgain(trips, [{ arrive: at('08:15') }], { stops })).toBe(
    'walk 4 > Blue Annex 08:19 C 08:29',
  );
});

test('a rider who has not set out is offered a ride before the canceled one', async () => {
  const trips = ['Red: A 08:30, C 08:40', 'Slow: A 08:05, C 08:50', 'Red: A 09:30, C 09:40'];
  expect(await planAgain(trips, [{ isCanceled: true }])).toBe('Slow A 08:05 C 08:50');
});

test('a rider who has not set out keeps their deadline', async () => {
  const trips = ['Red: A 08:20, C 08:30', 'Red: A 08:45, C 08:55', 'Red: A 09:00, C 09:10'];
  const asked = { mode: 'arriveBy', time: at('09:00') };
  expect(await planAgain(trips, [{ isCanceled: true }], { asked })).toBe('Red A 08:20 C 08:30');
});

test('a second cancellation does not bring back the first', async () => {
  const trips = ['Red: A 08:05, C 08:15', 'Red: A 08:25, C 08:35', 'Red: A 08:45, C 08:55'];
  const [first] = (await planOn({ trips }, 'A', 'C')).outcome.itineraries;
  const asked = { avoid: [{ routeId: 'x:Red', runId: first.legs[0].runId }] };
  expect(await planAgain(trips, [{ isCanceled: true }], { asked })).toBe('Red A 08:45 C 08:55');
});

test('a canceled express does not take the local that leaves with it', async () => {
  const trips = [
    ['Red: A 08:00, C 08:10', { trip_id: 'express' }],
    ['Red: A 08:00, B 08:10, C 08:20', { trip_id: 'local' }],
    'Red: A 09:00, C 09:10',
  ];
  expect(await planAgain(trips, [{ isCanceled: true }])).toBe('Red A 08:00 C 08:20');
});

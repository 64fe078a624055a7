import { screen } from '@testing-library/react-native';
import { Planner } from '../../src/transit/planner/Planner';
import { HOUR } from '../../src/transit/time/units';
import { launch, pass } from '../support/app';
import { town, townWith } from '../support/cities';
import { holdNext } from '../support/phone';
import {
  heading,
  openTab,
  openTripTo,
  options,
  planTo,
  searchFor,
  tap,
  text,
  toggle,
  type,
} from '../support/rider';
import { at, metres } from '../support/tinyNetwork';

const NO_ROUTE = 'No route found in the next 24 hours.';

test('a trip that wins every label is shown once, with all its figures', async () => {
  await launch();
  await planTo('Lighthouse');
  expect(options()).toEqual([
    'Fastest, Fewest changes, Least walking, leave 08:03, arrive 08:34, 31 minutes, 1 change, 6 minutes on foot, Red then Blue, Catch the 08:05 from Market, then 08:25',
  ]);
});

test.each([
  ['location denied', { location: 'denied' }],
  ['no fix', { position: null }],
])('with %s, Plan asks where from', async (_, setUp) => {
  await launch(town, setUp);
  await planTo('Harbour');
  await searchFor('Mill');
  await tap('Plan');
  expect(options()[0]).toMatch('leave 08:10, arrive 08:30');
});

test('a search with no match says what to try', async () => {
  await launch();
  await openTab('Plan');
  await tap('To: Where to?');
  await type('Where to?', "12 O'Connell Street; --");
  expect(text(/Check the spelling/)).toBeOnTheScreen();
});

test('a trip from the current location is not offered it as its destination', async () => {
  await launch();
  await openTab('Plan');
  await tap('To: Where to?');
  expect(text('Current location')).toBeNull();
});

test('a result counts down to when the rider must leave', async () => {
  await launch();
  await planTo('Harbour');
  await pass(60);
  expect(text('Leave in 2 min')).toBeOnTheScreen();
});

test('the two ends can be swapped', async () => {
  await launch(town, { position: metres(6000, 6100) });
  await openTab('Plan');
  await tap('To: Where to?');
  await searchFor('Mill');
  await tap('Swap start and destination');
  await tap('Plan');
  expect(options()[0]).toMatch('leave 08:10, arrive 08:32');
});

test.each([
  ['Later', 'leave 08:23, arrive 08:50'],
  ['Earlier', 'leave 07:43, arrive 08:10, Already left'],
])('%s steps to the neighbouring trip', async (step, trip) => {
  await launch();
  await planTo('Harbour');
  await tap(step);
  expect(options()[0]).toMatch(trip);
});

test.each([
  ['Later', 'only a walk', 'Chapel', 'Earlier'],
  ['Earlier', 'only a walk', 'Chapel', 'Later'],
  ['Later', 'no route', 'Hill', 'Earlier'],
])('when %s finds %s, the rider can step back', async (step, _, destination, back) => {
  await launch();
  await planTo(destination);
  const before = options();
  await tap(step);
  await tap(back);
  expect(options()).toEqual(before);
});

test('Earlier is captioned as earlier trips, not as a deadline', async () => {
  await launch();
  await planTo('Harbour');
  await tap('Earlier');
  expect(text(/Earlier trips/)).toBeOnTheScreen();
});

test('a trip to where the rider is says so', async () => {
  await launch();
  await planTo('Mill', { from: 'Mill' });
  expect(heading("You're already there")).toBeOnTheScreen();
});

test('a walk all the way has nothing to follow', async () => {
  await launch();
  await openTripTo('Chapel');
  expect(text('Walk 7 min to Chapel')).toBeOnTheScreen();
  expect(text('Follow trip')).toBeNull();
});

test('a walk all the way never says that it has left', async () => {
  await launch();
  await planTo('Chapel');
  await pass(60);
  expect(options()[0]).toMatch('leave 08:00, arrive 08:07, 7 minutes');
});

test('when a switched-off mode is why there is no route, one tap turns it on', async () => {
  await launch();
  await planTo('Harbour');
  await toggle('Regional rail');
  expect(heading(NO_ROUTE)).toBeOnTheScreen();

  await tap('Use all modes');
  expect(options()).toHaveLength(1);
});

test('no route names a start with no stop in range', async () => {
  await launch(town, { position: metres(3000, 3000) });
  await planTo('Harbour');
  expect(text('There is no stop within walking range of the start.')).toBeOnTheScreen();
});

test('no route names a date outside the timetable', async () => {
  await launch();
  await planTo('Harbour', { when: ['Depart at', '2027-06-01 08:00'] });
  expect(text('The timetable on this phone runs from 4 Jan to 7 Feb.')).toBeOnTheScreen();
});

test('a deadline that can no longer be met offers to leave now', async () => {
  await launch();
  await planTo('Harbour', { when: ['Arrive by', '2027-01-08 08:15'] });
  await tap('Leave now instead');
  expect(options()[0]).toMatch('leave 08:03');
});

test('leaving now in place of a missed deadline changes the form too', async () => {
  await launch();
  await planTo('Harbour', { when: ['Arrive by', '2027-01-08 08:15'] });
  await tap('Leave now instead');
  await tap('Back');
  expect(screen.getByRole('radio', { name: 'Leave now' })).toBeChecked();
});

test("tomorrow's trip says that it is tomorrow's", async () => {
  await launch(town, { now: at('15:00') });
  await planTo('Harbour');
  expect(text('Tomorrow 07:43')).toBeOnTheScreen();
});

test('a trip that arrives long before the deadline says how early', async () => {
  await launch();
  await planTo('Harbour', { when: ['Arrive by', '2027-01-08 13:40'] });
  expect(text('Arrives 4 h 50 early')).toBeOnTheScreen();
});

test("a phone set to Berlin picks and shows the city's own time, and labels it", async () => {
  await launch(town, { utcOffset: HOUR });
  await planTo('Harbour', { when: ['Arrive by', '2027-01-08 09:00'] });
  expect(text(/Arrive by 09:00 · Tinytown time/)).toBeOnTheScreen();
  expect(options()[0]).toMatch('arrive 08:50');
});

test('a change card names the next way on if the rider misses it', async () => {
  await launch();
  await openTripTo('Harbour');
  expect(text('Take the 08:40 Blue. Arrive 08:50, 20 min later.')).toBeOnTheScreen();
});

test('a change card gives the walk and the time to spare', async () => {
  const trips = ['Red: Market 08:05, Junction 08:15', 'Blue: Annex 08:25, Harbour 08:35'];
  await launch(townWith({ trips, stops: { Annex: [6200, 0] } }));
  await openTripTo('Harbour');
  expect(text('Walk 4 min to Annex')).toBeOnTheScreen();
  expect(text('250 m east')).toBeOnTheScreen();
  expect(text('6 min to spare')).toBeOnTheScreen();
});

test("a station's own time for a change is not time to spare", async () => {
  const stops = { from_stop_id: 'Junction', to_stop_id: 'Junction' };
  const rule = { ...stops, transfer_type: 2, min_transfer_time: 300 };
  await launch(townWith({ tables: { 'transfers.txt': [rule] } }));
  await openTripTo('Harbour');
  expect(text(/to spare/)).toHaveTextContent('No time to spare');
});

test("a way on that lies past the timetable's end is not said to be missing", async () => {
  await launch(town, { now: at('08:20', '2027-02-07'), connection: 'offline' });
  await openTripTo('Harbour');
  expect(text('The timetable on this phone does not cover the next way on.')).toBeOnTheScreen();
});

test.each([
  [{ 'x:Blue-08:20': 'canceled' }, 'The Blue from Junction is canceled'],
  [{ 'x:Blue-08:20': 'deleted' }, 'The Blue from Junction is no longer in the timetable'],
  [{ 'x:Red-08:05': { delaySeconds: 240 } }, 'A delay leaves too little time for the Blue'],
])('a result is flagged when Nearby has already heard %j', async (trips, flag) => {
  await launch(town, { trips });
  await planTo('Harbour');
  expect(options()[0]).toMatch(flag);
});

test('leaving Results cancels the search', async () => {
  await launch();
  const search = holdNext(Planner.prototype, 'plan');
  await planTo('Harbour');
  const [, signal] = await search.reached;
  expect(signal.aborted).toBe(false);

  await tap('Back');
  expect(signal.aborted).toBe(true);
});

import { followOn, lateBy } from '../../../__tests__/support/following';
import { at } from '../../../__tests__/support/tinyNetwork';

const kindsOf = ({ problems }) => problems.map(({ kind }) => kind);
const titlesOf = ({ warnings }) => warnings.map(({ title }) => title);

describe('a trip with a walk of 4 minutes at each end and at its change', () => {
  const network = {
    trips: ['Red: A 08:10, B 08:15, C 08:20', 'Blue: Annex 08:30, D 08:40'],
    stops: { A: [240, 0], C: [20_000, 0], Annex: [20_240, 0], D: [40_000, 0] },
  };
  let trip;
  beforeEach(async () => {
    trip = await followOn(network, [0, 0], [40_240, 0]);
  });

  test.each([
    ['08:05', { stage: 'atDoor' }],
    ['08:06', { stage: 'boarding', index: 0 }],
    ['08:10', { stage: 'onBoard', stopsLeft: [{ name: 'B' }, { name: 'C' }] }],
    ['08:15', { stage: 'onBoard', stopsLeft: [{ name: 'C' }] }],
    ['08:20', { stage: 'boarding', index: 1 }],
    ['08:40', { stage: 'lastWalk' }],
    ['08:44', { stage: 'arrived' }],
  ])('at %s has got to %j', (time, progress) => {
    expect(trip.state(time).progress).toMatchObject(progress);
  });

  test.each([
    [6, []],
    [7, ['tightChange']],
    [8, ['missedChange']],
  ])('with its first ride %i minutes late has the problems %j', async (minutes, kinds) => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(minutes) });
    expect(kindsOf(trip.state())).toEqual(kinds);
  });

  test('keeps the warning of the ride after a tight change', async () => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(7) });
    expect(titlesOf(trip.state())).toContain('Get off at D');
  });

  test('has no problem when both rides are equally late', async () => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(9), 'Blue-08:30': lateBy(9) });
    expect(trip.state()).toMatchObject({
      problems: [],
      arriveAt: at('08:53'),
      endsAt: at('09:03'),
    });
  });

  test('has a problem with a last ride that is 10 minutes late, until it is boarded', async () => {
    await trip.hear('08:00', { 'Blue-08:30': lateBy(10) });
    expect(['08:39', '08:40'].map(time => kindsOf(trip.state(time)))).toEqual([['late'], []]);
  });

  test.each([
    [-2, '08:04'],
    [2, '08:06'],
  ])('with its first ride %i minutes late is left for at %s', async (minutes, time) => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(minutes) });
    expect(trip.state().itinerary.departAt).toBe(at(time));
  });
});

describe('a timed change', () => {
  const trips = ['Red: A 08:10, B 08:20', 'Blue: B 08:20, C 08:30'];
  const tables = { 'transfers.txt': [{ from_stop_id: 'B', to_stop_id: 'B', transfer_type: 1 }] };
  let trip;
  beforeEach(async () => {
    trip = await followOn({ trips, tables }, 'A', 'C');
  });

  test.each([
    [5, { problems: [], arriveAt: at('08:35') }],
    [6, { problems: [{ kind: 'missedChange' }], arriveAt: null }],
  ])('with its first ride %i minutes late gives %j', async (minutes, state) => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(minutes) });
    expect(trip.state()).toMatchObject(state);
  });

  test('is missed once the second vehicle is seen to leave without waiting', async () => {
    await trip.hear('08:21', { 'Red-08:10': lateBy(4), 'Blue-08:20': lateBy(0) });
    expect(kindsOf(trip.state())).toEqual(['missedChange']);
  });

  test('that the app slept through is taken as made, and the live arrival stands', async () => {
    await trip.hear('08:15', { 'Red-08:10': lateBy(4) });
    await trip.hear('08:26', { 'Blue-08:20': lateBy(1) });
    expect(trip.state()).toMatchObject({ problems: [], arriveAt: at('08:31') });
  });
});

describe('a ride whose vehicle goes on as another trip', () => {
  const trips = [
    ['Red: A 08:10, B 08:20', { block_id: 'bus' }],
    ['Blue: B 08:22, C 08:30', { block_id: 'bus' }],
  ];
  let trip;
  beforeEach(async () => {
    trip = await followOn({ trips }, 'A', 'C');
  });

  test('has one warning', () => {
    expect(titlesOf(trip.state())).toEqual(['Get off at C']);
  });

  test('carries a delay over, less its wait at the join', async () => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(7) });
    expect(trip.state()).toMatchObject({ problems: [], arriveAt: at('08:35') });
  });

  test('has the live arrival once it is past the join and has made up time', async () => {
    await trip.hear('08:00', { 'Red-08:10': lateBy(7) });
    await trip.hear('08:25', { 'Red-08:10': lateBy(2), 'Blue-08:22': lateBy(0) });
    expect(trip.state().arriveAt).toBe(at('08:30'));
  });

  test('ends at the join when the second trip is canceled', async () => {
    await trip.hear('08:15', { 'Blue-08:22': 'canceled' });
    expect(titlesOf(trip.state())).toEqual(['Your trip has changed', 'Get off at B']);
  });
});

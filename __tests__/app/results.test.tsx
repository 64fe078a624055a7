import { screen, within } from '@testing-library/react-native';
import { parseInstant, MINUTE } from '../../src/transit/time/units';
import { launch, pass } from '../support/app';
import { townWith } from '../support/cities';
import {
  choose,
  heading,
  openTripTo,
  options,
  planTo,
  tap,
  text,
  toggle,
  type,
} from '../support/rider';

const BY_HALF_PAST = { when: ['Arrive by', '2027-01-08 08:30'] };

describe('past a deadline', () => {
  beforeEach(async () => {
    await launch();
    await planTo('Harbour', BY_HALF_PAST);
    await tap('Later');
  });

  test('a card says how late it arrives', () => {
    expect(options()[0]).toMatch('arrive 08:50, Arrives 20 min late');
  });

  test('the question is kept after a mode is switched', async () => {
    await toggle('Bus');
    expect(text(/Arrive by 08:30/)).toBeOnTheScreen();
  });
});

test('before a deadline, the fastest says that it leaves latest', async () => {
  await launch();
  await planTo('Harbour', BY_HALF_PAST);
  expect(text('Leaves latest')).toBeOnTheScreen();
});

test('"now" is the time of the latest mode switch', async () => {
  await launch();
  await planTo('Harbour');
  await pass(10 * MINUTE);
  await toggle('Bus');
  expect(options()[0]).toMatch('leave 08:23');
});

test('after Plan again, "now" is the time of the latest mode switch', async () => {
  await launch(townWith(), { trips: { 'x:Blue-08:20': 'canceled' } });
  await openTripTo('Harbour');
  await tap('Plan again');
  await pass(10 * MINUTE);
  await toggle('Bus');
  expect(text(/Depart at 08:10/)).toBeOnTheScreen();
});

test('a mode that is on has a tick, so that colour is not the only sign', async () => {
  const isTicked = name =>
    within(screen.getByRole('switch', { name })).UNSAFE_queryAllByProps({ name: 'check-circle' })
      .length > 0;
  await launch();
  await planTo('Harbour');
  await toggle('Bus');
  expect(['Subway', 'Bus'].filter(isTicked)).toEqual(['Subway']);
});

test('the time can be changed on Results', async () => {
  await launch();
  await planTo('Harbour');
  await tap('Change the time');
  await choose('Depart at');
  await tap(/Today \d/);
  await type('Date and time', '2027-01-08 08:10');
  expect(options()[0]).toMatch('leave 08:23');
});

test('the last trip for an hour or more says when the next one leaves', async () => {
  await launch(
    townWith({ trips: ['Red: Market 08:05, Mill 08:10', 'Red: Market 09:05, Mill 09:10'] }),
  );
  await planTo('Mill');
  expect(options()[0]).toMatch('Last one until 09:05');
});

test('the last train is called the last, though a later bus would also reach it', async () => {
  const trips = [
    'Red: Market 08:05, Junction 08:15',
    '7: Chapel 08:15, Junction 08:25',
    'Blue: Junction 08:30, Harbour 09:00',
    'Blue: Junction 12:30, Harbour 13:00',
  ];
  await launch(townWith({ trips }));
  await planTo('Harbour');
  expect(options()[0]).toMatch('Last one until 12:30');
});

test('a trip with another within the hour is not called the last', async () => {
  await launch(
    townWith({ trips: ['Red: Market 08:05, Mill 08:10', 'Red: Market 09:04, Mill 09:09'] }),
  );
  await planTo('Mill');
  expect(options()[0]).not.toMatch('Last one');
});

test('a result names every line that makes its ride', async () => {
  await launch(townWith({ trips: ['2: Market 08:05, Mill 08:10', '3: Market 08:08, Mill 08:13'] }));
  await planTo('Mill');
  expect(options()[0]).toMatch('2 or 3');
});

describe('an operator whose lines have names', () => {
  const shuttles = {
    trips: ['Uptown: Depot 08:05, Quay 08:10', 'Coastal: Quay 08:15, Island 08:30'],
    stops: { Depot: [0, 50], Quay: [-3000, 0], Island: [-9000, 0] },
    tables: { 'agency.txt': [{ agency_name: 'Bay Shuttle', agency_timezone: 'America/New_York' }] },
  };
  beforeEach(() => launch(townWith({ otherFeeds: { shuttles } })));

  test('is named on Nearby', () => {
    expect(screen.getByText('Bay Shuttle', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('is named once on a result with two of its rides', async () => {
    await planTo('Island');
    expect(screen.getAllByText('Bay Shuttle')).toHaveLength(1);
  });
});

test('a line whose name does not say what to board is given with its operator', async () => {
  const boats = {
    trips: ['Quayside: Pier 08:05, Island 08:20'],
    stops: { Pier: [0, 100] },
    tables: { 'agency.txt': [{ agency_name: 'Bay Ferry', agency_timezone: 'America/New_York' }] },
  };
  await launch(townWith({ otherFeeds: { boats } }));
  await planTo('Island');
  expect(options()[0]).toMatch('Bay Ferry Quayside');
});

describe('a change of exactly two minutes', () => {
  const trips = ['Red: Market 08:05, Junction 08:15', 'Blue: Junction 08:17, Harbour 08:30'];

  test('is called tight on the result card', async () => {
    await launch(townWith({ trips }));
    await planTo('Harbour');
    expect(options()[0]).toMatch('Tight change at Junction');
  });

  test('says on its card that the next vehicle waits, where it is timed', async () => {
    const timed = { from_stop_id: 'Junction', to_stop_id: 'Junction', transfer_type: 1 };
    await launch(townWith({ trips, tables: { 'transfers.txt': [timed] } }));
    await openTripTo('Harbour');
    expect(text(/Blue waits/)).toBeOnTheScreen();
  });
});

describe('a train that goes on as another line', () => {
  beforeEach(async () => {
    const trips = ['Red: Market 08:05, Mill 08:10', 'Blue: Mill 08:10, Harbour 08:30'];
    await launch(townWith({ trips: trips.map(trip => [trip, { block_id: 'k' }]) }));
    await openTripTo('Harbour');
  });

  test('tells the rider to stay on', () => {
    expect(text('Stay on: continues as Blue to Harbour')).toBeOnTheScreen();
  });

  test('has no change card', () => {
    expect(heading(/^Change at/)).toBeNull();
  });
});

test('the notice of an ending timetable follows the day of travel', async () => {
  await launch();
  await planTo('Harbour', { when: ['Depart at', '2027-02-05 08:00'] });
  expect(text('Timetable ends 7 Feb')).toBeOnTheScreen();
});

describe('on the night that the clocks go back', () => {
  const NOTE = /Clocks go back 1 h at 02:00/;

  beforeEach(async () => {
    const town = townWith({ trips: ['Red: Market 25:50, Mill 26:11'], firstDay: '2026-10-25' });
    await launch(town, { now: parseInstant('2026-11-01T01:45:00-04:00') });
  });

  test('a board says so', () => {
    expect(text(NOTE)).toBeOnTheScreen();
  });

  test('a plan for the afternoon says nothing of it', async () => {
    await planTo('Mill', { when: ['Depart at', '2026-11-01 15:00'] });
    expect(text(NOTE)).toBeNull();
  });

  test('a trip across the change says so', async () => {
    await planTo('Mill');
    expect(options()[0]).toMatch(NOTE);
  });
});

import { tinyRegion } from '../../__tests__/support/tinyNetwork';
import { parseDay } from '../../src/transit/time/units';
import { buildFeeds } from '../__tests__/support';
import { findLosses } from './findLosses';

const BUSES = ['06', '07', '08', '09'].map(hour => `Red: A ${hour}:00, B ${hour}:10`);
const TRAIN = 'Rail: A 08:00, C 08:30';
const WEEK = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');

const calendarRow = (service_id, start_date, end_date) => ({
  ...Object.fromEntries(WEEK.map(day => [day, 1])),
  ...{ service_id, start_date, end_date },
});

/** Buses all year, and a train between two dates. */
const trainRuns = (start, end) => ({
  trips: [...BUSES, [TRAIN, { service_id: 'rail' }]],
  tables: {
    'calendar.txt': [calendarRow('daily', 20270101, 20271231), calendarRow('rail', start, end)],
  },
});

const town = network =>
  tinyRegion({ trips: [...BUSES, TRAIN], routes: { Rail: { route_type: 2 } }, ...network });

/** The last package runs from 4 January to 7 February 2027. */
async function lossesOf({ last, next, firstDay = '2027-01-11' }) {
  return findLosses(await town(last), await town({ ...next, firstDay }), parseDay(firstDay));
}

test('the same timetable a week later has lost nothing', async () => {
  expect(await lossesOf({})).toEqual([]);
});

test('a mode that is gone is a loss, however many buses are left', async () => {
  expect(await lossesOf({ next: { trips: BUSES } })).toEqual([
    'Tiny Transit keeps 0 of its 28 regional rail departures from 2027-01-11 to 2027-02-07',
  ]);
});

test('a quarter fewer buses is not a loss', async () => {
  expect(await lossesOf({ next: { trips: [...BUSES.slice(1), TRAIN] } })).toEqual([]);
});

test('half as many buses is a loss', async () => {
  expect(await lossesOf({ next: { trips: [...BUSES.slice(2), TRAIN] } })).toEqual([
    expect.stringContaining('keeps 56 of its 112 bus departures'),
  ]);
});

test('trips that have lost most of their stops are a loss', async () => {
  const last = { trips: ['Red: A 08:00, B 08:10, C 08:20, D 08:30'] };
  expect(await lossesOf({ last, next: { trips: ['Red: A 08:00, D 08:30'] } })).toEqual([
    expect.stringContaining('keeps 28 of its 84 bus departures'),
  ]);
});

test.each([
  [20270112, '0 of its 1 regional rail departures on 2027-01-11'],
  [20270116, '2 of its 7 regional rail departures from 2027-01-11 to 2027-01-17'],
])('a new timetable that has nothing until %i is a loss', async (start, loss) => {
  expect(await lossesOf({ next: trainRuns(start, 20271231) })).toEqual([
    `Tiny Transit keeps ${loss}`,
  ]);
});

test('a line whose season ends when the last package said is not a loss', async () => {
  const season = trainRuns(20270101, 20270110);
  expect(await lossesOf({ last: season, next: season })).toEqual([]);
});

test('trains that buses replace are not a loss', async () => {
  expect(await lossesOf({ next: { routes: { Rail: { route_type: 714 } } } })).toEqual([]);
});

test('a package that has ended is compared by its last week', async () => {
  expect(await lossesOf({ next: { trips: BUSES }, firstDay: '2027-03-01' })).toEqual([
    expect.stringContaining('keeps 0 of its 7 regional rail departures'),
  ]);
});

test('streets that are gone are a loss', async () => {
  const next = await town();
  const last = { ...next, ground: { ...next.ground, hasStreets: true } };
  expect(await findLosses(last, next, parseDay('2027-01-04'))).toEqual([
    'the region has no streets left',
  ]);
});

test('an operator whose feed has run out is a loss', async () => {
  const ferry = end => ({
    tables: {
      'agency.txt': [{ agency_name: 'Ferries', agency_timezone: 'America/New_York' }],
      'calendar.txt': [calendarRow('daily', 20260101, end)],
    },
  });
  const last = await buildFeeds({ bus: {}, ferry: ferry(20271231) });
  const next = await buildFeeds({ bus: {}, ferry: ferry(20261231) });
  expect(await findLosses(last, next, parseDay('2027-01-04'))).toEqual([
    'Ferries has no service left',
  ]);
});

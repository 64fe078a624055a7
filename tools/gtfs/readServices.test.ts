import { dateText } from '../../src/transit/time/format';
import { isoDay } from '../../src/transit/time/units';
import { ONE_TRIP, readTiny } from '../__tests__/support';

const WEEK = 'monday,tuesday,wednesday,thursday,friday,saturday,sunday';

function readService(weekly, ...exceptions) {
  const files = {
    'calendar.txt': weekly && `service_id,${WEEK},start_date,end_date\nS,${weekly}`,
    'calendar_dates.txt': ['service_id,date,exception_type', ...exceptions].join('\nS,'),
  };
  return readTiny({ trips: [[ONE_TRIP[0], { service_id: 'S' }]], files });
}

const daysOf = async (...service) => (await readService(...service)).trips[0].days.map(dateText);

test('a service runs on its weekdays', async () => {
  expect(await daysOf('1,0,0,0,0,0,1,20270101,20271231')).toEqual(['4 Jan', '10 Jan']);
});

test("a service's first and last dates are both included", async () => {
  expect(await daysOf('1,1,1,1,1,1,1,20270105,20270106')).toEqual(['5 Jan', '6 Jan']);
});

test('an exception takes a day away', async () => {
  expect(await daysOf('1,1,0,0,0,0,0,20270101,20271231', '20270104,2')).toEqual(['5 Jan']);
});

test('a feed can list its days one by one, in any order', async () => {
  expect(await daysOf(null, '20270109,1', '20270105,1')).toEqual(['5 Jan', '9 Jan']);
});

test("a feed's last day counts an added date beyond the days of the build", async () => {
  const { lastDay } = await readService('1,1,1,1,1,1,1,20270101,20270131', '20270601,1');
  expect(isoDay(lastDay)).toBe('2027-06-01');
});

test('an exception for a misspelt service is reported', async () => {
  const files = { 'calendar_dates.txt': 'service_id,date,exception_type\nDAILY,20270105,2' };
  expect((await readTiny({ files })).warnings).toEqual([
    'x.zip: calendar_dates.txt line 2: left out 1 service with an id that no other table has',
  ]);
});

test.each(['2', ''])('a weekday of "%s" costs only that day, and is reported', async text => {
  const { trips, warnings } = await readService(`${text},1,0,0,0,0,0,20270101,20271231`);
  expect(trips[0].days.map(dateText)).toEqual(['5 Jan']);
  expect(warnings).toEqual([expect.stringContaining(`calendar.txt line 2: monday "${text}"`)]);
});

test('a calendar that ends before it starts is reported with the trips that it costs', async () => {
  expect((await readService('1,1,1,1,1,1,1,20271231,20270101')).warnings).toEqual([
    'x.zip: calendar.txt line 2: end_date "20270101" is before start_date, so the row gives no days',
    'x.zip: trips.txt line 2: left out 1 trip with a service that never runs',
  ]);
});

test('a date that does not exist costs only its row', async () => {
  expect(await daysOf(null, '20270132,1', '20270105,1')).toEqual(['5 Jan']);
});

test('a feed with no calendar of either kind is refused', async () => {
  await expect(readService(null)).rejects.toThrow('are both missing or empty');
});

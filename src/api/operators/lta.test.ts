import { liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const ALL_LINES = ['x:EWL', 'x:EWL_CGL', 'x:SK'];

async function alertsFor(report) {
  const live = await liveNetwork({
    trips: ['EWL: A 08:00, B 08:10', 'EWL_CGL: B 08:00, C 08:10', 'SK: Y 08:00, Z 08:10'],
    definition: { liveSupport: 'timetableOnly' },
    source: { format: 'lta', provides: 'alerts', lines: { EWL: 'EWL.*', STL: 'SK' } },
  });
  live.answer = { value: { Status: 1, ...report } };
  return (await live.feed.getAlerts(ALL_LINES)).alerts;
}

const saying = Content => ({ Message: [{ Content, CreatedDate: '2027-01-08 07:30:00' }] });

test("a disrupted segment is severe on all of its line's routes", async () => {
  const AffectedSegments = [{ Line: 'EWL', Stations: 'EW1,EW2' }];
  expect(await alertsFor({ Status: 2, AffectedSegments })).toMatchObject([
    { severity: 'severe', routeIds: ['x:EWL', 'x:EWL_CGL'] },
  ]);
});

test('a message is for the line that its text names', async () => {
  expect(await alertsFor(saying('07:30-SK-One loop is closed. Ask staff.'))).toMatchObject([
    { routeIds: ['x:SK'], activeFrom: at('07:30') },
  ]);
});

test('a message that names no line is for every line', async () => {
  expect(await alertsFor(saying('Ask staff about fares'))).toMatchObject([{ routeIds: ALL_LINES }]);
});

test("the operator's test messages are dropped", async () => {
  expect(await alertsFor(saying('Test: EWL is closed'))).toEqual([]);
});

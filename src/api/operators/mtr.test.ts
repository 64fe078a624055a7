import { liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const [WEST, MIDDLE, EAST] = ['WES', 'MID', 'EAS'].map(code => `MTR-PLATFORM-${code}-1`);

const trips = [
  [`MTR-ISL: ${WEST} 08:01, ${MIDDLE} 08:03, ${EAST} 08:10`, { direction_id: 0 }],
  [`MTR-ISL: ${EAST} 08:02, ${MIDDLE} 08:04, ${WEST} 08:11`, { direction_id: 1 }],
];

async function hongKong(answer, provides = 'departures') {
  const source = { format: 'mtr', provides, lines: { ISL: 'MTR-ISL' }, listsEveryTrain: true };
  const stops = { [EAST]: [0, 0, { stop_name: 'East Point' }] };
  return Object.assign(await liveNetwork({ trips, stops, source }), { answer });
}

test('a request names the line and the station', async () => {
  const live = await hongKong({ status: 0 });
  await live.board(MIDDLE);
  expect(live.requests[0].url).toMatch(/\?line=ISL&sta=MID&lang=EN$/);
});

test("an up train takes the place of that direction's timetable, in local time", async () => {
  const UP = [{ time: '2027-01-08 08:06:00', dest: 'EAS', plat: '2', valid: 'Y' }];
  const live = await hongKong({ status: 1, curr_time: '-', data: { 'ISL-MID': { UP } } });
  expect(await live.departures(MIDDLE)).toMatchObject([
    { direction: 1, estimatedAt: null },
    { direction: 0, estimatedAt: at('08:06'), headsign: 'East Point', platform: '2' },
  ]);
});

test('an answer with no trains leaves the timetable', async () => {
  const live = await hongKong({ status: 0, message: 'Nothing' });
  expect(await live.board(MIDDLE)).toEqual(['08:03 scheduled', '08:04 scheduled']);
});

test.each([
  ['green', []],
  ['grey', []],
  ['yellow', ['warning']],
  ['red', ['severe']],
])('a %s line gives the alerts %j', async (status, severities) => {
  const line = [{ line_code: 'ISL', line_name: 'Island Line', status, messages: {} }];
  const live = await hongKong({ ryg_status: { line } }, 'alerts');
  const { alerts } = await live.feed.getAlerts(['x:MTR-ISL']);
  expect(alerts.map(alert => alert.severity)).toEqual(severities);
});

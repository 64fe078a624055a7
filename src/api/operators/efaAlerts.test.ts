import { liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { isoInstant } from '../../transit/time/units';

/** Each has a line NE1, whose route id is that of the agency. */
const AGENCIES = ['est-10', 'est-11', 'wst-20'];

async function alertsAbout(line) {
  const live = await liveNetwork({
    trips: AGENCIES.map(id => `${id}: A 08:10, B 08:20`),
    routes: Object.fromEntries(
      AGENCIES.map(id => [id, { agency_id: id, route_short_name: 'NE1' }]),
    ),
    tables: {
      'agency.txt': AGENCIES.map(id => ({
        agency_id: id,
        agency_name: id,
        agency_timezone: 'America/New_York',
      })),
    },
    source: { format: 'efa', provides: 'alerts' },
  });
  const info = {
    id: '1',
    timestamps: { validity: [{ from: isoInstant(at('07:00')) }] },
    infoLinks: [{ title: 'Umleitung', content: 'Über die <b>Brücke</b>' }],
    affected: { lines: [{ number: 'NE 1', ...line }], stops: null },
  };
  live.answer = { infos: { current: [info] } };
  return (await live.feed.getAlerts(AGENCIES.map(id => `x:${id}`))).alerts;
}

test("an alert is for its own operator's line of that number", async () => {
  expect(await alertsAbout({ id: 'est:11001: :H:', operator: { id: '11' } })).toMatchObject([
    { routeIds: ['x:est-11'], header: 'Umleitung', body: 'Über die Brücke' },
  ]);
});

test("an alert from an unknown operator is for its network's line", async () => {
  expect(await alertsAbout({ id: 'wst:29001: :H:', operator: { id: '29' } })).toMatchObject([
    { routeIds: ['x:wst-20'] },
  ]);
});

test('an alert from a town outside the region is for no line', async () => {
  expect(await alertsAbout({ id: 'far:30001: :H:', operator: { id: '30' } })).toEqual([]);
});

test('an alert that gives only a number is for every line of that number', async () => {
  const [alert] = await alertsAbout({});
  expect(alert.routeIds).toHaveLength(AGENCIES.length);
});

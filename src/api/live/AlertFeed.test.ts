import { range } from 'es-toolkit/math';
import { alertAbout, alertsFile, liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const NETWORK = {
  trips: ['Red: A 08:10, B 08:20', 'Blue: B 08:10, C 08:20'],
  routes: { Red: { route_type: 1 } },
  source: { provides: 'alerts' },
};
const RED = [{ routeId: 'Red' }];
const BLUE = [{ routeId: 'Blue' }];
const BOTH = ['x:Red', 'x:Blue'];

async function liveWith(...alerts) {
  const live = await liveNetwork(NETWORK);
  live.answer = alertsFile(...alerts);
  return live;
}

async function alertsFrom(...published) {
  const live = await liveWith(...published);
  return (await live.feed.getAlerts(BOTH)).alerts;
}

const during = (...periods) => ({
  activePeriod: periods.map(([from, to]) => ({ start: at(from), end: to && at(to) })),
});

test('only the asked routes get alerts', async () => {
  const live = await liveWith(alertAbout(RED, 'Delays'));
  expect(await live.feed.getAlerts(['x:Blue'])).toEqual({
    alerts: [],
    unansweredRouteIds: [],
    isWhole: true,
  });
});

test('with no route to ask about, no request is made', async () => {
  const live = await liveWith();
  await live.feed.getAlerts([]);
  expect(live.requests).toEqual([]);
});

test.each([
  ['an agency', { agencyId: 'TINY' }, BOTH],
  ['a route type', { routeType: 1 }, ['x:Red']],
  ['a trip', { trip: { tripId: 'Blue-08:10' } }, ['x:Blue']],
  ['a stop', { stopId: 'C' }, ['x:Blue']],
  ["a route under another of the agency's ids", { agencyId: 'SBWY', routeId: 'Red' }, ['x:Red']],
  ['a route of the wrong type', { routeId: 'Red', routeType: 3 }, []],
  ['an unknown stop', { stopId: 'Q' }, []],
  ['nothing', {}, []],
])('a selector for %s finds its routes', async (_, selector, routeIds) => {
  const alerts = await alertsFrom(alertAbout([selector], 'Delays'));
  expect(alerts.flatMap(alert => alert.routeIds)).toEqual(routeIds);
});

test('an agency that was clipped out of a national feed selects nothing', async () => {
  const routes = { Red: { agency_id: 'metro' }, Blue: { agency_id: 'buses' } };
  const live = await liveNetwork({ ...NETWORK, routes });
  live.answer = alertsFile(alertAbout([{ agencyId: 'far-away' }], 'Strike'));
  expect((await live.feed.getAlerts(BOTH)).alerts).toEqual([]);
});

test('a route with a stop means that route at that stop', async () => {
  expect(await alertsFrom(alertAbout([{ routeId: 'Red', stopId: 'B' }], 'Closed'))).toMatchObject([
    { routeIds: ['x:Red'], stopIds: ['x:B'] },
  ]);
});

test('an alert that is also about a whole line names no stops', async () => {
  const selectors = [...RED, { routeId: 'Red', stopId: 'B' }];
  expect(await alertsFrom(alertAbout(selectors, 'Delays'))).toMatchObject([{ stopIds: [] }]);
});

test('one text under seven ids is one alert', async () => {
  const repeats = range(7).map(index => alertAbout([{ routeId: index ? 'Blue' : 'Red' }], 'Snow'));
  expect(await alertsFrom(...repeats)).toMatchObject([{ header: 'Snow', routeIds: BOTH }]);
});

test('one text on two lines keeps the severity of each', async () => {
  const alerts = await alertsFrom(
    alertAbout(RED, 'Snow', { severityLevel: 2 }),
    alertAbout(BLUE, 'Snow', { severityLevel: 4 }),
  );
  expect(alerts).toMatchObject([
    { routeIds: ['x:Red'], severity: 'info' },
    { routeIds: ['x:Blue'], severity: 'severe' },
  ]);
});

test('one text on two lines keeps the period of each', async () => {
  const alerts = await alertsFrom(
    alertAbout(RED, 'Works', during(['07:00', '09:00'])),
    alertAbout(BLUE, 'Works', during(['07:00', '18:00'])),
  );
  expect(alerts.map(alert => alert.activeTo)).toEqual([at('09:00'), at('18:00')]);
});

test('a text that is posted twice for one line is one alert over both periods', async () => {
  const alerts = await alertsFrom(
    alertAbout(RED, 'Delays', during(['07:00', '09:00'])),
    alertAbout(RED, 'Delays', during(['07:30', '10:00'])),
  );
  expect(alerts).toMatchObject([{ activeFrom: at('07:00'), activeTo: at('10:00') }]);
});

test('two closures of one line with the same text are not joined across the gap', async () => {
  const alerts = await alertsFrom(
    alertAbout(RED, 'Closed', during(['07:00', '09:00'])),
    alertAbout(RED, 'Closed', during(['22:00', '23:00'])),
  );
  expect(alerts).toHaveLength(2);
});

test('an alert is gone at the end of its period', async () => {
  expect(await alertsFrom(alertAbout(RED, 'Ended', during(['07:00', '08:00'])))).toEqual([]);
});

test('an alert is listed from a week before it starts', async () => {
  const nextFriday = time => ({ activePeriod: [{ start: at(time, '2027-01-15') }] });
  const alerts = await alertsFrom(
    alertAbout(RED, 'In a week', nextFriday('08:00')),
    alertAbout(RED, 'Later', nextFriday('08:01')),
  );
  expect(alerts.map(alert => alert.header)).toEqual(['In a week']);
});

test('between two periods, the next one is given', async () => {
  const periods = during(['11:00', '12:00'], ['05:00', '06:00'], ['08:20', '09:00']);
  expect(await alertsFrom(alertAbout(RED, 'Works', periods))).toMatchObject([
    { activeFrom: at('08:20'), activeTo: at('09:00') },
  ]);
});

test('of several periods, the current one is given', async () => {
  const periods = during(['05:00', '06:00'], ['07:00', '09:00'], ['11:00', '12:00']);
  expect(await alertsFrom(alertAbout(RED, 'Works', periods))).toMatchObject([
    { activeFrom: at('07:00'), activeTo: at('09:00') },
  ]);
});

test('an alert with no period dates from its fetch, and is marked so', async () => {
  expect(await alertsFrom(alertAbout(RED, 'Delays'))).toMatchObject([
    { activeFrom: at('08:00'), hasNoStart: true },
  ]);
});

test('markup does not reach the screen', async () => {
  expect(await alertsFrom(alertAbout(RED, '<b>No</b> trains'))).toMatchObject([
    { header: 'No trains' },
  ]);
});

test('routes whose operator cannot be heard are named as unanswered', async () => {
  const live = await liveWith(alertAbout(RED, 'Delays'));
  await live.feed.getAlerts(BOTH);
  Object.assign(live, { now: at('08:05'), answer: 'timeout' });
  expect(await live.feed.getAlerts(['x:Red'])).toEqual({
    alerts: [],
    unansweredRouteIds: ['x:Red'],
    isWhole: false,
  });
});

test("a parent station's id selects the routes of its platforms", async () => {
  const stops = { P: [0, 0, { location_type: 1 }], A: [0, 0, { parent_station: 'P' }] };
  const live = await liveNetwork({ ...NETWORK, stops });
  live.answer = alertsFile(alertAbout([{ stopId: 'P' }], 'Lift closed'));
  expect((await live.feed.getAlerts(BOTH)).alerts).toMatchObject([{ routeIds: ['x:Red'] }]);
});

import { AppState } from 'react-native';
import { HttpError } from '../../src/services/Http';
import { MINUTE } from '../../src/transit/time/units';
import { bringBack, launch, pass, sendToBackground, setConnection } from '../support/app';
import { singapore, town } from '../support/cities';
import { holdNext } from '../support/phone';
import { departures, openStation, openTab, pullToRefresh, text } from '../support/rider';
import { at } from '../support/tinyNetwork';

const BANNER = 'Timetable times – offline';
const LATE = { 'x:Red-08:25': { delaySeconds: 7 * MINUTE } };

const answering = get => ({
  prepare: ({ http }) => jest.spyOn(http, 'get').mockImplementation(get),
});

test('live times are fetched every 30 seconds', async () => {
  const { http } = await launch();
  await pass(29);
  expect(http.requests).toHaveLength(1);
  await pass(2);
  expect(http.requests).toHaveLength(2);
});

test.each([
  ['on another tab', () => openTab('Settings'), () => openTab('Nearby')],
  ['in the background', () => sendToBackground(), () => bringBack()],
])('nothing is fetched %s, until the rider returns', async (_, leave, comeBack) => {
  const { http } = await launch();
  await leave();
  await pass(100);
  expect(http.requests).toHaveLength(1);

  await comeBack();
  expect(http.requests).toHaveLength(2);
});

test('an app that the phone starts in the background calls no operator', async () => {
  AppState.currentState = 'background';
  const { http } = await launch();
  await pass(100);
  expect(http.requests).toEqual([]);
});

test('an app that the phone started in the background shows departures once it is opened', async () => {
  AppState.currentState = 'background';
  await launch();
  await bringBack();
  expect(departures()[0]).toMatch('Red to Junction');
});

test('pulling down fetches at once', async () => {
  const { operator } = await launch();
  await pass(15);
  operator.setTrip('x:Red-08:05', { delaySeconds: 3 * MINUTE });
  await pullToRefresh();
  expect(departures()[0]).toBe('Red to Junction in 7 minutes, live');
});

test('a late train stays on the board past its timetable time', async () => {
  await launch(town, { now: at('08:28'), trips: LATE });
  expect(departures()).toEqual(['Red to Junction in 4 minutes, live']);
});

test.each([
  ['has not answered yet', () => new Promise(() => {})],
  ['times out', () => Promise.reject(new HttpError('timeout'))],
])('a feed that %s gives scheduled times and no banner', async (_, get) => {
  await launch(town, answering(get));
  expect(departures()[0]).toBe('Red to Junction in 5 minutes, scheduled');
  expect(text(BANNER)).toBeNull();
});

test.each([
  ['unreachable', () => Promise.reject(new HttpError('unreachable'))],
  ['refusing', () => Promise.reject(new HttpError('refused'))],
  ['garbled', async () => Buffer.from('<html>Sign in to this Wi-Fi</html>')],
])('a feed that is %s gives scheduled times and the banner', async (_, get) => {
  await launch(town, answering(get));
  expect(departures()[0]).toBe('Red to Junction in 5 minutes, scheduled');
  expect(text(BANNER)).toBeOnTheScreen();
});

test('losing the connection puts the board back on the timetable at once', async () => {
  await launch();
  await setConnection('offline');
  expect(departures()[0]).toMatch('scheduled');
});

test('a feed that stops answering puts its lines back on the timetable', async () => {
  const { http } = await launch();
  jest.spyOn(http, 'get').mockRejectedValue(new HttpError('timeout'));
  await pass(31);
  expect(departures()[0]).toMatch('scheduled');
});

test('live times come back with the connection', async () => {
  await launch(town, { connection: 'offline' });
  expect(text(BANNER)).toBeOnTheScreen();

  await setConnection('metered');
  expect(text(BANNER)).toBeNull();
  expect(departures()[0]).toMatch('live');
});

test('a connection that came back unannounced is noticed on return to the app', async () => {
  const { connectivity } = await launch(town, { connection: 'offline' });
  await sendToBackground();
  jest.spyOn(connectivity, 'current').mockResolvedValue('metered');
  await bringBack();
  expect(text(BANNER)).toBeNull();
});

test('old predictions do not look live when the app comes back offline', async () => {
  await launch(town, { trips: LATE });
  await sendToBackground();
  await setConnection('offline');
  await bringBack(at('08:20'));

  expect(departures()).toEqual(['Red to Junction in 5 minutes, scheduled']);
  expect(text(BANNER)).toBeOnTheScreen();
});

test('a known cancellation stays in force offline', async () => {
  await launch(town, { trips: { 'x:Red-08:25': 'canceled' } });
  await setConnection('offline');
  await pass(4 * MINUTE);
  expect(departures('Red')).toEqual([expect.stringContaining('in 1 minute, scheduled')]);
});

test('a stop opens on what Nearby has heard, while a weak signal holds up the feed', async () => {
  const { http } = await launch(town, { trips: { ...LATE, 'x:Red-08:05': 'canceled' } });
  await pass(15);
  holdNext(http, 'get');
  await openStation('Market');
  expect(departures('Red')).toEqual(['Red to Junction in 31 minutes, live']);
});

test('a timetable-only city asks for no live times and shows no banner', async () => {
  const { http } = await launch(singapore);
  await pullToRefresh();
  expect(departures()[0]).toMatch('scheduled');
  expect(text(BANNER)).toBeNull();
  expect(http.requests).toEqual([]);
});

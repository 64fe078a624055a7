import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/transit/time/units';
import { launch, pass, restart } from '../support/app';
import { alderport, town, townWith } from '../support/cities';
import {
  button,
  heading,
  openStation,
  openTab,
  openTripTo,
  planTo,
  returnTo,
  tap,
  text,
  toggle,
} from '../support/rider';

const STOP_SERVICE = 'https://stops.example/departures?mode=direct';

const townAskedByStop = townWith({
  definition: {
    liveSources: [{ format: 'efa', provides: 'departures', url: STOP_SERVICE, feeds: ['x'] }],
  },
});

test('search, plan, results and trip detail make no request and store nothing', async () => {
  const phone = await launch(alderport);
  const stored = () => ({ records: [...phone.records], files: [...phone.disk.keys()] });
  const before = stored();
  await openTab('Plan');
  phone.http.requests.length = 0;

  await planTo('Dunlin Road', { from: 'Palm House' });
  await tap('Later');
  await tap(/^Fastest/);
  await pass(MINUTE);

  expect(heading('To Dunlin Road')).toBeOnTheScreen();
  expect(phone.http.requests).toEqual([]);
  expect(stored()).toEqual(before);
});

test('live times leave nothing stored', async () => {
  const phone = await launch();
  const before = [...phone.records];
  phone.operator.setTrip('x:Red-08:05', { delaySeconds: MINUTE });
  await pass(MINUTE);
  expect([...phone.records]).toEqual(before);
});

test('a cancellation is stored only until its run is over', async () => {
  const phone = await launch(town, { trips: { 'x:Red-08:05': 'canceled' } });
  expect([...phone.records].join()).toContain('Red-08:05');
  await restart(phone.now + 16 * MINUTE);
  expect([...phone.records].join()).not.toContain('Red-08:05');
});

test('a plan is forgotten when the app closes', async () => {
  await launch();
  await planTo('Harbour');
  await restart();
  await openTab('Plan');
  expect(button('To: Where to?')).toBeOnTheScreen();
});

test('following names only the change to a service that is asked stop by stop', async () => {
  const { http } = await launch(townAskedByStop);
  await openTripTo('Harbour');
  http.requests.length = 0;

  await tap('Follow trip');
  await pass(MINUTE);
  expect([...new Set(http.requests)]).toEqual([`${STOP_SERVICE}&name_dm=Junction`]);
});

test('following a single ride asks such a service nothing', async () => {
  const { http } = await launch(townAskedByStop);
  await openTripTo('Mill');
  http.requests.length = 0;

  await tap('Follow trip');
  await pass(MINUTE);
  expect(http.requests).toEqual([]);
});

describe("Google's map", () => {
  const streetMap = () => screen.queryByTestId('street-map', { includeHiddenElements: true });

  test('is not mounted until the rider asks for it', async () => {
    await launch();
    await openTripTo('Harbour');
    expect(streetMap()).toBeNull();

    await tap(/Use Google Maps/);
    expect(streetMap()).not.toBeNull();
  });

  test('then shows on every map, after a restart too', async () => {
    await launch();
    await openTripTo('Harbour');
    await tap(/Use Google Maps/);
    await restart();
    await openStation('Market');
    expect(streetMap()).not.toBeNull();
  });

  test('goes when it is switched off in Settings', async () => {
    await launch();
    await openStation('Market');
    await tap(/Use Google Maps/);
    await returnTo('Settings');
    await toggle('Google Maps');
    await openTripTo('Harbour');
    expect(streetMap()).toBeNull();
  });

  test('is neither mounted nor offered in a build with no key, whatever was chosen before', async () => {
    const phone = await launch();
    await openTab('Settings');
    await toggle('Google Maps');
    phone.StreetMap = null;
    await restart();
    await openTripTo('Harbour');

    expect(streetMap()).toBeNull();
    expect(text('Use Google Maps')).toBeNull();
  });

  test("leaves the paths on the app's own map while its tiles do not load", async () => {
    await launch(town, { prepare: phone => (phone.StreetMap = () => null) });
    await openTripTo('Harbour');
    await tap(/Use Google Maps/);
    expect(screen.getAllByTestId('map-path')).toHaveLength(3);
  });
});

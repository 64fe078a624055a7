import { screen } from '@testing-library/react-native';
import { HttpError } from '../../src/services/Http';
import { DAY, HOUR } from '../../src/transit/time/units';
import { launch, restart, setConnection } from '../support/app';
import { alderport, london, singapore, townWith } from '../support/cities';
import { alertAbout, alertsFile } from '../support/liveNetwork';
import {
  button,
  departures,
  findStop,
  heading,
  openStation,
  openTab,
  returnTo,
  tap,
  text,
} from '../support/rider';
import { at } from '../support/tinyNetwork';

const SIGNAL_FAULT = 'Delays after a signal fault at Larkfield';
const FLOODING = 'Flooding near Hazelmere';
const OUTDATED = 'Alerts fetched 08:00 – may be outdated';

async function follow(line, stop) {
  await findStop(stop);
  await tap(`Follow ${line}`);
  await tap('Back');
}

test('a line that no feed covers gets no all-clear', async () => {
  await launch(townWith({ definition: { alertsSupported: true, liveSources: [] } }));
  await follow('Red', 'Market');
  await openTab('Alerts');
  expect(heading('Alerts are not available for your lines')).toBeOnTheScreen();
});

test('a line that is followed offline gets no all-clear until it has been checked', async () => {
  await launch(alderport, { location: 'denied' });
  await findStop('Deepdale');
  await tap('Back');
  await setConnection('offline');
  await follow('M1', 'Southfields');
  await openTab('Alerts');
  expect(heading('M1 not checked yet')).toBeOnTheScreen();

  await setConnection('unmetered');
  expect(text(SIGNAL_FAULT)).toBeOnTheScreen();
});

describe('an alert on a followed line', () => {
  async function publish(activePeriod) {
    const phone = await launch(townWith({ definition: { alertsSupported: true } }));
    const closure = alertAbout([{ routeId: 'Red' }], 'Mill is closed', { activePeriod });
    phone.operator.alerts = async () => alertsFile(closure);
    await follow('Red', 'Market');
    await openTab('Alerts');
  }

  test('with no start keeps the time that it was first seen through a restart', async () => {
    await publish([]);
    await restart(at('09:00'));
    await openTab('Alerts');
    expect(text('First seen 08:00, until further notice')).toBeOnTheScreen();
  });

  test('gives the year of a date in another year', async () => {
    await publish([{ start: at('05:00', '2025-03-03'), end: at('23:00', '2028-02-01') }]);
    expect(text('From 05:00 on Mon 3 Mar 2025 to 23:00 on Tue 1 Feb 2028')).toBeOnTheScreen();
  });

  test('that starts in 20 minutes is listed as upcoming', async () => {
    await publish([{ start: at('08:20') }]);
    expect(text('Mill is closed')).toBeOnTheScreen();
    expect(text('Upcoming')).toBeOnTheScreen();
  });

  test('that is upcoming is counted apart at a stop', async () => {
    await publish([{ start: at('08:20') }]);
    await openTab('Nearby');
    await openStation('Market');
    expect(text('1 upcoming alert')).toBeOnTheScreen();
  });

  test('stops being upcoming when it starts, offline too', async () => {
    await publish([{ start: at('08:20') }]);
    await setConnection('offline');
    await restart(at('08:20'));
    await openTab('Alerts');
    expect(text('Mill is closed')).toBeOnTheScreen();
    expect(text('Upcoming')).toBeNull();
  });
});

test('alerts come newest first, each with its severity and period', async () => {
  await launch(alderport);
  await follow('R2', 'Deepdale');
  await follow('M1', 'Southfields');
  await openTab('Alerts');

  const headers = screen.getAllByText(new RegExp(`${FLOODING}|${SIGNAL_FAULT}`));
  expect(headers.map(header => header.props.children)).toEqual([SIGNAL_FAULT, FLOODING]);
  for (const words of [
    'Warning',
    'From 07:00 until further notice',
    'Severe',
    'From 05:00 to 14:00',
  ]) {
    expect(text(words)).toBeOnTheScreen();
  }
});

test('a stop shows the alerts of its lines, in a timetable-only city too', async () => {
  await launch(singapore);
  await openStation('Orchard');
  await tap('Read');
  expect(text('Track fault near Somerset')).toBeOnTheScreen();
});

describe('an alert that was heard at 08:00', () => {
  let phone;
  beforeEach(async () => {
    phone = await launch(alderport, { location: 'denied' });
    await follow('R2', 'Deepdale');
  });

  test.each([
    ['the phone is offline', () => setConnection('offline')],
    [
      'the feed refuses',
      () => jest.spyOn(phone.http, 'get').mockRejectedValue(new HttpError('refused')),
    ],
  ])('shows with that time after a restart, when %s', async (_, loseTouch) => {
    await loseTouch();
    await restart(phone.now + HOUR);
    await openTab('Alerts');
    expect(text(FLOODING)).toBeOnTheScreen();
    expect(text(OUTDATED)).toBeOnTheScreen();
  });

  test('keeps that time when only other lines have been checked since', async () => {
    await restart(phone.now + HOUR);
    await findStop('Pinewood');
    await setConnection('offline');
    await returnTo('Alerts');
    expect(text(OUTDATED)).toBeOnTheScreen();
  });

  test('goes when its period ends, offline too', async () => {
    await setConnection('offline');
    await restart(phone.now + 6 * HOUR);
    await openTab('Alerts');
    expect(heading('No known alerts on your lines')).toBeOnTheScreen();
  });
});

test('a followed line survives a new route id', async () => {
  const phone = await launch();
  await follow('Red', 'Market');
  const routes = { 'red-2027': { route_short_name: 'Red' } };
  phone.hosted = [
    await townWith({ trips: ['red-2027: Market 08:05, Mill 08:10'], routes }).build(),
  ];
  await restart(phone.now + 7 * DAY);

  await openStation('Market');
  expect(departures()).toEqual(['Red to Mill in 5 minutes, scheduled']);
  expect(button('Unfollow Red')).toBeOnTheScreen();
});

test('an alert for a whole city outlasts a restart while its feed is down', async () => {
  const source = {
    format: 'gtfsRealtime',
    provides: 'alerts',
    url: 'https://operator.example/sample-london/alerts',
    feeds: [],
  };
  const city = townWith({ definition: { alertsSupported: true, liveSources: [source] } });
  const phone = await launch(city, { others: [london] });
  await openTab('Alerts');
  jest.spyOn(phone.http, 'get').mockRejectedValue(new HttpError('unreachable'));
  await restart(phone.now + HOUR);
  await openTab('Alerts');

  expect(text('Minor delays')).toBeOnTheScreen();
  expect(text(OUTDATED)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { MINUTE } from '../../src/transit/time/units';
import { bringBack, happen, launch, pass, sendToBackground } from '../support/app';
import { london, town, townWith } from '../support/cities';
import { holdNext } from '../support/phone';
import {
  button,
  choose,
  departures,
  heading,
  openTab,
  pin,
  pullToRefresh,
  searchFor,
  stations,
  tap,
  text,
} from '../support/rider';
import { at, metres } from '../support/tinyNetwork';

const BY_THE_MILL = metres(3000, 100);

test('a departure has a countdown, a clock time and a tag', async () => {
  await launch();
  expect(screen.getByLabelText(/^7 to Hill in 8/)).toHaveTextContent(/8 min.*scheduled.*08:08/);
});

test('a line shows its next three departures', async () => {
  const trips = ['05', '10', '15', '20'].map(
    minute => `Red: Market 08:${minute}, Mill 09:${minute}`,
  );
  await launch(townWith({ trips }));
  expect(departures()).toHaveLength(3);
});

test('a train in its last minute reads Now, and is too soon to walk to', async () => {
  await launch(town, { now: at('08:04:30') });
  expect(text('Now')).toBeOnTheScreen();
  expect(departures()[0]).toBe('Red to Junction now, live, too soon to walk to');
});

test('a train more than an hour away shows its clock time alone', async () => {
  await launch(town, { now: at('06:30') });
  expect(screen.getByLabelText(/^Red to Junction at 07:45/)).not.toHaveTextContent(/min/);
});

test('a countdown ticks, offline too, without the list being rendered again', async () => {
  await launch(town, { connection: 'offline' });
  const listProps = () => screen.UNSAFE_getByType(FlatList).props;
  const before = listProps();
  expect(text(/^4\s*min$/)).toBeNull();

  await pass(1);
  expect(text(/^4\s*min$/)).toBeOnTheScreen();
  expect(listProps() === before).toBe(true);
});

describe('location', () => {
  test('a recent fix is enough: Nearby does not wait for a fresh one', async () => {
    await launch(town, {
      prepare: ({ locator }) => {
        const recent = locator.locate();
        locator.locate = ({ maxAgeSeconds }) =>
          maxAgeSeconds > MINUTE ? recent : new Promise(() => {});
      },
    });
    expect(stations()[0]).toMatch('Market');
  });

  test('coming back to the app somewhere else shows the stops there', async () => {
    const { locator } = await launch();
    await sendToBackground();
    locator.position = BY_THE_MILL;
    await bringBack(at('08:20'));
    expect(stations()).toEqual(['Mill, 2 minutes on foot']);
  });

  test('the old place does not return with a fix that was pending when the app was left', async () => {
    const { locator } = await launch();
    const recent = holdNext(locator, 'locate');
    await pullToRefresh();
    let giveUp;
    jest.spyOn(locator, 'locate').mockReturnValueOnce(new Promise(resolve => (giveUp = resolve)));
    await happen(recent.proceed);

    await sendToBackground();
    locator.position = BY_THE_MILL;
    await bringBack(at('08:20'));
    await happen(() => giveUp({ status: 'noFix' }));
    expect(stations()).toEqual(['Mill, 2 minutes on foot']);
  });

  test('with location denied, the rider searches for a stop', async () => {
    await launch(town, { location: 'denied' });
    await tap('Search for a stop');
    await searchFor('Chapel');
    expect(departures()).toEqual(['7 to Hill in 12 minutes, scheduled']);
  });

  test("allowing location in the phone's settings takes effect on return", async () => {
    await launch(town, { location: 'denied' });
    await tap('Turn on location');
    await sendToBackground();
    await bringBack();
    expect(stations()[0]).toMatch('Market');
  });

  test('with no fix, Nearby says so and can try again', async () => {
    const { locator } = await launch(town, { position: null });
    expect(text(/Your phone has no position yet/)).toBeOnTheScreen();

    locator.position = town.position;
    await tap('Locate me again');
    expect(stations()[0]).toMatch('Market');
  });

  test('a rough fix comes with a warning', async () => {
    await launch(town, { prepare: ({ locator }) => (locator.accuracyMetres = 2000) });
    expect(text('Your location may be off by 2 km')).toBeOnTheScreen();
  });

  test('outside the chosen city, the nearest downloaded one is offered', async () => {
    await launch(town, { others: [london], position: london.position });
    await tap('Switch to London (sample)');
    expect(stations()[0]).toMatch('Oxford Circus');
  });

  test('the offer of a nearer city stands above the pins', async () => {
    await launch(town, { others: [london], position: london.position });
    await pin('Market');
    const [first] = screen.getAllByLabelText(/^(Switch to|Market)/);
    expect(first).toHaveAccessibleName('Switch to London (sample)');
  });

  test('Plan offers the nearer city too', async () => {
    await launch(london, { others: [town], position: town.position });
    await openTab('Plan');
    await tap('Switch to Tinytown');
    expect(button(/^To:/)).toBeOnTheScreen();
  });

  test('outside every downloaded city, the list is offered', async () => {
    await launch(town, { position: london.position });
    expect(heading('You are outside Tinytown')).toBeOnTheScreen();
    await tap('Choose a city');
    expect(heading('Cities')).toBeOnTheScreen();
  });

  test('with no stop in range, the nearest is shown', async () => {
    await launch(town, { position: metres(3000, 1500) });
    expect(text('No stops within 1 km')).toBeOnTheScreen();
    expect(stations()).toEqual(['Mill, 1.5 km away']);
  });
});

test('with nothing for 90 minutes, the next departure is named with its day', async () => {
  await launch(town, { now: at('15:00') });
  expect(text('Next: 07:45 tomorrow')).toBeOnTheScreen();
});

test('a bus that has just left is never named as the next one', async () => {
  await launch(town, { now: at('08:07') });
  await choose('Regional rail');
  await sendToBackground();
  await bringBack(at('08:14'));
  await pass(1);
  await choose('Bus');
  expect(text('Next: 08:08 tomorrow')).toBeOnTheScreen();
});

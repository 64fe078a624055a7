import { screen } from '@testing-library/react-native';
import { launch, pass, restart } from '../support/app';
import { alderport, london, town, townWith } from '../support/cities';
import { watchReads } from '../support/phone';
import {
  choose,
  departures,
  heading,
  openStation,
  openTab,
  pin,
  stations,
  tap,
  text,
} from '../support/rider';
import { at, metres } from '../support/tinyNetwork';

const chosenChip = () => screen.getByRole('radio', { checked: true });

test('a mixed station shows only the lines of the chosen mode', async () => {
  await launch();
  await choose('Subway');
  expect(stations()).toEqual(['Market, 2 minutes on foot']);
  expect(departures()).toEqual([
    'Red to Junction in 5 minutes, live',
    'Red to Junction in 25 minutes, live',
  ]);
});

test('a tap on a chip reads nothing and requests nothing', async () => {
  const phone = await launch(alderport, { prepare: watchReads });
  await pass(10);
  phone.reads.mockClear();
  phone.http.requests.length = 0;

  for (const chip of ['Subway', 'Regional rail', 'Bus', 'All']) {
    await choose(chip);
  }
  expect(phone.reads).not.toHaveBeenCalled();
  expect(phone.http.requests).toEqual([]);
});

test('the chip survives a restart', async () => {
  await launch();
  await choose('Bus');
  await restart();
  expect(chosenChip()).toHaveAccessibleName('Bus');
});

test('each city remembers its own chip', async () => {
  await launch(town, { others: [london] });
  await choose('Bus');
  await openTab('Settings');
  await tap('Use London (sample)');
  await openTab('Nearby');
  expect(chosenChip()).toHaveAccessibleName('All');

  await tap('Switch to Tinytown');
  expect(chosenChip()).toHaveAccessibleName('Bus');
});

test('Stop detail has the same chips', async () => {
  await launch();
  await openStation('Market');
  await choose('Bus');
  expect(departures()).toEqual(['7 to Hill in 8 minutes, scheduled']);
});

test("a station opens under Nearby's chip", async () => {
  await launch();
  await choose('Bus');
  await openStation('Market');
  expect(chosenChip()).toHaveAccessibleName('Bus');
});

test("a chip tapped on Stop detail leaves Nearby's alone", async () => {
  await launch();
  await openStation('Market');
  await choose('Bus');
  await tap('Back');
  expect(chosenChip()).toHaveAccessibleName('All');
});

describe('Subway on a bus stop', () => {
  beforeEach(async () => {
    await launch();
    await openStation('Chapel');
    await choose('Subway');
  });

  test('shows the subway next door, with the walk from this stop', () => {
    expect(stations()).toContain('Market, 7 minutes on foot');
    expect(departures('Red')).toHaveLength(2);
  });

  test('is still there after a look at the station next door', async () => {
    await openStation('Market');
    await tap('Back');
    expect(heading(/^Chapel/)).toBeOnTheScreen();
  });
});

test('a pinned station with nothing under the chip keeps its row and says so', async () => {
  await launch();
  await pin('Chapel');
  await choose('Subway');
  expect(stations()[0]).toMatch('Chapel');
  expect(text('No subway departures here')).toBeOnTheScreen();
});

describe('Subway, with only buses near', () => {
  beforeEach(async () => {
    await launch(town, { position: metres(0, 1300) });
    await choose('Subway');
  });

  test("shows the nearest subway station's departures", () => {
    expect(text('No subway within 1 km')).toBeOnTheScreen();
    expect(departures('Red')).toHaveLength(2);
  });

  test('offers All', async () => {
    await tap('Show all');
    expect(stations()[0]).toMatch('Chapel');
  });
});

test('an empty chip does not skip a first train that has just come within 90 minutes', async () => {
  const trips = ['Red: Market 09:32, Mill 09:40', '7: Market 08:30, Hill 08:50'];
  await launch(townWith({ trips }), { connection: 'offline' });
  await pass(180);
  await choose('Subway');
  expect(text(/^Next:/)).toHaveTextContent('Next: 09:32');
});

test('a station whose timetable has run out is not said to be missing', async () => {
  await launch(town, { now: at('22:00', '2027-02-07'), connection: 'offline' });
  await choose('Subway');
  expect(heading(/^No subway/)).toHaveTextContent('No subway departures in the next 90 minutes');
});

test('a mode that the city lacks says so', async () => {
  await launch(london);
  await choose('Regional rail');
  expect(heading('The London (sample) timetable has no regional rail')).toBeOnTheScreen();
});

test.each(['Regional rail', 'Bus'])('a rail replacement bus shows under %s', async chip => {
  const trips = ['S1: Market 08:10, Mill 08:30'];
  await launch(townWith({ trips, routes: { S1: { route_type: 714 } } }), { connection: 'offline' });
  await choose(chip);
  expect(departures()).toEqual(['Replacement bus, S1 to Mill in 10 minutes, scheduled']);
});

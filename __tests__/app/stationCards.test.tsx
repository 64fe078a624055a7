import { screen } from '@testing-library/react-native';
import { launch } from '../support/app';
import { town, townWith } from '../support/cities';
import { departures, openStation, pin, stations, tap, text, toggle } from '../support/rider';

describe('a station whose line also stops nearer', () => {
  const FROM_CHAPEL = '7 to Hill in 12 minutes, scheduled';

  beforeEach(() => launch(town));

  test('keeps its place, without its times', () => {
    expect(stations()).toEqual(['Market, 2 minutes on foot', 'Chapel, 7 minutes on foot']);
    expect(departures()).not.toContain(FROM_CHAPEL);
  });

  test('shows its times on a tap', async () => {
    await tap(/^Chapel,/);
    expect(departures('7')).toEqual(['7 to Hill in 8 minutes, scheduled', FROM_CHAPEL]);
  });

  test('shows its times once it is pinned', async () => {
    await pin('Chapel');
    expect(departures()).toContain(FROM_CHAPEL);
  });
});

describe("a big station's card", () => {
  const linesShown = () =>
    departures()
      .map(departure => departure[0])
      .join('');

  beforeEach(async () => {
    await launch(
      townWith({ trips: [...'ABCDE'].map(line => `${line}: Market 08:10, Mill 08:20`) }),
    );
    await toggle('Only B');
  });

  test('narrows to the line whose badge is tapped', () => {
    expect(linesShown()).toBe('B');
  });

  test('narrows to several lines', async () => {
    await toggle('Only D');
    expect(linesShown()).toBe('BD');
  });

  test('widens again with "All lines"', async () => {
    await tap('All lines');
    expect(linesShown()).toBe('ABCDE');
  });

  test('opens Stop detail on the chosen line', async () => {
    await openStation('Market');
    expect(linesShown()).toBe('B');
  });
});

test('one tag serves a row whose times are all scheduled', async () => {
  await launch(town, { connection: 'offline' });
  expect(screen.getByLabelText(/^Red to/)).not.toHaveTextContent(/scheduled.*scheduled/);
  expect(screen.getByLabelText(/^Red to/)).toHaveTextContent(/25 min.*08:25.*scheduled/);
});

test("a rail destination's row has its next train's line and platform", async () => {
  const city = townWith({
    trips: ['Blue: Market 08:20, Mill 08:30', 'Coast: Market 08:10, Mill 08:20'],
    routes: { Coast: { route_type: 2 } },
    stops: { Market: [100, 0, { platform_code: '4' }] },
  });
  await launch(city);
  expect(screen.getByLabelText(/^Coast to Mill.*Blue to Mill/)).toHaveTextContent(
    /^Mill\s*Coast\s*Platform 4\s*10 min/,
  );
});

test("a bus's via stands apart from its destination", async () => {
  const trips = [['7: Market 08:10, Hill 08:20', { trip_headsign: 'Hill via High St' }]];
  await launch(townWith({ trips }));
  expect(text('Hill')).toBeOnTheScreen();
  expect(text('via High St')).toBeOnTheScreen();
});

test('a pick-up that must be booked is marked', async () => {
  await launch(townWith({ trips: ['7: Market 08:10 must-book, Hill 08:20'] }));
  expect(text('Book ahead')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { TransitMap } from '../../src/components/TransitMap';
import { launch } from '../support/app';
import { town, townWith } from '../support/cities';
import { departures, openStation, tap, toggle } from '../support/rider';
import { metres } from '../support/tinyNetwork';

const linesInOrder = () => departures().map(departure => departure.split(' ')[0]);

async function openMarket(city) {
  await launch(city);
  await openStation('Market');
}

test('Stop detail opens grouped by route', async () => {
  await openMarket(town);
  expect(linesInOrder()).toEqual(['Red', 'Red', '7']);
});

test('Stop detail can list its departures in order of time', async () => {
  await openMarket(town);
  await tap('List by time');
  expect(linesInOrder()).toEqual(['Red', '7', 'Red']);
});

describe('a line with ten departures', () => {
  const trains = range(10, 20).map(minute => `Red: Market 08:${minute}, Mill 09:${minute}`);

  beforeEach(() => openMarket(townWith({ trips: [...trains, '7: Market 08:08, Hill 08:30'] })));

  test('shows one row of them at first', () => {
    expect(departures('Red').length).toBeLessThan(5);
  });

  test('shows the rest on a tap', async () => {
    await tap(/^Show \d more to Mill/);
    expect(departures('Red')).toHaveLength(10);
  });

  test('shows them all when it is the chosen line', async () => {
    await toggle('Only Red');
    expect(departures()).toHaveLength(10);
  });
});

describe('the map of a station with two kerbs', () => {
  const namedOnMap = () => screen.UNSAFE_getByType(TransitMap).props.landmarks;

  beforeEach(() =>
    openMarket(
      townWith({
        trips: [
          '7: East 08:10, Hill 08:30',
          '7: West 08:12, Mill 08:30',
          '9: West 08:15, Mill 08:30',
        ],
        stops: { East: [120, 0, { stop_name: 'Market' }], West: [80, 0, { stop_name: 'Market' }] },
      }),
    ),
  );

  test('names each kerb by its lines', () => {
    expect(namedOnMap()).toContainEqual({ name: '7', ...metres(120) });
    expect(namedOnMap()).toContainEqual({ name: '7, 9', ...metres(80) });
  });

  test("names only the chosen line's kerb", async () => {
    await toggle('Only 9');
    expect(namedOnMap()).toEqual([{ name: '9', ...metres(80) }]);
  });

  test('points out the kerb of one direction', async () => {
    await tap('Show where the 7 to Hill stops');
    expect(namedOnMap()).toEqual([{ name: '7', ...metres(120) }]);
  });
});

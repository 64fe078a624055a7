import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Text } from 'react-native-svg';
import { lightColors } from '../../src/theme/colors';
import { line } from '../../tools/map/__tests__/line';
import { happen, launch, pass } from '../support/app';
import { town, townWith } from '../support/cities';
import { watchReads } from '../support/phone';
import { openStation, openTripTo, tap, text } from '../support/rider';
import { metres } from '../support/tinyNetwork';

const CREDIT = '© OpenStreetMap contributors';

const mappedTown = townWith({
  osm: [
    { tags: { highway: 'residential', name: 'Corn Street' }, line: line('-600,0 100,0 600,0') },
    { tags: { natural: 'coastline' }, line: line('7000,-900 9000,7000') },
  ],
});

const streetNames = () => screen.UNSAFE_queryAllByType(Text).map(label => label.props.children);
const scale = () => screen.getByTestId('map-scale', { includeHiddenElements: true }).props.children;
const rider = () =>
  screen.UNSAFE_queryAllByType(Circle).find(dot => dot.props.fill === lightColors.mapRider)?.props;

/** Does something that moves the map, and waits for it to come to rest. */
async function move(action) {
  await action;
  await pass(1);
}

function gesture(name, from, to) {
  const events = [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    to,
    { state: State.END, ...to },
  ];
  return move(happen(() => fireGestureHandler(getByGestureTestId(name), events)));
}

test("a stop's map names its street and credits OpenStreetMap, with no signal", async () => {
  await launch(mappedTown, { connection: 'offline' });
  await openStation('Market');
  expect(streetNames()).toContain('Corn St');
  expect(text(CREDIT)).toBeOnTheScreen();
});

test('a region with no streets draws its paths, and credits nobody', async () => {
  await launch(town);
  await openTripTo('Lighthouse');
  expect(screen.getAllByTestId('map-path')).toHaveLength(4);
  expect(text(CREDIT)).toBeNull();
});

test('a tile that cannot be read leaves the trip and its paths on the screen', async () => {
  const phone = await launch(mappedTown, { prepare: watchReads });
  phone.reads.mockImplementation(sql => {
    if (sql.includes('map_tiles')) {
      throw new Error('disk I/O error');
    }
  });
  await openTripTo('Lighthouse');
  expect(screen.queryByTestId('map-water-layer')).toBeNull();
  expect(screen.getAllByTestId('map-path')).toHaveLength(4);
});

test('a rider who withholds their location has no dot', async () => {
  await launch(mappedTown, { location: 'denied' });
  await openTripTo('Lighthouse', { from: 'Market' });
  expect(rider()).toBeUndefined();
});

describe("a trip's map", () => {
  let phone;
  beforeEach(async () => {
    phone = await launch(mappedTown);
    await openTripTo('Lighthouse');
  });

  test('shows the sea', () => {
    expect(screen.getByTestId('map-water-layer')).toBeOnTheScreen();
  });

  test('frames a walk whose card is tapped, closely enough to name its street', async () => {
    expect(streetNames()).toEqual([]);
    await move(happen(() => fireEvent.press(screen.getByText(/^Walk .* to Market/))));
    expect(streetNames()).toContain('Corn St');
  });

  test('goes back to the whole trip when it is reset', async () => {
    const before = rider();
    await move(tap('Show the ride to Harbour on the map'));
    await move(tap('Reset the map'));
    expect(rider()).toEqual(before);
    expect(screen.queryByRole('button', { name: 'Reset the map' })).toBeNull();
  });

  test('follows a drag', async () => {
    const { cx } = rider();
    await gesture('map-drag', { translationX: 0 }, { translationX: 60, velocityX: 0 });
    expect(rider().cx).toBeCloseTo(cx + 60);
  });

  test('zooms with a pinch', async () => {
    await move(tap('Show the walk to Market on the map'));
    expect(scale()).toBe('50 m');
    await gesture('map-pinch', { scale: 1 }, { scale: 0.25 });
    expect(scale()).toBe('200 m');
  });

  test('zooms with one finger', async () => {
    await move(tap('Show the walk to Market on the map'));
    await move(tap('Zoom out'));
    expect(scale()).toBe('100 m');
  });

  test('follows the rider, and leaves the view where they put it', async () => {
    await move(tap('Show the walk to Market on the map'));
    const { cx } = rider();
    phone.locator.position = metres(50, 0);
    await pass(15);
    expect(rider().cx).toBeGreaterThan(cx + 30);
    expect(scale()).toBe('50 m');
  });
});

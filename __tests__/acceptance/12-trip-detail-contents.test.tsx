import { screen, within } from '@testing-library/react-native';
import { launch } from '../support/app';
import { town } from '../support/cities';
import { heading, openTripTo, text } from '../support/rider';

beforeEach(async () => {
  await launch(town);
  await openTripTo('Lighthouse');
});

test('a trip has a strip map', () => {
  expect(screen.getByRole('img', { name: 'Strip map, 08:03 – 08:34' })).toBeOnTheScreen();
});

test('the map has a path for each leg, with the walks dashed', () => {
  const map = within(screen.getByRole('img', { name: 'Map of the trip' }));
  const dashed = map.getAllByTestId('map-path').map(path => Boolean(path.props.strokeDasharray));
  expect(dashed).toEqual([true, false, false, true]);
});

test('every intermediate stop is listed with its time', () => {
  for (const words of ['Mill', '08:10', 'Orchard', '08:25']) {
    expect(text(words)).toBeOnTheScreen();
  }
});

test('there is one card for the one change', () => {
  expect(screen.getAllByRole('heading', { name: /^Change at/ })).toHaveLength(1);
  expect(heading('Change at Junction')).toBeOnTheScreen();
});

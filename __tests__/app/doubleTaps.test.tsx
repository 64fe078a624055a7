import { launch } from '../support/app';
import { town } from '../support/cities';
import {
  button,
  doubleTap,
  openStation,
  openTab,
  openTripTo,
  pin,
  returnTo,
  tap,
  text,
} from '../support/rider';

beforeEach(() => launch(town));

test('a double tap on Unpin leaves the pin that moves up into its place', async () => {
  await pin('Mill');
  await pin('Orchard');
  await tap('Edit');
  await doubleTap('Unpin Mill', 'Unpin Orchard');
  expect(text('1 of 20')).toBeOnTheScreen();
});

test('a double tap on Unfollow leaves the line that moves up into its place', async () => {
  await openStation('Market');
  await tap('Follow Red');
  await tap('Follow 7');
  await returnTo('Alerts');
  await doubleTap('Unfollow Red', 'Unfollow 7');
  expect(button(/^Unfollow/)).toHaveAccessibleName('Unfollow 7');
});

test('a double tap on Follow trip leaves the trip followed', async () => {
  await openTripTo('Harbour');
  await doubleTap('Follow trip', 'Stop following');
  expect(button('Stop following')).toBeOnTheScreen();
});

test('a double tap on Clear everything stays on the welcome screen', async () => {
  await openTab('Settings');
  await tap('Clear all local data');
  await doubleTap('Clear everything', 'Use my location');
  expect(button('Use my location')).toBeOnTheScreen();
});

test('a stepper takes both taps', async () => {
  await openTab('Settings');
  await doubleTap('Walk faster');
  expect(text('1.5 m/s')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { launch } from '../support/app';
import { openStation, openTripTo, planTo } from '../support/rider';

/** On iOS 26 a swipe from anywhere goes back, unless the screen opts out. */
const swipesBackFromAnywhere = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled !== false;

beforeEach(() => launch());

test.each([
  ['Stop', () => openStation('Market')],
  ['Trip', () => openTripTo('Harbour')],
])('dragging the map on %s does not swipe back', async (_, open) => {
  await open();
  expect(swipesBackFromAnywhere()).toBe(false);
});

test("a screen without a map keeps the phone's own back swipe", async () => {
  await planTo('Harbour');
  expect(swipesBackFromAnywhere()).toBe(true);
});

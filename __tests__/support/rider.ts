import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { happen } from './app';

// What a rider does and reads, by the roles and labels that a screen reader would use.

const LIST_BATCH_MILLISECONDS = 50;
const PAUSE_MILLISECONDS = 1000;
const TALL_SCREEN = { x: 0, y: 0, width: 400, height: 100_000 };

const press = element => happen(() => fireEvent.press(element));
const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
const labels = pattern => screen.queryAllByLabelText(pattern).map(labelOf);

/** Where several buttons show the same word, the one with just that label. */
export function button(name) {
  const labelled = screen.getAllByRole('button', { name }).find(each => labelOf(each) === name);
  return labelled ?? screen.getByRole('button', { name });
}

export const heading = name => screen.queryByRole('heading', { name });
export const text = words => screen.queryByText(words);

export const tap = name => press(button(name));
export const openTab = name => press(screen.getByRole('tab', { name }));
export const choose = name => press(screen.getByRole('radio', { name }));
export const toggle = name => press(screen.getByRole('switch', { name }));

/** Two quick taps in one spot. The second lands on the button that is there by then. */
export async function doubleTap(first, second = first) {
  const touch = () => ({ timeStamp: Date.now(), nativeEvent: { pageX: 100, pageY: 100 } });
  await happen(() => jest.advanceTimersByTimeAsync(PAUSE_MILLISECONDS));
  await happen(() => fireEvent.press(button(first), touch()));
  await happen(() => fireEvent.press(button(second), touch()));
}

export const type = (label, words) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), words));

export const pullToRefresh = () =>
  happen(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

/** A list draws only its first rows until it learns how much room it has. */
export const showWholeList = () =>
  happen(() => {
    for (const list of screen.root.findAll(n => n.type === 'RCTScrollView' && n.props.getItem)) {
      fireEvent(list, 'layout', { nativeEvent: { layout: TALL_SCREEN } });
      fireEvent(list, 'contentSizeChange', TALL_SCREEN.width, TALL_SCREEN.height);
    }
  }, LIST_BATCH_MILLISECONDS);

/** Like "Market, 2 minutes on foot", from the top down. */
export const stations = () => labels(/ (on foot|away)$/);

/** Like "Red to Junction in 5 minutes, live", for every line or for those that start with a text. */
export const departures = (start = '') =>
  labels(/, (live|scheduled)/)
    .flatMap(label => label.split('. '))
    .filter(departure => departure.startsWith(start));

/** The cards on Results, like "Fastest, leave 08:03, arrive 08:30, ...". */
export const options = () => labels(/, leave \d/);
export const arrivalOf = option => /arrive (\d\d:\d\d)/.exec(option)[1];

/** A slim station takes one tap to grow into a card, and the next opens it. */
export async function openStation(name) {
  const sign = new RegExp(`^${name},`);
  if (screen.queryByRole('button', { name: sign, expanded: false })) {
    await tap(sign);
  }
  await tap(sign);
}

/** Types into the open search and takes the first result of that name. */
export async function searchFor(name) {
  await type(/^(Where from|Where to|Which stop)\?$/, name);
  await press(screen.getAllByRole('button', { name })[0]);
}

export async function findStop(name) {
  await tap('Find a stop');
  await searchFor(name);
}

export async function pin(name) {
  await findStop(name);
  await tap('Pin stop');
  await tap('Back');
}

/** `when` is like `['Arrive by', '2027-01-08 09:00']`. */
export async function planTo(destination, { from, when } = {}) {
  await openTab('Plan');
  if (from) {
    await tap(/^From:/);
    await searchFor(from);
  }
  await tap(/^To:/);
  await searchFor(destination);
  if (when) {
    await choose(when[0]);
    await tap(/Today \d/);
    await type('Date and time', when[1]);
  }
  await tap('Plan');
}

export async function openTripTo(destination, plan) {
  await planTo(destination, plan);
  await tap(/^Fastest/);
}

export async function followTripTo(destination, plan) {
  await openTripTo(destination, plan);
  await tap('Follow trip');
}

/** Closes every screen that lies over the tabs, then opens one of them. */
export async function returnTo(tab) {
  while (!screen.queryByRole('tab', { name: tab })) {
    await tap('Back');
  }
  await openTab(tab);
}

import { screen } from '@testing-library/react-native';
import { launch, restart } from '../support/app';
import { london } from '../support/cities';
import {
  button,
  choose,
  findStop,
  openTab,
  options,
  searchFor,
  tap,
  text,
  type,
} from '../support/rider';

const savedPlaces = () =>
  screen.queryAllByLabelText(/^Plan to /).map(({ props }) => props.accessibilityLabel);

async function setHome(name) {
  await openTab('Plan');
  await tap(/^Set Home/);
  await type('Where is Home?', name);
  await tap(name);
}

async function startSaving(name) {
  await openTab('Plan');
  await tap('Add a place');
  await type('Which place?', name);
  await tap(name);
}

test('one tap on Home plans there from here, now', async () => {
  await launch();
  await setHome('Lighthouse');
  await choose('Arrive by');
  await tap(/^Plan to Home/);
  expect(options()[0]).toMatch(/^Fastest.*leave 08:0\d/);
});

test('a saved place is still there after a restart', async () => {
  await launch();
  await setHome('Lighthouse');
  await restart();
  await openTab('Plan');
  expect(savedPlaces()).toEqual(['Plan to Home, Lighthouse']);
});

test("a result's bookmark saves it as Work", async () => {
  await launch();
  await openTab('Plan');
  await tap(/^To:/);
  await type('Where to?', 'lighthouse');
  await tap('Save Lighthouse');
  await choose('Work');
  await tap('Save');
  await tap('Back');
  expect(savedPlaces()).toEqual(['Plan to Work, Lighthouse']);
});

test("the rider's position is saved under a name of their own", async () => {
  await launch();
  await openTab('Plan');
  await tap('Add a place');
  await tap('Current location');
  await type('Name', " Mum's  flat ");
  await tap('Save');
  expect(savedPlaces()).toEqual(["Plan to Mum's flat, Near Market"]);
});

test('a saved place can be renamed', async () => {
  await launch();
  await setHome('Lighthouse');
  await tap('Edit Home');
  await type('Name', 'Old home');
  await tap('Save');
  expect(savedPlaces()).toEqual(['Plan to Old home, Lighthouse']);
});

test('a saved place can be removed', async () => {
  await launch();
  await setHome('Lighthouse');
  await tap('Edit Home');
  await tap('Remove place');
  expect(savedPlaces()).toEqual([]);
});

test('saving under a name that is taken warns, then replaces that place', async () => {
  await launch();
  await setHome('Lighthouse');
  await startSaving('Junction');
  await type('Name', 'home');
  expect(text('This replaces Lighthouse as Home.')).toBeOnTheScreen();
  await tap('Save');
  expect(savedPlaces()).toEqual(['Plan to Home, Junction']);
});

test.each([
  [' ', 'Give it a name.'],
  ['x'.repeat(41), 'Use up to 40 characters.'],
])('the name "%s" is refused with its reason', async (name, reason) => {
  await launch();
  await startSaving('Lighthouse');
  await type('Name', name);
  expect(text(reason)).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
});

test('a saved place can be typed as the start of a trip', async () => {
  await launch();
  await setHome('Lighthouse');
  await tap(/^From:/);
  await searchFor('Home');
  expect(button('From: Home')).toBeOnTheScreen();
});

test('"Clear all local data" removes saved places', async () => {
  const phone = await launch();
  await setHome('Lighthouse');
  await openTab('Settings');
  await tap('Clear all local data');
  await tap('Clear everything');
  expect([...phone.records.values()].join()).not.toContain('Lighthouse');
});

describe('"Directions to here" on Stop', () => {
  test('plans a trip to that station', async () => {
    await launch();
    await findStop('Junction');
    await tap('Directions to here');
    expect(options()[0]).toMatch(/^Fastest/);
  });

  test('asks where from when location is off, and goes on in Plan', async () => {
    await launch(undefined, { location: 'denied' });
    await findStop('Junction');
    await tap('Directions to here');
    await searchFor('Market');
    expect(button('From: Market')).toBeOnTheScreen();
    expect(button('To: Junction')).toBeOnTheScreen();
  });

  test('is absent in a city with no planning', async () => {
    await launch(london);
    await findStop('Victoria');
    expect(screen.queryByLabelText('Directions to here')).toBeNull();
  });
});

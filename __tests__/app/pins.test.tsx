import { fireEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { openStores } from '../../src/storage/stores';
import { happen, launch, restart } from '../support/app';
import { london, town, townWith } from '../support/cities';
import {
  button,
  departures,
  findStop,
  heading,
  openStation,
  openTab,
  pin,
  returnTo,
  showWholeList,
  stations,
  tap,
  text,
  toggle,
} from '../support/rider';

const stationNames = () => stations().map(station => station.split(',')[0]);

async function updateTo(phone, city) {
  phone.hosted = [await city.build()];
  await openTab('Settings');
  await tap('Update Tinytown');
  await openTab('Nearby');
}

test('a pin shows its departures at any distance', async () => {
  await launch();
  await pin('Junction');
  expect(stations()[0]).toBe('Junction, 6 km away');
  expect(departures()).toContain('Blue to Harbour in 20 minutes, live');
});

test('a pinned station is not listed a second time', async () => {
  await launch();
  await pin('Chapel');
  await showWholeList();
  expect(stationNames()).toEqual(['Chapel', 'Market']);
});

test('pins show with location denied', async () => {
  await launch(town, { location: 'denied' });
  await pin('Chapel');
  expect(departures()).toEqual(['7 to Hill in 12 minutes, scheduled']);
});

test('unpinning the last stop removes the section', async () => {
  await launch();
  await pin('Chapel');
  await openStation('Chapel');
  await tap('Unpin stop');
  await tap('Back');
  expect(heading('Pinned')).toBeNull();
});

test('the 21st pin is refused with a message', async () => {
  const elsewhere = range(19).map(n => ({
    regionId: 'far',
    stopId: `far:${n}`,
    name: `Stop ${n}`,
    lat: 0,
    lon: 0,
    createdAt: 0,
  }));
  await launch(town, {
    prepare: async phone => (await openStores(phone)).pins.update(() => elsewhere),
  });
  await pin('Chapel');
  await findStop('Mill');
  await tap('Pin stop');

  expect(text('You can pin up to 20 stops. Unpin one first.')).toBeOnTheScreen();
  await returnTo('Settings');
  expect(text('20 of 20')).toBeOnTheScreen();
});

test.each([
  ['dragging', 'reorder', { from: 1, to: 0 }],
  ['a screen reader', 'accessibilityAction', { nativeEvent: { actionName: 'up' } }],
])('an order set by %s survives a restart', async (_, eventName, event) => {
  await launch();
  await pin('Chapel');
  await pin('Mill');
  await tap('Edit');
  await happen(() => fireEvent(button('Mill'), eventName, event));
  await restart();
  expect(stationNames().slice(0, 2)).toEqual(['Mill', 'Chapel']);
});

test('Undo puts an unpinned stop back in its place', async () => {
  await launch();
  await pin('Mill');
  await pin('Orchard');
  await tap('Edit');
  await tap('Unpin Mill');
  await tap('Undo');
  await restart();
  expect(stationNames().slice(0, 2)).toEqual(['Mill', 'Orchard']);
});

describe('the list of pins', () => {
  beforeEach(async () => {
    await launch(town, { others: [london] });
    await pin('Junction');
    await openTab('Settings');
  });

  test("shows each one's lines", async () => {
    await tap('Pinned stops');
    expect(button('Junction')).toHaveTextContent(/Red.*Blue/);
  });

  test("names the lines of another city's pins too", async () => {
    await tap('Use London (sample)');
    await tap('Pinned stops');
    expect(button('Junction')).toHaveTextContent(/Red, Blue/);
  });
});

test.each([
  ['before', [() => toggle('Only 7'), () => tap('Pin stop')]],
  ['after', [() => tap('Pin stop'), () => toggle('Only 7')]],
])('a pin remembers the line that was chosen %s pinning', async (_, steps) => {
  await launch();
  await openStation('Market');
  for (const step of steps) {
    await step();
  }
  await restart();
  expect(departures()).toEqual(['7 to Hill in 8 minutes, scheduled']);
});

test("Plan's search offers the pins", async () => {
  await launch();
  await pin('Junction');
  await openTab('Plan');
  await tap('To: Where to?');
  await tap('Junction');
  expect(button('To: Junction')).toBeOnTheScreen();
});

test('a pin that cannot be saved is taken back, with a message', async () => {
  const { keyValues } = await launch();
  jest.spyOn(keyValues, 'set').mockRejectedValue(new Error('Disk full'));
  await pin('Chapel');
  expect(text(/could not be saved/)).toBeOnTheScreen();
  expect(heading('Pinned')).toBeNull();
});

describe('after a package update', () => {
  test('a pin follows its stop to a new id', async () => {
    const phone = await launch();
    await pin('Mill');
    await updateTo(
      phone,
      townWith({
        trips: ['9: 900 08:30, Hill 08:40'],
        stops: { 900: [3010, 0, { stop_name: 'Mill' }] },
      }),
    );
    expect(stationNames()).toEqual(['Mill']);
    expect(departures()).toEqual(['9 to Hill in 30 minutes, scheduled']);
  });

  test('a pin does not follow its old id to another stop', async () => {
    const phone = await launch();
    await pin('Mill');
    await updateTo(phone, townWith({ stops: { Mill: [4500, 0, { stop_name: 'Quarry' }] } }));
    expect(text('Not in the current timetable')).toBeOnTheScreen();
    expect(stationNames()).not.toContain('Quarry');
  });

  describe('that joins two pinned stops into one station', () => {
    beforeEach(async () => {
      const phone = await launch(townWith({ stops: { Chapel: [150, 0] } }));
      await pin('Market');
      await pin('Chapel');
      await updateTo(phone, townWith({ stops: { Chapel: [150, 0, { stop_name: 'Market' }] } }));
    });

    test('the station is listed once', () => {
      expect(stationNames()).toEqual(['Market']);
    });

    test('one tap unpins it', async () => {
      await findStop('Market');
      await tap('Unpin stop');
      expect(button('Pin stop')).toBeOnTheScreen();
    });
  });
});

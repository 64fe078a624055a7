import { MINUTE } from '../../src/transit/time/units';
import { happen, launch, pass, restart } from '../support/app';
import { london, singapore, town, townWith } from '../support/cities';
import { holdNext } from '../support/phone';
import {
  button,
  followTripTo,
  heading,
  openStation,
  openTab,
  options,
  planTo,
  returnTo,
  stations,
  tap,
  text,
} from '../support/rider';

async function clearEverything() {
  await returnTo('Settings');
  await tap('Clear all local data');
  await tap('Clear everything');
}

test('a downloaded city shows its size, last day, version and credit', async () => {
  const { hosted } = await launch(london);
  await openTab('Settings');
  for (const words of [
    /0.1 MB/,
    /Valid to 10 Feb/,
    RegExp(hosted[0].entry.packageVersion),
    /are invented/,
  ]) {
    expect(text(words)).toBeOnTheScreen();
  }
});

test('a city that is added becomes the one in use', async () => {
  const { hosted } = await launch();
  hosted.push(await london.build());
  await openTab('Settings');
  await tap('Add a city');
  await tap('London (sample)');
  expect(button('Use Tinytown')).toBeOnTheScreen();
});

test('deleting the city in use frees its file and moves to another', async () => {
  const { disk } = await launch(town, { others: [london] });
  await openTab('Settings');
  await tap('Delete Tinytown');
  await tap('Delete');
  await openTab('Nearby');

  expect(heading('You are outside London (sample)')).toBeOnTheScreen();
  expect([...disk.keys()]).toEqual([expect.stringContaining('london')]);
});

test('deleting a city ends the trip that is followed there', async () => {
  const { notifications } = await launch();
  await followTripTo('Harbour');
  await returnTo('Settings');
  await tap('Delete Tinytown');
  await tap('Delete');
  expect(heading('Pick your city')).toBeOnTheScreen();
  expect(notifications.pending).toEqual([]);
});

describe('a walking speed turned all the way down', () => {
  beforeEach(async () => {
    await launch();
    await openTab('Settings');
    for (let taps = 0; taps < 6; taps++) {
      await tap('Walk slower');
    }
  });

  test('stops at 0.8 m/s', () => {
    expect(text('0.8 m/s')).toBeOnTheScreen();
  });

  test('holds for boards after a restart', async () => {
    await restart();
    expect(stations()[0]).toBe('Market, 3 minutes on foot');
  });

  test('holds for trips', async () => {
    await planTo('Harbour');
    expect(options()[0]).toMatch('3 minutes on foot');
  });
});

describe('Clear all local data', () => {
  test('does nothing until it is confirmed', async () => {
    await launch();
    await openTab('Settings');
    await tap('Clear all local data');
    await tap('Cancel');
    await restart();
    expect(stations()[0]).toMatch('Market');
  });

  test('leaves no file, record or warning, and returns to onboarding', async () => {
    const phone = await launch(singapore, { others: [london] });
    await openStation('Orchard');
    await tap('Pin stop');
    await tap('Follow NS');
    await tap('Back');
    await followTripTo('Marina Bay');
    await clearEverything();
    await pass(MINUTE);

    expect([...phone.disk.keys(), ...phone.records.keys(), ...phone.notifications.pending]).toEqual(
      [],
    );
    expect(button('Use my location')).toBeOnTheScreen();
  });

  test('is not undone by a download that was under way', async () => {
    const phone = await launch();
    phone.hosted = [await townWith({ firstDay: '2027-01-07' }).build()];
    const download = holdNext(phone.files, 'download');
    await openTab('Settings');
    await tap('Update Tinytown');
    await clearEverything();
    await happen(download.proceed);
    expect([...phone.disk.keys(), ...phone.records.keys()]).toEqual([]);
  });

  test('is not undone by alerts that were on their way', async () => {
    const phone = await launch(singapore);
    const request = holdNext(phone.http, 'get');
    await openStation('Orchard');
    await clearEverything();
    await happen(request.proceed);
    expect(phone.records.size).toBe(0);
  });
});

import { packageFileName } from '../../src/api/catalog';
import { launch, pass, restart } from '../support/app';
import { london, town } from '../support/cities';
import { holdNext, watchReads } from '../support/phone';
import { departures, heading, openStation, searchFor, stations, tap } from '../support/rider';

const CRASH = 'Something went wrong';

const failReads = phone =>
  phone.reads.mockImplementation(() => {
    throw new Error('Disk I/O error');
  });

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a screen that crashes offers a way back', async () => {
  failReads(await launch(town, { prepare: watchReads }));
  await openStation('Market');
  expect(heading(CRASH)).toBeOnTheScreen();

  await tap('Go back');
  expect(heading('Nearby')).toBeOnTheScreen();
});

test('a failure to load search and the planner behind Nearby leaves Nearby alone', async () => {
  failReads(await launch(town, { prepare: watchReads }));
  await pass(5);
  expect(stations()[0]).toMatch('Market');
});

test('Try again after a crash reads the package afresh', async () => {
  const phone = await launch(town, { prepare: watchReads });
  failReads(phone);
  await tap('Find a stop');
  expect(heading(CRASH)).toBeOnTheScreen();

  phone.reads.mockReset();
  await tap('Try again');
  await searchFor('Chapel');
  expect(departures()).toEqual(['7 to Hill in 12 minutes, scheduled']);
});

test('storage that fails once at launch loses nothing', async () => {
  const { keyValues } = await launch();
  const reading = jest.spyOn(keyValues, 'get').mockRejectedValue(new Error('Locked'));
  await restart();
  reading.mockRestore();

  await tap('Try again');
  expect(stations()[0]).toMatch('Market');
});

describe('a package that is damaged on the phone', () => {
  async function launchDamaged(others) {
    const phone = await launch(town, { others });
    phone.disk.set(`packages/${packageFileName(phone.hosted[0].entry)}`, Buffer.from('damaged'));
    await restart();
    return phone;
  }

  test('can be removed and downloaded again', async () => {
    await launchDamaged([]);
    await tap('Remove it');
    await tap('Tinytown');
    expect(stations()[0]).toMatch('Market');
  });

  test('offers the other city on the phone', async () => {
    await launchDamaged([london]);
    await tap('Switch to London (sample)');
    expect(heading('Nearby')).toBeOnTheScreen();
  });

  test('is no longer reported once it is removed, while the next city is still opening', async () => {
    const phone = await launchDamaged([london]);
    holdNext(phone.databases, 'open');
    await tap('Remove it');
    expect(heading(/cannot be opened/)).toBeNull();
  });
});

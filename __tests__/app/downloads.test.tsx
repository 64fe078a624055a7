import { screen } from '@testing-library/react-native';
import { happen, launch, launchFresh, restart, setConnection } from '../support/app';
import { london, singapore, town, townWith } from '../support/cities';
import { holdNext } from '../support/phone';
import { button, heading, openTab, stations, tap, text } from '../support/rider';

const LONDON = 'London (sample)';
const SINGAPORE = 'Singapore (sample)';

/** Taps a city, and holds its download until the test lets it `proceed` or `fail`. */
async function startDownloading({ files }, city) {
  const download = holdNext(files, 'download');
  await tap(city);
  return download;
}

describe('at first run', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchFresh(town, { others: [london] });
    await tap('Use my location');
  });

  test('a canceled download leaves the rider on the list, with no file', async () => {
    const download = await startDownloading(phone, LONDON);
    await tap(`Cancel downloading ${LONDON}`);
    await happen(download.proceed);
    expect(heading('Pick your city')).toBeOnTheScreen();
    expect(phone.disk.size).toBe(0);
  });

  test('a city that was tapped first does not take over from the one tapped last', async () => {
    const first = await startDownloading(phone, LONDON);
    await tap('Tinytown');
    await happen(first.proceed);
    expect(stations()[0]).toMatch('Market');
  });

  test('a tap gets a package that was published after the list was read', async () => {
    phone.hosted[0] = await townWith({ firstDay: '2027-01-07' }).build();
    await tap('Tinytown');
    expect([...phone.disk.keys()]).toEqual([expect.stringContaining('2027-01-07')]);
  });

  test('Retry gets a package that was published during the failed download', async () => {
    const download = await startDownloading(phone, 'Tinytown');
    phone.hosted[0] = await townWith({ firstDay: '2027-01-07' }).build();
    await happen(download.proceed);
    await tap('Retry');
    expect(stations()[0]).toMatch('Market');
  });

  test('a city that the host has dropped since the list was read says so', async () => {
    phone.hosted.pop();
    await tap(LONDON);
    expect(text('This city is no longer on offer.')).toBeOnTheScreen();
  });
});

describe('adding a city', () => {
  let phone;
  beforeEach(async () => {
    phone = await launch();
    phone.hosted.push(await london.build(), await singapore.build());
    await openTab('Settings');
    await tap('Add a city');
  });

  test('shows its progress in Settings', async () => {
    await startDownloading(phone, LONDON);
    await tap('Back');
    expect(text(LONDON)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('can be retried from Settings after the signal is lost', async () => {
    const download = await startDownloading(phone, LONDON);
    await tap('Back');
    await happen(() => download.fail(new Error('No signal')));
    expect(text(/The download did not finish/)).toBeOnTheScreen();

    await tap('Retry');
    expect(button(`Use ${LONDON}`)).toBeOnTheScreen();
  });

  test('can be given up after it has failed', async () => {
    await setConnection('offline');
    await tap(LONDON);
    await tap('Back');
    await tap(`Dismiss ${LONDON}`);
    expect(text(LONDON)).toBeNull();
  });

  test('while another is downloading keeps both, and uses the one tapped last', async () => {
    const first = await startDownloading(phone, LONDON);
    const last = await startDownloading(phone, SINGAPORE);
    await happen(first.proceed);
    await happen(last.proceed);
    expect(button(`Use ${LONDON}`)).toBeOnTheScreen();
    expect(button('Use Tinytown')).toBeOnTheScreen();
  });

  test('uses it if the rider leaves, comes back and taps it again', async () => {
    const download = await startDownloading(phone, LONDON);
    await tap('Back');
    await tap('Add a city');
    await tap(/^London/);
    await happen(download.proceed);
    expect(button('Use Tinytown')).toBeOnTheScreen();
  });

  test('is stopped by Clear all local data, which leaves a clean first run', async () => {
    const [, , , signal] = await (await startDownloading(phone, LONDON)).reached;
    await tap('Back');
    await tap('Clear all local data');
    await tap('Clear everything');
    expect(signal.aborted).toBe(true);
    expect([...phone.disk.keys(), ...phone.records.keys()]).toEqual([]);

    await tap('Not now');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

test('a deleted city that is added again does not take over after the rider has left', async () => {
  const phone = await launch(town, { others: [london] });
  await openTab('Settings');
  await tap('Delete Tinytown');
  await tap('Delete');
  await tap('Add a city');
  const download = await startDownloading(phone, 'Tinytown');
  await tap('Back');
  await happen(download.proceed);
  expect(button('Use Tinytown')).toBeOnTheScreen();
});

describe('on a disk that is full until a package is deleted', () => {
  let phone;
  beforeEach(async () => {
    phone = await launch();
    for (const method of ['set', 'clear']) {
      const write = phone.keyValues[method];
      phone.keyValues[method] = (...args) =>
        phone.disk.size > 0 ? Promise.reject(new Error('Disk full')) : write(...args);
    }
    await openTab('Settings');
  });

  test('Delete frees the file for good', async () => {
    await tap('Delete Tinytown');
    await tap('Delete');
    expect(phone.disk.size).toBe(0);
    await restart();
    expect(heading('Pick your city')).toBeOnTheScreen();
  });

  test('Clear frees every file and record', async () => {
    await tap('Clear all local data');
    await tap('Clear everything');
    expect([...phone.disk.keys(), ...phone.records.keys()]).toEqual([]);
  });
});

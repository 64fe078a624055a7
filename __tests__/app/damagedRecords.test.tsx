import { launch, pass, restart } from '../support/app';
import { london, town } from '../support/cities';
import { heading, openStation, stations, tap, text } from '../support/rider';

const PINS = 'whistlestop.pins';
const NEWER = '{"formatVersion":99,"value":{}}';

describe('pins that have lost their last two characters', () => {
  let records, damaged;
  beforeEach(async () => {
    ({ records } = await launch());
    await openStation('Market');
    await tap('Pin stop');
    damaged = records.get(PINS).slice(0, -2);
    records.set(PINS, damaged);
    await restart();
  });

  test('are reported to the rider', () => {
    expect(text(/Your pinned stops could not be read/)).toBeOnTheScreen();
  });

  test('are not reported again once the rider has read of it', async () => {
    await tap('OK');
    await restart();
    expect(heading('Some saved data is damaged')).toBeNull();
  });

  test('are kept aside when the next stop is pinned', async () => {
    await tap('OK');
    await openStation('Chapel');
    await tap('Pin stop');
    expect(records.get(`${PINS}.damaged`)).toBe(damaged);
  });
});

describe('pins that a newer version stored', () => {
  let phone;
  beforeEach(async () => {
    phone = await launch();
    phone.records.set(PINS, NEWER);
  });

  test('ask for the app to be updated', async () => {
    await restart();
    expect(heading('Update the app')).toBeOnTheScreen();
  });

  test('keep every record and file from being touched', async () => {
    const stored = () => [...phone.records, ...phone.disk.keys()];
    const before = stored();
    await restart();
    await pass(30);
    expect(stored()).toEqual(before);
  });
});

test('alerts that a newer version stored do not keep the rider out', async () => {
  const { records } = await launch();
  records.set('whistlestop.alerts', NEWER);
  await restart();
  expect(stations()[0]).toMatch('Market');
});

test('packages are found again, offline, when their list has lost its end', async () => {
  const { records, disk } = await launch(town, { others: [london], connection: 'offline' });
  records.set('whistlestop.packages', records.get('whistlestop.packages').slice(0, -5));
  await restart();
  expect(stations()[0]).toMatch('Market');
  expect(disk.size).toBe(2);
});

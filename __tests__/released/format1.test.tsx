import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { launchFresh, setConnection } from '../support/app';
import { alderport } from '../support/cities';
import {
  departures,
  heading,
  openTab,
  options,
  planTo,
  stations,
  tap,
  text,
} from '../support/rider';
import { warningsOn } from '../support/warnings';
import records from './format-1/records.json';

// Version 1.0.0 wrote the files in format-1/. They stand for riders' phones, so never rebuild them.

const FOLDER = path.join(__dirname, 'format-1');

function restoreOldPhone(phone) {
  const file = readdirSync(FOLDER).find(name => name.endsWith('.sqlite'));
  phone.disk.set(`packages/${file}`, new Uint8Array(readFileSync(path.join(FOLDER, file))));
  Object.entries(records).forEach(([key, value]) => phone.records.set(key, value));
}

let phone;
beforeEach(async () => {
  phone = await launchFresh(alderport, { connection: 'offline', prepare: restoreOldPhone });
});

describe('a format 1 package', () => {
  test('gives boards', () => {
    expect(departures()).toContain('14 to Plover Fields in 6 minutes, scheduled');
  });

  test('is replaced on Wi-Fi by a format 2 package for the same days', async () => {
    await setConnection('unmetered');
    const { entry } = phone.hosted[0];
    expect(entry).toMatchObject({ formatVersion: 2, firstDay: '2027-01-07' });
    expect([...phone.disk.keys()]).toEqual([expect.stringContaining(entry.packageVersion)]);
  });

  test('plans a trip with a change', async () => {
    await planTo('Eastwick', { from: 'Southfields' });
    expect(options()[0]).toMatch(/leave 08:00, arrive 08:27.* 1 change/);
  });

  test('finds a place by its name', async () => {
    await planTo('Alderport Zoo');
    expect(options()).not.toHaveLength(0);
  });

  test('keeps walks off the river', async () => {
    await planTo('Tall Ship Esperança', { from: 'Dockside Food Hall' });
    expect(options()).toEqual([expect.stringContaining('F1')]);
  });
});

describe('format 1 records', () => {
  test('keep the pinned stop', () => {
    expect(heading('Pinned')).toBeOnTheScreen();
    expect(stations()[0]).toMatch('Corn Exchange');
  });

  test('keep the chosen chip', () => {
    expect(screen.getByRole('radio', { name: 'Bus' })).toBeChecked();
  });

  test('keep the walking speed', async () => {
    await openTab('Settings');
    expect(text(/1\.2 m\/s/)).toBeOnTheScreen();
  });

  test("keep the choice of Google's map", async () => {
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: /map/i })).toBeChecked();
  });

  test('keep the followed line and its alert', async () => {
    await openTab('Alerts');
    expect(text('Street market at the Guildhall')).toBeOnTheScreen();
  });

  test("keep the followed trip's legs", async () => {
    await tap(/To Eastwick/);
    expect(text(/^Change at Alderport Central/)).toBeOnTheScreen();
  });

  test("keep the followed trip's warnings", () => {
    expect(Object.keys(warningsOn(phone))).toEqual([
      'Change at Alderport Central',
      'Get off at Eastwick',
    ]);
  });
});

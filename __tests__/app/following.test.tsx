import { screen } from '@testing-library/react-native';
import { bringBack, launch, pass, restart, sendToBackground, setConnection } from '../support/app';
import { town, townWith } from '../support/cities';
import { button, followTripTo, heading, openTripTo, returnTo, tap, text } from '../support/rider';
import { at } from '../support/tinyNetwork';
import { CHANGE, END, ON_TIME, warningsOn } from '../support/warnings';

let phone;
const tripCard = () => screen.queryByRole('button', { name: 'To Harbour' });

describe.each([
  ['notifications', { permission: 'denied' }, 'Notifications are off'],
  ['exact alarms', { allowsExactAlarms: false }, 'Alarms are off'],
])('with %s denied', (_, denial, explanation) => {
  beforeEach(async () => {
    phone = await launch();
    Object.assign(phone.notifications, denial);
    await followTripTo('Harbour');
  });

  test('Follow explains, and the trip is not active', async () => {
    expect(heading(explanation)).toBeOnTheScreen();
    await tap('Cancel');
    await returnTo('Nearby');
    expect(tripCard()).toBeNull();
  });

  test('coming back from the settings with them still off explains again', async () => {
    await tap('Open settings');
    await sendToBackground();
    Object.assign(phone.notifications, denial);
    await bringBack();
    expect(heading(explanation)).toBeOnTheScreen();
  });

  test("following starts once the rider has allowed them in the phone's settings", async () => {
    await tap('Open settings');
    await sendToBackground();
    await bringBack();
    expect(warningsOn(phone)).toEqual(ON_TIME);
  });
});

test('the warning for a one-minute ride waits until the rider is on board', async () => {
  phone = await launch(townWith({ trips: ['Red: Market 08:05, Mill 08:06'] }));
  await followTripTo('Mill');
  expect(warningsOn(phone)).toEqual({ 'Get off at Mill': at('08:05') });
});

test.each([
  ['08:14', [CHANGE, END]],
  ['08:22', [END]],
])('following in mid-trip, at %s, warns of what is still ahead', async (time, ahead) => {
  phone = await launch(town, { now: at(time) });
  await followTripTo('Harbour', { when: ['Depart at', '2027-01-08 08:00'] });
  expect(Object.keys(warningsOn(phone))).toEqual(ahead);
});

test('a trip that cannot be saved is not followed and leaves no warning', async () => {
  phone = await launch();
  jest
    .spyOn(phone.keyValues, 'set')
    .mockResolvedValueOnce()
    .mockRejectedValue(new Error('Disk full'));
  await followTripTo('Harbour');
  expect(text(/this trip is not being followed/)).toBeOnTheScreen();
  expect(warningsOn(phone)).toEqual({});
});

describe('a followed trip', () => {
  beforeEach(async () => {
    phone = await launch();
    await followTripTo('Harbour');
  });

  test('is one tap from Nearby after a restart', async () => {
    await restart(at('08:06'));
    await tap('To Harbour');
    expect(button('Stop following')).toBeOnTheScreen();
    expect(warningsOn(phone)).toEqual(ON_TIME);
  });

  test('gets its warnings back when a force stop has wiped them', async () => {
    phone.notifications.pending = [];
    await restart(at('08:06'));
    expect(warningsOn(phone)).toEqual(ON_TIME);
  });

  test.each([
    ['alarms', { allowsExactAlarms: false }],
    ['notifications', { permission: 'denied' }],
  ])('ends, and says so, when %s are switched off', async (_, denial) => {
    Object.assign(phone.notifications, { pending: [], ...denial });
    await restart(at('08:06'));
    expect(tripCard()).toBeNull();
    expect(text(/no longer being followed/)).toBeOnTheScreen();
  });

  test('does not repeat a warning after a restart', async () => {
    await restart(at('08:14'));
    await pass(15);
    expect(phone.notifications.fired).toHaveLength(1);
  });

  test('stays whole through a package update that drops its lines', async () => {
    phone.hosted = [await townWith({ trips: ['7: Market 08:08, Hill 08:30'] }).build()];
    await returnTo('Settings');
    await tap('Update Tinytown');
    await restart();
    await tap('To Harbour');
    expect(text('Orchard')).toBeOnTheScreen();
    expect(warningsOn(phone)).toEqual(ON_TIME);
  });

  test('loses its warnings when the rider stops following', async () => {
    await tap('Stop following');
    expect(warningsOn(phone)).toEqual({});
  });

  test('gives way to the next one that is followed', async () => {
    await returnTo('Plan');
    await followTripTo('Hill');
    expect(warningsOn(phone)).toEqual({ 'Get off at Hill': at('08:28') });
  });

  test('is named before and after another takes its place', async () => {
    await returnTo('Plan');
    await openTripTo('Hill');
    expect(text('This takes the place of your followed trip to Harbour.')).toBeOnTheScreen();
    await tap('Follow trip');
    expect(text(/trip to Harbour is no longer followed/)).toBeOnTheScreen();
  });

  test('that is stopped and followed again loses no warning to a late cancel', async () => {
    await tap('Stop following');
    await tap('Follow trip');
    await pass(1);
    expect(warningsOn(phone)).toEqual(ON_TIME);
  });

  test.each(['unmetered', 'offline'])(
    'is deleted ten minutes after arrival (%s)',
    async connection => {
      await setConnection(connection);
      await restart(at('08:39:50'));
      expect(tripCard()).toBeOnTheScreen();

      await pass(10);
      expect(tripCard()).toBeNull();
      expect([...phone.records.values()].join()).not.toMatch('Harbour');
    },
  );
});

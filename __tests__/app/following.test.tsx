import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/transit/time/units';
import {
  bringBack,
  happen,
  launch,
  pass,
  restart,
  sendToBackground,
  setConnection,
} from '../support/app';
import { town, townWith } from '../support/cities';
import { holdNext } from '../support/phone';
import {
  button,
  followTripTo,
  heading,
  options,
  pullToRefresh,
  returnTo,
  tap,
  text,
} from '../support/rider';
import { at } from '../support/tinyNetwork';

const CHANGE = 'Change at Junction';
const END = 'Get off at Harbour';
const ON_TIME = { [CHANGE]: at('08:13'), [END]: at('08:28') };

let phone;
const warnings = () =>
  Object.fromEntries(phone.notifications.pending.map(({ title, fireAt }) => [title, fireAt]));
const tripCard = () => screen.queryByRole('button', { name: 'To Harbour' });
const delay = (trip, minutes) => phone.operator.setTrip(trip, { delaySeconds: minutes * MINUTE });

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
    expect(warnings()).toEqual(ON_TIME);
  });
});

test('the warning for a one-minute ride waits until the rider is on board', async () => {
  phone = await launch(townWith({ trips: ['Red: Market 08:05, Mill 08:06'] }));
  await followTripTo('Mill');
  expect(warnings()).toEqual({ 'Get off at Mill': at('08:05') });
});

test.each([
  ['08:14', [CHANGE, END]],
  ['08:22', [END]],
])('following in mid-trip, at %s, warns of what is still ahead', async (time, ahead) => {
  phone = await launch(town, { now: at(time) });
  await followTripTo('Harbour', { when: ['Depart at', '2027-01-08 08:00'] });
  expect(Object.keys(warnings())).toEqual(ahead);
});

test('a trip that cannot be saved is not followed and leaves no warning', async () => {
  phone = await launch();
  jest
    .spyOn(phone.keyValues, 'set')
    .mockResolvedValueOnce()
    .mockRejectedValue(new Error('Disk full'));
  await followTripTo('Harbour');
  expect(text(/this trip is not being followed/)).toBeOnTheScreen();
  expect(warnings()).toEqual({});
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
    expect(warnings()).toEqual(ON_TIME);
  });

  test('gets its warnings back when a force stop has wiped them', async () => {
    phone.notifications.pending = [];
    await restart(at('08:06'));
    expect(warnings()).toEqual(ON_TIME);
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
    expect(warnings()).toEqual(ON_TIME);
  });

  test('loses its warnings when the rider stops following', async () => {
    await tap('Stop following');
    expect(warnings()).toEqual({});
  });

  test('gives way to the next one that is followed', async () => {
    await returnTo('Plan');
    await followTripTo('Hill');
    expect(warnings()).toEqual({ 'Get off at Hill': at('08:28') });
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

  test('has its warning moved by a delay', async () => {
    delay('x:Red-08:05', 2);
    await pass(30);
    expect(warnings()).toEqual({ ...ON_TIME, [CHANGE]: at('08:15') });
  });

  test('hears of a delay on each return to the app', async () => {
    await sendToBackground();
    delay('x:Blue-08:20', 5);
    await bringBack(at('08:22'));
    expect(warnings()).toEqual({ [END]: at('08:33') });
  });

  test('keeps a known delay when the signal goes', async () => {
    delay('x:Blue-08:20', 5);
    await pass(30);
    await setConnection('offline');
    await restart(at('08:22'));
    expect(warnings()).toEqual({ [END]: at('08:33') });
  });

  test('is not taken for finished before a slow feed has said that it is late', async () => {
    await sendToBackground();
    delay('x:Blue-08:20', 20);
    const request = holdNext(phone.http, 'get');
    await bringBack(at('08:41'));
    await pass(3);
    await happen(request.proceed);
    expect(warnings()).toEqual({ [END]: at('08:48') });
  });

  test('offers a new plan from the door when a delay breaks its change before it starts', async () => {
    delay('x:Red-08:05', 4);
    await pass(30);
    expect(text('A delay leaves too little time for the Blue at Junction')).toBeOnTheScreen();

    await tap('Plan again');
    expect(options()[0]).toMatch('leave 08:23, arrive 08:50');
  });

  test.each(['canceled', 'deleted'])(
    'offers a new plan for a %s ride after a restart too',
    async fate => {
      phone.operator.setTrip('x:Blue-08:20', fate);
      await restart(at('08:06'));
      await tap('To Harbour');
      await tap('Plan again');
      expect(options()[0]).toMatch('leave 08:40, arrive 08:50');
    },
  );

  test('does not send the rider to a canceled train from the lock screen', async () => {
    phone.operator.setTrip('x:Blue-08:20', 'canceled');
    await pass(30);
    expect(phone.notifications.pending.at(-1)).toMatchObject({
      title: CHANGE,
      body: 'The Blue to Harbour is canceled. Open the app to plan again.',
    });
  });

  test('tells of a canceled ride at once, and only once', async () => {
    phone.operator.setTrip('x:Red-08:05', 'canceled');
    await pass(2 * MINUTE);
    expect(phone.notifications.fired).toMatchObject([{ title: 'Your trip has changed' }]);
  });

  test('tells of a new cancellation after an earlier one was lifted', async () => {
    phone.operator.setTrip('x:Blue-08:20', 'canceled');
    await pass(MINUTE);
    delay('x:Blue-08:20', 0);
    await pass(MINUTE);
    phone.operator.setTrip('x:Red-08:05', 'canceled');
    await pass(MINUTE);
    expect(phone.notifications.fired.at(-1).body).toMatch('The Red to Junction is canceled');
  });

  test('learns of a cancellation that a board heard just before the signal went', async () => {
    await returnTo('Nearby');
    await pass(10);
    phone.operator.setTrip('x:Blue-08:20', 'canceled');
    await pullToRefresh();
    await setConnection('offline');
    expect(warnings()).not.toHaveProperty(END);
  });

  test('tells of a deleted ride too, without calling it canceled', async () => {
    phone.operator.setTrip('x:Blue-08:20', 'deleted');
    await pass(MINUTE);
    expect(phone.notifications.fired).toMatchObject([
      { body: 'The Blue to Harbour is no longer in the timetable. Open the app to plan again.' },
    ]);
  });

  test.each(['canceled', 'deleted'])(
    'keeps a %s ride out through a restart with no signal',
    async fate => {
      phone.operator.setTrip('x:Blue-08:20', fate);
      await pass(30);
      await setConnection('offline');
      await restart(at('08:06'));
      expect(warnings()).toEqual({ [CHANGE]: at('08:13') });
    },
  );

  test('says on the lock screen that a delay has put its change at risk', async () => {
    delay('x:Red-08:05', 4);
    await pass(30);
    expect(phone.notifications.pending[0].body).toMatch('You may miss the Blue to Harbour');
  });

  test('passes what it hears on to the results behind it', async () => {
    phone.operator.setTrip('x:Blue-08:20', 'canceled');
    await pass(30);
    await tap('Back');
    expect(options()[0]).toMatch('The Blue from Junction is canceled');
  });
});

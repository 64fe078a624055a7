import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/transit/time/units';
import { bringBack, launch, pass, restart, sendToBackground, setConnection } from '../support/app';
import { alderport } from '../support/cities';
import { lateBy, skipping } from '../support/following';
import { followTripTo, options, planTo, returnTo, tap, text, toggle } from '../support/rider';
import { warningsOn } from '../support/warnings';

// Southfields to Eastwick, followed at 08:10: the M1 08:16 to 08:28, then the M2 08:38 to 08:48.
const M1 = 'alderport:m1-1-weekday-0816';
const M2 = 'alderport:m2-0-weekday-0826';
const CHANGE = 'Change at Alderport Central';

const at = time => Date.parse(`2027-01-08T${time}Z`) / 1000;

let phone;

async function follow(from, time, trips) {
  phone = await launch(alderport, { now: at(time), location: 'denied', trips });
  await followTripTo('Eastwick', { from });
}

/** Waits for the next refresh, and for whatever that makes sound. */
async function hear(trip, fate) {
  phone.operator.setTrip(trip, fate);
  await pass(45);
}

async function lookAgainAt(time) {
  await sendToBackground();
  await bringBack(at(time));
}

async function followFastest() {
  await tap(/^Fastest/);
  await tap('Follow trip');
  await pass(1);
}

async function followNewPlan() {
  await tap('Plan again');
  await followFastest();
}

const problemsTold = () =>
  phone.notifications.fired
    .filter(({ title }) => title === 'Your trip has changed')
    .map(({ body }) => body.split('. ')[0]);

describe('from Southfields to Eastwick', () => {
  beforeEach(() => follow('Southfields', '08:10', { [M1]: lateBy(0), [M2]: lateBy(0) }));

  test('Trip and the card count the stops that are left', async () => {
    await lookAgainAt('08:23');
    expect(text('3 stops to Alderport Central')).toBeOnTheScreen();
    await returnTo('Nearby');
    await pass(MINUTE);
    expect(text('2 stops to Alderport Central')).toBeOnTheScreen();
  });

  test('a new plan that is made on board keeps the warning for getting off', async () => {
    await lookAgainAt('08:20');
    await hear(M2, 'canceled');
    await followNewPlan();
    expect(text(/stops to Alderport Central/)).toBeOnTheScreen();
    expect(warningsOn(phone)).toEqual({
      [CHANGE]: at('08:26'),
      'Get off at Eastwick': expect.any(Number),
    });
  });

  describe('on Results after Plan again on board', () => {
    beforeEach(async () => {
      await lookAgainAt('08:20');
      await hear(M2, 'canceled');
      await tap('Plan again');
    });

    test('the time cannot be changed, since the ride in progress sets it', () => {
      expect(screen.queryByRole('button', { name: 'Change the time' })).toBeNull();
    });

    test.each([
      ['Later', () => tap('Later')],
      ['a mode switch', () => toggle('Bus')],
    ])('%s keeps the ride in progress', async (_, act) => {
      await act();
      await followFastest();
      expect(warningsOn(phone)).toMatchObject({ [CHANGE]: at('08:26') });
    });
  });

  describe('with the M1 20 minutes late', () => {
    beforeEach(() => hear(M1, lateBy(20)));

    test('the rider is told at once', () => {
      expect(problemsTold()).toEqual(['You will miss the M2 to Eastwick']);
    });

    test('only the M1 has a warning', () => {
      expect(warningsOn(phone)).toEqual({ [CHANGE]: at('08:46') });
    });

    test('the change has no time to spare', () => {
      expect(text(/you will miss the M2/)).toBeOnTheScreen();
      expect(text(/to spare/)).toBeNull();
    });

    test('the card gives no time of arrival', async () => {
      await returnTo('Nearby');
      expect(text('Following · needs a new plan')).toBeOnTheScreen();
    });
  });

  test('with the M1 35 minutes late, the trip ends ten minutes after the M1 arrives', async () => {
    await hear(M1, lateBy(35));
    await restart(at('09:12:50'));
    expect(text(/^Following/)).toBeOnTheScreen();
    await pass(10);
    expect(text(/^Following/)).toBeNull();
  });

  describe('when the M1 skips Central with the rider on board', () => {
    beforeEach(async () => {
      await lookAgainAt('08:20');
      await hear(M1, skipping('Alderport Central'));
    });

    test('the rider is told that it does not stop there', () => {
      expect(text('The M1 does not stop at Alderport Central')).toBeOnTheScreen();
      expect(problemsTold()).toEqual(['The M1 to Northgate does not stop at Alderport Central']);
    });

    test('the warning moves to the stop before', () => {
      expect(warningsOn(phone)).toEqual({ 'Get off at Market Square': at('08:24') });
    });

    test('the new plan goes on from that stop', async () => {
      await tap('Plan again');
      expect(text(/^From Market Square/)).toBeOnTheScreen();
    });
  });

  test('a cancellation behind a tight change is told too', async () => {
    await hear(M1, lateBy(8));
    await hear(M2, 'canceled');
    expect(problemsTold()).toEqual([
      'You may miss the M2 to Eastwick',
      'The M2 to Eastwick is canceled',
    ]);
  });

  test('a second cancellation is told too', async () => {
    await hear(M1, 'canceled');
    await hear(M2, 'canceled');
    expect(problemsTold()).toEqual([
      'The M1 to Northgate is canceled',
      'The M2 to Eastwick is canceled',
    ]);
  });

  test.each([
    ['on a look', () => lookAgainAt('08:30')],
    ['after a restart', () => restart(at('08:30'))],
    ['after a restart offline', () => setConnection('offline').then(() => restart(at('08:30')))],
  ])('a canceled M1 still breaks the trip at 08:30, %s', async (_, comeBack) => {
    await hear(M1, 'canceled');
    await comeBack();
    expect(text('The M1 from Southfields is canceled')).toBeOnTheScreen();
    expect(warningsOn(phone)).toEqual({});
  });

  test('a slip of five minutes after the warning brings a second one', async () => {
    await lookAgainAt('08:26:30');
    await hear(M1, lateBy(5));
    phone.notifications.advanceTo(at('08:31'));
    const sounded = phone.notifications.fired.filter(({ title }) => title === CHANGE);
    expect(sounded.map(({ fireAt }) => fireAt)).toEqual([at('08:26'), at('08:31')]);
  });
});

test('from Highcombe with the R2 18 minutes late, the new plan can be made', async () => {
  await follow('Highcombe', '08:00');
  await hear('alderport:r2-0-weekday-0805', lateBy(18));
  await followNewPlan();
  expect(text('Plan again')).toBeNull();
  expect(warningsOn(phone)).toHaveProperty('Get off at Eastwick');
});

test('an only ride that is 30 minutes late before boarding brings a notice and a new plan', async () => {
  await follow('Stadium', '08:40', { [M2]: lateBy(0) });
  await hear(M2, lateBy(30));
  expect(text('The M2 from Stadium is 30 min late')).toBeOnTheScreen();

  await tap('Plan again');
  expect(options()[0]).toMatch('leave 08:51');
});

test('a trip that was found with Earlier is planned again for the deadline that was asked', async () => {
  phone = await launch(alderport, { now: at('08:00'), location: 'denied' });
  await planTo('Eastwick', { from: 'Stadium', when: ['Arrive by', '2027-01-08 09:00'] });
  await tap('Earlier');
  await followFastest();
  await hear(M2, 'canceled');

  await tap('Plan again');
  expect(text(/Arrive by 09:00/)).toBeOnTheScreen();
});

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
import { holdNext } from '../support/phone';
import { followTripTo, options, pullToRefresh, returnTo, tap, text } from '../support/rider';
import { at } from '../support/tinyNetwork';
import { CHANGE, END, ON_TIME, warningsOn } from '../support/warnings';

let phone;
const delay = (trip, minutes) => phone.operator.setTrip(trip, { delaySeconds: minutes * MINUTE });

describe('with live data, a followed trip', () => {
  beforeEach(async () => {
    phone = await launch();
    await followTripTo('Harbour');
  });

  test('has its warning moved by a delay', async () => {
    delay('x:Red-08:05', 2);
    await pass(30);
    expect(warningsOn(phone)).toEqual({ ...ON_TIME, [CHANGE]: at('08:15') });
  });

  test('hears of a delay on each return to the app', async () => {
    await sendToBackground();
    delay('x:Blue-08:20', 5);
    await bringBack(at('08:22'));
    expect(warningsOn(phone)).toEqual({ [END]: at('08:33') });
  });

  test('keeps a known delay when the signal goes', async () => {
    delay('x:Blue-08:20', 5);
    await pass(30);
    await setConnection('offline');
    await restart(at('08:22'));
    expect(warningsOn(phone)).toEqual({ [END]: at('08:33') });
  });

  test('is not taken for finished before a slow feed has said that it is late', async () => {
    await sendToBackground();
    delay('x:Blue-08:20', 20);
    const request = holdNext(phone.http, 'get');
    await bringBack(at('08:41'));
    await pass(3);
    await happen(request.proceed);
    expect(warningsOn(phone)).toEqual({ [END]: at('08:48') });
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
    expect(warningsOn(phone)).not.toHaveProperty(END);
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
      expect(warningsOn(phone)).toEqual({ [CHANGE]: at('08:13') });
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

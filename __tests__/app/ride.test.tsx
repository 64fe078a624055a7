import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/transit/time/units';
import { launch, pass } from '../support/app';
import { town, townWith } from '../support/cities';
import { button, openStation, tap, text } from '../support/rider';

async function openRide(departure, city, options) {
  await launch(city, options);
  await openStation('Market');
  await tap(departure);
}

describe('a vehicle that is five minutes late', () => {
  beforeEach(() =>
    openRide('Red to Junction in 10 minutes, live', town, {
      trips: { 'x:Red-08:05': { delaySeconds: 5 * MINUTE } },
    }),
  );

  test('shows its live and its scheduled times', () => {
    for (const words of ['Junction', '08:20', 'Scheduled 08:15']) {
      expect(text(words)).toBeOnTheScreen();
    }
  });

  test('has one tag for all of its live times', () => {
    expect(screen.getAllByText('live')).toHaveLength(1);
  });

  test('shows a stop that it has left as passed, with no time that it did not keep', async () => {
    await pass(12 * MINUTE);
    expect(text('passed')).toBeOnTheScreen();
    expect(text('08:05')).toBeNull();
  });
});

test('a stop where nobody may get off says so', async () => {
  await openRide(
    /^7 to Hill/,
    townWith({ trips: ['7: Market 08:05, Mill 08:10 no-drop-off, Hill 08:20'] }),
  );
  expect(text('Pick-up only')).toBeOnTheScreen();
});

test('one tag serves a ride with no live times', async () => {
  await openRide(/^7 to Hill/, town);
  expect(screen.getAllByText('scheduled')).toHaveLength(1);
});

test("a loop's second call at a stop opens the vehicle from that call", async () => {
  await openRide(
    /^7 to Hill in 5/,
    townWith({ trips: ['7: Market 07:50, Chapel 07:55, Market 08:05, Hill 08:20'] }),
  );
  expect(button('Show 2 earlier stops')).toBeOnTheScreen();
});

import { fastest, planOn } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';

test('takes the next run of a direct line', async () => {
  const trips = ['Red: A 07:55, B 08:05', 'Red: A 08:05, B 08:15', 'Red: A 08:15, B 08:25'];
  expect(await fastest({ trips }, 'A', 'B')).toBe('Red A 08:05 B 08:15');
});

test('the first boarding needs no margin', async () => {
  expect(await fastest({ trips: ['Red: A 08:00, B 08:10'] }, 'A', 'B')).toBe('Red A 08:00 B 08:10');
});

test('a run that left a second ago is missed', async () => {
  const trips = ['Red: A 07:59:59, B 08:10', 'Red: A 08:30, B 08:40'];
  expect(await fastest({ trips }, 'A', 'B')).toBe('Red A 08:30 B 08:40');
});

test('a vehicle can be boarded while it stands at the stop', async () => {
  const trips = ['Red: A 07:50, B 07:58/08:02, C 08:10'];
  expect(await fastest({ trips }, 'B', 'C')).toBe('Red B 08:02 C 08:10');
});

test('waits for a run that overtakes the one before it', async () => {
  const trips = ['Red: A 08:00, B 09:00', 'Red: A 08:10, B 08:40'];
  expect(await fastest({ trips }, 'A', 'B')).toBe('Red A 08:10 B 08:40');
});

test('sees a run that is ahead at a middle stop only', async () => {
  const trips = ['Red: A 08:00, B 08:30, C 08:40', 'Red: A 08:05, B 08:20, C 08:50'];
  expect(await fastest({ trips }, 'A', 'B')).toBe('Red A 08:05 B 08:20');
});

test('does not board where there is no pick-up', async () => {
  expect(await fastest({ trips: ['Red: A 08:00, B 08:10 no-pickup, C 08:20'] }, 'B', 'C')).toBe(
    'no route',
  );
});

test('no plan boards where the pick-up must be booked', async () => {
  expect(await fastest({ trips: ['Red: A 08:00 must-book, B 08:10'] }, 'A', 'B')).toBe('no route');
});

test('does not get off where there is no drop-off', async () => {
  expect(await fastest({ trips: ['Red: A 08:00, B 08:10 no-drop-off, C 08:20'] }, 'A', 'B')).toBe(
    'no route',
  );
});

test('does not ride away and come back to pass the time', async () => {
  const trips = ['Bus: B 08:00, A 08:05', 'Train: A 08:10, B 08:15, C 08:30'];
  expect(await fastest({ trips }, 'B', 'C')).toBe('Train B 08:15 C 08:30');
});

describe('on a loop', () => {
  const loop = { trips: ['Loop: A 08:00, B 08:05, C 08:10, D 08:15, B 08:20, E 08:25'] };

  test('a ride can end at the second visit to a stop', async () => {
    expect(await fastest(loop, 'D', 'B')).toBe('Loop D 08:15 B 08:20');
  });

  test('a ride starts at the last visit that will do', async () => {
    expect(await fastest(loop, 'B', 'E')).toBe('Loop B 08:20 E 08:25');
  });
});

describe('with a mode switched off', () => {
  const network = {
    trips: ['Metro: A 08:00, B 08:10', 'Bus: A 08:05, B 09:45'],
    routes: { Metro: { route_type: 1 } },
  };

  test('the search finds trips that would otherwise lose', async () => {
    expect(await fastest(network, 'A', 'B', { modes: ['bus'] })).toBe('Bus A 08:05 B 09:45');
  });

  test('a replacement bus still counts as the mode that it replaces', async () => {
    const replaced = { trips: ['Rail: A 08:00, B 08:30'], routes: { Rail: { route_type: 714 } } };
    expect(await fastest(replaced, 'A', 'B', { modes: ['regionalRail'] })).toBe(
      'Rail A 08:00 B 08:30',
    );
  });
});

test('a search that is canceled gives no answer', async () => {
  const { planner, request } = await planOn({ trips: ['Red: A 08:00, B 08:10'] }, 'A', 'B');
  await expect(planner.plan({ ...request, time: at('07:00') }, { aborted: true })).rejects.toThrow(
    'canceled',
  );
});

import { arriveBy, fastest, planOn } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';

const trips = ['Red: A 08:20, B 08:40', 'Red: A 08:40, B 09:00', 'Red: A 08:41, B 09:00:01'];

test('takes the last run that arrives by the deadline, to the second', async () => {
  expect(await fastest({ trips }, 'A', 'B', arriveBy('09:00'))).toBe('Red A 08:40 B 09:00');
});

test('counts the last walk', async () => {
  expect(await fastest({ trips, stops: { B: [0, 0] } }, 'A', [100, 0], arriveBy('09:00'))).toBe(
    'Red A 08:20 B 08:40 > walk 2',
  );
});

test('goes on from a change as soon as it can', async () => {
  const network = {
    trips: ['Red: A 08:00, B 08:20', 'Blue: B 08:25, C 08:35', 'Blue: B 08:50, C 09:00'],
  };
  expect(await fastest(network, 'A', 'C', arriveBy('09:00'))).toBe(
    'Red A 08:00 B 08:20 > Blue B 08:25 C 08:35',
  );
});

test('a walk all the way ends at the deadline', async () => {
  const { outcome } = await planOn({ trips }, [0, 0], [400, 0], arriveBy('09:00'));
  expect(outcome.itineraries).toMatchObject([{ departAt: at('08:53'), arriveAt: at('09:00') }]);
});

test('reaches back into the day before', async () => {
  expect(await fastest({ trips: ['Red: A 23:50, B 24:40'] }, 'A', 'B', arriveBy('05:30'))).toBe(
    'Red A Yesterday 23:50 B 00:40',
  );
});

test('offers no trip that has already left', async () => {
  const { outcome } = await planOn({ trips }, 'A', 'B', {
    ...arriveBy('09:00'),
    notBefore: at('08:40:01'),
  });
  expect(outcome).toEqual({ kind: 'noRoute', cause: 'tooLateToLeave' });
});

test('a deadline in the past is answered with the trips of the past', async () => {
  expect(await fastest({ trips }, 'A', 'B', { ...arriveBy('09:00'), notBefore: at('12:00') })).toBe(
    'Red A 08:40 B 09:00',
  );
});

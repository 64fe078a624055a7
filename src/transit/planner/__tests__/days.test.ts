import { fastest, planOn } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';
import { isoInstant, parseInstant } from '../../time/units';

test("Friday's 25:10 can be taken early on Saturday", async () => {
  const trips = [['Owl: A 25:10, B 25:30', { service_id: 'friday' }]];
  expect(await fastest({ trips }, 'A', 'B', { time: at('00:50', '2027-01-09') })).toBe(
    'Owl A 01:10 B 01:30',
  );
});

test("today's first run can overtake yesterday's last", async () => {
  const trips = ['Red: A 25:00, B 26:00', 'Red: A 01:10, B 01:30'];
  expect(await fastest({ trips }, 'A', 'B', { time: at('00:50') })).toBe('Red A 01:10 B 01:30');
});

test('a trip may arrive exactly 24 hours after the asked time', async () => {
  const trips = [['Red: A 07:00, B 08:00', { service_id: 'saturday' }]];
  expect(await fastest({ trips }, 'A', 'B')).toBe('Red A Tomorrow 07:00 B Tomorrow 08:00');
});

test('a trip that arrives more than 24 hours after the asked time is not offered', async () => {
  const trips = [['Red: A 07:00, B 08:00:01', { service_id: 'saturday' }]];
  expect(await fastest({ trips }, 'A', 'B')).toBe('no route');
});

test('a train that has run for days can be boarded', async () => {
  const trips = [['Zephyr: A 14:00, B 80:30, C 86:00', { service_id: 'tuesday' }]];
  expect(await fastest({ trips }, 'B', 'C')).toBe('Zephyr B 08:30 C 14:00');
});

test('a date weeks from the last one asked has its own service', async () => {
  const trips = ['Red: A 08:30, B 08:40', ['Red: A 08:10, B 08:20', { service_id: 'monday' }]];
  expect(await fastest({ trips }, 'A', 'B', { time: at('08:00', '2027-02-01') })).toBe(
    'Red A 08:10 B 08:20',
  );
});

test.each([
  ['forward', '2027-03-14', '2027-03-14T12:00:00Z'],
  ['back', '2027-11-07', '2027-11-07T13:00:00Z'],
])('the 08:00 leaves at 08:00 on the day that the clocks go %s', async (_, day, departure) => {
  const network = { trips: ['Red: A 08:00, B 08:10'], firstDay: day };
  const { outcome } = await planOn(network, 'A', 'B', { time: parseInstant(`${day}T05:30:00Z`) });
  expect(isoInstant(outcome.itineraries[0].departAt)).toBe(departure);
});

import { planOn } from '../../../../__tests__/support/planning';
import { at } from '../../../../__tests__/support/tinyNetwork';

const network = { trips: ['Red: A 08:00, B 08:10'] };
const NOWHERE = [0, 0];

const causeOf = async (...question) => (await planOn(network, ...question)).outcome.cause;

test('a trip to where the rider is has no ride', async () => {
  expect((await planOn(network, 'A', 'A')).outcome).toEqual({ kind: 'alreadyThere' });
});

test('says when no stop is near the origin', async () => {
  expect(await causeOf(NOWHERE, 'B')).toBe('noStopNearOrigin');
});

test.each(['departAt', 'arriveBy'])(
  'says when no stop is near the destination (%s)',
  async mode => {
    expect(await causeOf('A', NOWHERE, { mode })).toBe('noStopNearDestination');
  },
);

test('says when the date is outside the timetable', async () => {
  expect(await causeOf('A', 'B', { time: at('08:00', '2027-03-01') })).toBe('outsideTimetable');
});

test('says when a mode that is off would get there', async () => {
  expect(await causeOf('A', 'B', { modes: ['subway'] })).toBe('modesSwitchedOff');
});

test('does not blame the modes when no mode gets there', async () => {
  expect(await causeOf('B', 'A', { modes: ['subway'] })).toBeNull();
});

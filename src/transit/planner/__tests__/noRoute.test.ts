import { arriveBy, planOn } from '../../../../__tests__/support/planning';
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

test('says when it is too late for a walk, though no stop is near', async () => {
  const inFiveMinutes = { ...arriveBy('08:05'), notBefore: at('08:00') };
  expect(await causeOf(NOWHERE, [600, 0], inFiveMinutes)).toBe('tooLateToLeave');
});

test('says when the date is outside the timetable', async () => {
  expect(await causeOf('A', 'B', { time: at('08:00', '2027-03-01') })).toBe('outsideTimetable');
});

test("says so on the timetable's last evening too", async () => {
  expect(await causeOf('A', 'B', { time: at('22:00', '2027-02-07') })).toBe('outsideTimetable');
});

test('a search from a dense centre to a stop that nothing reaches comes to an end', async () => {
  const centre = [0, 1, 2, 3, 4, 5, 6, 7];
  const shuttles = centre.flatMap(a => centre.map(b => `L${a}${b}: S${a} 00:00, S${b} 00:03`));
  const allDay = trip => ({
    trip_id: `${trip.slice(0, 3)}-00:00`,
    start_time: '0:00:00',
    end_time: '24:00:00',
    headway_secs: 300,
  });
  const dense = {
    trips: [...shuttles, 'Island: Y 08:00, Z 08:10'],
    stops: Object.fromEntries(centre.map(n => [`S${n}`, [n * 150, 0]])),
    tables: { 'frequencies.txt': shuttles.map(allDay) },
  };
  expect((await planOn(dense, 'S0', 'Z')).outcome).toEqual({ kind: 'noRoute', cause: null });
});

test('says when a mode that is off would get there', async () => {
  expect(await causeOf('A', 'B', { modes: ['subway'] })).toBe('modesSwitchedOff');
});

test('does not blame the modes when no mode gets there', async () => {
  expect(await causeOf('B', 'A', { modes: ['subway'] })).toBeNull();
});

describe("with only the subway on, whose timetable ends on 12 January before the buses'", () => {
  const subway = {
    trips: [['Metro: C 08:00, D 08:05', { service_id: 'dated' }]],
    routes: { Metro: { route_type: 1 } },
    tables: {
      'calendar_dates.txt': [{ service_id: 'dated', date: '20270112', exception_type: 1 }],
    },
  };

  test.each([
    ['on a later day', at('08:00', '2027-01-14')],
    ['on its last evening', at('22:00', '2027-01-12')],
  ])('the timetable is the cause %s', async (_, time) => {
    const request = { modes: ['subway'], time };
    const { outcome } = await planOn({ ...network, otherFeeds: { subway } }, 'A', 'B', request);
    expect(outcome.cause).toBe('operatorOutsideTimetable');
  });
});

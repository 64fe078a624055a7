import { MINUTE, parseInstant } from '../transit/time/units';
import { deadlineNote } from './cautions';
import { effortText, leaveText, otherDayNote, timeSpan, tradeOff, tripMinutes } from './trips';
import { lastOneNote, wayOnText } from './wayOn';

const ZONE = { name: 'UTC', offset: 0, changes: [] };
const at = (time, day = '08') => parseInstant(`2027-01-${day}T${time}Z`);
const walkTo = name => ({
  kind: 'walk',
  from: { name: 'Market', lat: 0, lon: 0 },
  to: { name, lat: 0.003, lon: 0 },
  depart: at('08:10'),
  arrive: at('08:16'),
});
const WALK = walkTo('Mill');
const ride = shortName => ({
  kind: 'ride',
  route: { shortName },
  from: { name: 'Mill' },
  intermediateStops: [],
  depart: at('08:20'),
});

const trip = differences => ({
  departAt: at('08:00'),
  arriveAt: at('08:30'),
  changes: 1,
  walkSeconds: 12 * MINUTE,
  legs: [ride('Red')],
  ...differences,
});

test("a trip's minutes agree with its two clock times", () => {
  expect(tripMinutes(trip({ departAt: at('08:00:50'), arriveAt: at('08:30:10') }))).toBe(30);
});

test.each([
  ['6 min later, 9 min less walking', 'departAt', { arriveAt: at('08:36'), walkSeconds: 180 }],
  ['Same arrival, 1 fewer change', 'departAt', { changes: 0 }],
  ['Leave 10 min earlier, 2 more changes', 'arriveBy', { departAt: at('07:50'), changes: 3 }],
  ['Same departure, 1 min more walking', 'arriveBy', { walkSeconds: 780 }],
])('an option is set against the fastest as "%s"', (words, mode, differences) => {
  const option = trip(differences);
  expect(tradeOff(option, [trip(), option], mode)).toBe(words);
});

test.each([
  ['08:15', '08:35', 'Arrives first'],
  ['08:00', '08:35', null],
  ['08:15', '08:30', null],
])('beside an option from %s to %s, the fastest from 08:00 to 08:30 says %j', (from, to, words) => {
  const options = [trip(), trip({ departAt: at(from), arriveAt: at(to) })];
  expect(tradeOff(options[0], options, 'departAt')).toBe(words);
});

test.each([
  [24, '12:10', '10:45 – 12:10'],
  [12, '11:37', '10:45 – 11:37\u00a0am'],
  [12, '12:10', '10:45\u00a0am – 12:10\u00a0pm'],
])('on a %i-hour clock, 10:45 to %s reads "%s"', (hourCycle, to, words) => {
  expect(timeSpan({ ...ZONE, hourCycle }, at('10:45'), at(to))).toBe(words);
});

test.each([
  [null, {}],
  ['Tomorrow 10:00', { departAt: at('10:00', '09'), arriveAt: at('10:30', '09') }],
  ['Arrives 00:10 tomorrow', { departAt: at('23:50'), arriveAt: at('00:10', '09') }],
])("the note on a trip's day is %j", (note, differences) => {
  expect(otherDayNote(trip(differences), ZONE, at('07:00'))).toBe(note);
});

test.each([
  ['arriveBy', '13:20', 'Arrives 4 h 50 early'],
  ['arriveBy', '08:59', null],
  ['arriveBy', '08:30', null],
  ['arriveBy', '08:02', 'Arrives 28 min late'],
  ['departAt', '13:20', null],
])('arriving at 08:30 for %s %s is noted as %j', (mode, time, note) => {
  expect(deadlineNote(trip(), { mode, time: at(time) })).toBe(note);
});

test('an arrival that shows as the deadline itself is seconds late', () => {
  const deadline = { mode: 'arriveBy', time: at('08:30') };
  expect(deadlineNote(trip({ arriveAt: at('08:30:30') }), deadline)).toBe('Arrives seconds late');
});

test.each([
  ['1 change · 12 min walk', {}],
  ['1 change · No walking', { walkSeconds: 0 }],
  ['No changes · 12 min walk', { changes: 0 }],
  ['Walk all the way', { legs: [WALK] }],
])('the effort of a trip reads "%s"', (words, differences) => {
  expect(effortText(trip(differences))).toBe(words);
});

test.each([
  ['Take the 08:20 Red, then the Blue', [ride('Red'), ride('Blue')]],
  ['Walk 6 min to Mill for the 08:20 Red', [WALK, ride('Red')]],
  ['Take the 08:20 Red', [walkTo('Market'), ride('Red')]],
  ['Walk from here', [WALK]],
])('the way on after a missed change can be "%s"', (way, legs) => {
  const outcome = { kind: 'trips', itineraries: [trip({ legs, arriveAt: at('08:45') })] };
  expect(wayOnText(outcome, trip(), ZONE, at('08:00'))).toBe(`${way}. Arrive 08:45, 15 min later.`);
});

test.each([
  ['08:25', '5 min sooner'],
  ['08:30', 'with no time lost'],
])('a way on that arrives at %s in place of 08:30 is "%s"', (time, words) => {
  const outcome = { kind: 'trips', itineraries: [trip({ arriveAt: at(time) })] };
  expect(wayOnText(outcome, trip(), ZONE, at('08:00'))).toMatch(`${time}, ${words}.`);
});

test.each([
  ['06:59', null],
  ['07:55:30', 'Leave in 4 min'],
  ['07:59:30', 'Leave now'],
  ['08:00:30', 'Leave now'],
  ['08:01', null],
])('at %s, the call to leave for an 08:00 trip is %j', (time, words) => {
  expect(leaveText(trip(), at(time))).toBe(words);
});

test('a change with no other way on says so', () => {
  expect(wayOnText({ kind: 'noRoute' }, trip(), ZONE, at('08:00'))).toMatch('no other way on');
});

test("a way on that lies past an operator's timetable is not said to be missing", () => {
  const outcome = { kind: 'noRoute', cause: 'operatorOutsideTimetable' };
  expect(wayOnText(outcome, trip(), ZONE, at('08:00'))).toMatch('does not cover');
});

test.each([
  [null, 'Last one for 24 hours'],
  ['outsideTimetable', 'May be the last one'],
  ['operatorOutsideTimetable', 'May be the last one'],
])('a trip with none after it, for the cause %j, says "%s"', (cause, note) => {
  expect(lastOneNote(trip(), at('08:00'), { kind: 'noRoute', cause }, ZONE)).toBe(note);
});

test('a trip whose next way on leaves soon but is slow says what missing it costs', () => {
  const slow = trip({ departAt: at('09:20'), arriveAt: at('11:30') });
  const outcome = { kind: 'trips', itineraries: [slow] };
  expect(lastOneNote(trip({ arriveAt: at('10:00') }), at('09:10'), outcome, ZONE)).toBe(
    'Missing it costs 1 h 30',
  );
});

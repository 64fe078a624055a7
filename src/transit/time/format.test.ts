import { AUCKLAND, NEW_YORK } from './__tests__/zones';
import { clockTime, dayAndTime, durationText, minutesBetween } from './format';
import { parseInstant } from './units';

const at = (time, day = '08') => parseInstant(`2027-01-${day}T${time}-05:00`);

test("a time is shown on the region's clock, whichever zone the phone is in", () => {
  const shown = zone => clockTime(zone, parseInstant('2027-01-08T14:00:00Z'));
  expect([NEW_YORK, AUCKLAND].map(shown)).toEqual(['09:00', '03:00']);
});

test.each(['05:30', '06:30'])('%s UTC reads 01:30 on the night that the clocks go back', utc => {
  expect(clockTime(NEW_YORK, parseInstant(`2027-11-07T${utc}:00Z`))).toBe('01:30');
});

test.each([
  ['00:05', '12:05\u00a0am'],
  ['08:05', '8:05\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['23:59', '11:59\u00a0pm'],
])('on a 12-hour clock, %s reads %s', (time, text) => {
  expect(clockTime({ ...NEW_YORK, hourCycle: 12 }, at(time))).toBe(text);
});

test.each(['14:19:20', '14:19:50'])('%s reads 14:19', time => {
  expect(clockTime(NEW_YORK, at(time))).toBe('14:19');
});

test.each([
  ['23:59', at('23:59')],
  ['Tomorrow 00:00', at('00:00', '09')],
  ['Tomorrow 10:00', at('10:00', '09')],
  ['Yesterday 23:00', at('23:00', '07')],
  ['Sun 10 Jan 10:00', at('10:00', '10')],
])('at 15:00 on Friday 8 January, a time reads "%s"', (text, instant) => {
  expect(dayAndTime(NEW_YORK, instant, at('15:00'))).toBe(text);
});

test('the minutes between two times are those between their clock times', () => {
  expect(minutesBetween(at('08:00:50'), at('08:05:10'))).toBe(5);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [65, '1 h 05'],
  [290, '4 h 50'],
])('%i minutes read "%s"', (minutes, text) => {
  expect(durationText(minutes)).toBe(text);
});

import { isoDay, isoInstant, parseDay, parseInstant, weekdayOf } from './units';

test.each(['2028-02-29', '20280229'])('the date %s is read', text => {
  expect(isoDay(parseDay(text))).toBe('2028-02-29');
});

test.each(['2027-02-29', '20271301', '08/01/2027', '2027-1-8', '2027-01', 'today', ''])(
  '"%s" is not a date',
  text => {
    expect(parseDay(text)).toBeNull();
  },
);

test('a time is read by its own offset', () => {
  expect(isoInstant(parseInstant('2027-01-08T09:00:00-05:00'))).toBe('2027-01-08T14:00:00Z');
});

test('weekdays count from Sunday', () => {
  expect(weekdayOf(parseDay('2027-01-10'))).toBe(0);
});

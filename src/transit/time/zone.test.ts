import { AUCKLAND, NEW_YORK } from './__tests__/zones';
import { HOUR, isoDay, isoInstant, parseDay, parseInstant } from './units';
import { instantAt, localDay, offsetAt, serviceDayStart } from './zone';

test.each([
  [8, '2027-03-14', '2027-03-14T12:00:00Z'],
  [8, '2027-11-07', '2027-11-07T13:00:00Z'],
  [25.5, '2027-11-06', '2027-11-07T05:30:00Z'],
  [26.5, '2027-11-06', '2027-11-07T06:30:00Z'],
])("around New York's clock changes, hour %d of the service day %s is %s", (hours, day, utc) => {
  expect(isoInstant(serviceDayStart(NEW_YORK, parseDay(day)) + hours * HOUR)).toBe(utc);
});

test.each([
  ['2027-04-03', '2027-04-03T00:00:00+13:00'],
  ['2027-04-04', '2027-04-04T00:00:00+12:00'],
])("Auckland's service day %s starts 12 hours before its noon", (day, start) => {
  expect(serviceDayStart(AUCKLAND, parseDay(day))).toBe(parseInstant(start));
});

test('the offset changes on the very second', () => {
  const { at } = NEW_YORK.changes[0];
  expect([at - 1, at].map(instant => offsetAt(NEW_YORK, instant) / HOUR)).toEqual([-5, -4]);
});

test("a picked 09:00 is the region's, whichever zone the phone is in", () => {
  const picked = zone => isoInstant(instantAt(zone, parseDay('2027-01-08'), 9 * HOUR));
  expect([NEW_YORK, AUCKLAND].map(picked)).toEqual([
    '2027-01-08T14:00:00Z',
    '2027-01-07T20:00:00Z',
  ]);
});

test("the date is the region's when UTC is already in the next day", () => {
  expect(isoDay(localDay(NEW_YORK, parseInstant('2027-01-09T03:00:00Z')))).toBe('2027-01-08');
});

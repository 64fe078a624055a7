import { at } from '../../../__tests__/support/tinyNetwork';
import { findUpdate, isDue, isWorthMobileData } from './updateRules';

const morningOf = day => at('08:00', `2027-${day}`);

/** Days are like `01-04`. The buses run throughout, and the subway too unless it has its own days. */
function entry(first, last, { subway = [first, last], ...fields } = {}) {
  const days = (from, to) => ({ firstDay: `2027-${from}`, lastDay: `2027-${to}` });
  return {
    id: 'tiny',
    formatVersion: 2,
    packageVersion: `${first}-a`,
    startsAt: `2027-${first}T05:00:00Z`,
    downloadedAt: morningOf(first),
    ...days(first, last),
    operators: [
      { name: 'Buses', ...days(first, last) },
      { name: 'Subway', ...days(...subway) },
    ],
    ...fields,
  };
}

const installed = entry('01-04', '02-07');
const sameDays = fields => entry('01-04', '02-07', { packageVersion: '01-04-b', ...fields });

describe('on 12 January, with a package for 4 January to 7 February', () => {
  const updateFrom = hosted => findUpdate(installed, [hosted], morningOf('01-12'));

  test.each([
    ["this week's package", entry('01-11', '02-14')],
    ['a corrected build of the same days', sameDays()],
    ['a package whose subway has closed', entry('01-11', '02-14', { subway: ['01-11', '01-10'] })],
    [
      'a package whose subway starts too late to wait for',
      entry('01-11', '02-14', { subway: ['02-10', '02-14'] }),
    ],
  ])('%s is an update', (_, hosted) => {
    expect(updateFrom(hosted)).toBe(hosted);
  });

  test.each([
    ['the same package', installed],
    ['an older package', entry('01-01', '02-07')],
    ['a later package that ends sooner', entry('01-11', '01-20')],
    ['a package that has not started', entry('01-13', '02-16')],
    ['the same days in an older format', sameDays({ formatVersion: 1 })],
    [
      'a package whose subway has not started',
      entry('01-11', '02-14', { subway: ['01-15', '02-14'] }),
    ],
  ])('%s is no update', (_, hosted) => {
    expect(updateFrom(hosted)).toBeUndefined();
  });
});

test('a package that has ended is no update', () => {
  expect(findUpdate(installed, [entry('01-11', '02-14')], morningOf('02-15'))).toBeUndefined();
});

test("a package starts at the region's midnight, not Greenwich's", () => {
  expect(
    findUpdate(installed, [entry('01-11', '02-14')], at('23:59', '2027-01-10')),
  ).toBeUndefined();
});

describe('a format 1 package', () => {
  const format1 = { ...installed, formatVersion: 1, operators: undefined };

  test('is due at once on Wi-Fi', () => {
    expect(isDue(format1, 'unmetered', morningOf('01-04'))).toBe(true);
  });

  test('is replaced by a format 2 package for the same days', () => {
    expect(findUpdate(format1, [sameDays()], morningOf('01-04'))).toEqual(sameDays());
  });
});

describe('a package whose subway ends on 12 January', () => {
  const ending = entry('01-04', '02-07', { subway: ['01-04', '01-12'] });

  test.each([
    ['01-04', 'unmetered', false],
    ['01-05', 'unmetered', true],
    ['01-10', 'metered', false],
    ['01-11', 'metered', true],
    ['01-14', 'metered', true],
  ])('is due on %s (%s): %s', (day, connection, expected) => {
    expect(isDue(ending, connection, morningOf(day))).toBe(expected);
  });

  test('spends mobile data on an update that brings the subway back', () => {
    expect(isWorthMobileData(entry('01-11', '02-14'), ending, morningOf('01-14'))).toBe(true);
  });

  test('spends no mobile data on an update whose subway has ended too', () => {
    const update = entry('01-11', '02-14', { subway: ['01-11', '01-12'] });
    expect(isWorthMobileData(update, ending, morningOf('01-14'))).toBe(false);
  });
});

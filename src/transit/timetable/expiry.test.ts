import { HOUR, parseDay, parseInstant } from '../time/units';
import { missingTimetables, timetableWarning } from './expiry';

/** Late in the evening, when it is already the next day in UTC. */
const eveningOf = day => parseInstant(`2026-${day}T23:00:00-05:00`);

function infoWith(feeds) {
  return {
    zone: { name: 'America/New_York', offset: -5 * HOUR, changes: [] },
    firstDay: parseDay('2026-11-08'),
    lastDay: parseDay('2026-12-12'),
    feeds: feeds.map(([operator, end, start = '01-01']) => ({
      name: operator,
      operator,
      firstDay: parseDay(`2026-${start}`),
      lastDay: parseDay(`2026-${end}`),
    })),
  };
}

const warningOn = (day, feeds = []) => timetableWarning(infoWith(feeds), eveningOf(day));

test('there is no warning until a week before the end', () => {
  expect(warningOn('12-04')).toBeNull();
});

test.each([
  ['11-07', 'Timetable starts 8 Nov', true],
  ['12-05', 'Timetable ends 12 Dec', false],
  ['12-12', 'Timetable ends 12 Dec', false],
  ['12-14', 'Timetable ended 12 Dec', true],
])('on %s the warning is "%s"', (day, text, isUnusable) => {
  expect(warningOn(day)).toEqual({ text, isUnusable });
});

test('an operator whose timetable ends before the package is named', () => {
  expect(
    warningOn('11-20', [
      ['Subway', '11-25'],
      ['Bus', '12-31'],
    ]).text,
  ).toBe('Subway timetable ends 25 Nov');
});

test('an operator with several feeds is named once, for the earliest', () => {
  expect(
    warningOn('11-20', [
      ['Bus', '11-26'],
      ['Bus', '11-25'],
    ]).text,
  ).toBe('Bus timetable ends 25 Nov');
});

test('a ferry that ended long ago does not hide the end of the subway', () => {
  expect(
    warningOn('11-20', [
      ['Subway', '11-25'],
      ['Ferry', '09-01'],
    ]).text,
  ).toBe('Ferry timetable ended 1 Sep. Subway timetable ends 25 Nov');
});

test('a ferry that ended long ago does not hide the end of the whole package', () => {
  expect(warningOn('12-10', [['Ferry', '09-01']]).text).toBe(
    'Ferry timetable ended 1 Sep. The rest ends 12 Dec',
  );
});

test.each([
  ['11-27', 'Subway timetable ends 25 Nov'],
  ['12-14', 'Timetable ends 12 Dec'],
])('an end before a trip on %s is still to come on 10 Nov', (day, text) => {
  const info = infoWith([['Subway', '11-25']]);
  expect(timetableWarning(info, eveningOf('11-10'), eveningOf(day)).text).toBe(text);
});

describe('an operator whose timetable starts after the package', () => {
  const LATE_SUBWAY = ['Subway', '12-31', '11-25'];

  test('is named, however far off the start is', () => {
    expect(warningOn('11-08', [LATE_SUBWAY])).toEqual({
      text: 'Subway timetable starts 25 Nov',
      isUnusable: false,
    });
  });

  test('is not named once it has started', () => {
    expect(warningOn('11-25', [LATE_SUBWAY])).toBeNull();
  });

  test('is named once, for the latest of its feeds', () => {
    expect(warningOn('11-08', [['Subway', '12-31', '11-10'], LATE_SUBWAY]).text).toBe(
      'Subway timetable starts 25 Nov',
    );
  });
});

test.each([
  ['Subway:1', '11-09', 'Subway timetable starts 10 Nov'],
  ['Subway:1', '11-25', null],
  ['Subway:1', '11-26', 'Subway timetable ended 25 Nov'],
  ['Bus:7', '11-26', null],
])('the reason why %s has no times on %s is %j', (id, day, reason) => {
  const info = infoWith([
    ['Subway', '11-25', '11-10'],
    ['Bus', '12-31'],
  ]);
  expect(missingTimetables(info, [{ id }], eveningOf(day))).toBe(reason);
});

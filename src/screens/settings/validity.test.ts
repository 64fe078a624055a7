import { at } from '../../../__tests__/support/tinyNetwork';
import { validityOf } from './validity';

const ENTRY = {
  firstDay: '2026-10-01',
  startsAt: '2026-10-01T04:00:00Z',
  lastDay: '2026-11-04',
  operators: [
    { name: 'Bus', lastDay: '2026-11-04' },
    { name: 'Subway', lastDay: '2026-10-31' },
  ],
};

test.each([
  ['2026-10-31', 'Valid to 31 Oct', ['Subway timetable ends 31 Oct']],
  ['2026-11-02', 'Partly ended', ['Subway timetable ended 31 Oct']],
  ['2026-11-05', 'Ended 4 Nov', []],
])('on %s, a package whose subway ends early reads "%s"', (day, summary, earlyEnds) => {
  expect(validityOf(ENTRY, at('08:00', day))).toMatchObject({ summary, earlyEnds });
});

import { HOUR, MINUTE } from '../transit/time/units';
import { rowNotes } from './departures';

const ZONE = { name: 'UTC', offset: 0, changes: [] };

/** The notes on a row of live departures at 08:00, 08:10 and 08:20, the last two with differences. */
function notesWith(second, third) {
  const departures = [{}, second, third].map((differences, index) => {
    const time = 8 * HOUR + index * 10 * MINUTE;
    return {
      headsign: 'Hill via Mill',
      platform: '1',
      scheduledAt: time,
      estimatedAt: time,
      ...differences,
    };
  });
  return rowNotes(departures, ZONE);
}

test('a row of like departures needs no note', () => {
  expect(notesWith({}, {})).toBe('');
});

test.each([
  ['08:10 to Chapel', { headsign: 'Chapel via Mill' }],
  ['08:10 to Hill via Pier', { headsign: 'Hill via Pier' }],
  ['08:10 scheduled', { estimatedAt: null }],
  ['08:10 Platform 2', { platform: '2' }],
])('a later departure that differs is noted as "%s"', (note, differences) => {
  expect(notesWith(differences, {})).toBe(note);
});

test('departures that differ in the same way share a note', () => {
  expect(notesWith({ headsign: 'Chapel' }, { headsign: 'Chapel' })).toBe('08:10, 08:20 to Chapel');
});

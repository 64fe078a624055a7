import { findRepeats } from './repeats';

/** Each board is a list of rows like "7 0 Hill Mill": a line, a `direction_id` and headsigns. */
function whichRepeat(...rowsOfBoards) {
  const boards = rowsOfBoards.map(rows => ({
    lines: rows.map(row => {
      const [shortName, direction, ...headsigns] = row.split(' ');
      return {
        departures: headsigns.map(headsign => ({ route: { shortName }, direction, headsign })),
      };
    }),
  }));
  const repeats = findRepeats(boards);
  return boards.map(board => repeats.has(board));
}

test('a station repeats when nearer ones have all of its rows between them', () => {
  expect(whichRepeat(['7 0 Hill'], ['9 0 Mill'], ['7 0 Hill', '9 0 Mill'])).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  ['another line', '9 0 Hill'],
  ['the other way round a loop', '7 1 Hill'],
  ['the other direction under the same direction_id', '7 0 Market'],
])('a station that adds %s is no repeat', (_, row) => {
  expect(whichRepeat(['7 0 Hill'], ['7 0 Hill', row])).toEqual([false, false]);
});

test('a short run in a direction that is already offered adds nothing', () => {
  expect(whichRepeat(['7 0 Hill'], ['7 0 Hill Chapel'])).toEqual([false, true]);
});

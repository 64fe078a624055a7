import { firstGroups, groupRows, splitDirection } from './rows';

/** One direction of a line. Each departure is like "5 Harbour", or "5 Harbour north" with its stop. */
function line(shortName, mode, ...texts) {
  const route = { id: shortName, shortName, mode, vehicle: mode };
  const departures = texts.map(text => {
    const [time, headsign, id] = text.split(' ');
    return { route, headsign, stop: { id }, scheduledAt: Number(time), estimatedAt: null };
  });
  return { key: `${shortName} ${texts[0]}`, route, departures };
}

const timesOf = rows =>
  rows.map(row => row.departures.map(({ scheduledAt }) => scheduledAt).join());
const layOut = (...lines) => groupRows(lines).map(group => timesOf(group.rows));

test("a subway line's two directions are one group", () => {
  expect(
    layOut(
      line('A', 'subway', '1 North'),
      line('B', 'subway', '2 North'),
      line('A', 'subway', '3 South'),
    ),
  ).toEqual([['1', '3'], ['2']]);
});

test('trains of several lines to one destination share a row', () => {
  expect(
    layOut(
      line('Coast', 'regionalRail', '5 City', '9 City'),
      line('Hills', 'regionalRail', '7 City'),
    ),
  ).toEqual([['5,7,9']]);
});

test('each rail destination has a row, in the order of their next trains', () => {
  expect(
    layOut(
      line('Coast', 'regionalRail', '5 City', '6 Airport', '9 City'),
      line('Hills', 'regionalRail', '2 Peak'),
    ),
  ).toEqual([['2'], ['5,9'], ['6']]);
});

test("a ring railway's two ways stay apart under one headsign", () => {
  expect(
    layOut(line('Ring', 'regionalRail', '1 City'), line('Ring', 'regionalRail', '2 City')),
  ).toEqual([['1'], ['2']]);
});

test("the first rows of a board never part a line's directions", () => {
  const groups = groupRows([
    line('A', 'subway', '1 North'),
    line('A', 'subway', '2 South'),
    line('B', 'subway', '3 North'),
  ]);
  expect(firstGroups(groups, 1).map(group => timesOf(group.rows))).toEqual([['1', '2']]);
});

test.each([
  ['subway', 'stays whole', ['1,2,3']],
  ['regionalRail', 'is split by destination', ['1,3', '2']],
  ['bus', 'is split by kerb', ['1,2', '3']],
])("on Stop detail, a %s line's direction %s", (mode, _, rows) => {
  expect(timesOf(splitDirection(line('A', mode, '1 City a', '2 Mill a', '3 City b')))).toEqual(
    rows,
  );
});

import { tinyRegion } from '../../__tests__/support/tinyNetwork';
import { tryBusiestStations } from './tryBusiestStations';

const LINE = { trips: ['Red: A 08:00, B 08:10'] };

async function failuresWith(damage, network = LINE) {
  const parts = await tinyRegion(network);
  return tryBusiestStations({ ...parts, timetable: { ...parts.timetable, ...damage } });
}

/** The planner reads a timetable in which the line runs the other way. */
async function wrongNetwork() {
  const stops = { A: [5000, 50_000], B: [0, 50_000] };
  const { timetable } = await tinyRegion({ ...LINE, stops });
  return { readNetwork: timetable.readNetwork };
}

test.each([
  ['lines that do not meet', ['Red: A 08:00, B 08:10', 'Blue: C 08:00, D 08:10']],
  ['a loop', ['Red: A 08:00, B 08:10, A 08:20']],
  ['one night bus a week', [['Owl: A 26:00, B 26:10', { service_id: 'saturday' }]]],
])('a sound package of %s passes', async (_, trips) => {
  expect(await failuresWith({}, { trips })).toEqual([]);
});

test('an empty board is named with its station', async () => {
  expect(await failuresWith({ stationsByStopId: async () => [] })).toContainEqual(
    expect.stringContaining('A has an empty board at 2027-01-'),
  );
});

test('a ride that the planner cannot find is named with its ends', async () => {
  expect(await failuresWith(await wrongNetwork())).toEqual([
    expect.stringContaining('no trip is found from A to B'),
  ]);
});

test('a region with no planning is not asked for a plan', async () => {
  const network = { ...LINE, definition: { plannerSupported: false } };
  expect(await failuresWith({}, network)).toEqual([]);
});

test('a package in which nobody can board fails', async () => {
  expect(await failuresWith({}, { trips: ['Red: A 08:00 no-pickup, B 08:10'] })).toEqual([
    'no station has any departure',
  ]);
});

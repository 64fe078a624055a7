import { metres } from '../../__tests__/support/tinyNetwork';
import { boundsAround } from '../../src/transit/geo';
import { gtfsIdOf } from '../../src/transit/timetable/ids';
import { buildFeeds } from '../__tests__/support';

const stop = (east, name, parent) => [east, 0, { stop_name: name, parent_station: parent }];
const link = (from, to, type = 2) => ({ from_stop_id: from, to_stop_id: to, transfer_type: type });

const PARENTS = {
  Central: [0, 0, { location_type: 1 }],
  Central2: [0, 0, { location_type: 1, stop_name: 'Central' }],
  Market: [0, 0, { location_type: 1 }],
};

/** A feed with a line from each of these stops to one far away. */
const feed = (stops, transfers = []) => ({
  trips: Object.keys(stops).map(id => `${id}: ${id} 08:00, Far 09:00`),
  stops: { ...stops, ...PARENTS },
  tables: transfers.length > 0 ? { 'transfers.txt': transfers } : {},
});

async function stationsOf(feeds) {
  const { timetable } = await buildFeeds(feeds);
  const stations = await timetable.stationsWithin(boundsAround(metres(0), 2000));
  const idsOf = stops => stops.map(({ id }) => gtfsIdOf(id)).sort();
  return stations.map(({ name, stops }) => `${name}: ${idsOf(stops).join(' ')}`).sort();
}

test('the stops under one parent are a station with its name', async () => {
  const x = feed({ A: stop(0, 'Track 1', 'Central'), B: stop(400, 'Track 2', 'Central') });
  expect(await stationsOf({ x })).toEqual(['Central: A B']);
});

test('stops that name the same missing parent are still one station', async () => {
  const x = feed({ A: stop(0, 'Pier', 'Lost'), B: stop(400, 'Pier', 'Lost') });
  expect(await stationsOf({ x })).toEqual(['Pier: A B']);
});

describe('two parents in one feed', () => {
  const namesakes = { A: stop(0, 'A', 'Central'), B: stop(50, 'B', 'Central2') };

  test('they stay apart, though they are close and have one name', async () => {
    expect(await stationsOf({ x: feed(namesakes) })).toEqual(['Central: A', 'Central: B']);
  });

  test('they are one when they have one name and transfers.txt links them', async () => {
    const x = feed(namesakes, [link('Central2', 'Central')]);
    expect(await stationsOf({ x })).toEqual(['Central: A B']);
  });

  test('a forbidden change does not link them', async () => {
    const x = feed(namesakes, [link('Central', 'Central2', 3)]);
    expect(await stationsOf({ x })).toEqual(['Central: A', 'Central: B']);
  });

  test('a link does not join different names', async () => {
    const x = feed({ ...namesakes, B: stop(50, 'B', 'Market') }, [link('Central', 'Market')]);
    expect(await stationsOf({ x })).toEqual(['Central: A', 'Market: B']);
  });
});

describe('stops with no parent', () => {
  test('those of one name join within 150 m', async () => {
    const x = feed({ A: stop(0, 'Pier'), B: stop(149, 'Pier') });
    expect(await stationsOf({ x })).toEqual(['Pier: A B']);
  });

  test('those of one name stay apart beyond 150 m', async () => {
    const x = feed({ A: stop(0, 'Pier'), B: stop(151, 'Pier') });
    expect(await stationsOf({ x })).toEqual(['Pier: A', 'Pier: B']);
  });

  test('those of different names stay apart', async () => {
    const x = feed({ A: stop(0, 'Park'), B: stop(10, 'Pier') });
    expect(await stationsOf({ x })).toEqual(['Park: A', 'Pier: B']);
  });

  test('joins chain', async () => {
    const x = feed({ A: stop(0, 'Pier'), B: stop(280, 'Pier'), C: stop(140, 'Pier') });
    expect(await stationsOf({ x })).toEqual(['Pier: A B C']);
  });

  test('one joins a station of its name, whatever the capitals', async () => {
    const x = feed({ A: stop(0, 'CENTRAL'), B: stop(100, 'Track 1', 'Central') });
    expect(await stationsOf({ x })).toEqual(['Central: A B']);
  });
});

test('close stations of one name from two feeds are one', async () => {
  const x = feed({ A: stop(0, 'A', 'Central') });
  const y = feed({ B: stop(100, 'B', 'Central') });
  expect(await stationsOf({ x, y })).toEqual(['Central: A B']);
});

test('the same stop id in two feeds is two stops', async () => {
  const feeds = { x: feed({ A: stop(0, 'Park') }), y: feed({ A: stop(900, 'Pier') }) };
  expect(await stationsOf(feeds)).toEqual(['Park: A', 'Pier: A']);
});

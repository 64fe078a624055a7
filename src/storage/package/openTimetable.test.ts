import { range } from 'es-toolkit/math';
import initSqlJs from 'sql.js';
import {
  metres,
  stationOf,
  tinyNetwork,
  tinyPackage,
} from '../../../__tests__/support/tinyNetwork';
import { sqlJsDatabase } from '../../../tools/sqlite/sqlJsDatabase';
import { boundsAround } from '../../transit/geo';
import { CanceledError, Pacer } from '../../transit/Pacer';
import { SHORT_FOOTPATH_LENGTH } from '../../transit/walking/footpathLengths';
import { openPackage } from './openPackage';

const TOWN = {
  trips: ['Bus: A 08:00, B 08:10', 'Metro: D 08:00, C 08:10'],
  stops: { A: [0, 0], B: [0, 1000], C: [0, 2000], D: [0, 3000] },
  routes: { Metro: { route_type: 1 } },
};

const TERMINAL = {
  trips: ['Red: T1 08:00, Z 08:10', 'Blue: T2 08:00, Z 08:10'],
  stops: {
    Central: [0, 0, { location_type: 1 }],
    T1: [0, 0, { parent_station: 'Central', platform_code: '1' }],
    T2: [0, 400, { parent_station: 'Central' }],
  },
};

const namesOf = list => list.map(({ name }) => name);
const townDatabase = async () => sqlJsDatabase(await initSqlJs(), (await tinyPackage(TOWN)).bytes);

test('a package of another format is refused', async () => {
  const database = await townDatabase();
  await database.select("UPDATE meta SET json = '99' WHERE name = 'formatVersion'");
  await expect(openPackage(database)).rejects.toThrow('a format that this version cannot read');
});

test('rows come back in the order asked, repeats included', async () => {
  const timetable = await tinyNetwork(TOWN);
  expect(namesOf(await timetable.namedStops([2, 0, 2]))).toEqual(['C', 'A', 'C']);
});

test('a row is asked of SQLite only once', async () => {
  const database = await townDatabase();
  const { timetable } = await openPackage(database);
  await timetable.patterns([0, 1]);
  const select = jest.spyOn(database, 'select');
  await timetable.patterns([1]);
  expect(select).not.toHaveBeenCalled();
});

test("a ride lists a stop under its station's name, with its platform", async () => {
  const timetable = await tinyNetwork(TERMINAL);
  expect(await timetable.namedStops([0])).toEqual([
    { id: 'x:T1', name: 'Central', otherName: null, platform: '1', ...metres(0) },
  ]);
});

test('trip names are found on both sides of a block boundary', async () => {
  const trips = range(70).map(hour => [`Red: A ${hour}:00, B ${hour}:10`, { trip_id: `T${hour}` }]);
  const names = await (await tinyNetwork({ trips })).tripNames([64, 0, 63]);
  expect(names.map(({ id }) => id)).toEqual(['x:T64', 'x:T0', 'x:T63']);
});

describe('stations', () => {
  test('a box gives the stations inside it', async () => {
    const timetable = await tinyNetwork(TOWN);
    const stations = await timetable.stationsWithin(boundsAround(metres(0), 1500));
    expect(namesOf(stations)).toEqual(['A', 'B']);
  });

  test('a station with one stop in the box comes whole', async () => {
    const timetable = await tinyNetwork(TERMINAL);
    const [station] = await timetable.stationsWithin(boundsAround(metres(0), 100));
    expect(namesOf(station.stops)).toEqual(['T1', 'T2']);
  });

  test('a station is found once among more ids than one query takes', async () => {
    const timetable = await tinyNetwork(TERMINAL);
    const ids = ['x:T1', ...range(2000).map(String), 'x:T2', 'x:Z'];
    expect(namesOf(await timetable.stationsByStopId(ids))).toEqual(['Central', 'Z']);
  });

  test('a quote in a stop id is only text', async () => {
    const timetable = await tinyNetwork({ trips: ["Red: O'Hare 08:00, B 08:10"] });
    expect((await stationOf(timetable, "O'Hare")).name).toBe("O'Hare");
  });

  test('the nearest station of a mode is one where it can be boarded', async () => {
    const timetable = await tinyNetwork(TOWN);
    expect((await timetable.nearestStation(metres(0), 'subway')).name).toBe('D');
  });

  test('a mode that the region lacks has no nearest station', async () => {
    const timetable = await tinyNetwork(TOWN);
    expect(await timetable.nearestStation(metres(0), 'regionalRail')).toBeNull();
  });
});

describe("the planner's network", () => {
  test('footpaths that fill several rows come back whole', async () => {
    const ids = range(500).map(index => `S${index}`);
    const timetable = await tinyNetwork({
      trips: [`Red: ${ids.map(id => `${id} 08:00`).join(', ')}`],
      stops: Object.fromEntries(ids.map((id, north) => [id, [0, north]])),
    });
    const { offsets, targets } = (await timetable.readNetwork(new Pacer())).footpaths;
    const lists = ids.map((_, stop) =>
      targets
        .subarray(offsets[stop], offsets[stop + 1])
        .toSorted()
        .join(),
    );
    expect(new Set(lists)).toEqual(new Set([range(500).join()]));
  });

  test("a stop's short footpaths come before its long ones, whichever way they lead", async () => {
    const timetable = await tinyNetwork({
      trips: ['Red: A 08:00, B 08:05, C 08:10, D 08:15, E 08:20'],
      stops: { A: [0, -600], B: [0, -100], C: [0, 0], D: [0, 100], E: [0, 600] },
    });
    const { offsets, lengths } = (await timetable.readNetwork(new Pacer())).footpaths;
    const fromC = [...lengths.subarray(offsets[2], offsets[3])];
    expect(fromC.map(length => length <= SHORT_FOOTPATH_LENGTH)).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  test('a footpath links stops that have hundreds of others numbered between them', async () => {
    const between = range(300).map(index => [`S${index}`, [2000 * (index + 1), index]]);
    const timetable = await tinyNetwork({
      trips: ['Red: A 08:00, B 08:10', `Blue: ${between.map(([id]) => `${id} 08:00`).join(', ')}`],
      stops: { A: [0, -1], B: [0, 400], ...Object.fromEntries(between) },
    });
    const { offsets, targets } = (await timetable.readNetwork(new Pacer())).footpaths;
    expect([...targets.subarray(0, offsets[1])]).toEqual([0, 301]);
  });

  test('reading it can be canceled', async () => {
    const timetable = await tinyNetwork(TOWN);
    await expect(timetable.readNetwork(new Pacer({ aborted: true }))).rejects.toThrow(
      CanceledError,
    );
  });
});

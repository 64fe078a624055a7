import { createHash } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { street } from '../../__tests__/support/streets';
import { tinyFeature } from '../../__tests__/support/tinyNetwork';
import { drawnExtract } from '../../dev/osm/drawnExtract';
import { parseCatalog } from '../../src/api/catalog';
import { isoDay, parseInstant } from '../../src/transit/time/units';
import { buildFeeds, feedSettings, ONE_TRIP } from '../__tests__/support';
import { encodePatternColumns } from './encode';

const onlyOn = date => ({
  trips: [[ONE_TRIP[0], { service_id: 'once' }]],
  tables: { 'calendar_dates.txt': [{ service_id: 'once', date, exception_type: 1 }] },
});
const inZone = zone => ({
  tables: { 'agency.txt': [{ agency_name: 'Tiny', agency_timezone: zone }] },
});
const infoOf = async (...recipe) => (await buildFeeds(...recipe)).timetable.info;

test('the same input gives the same bytes', async () => {
  const [first, second] = [await buildFeeds({ x: {} }), await buildFeeds({ x: {} })];
  expect(second.entry.sha256).toBe(first.entry.sha256);
});

test("the catalogue entry has the file's size and checksum", async () => {
  const { entry, bytes } = await buildFeeds({ x: {} });
  expect(entry).toMatchObject({
    packageSizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
});

test('the app can read the catalogue entry', async () => {
  const { entry } = await buildFeeds({ x: {} });
  expect(parseCatalog({ regions: [entry] })).toEqual([entry]);
});

test('the build reports how many lines fall under each chip', async () => {
  const types = { Metro: 1, Rail: 2, Bus: 3, Night: 3, Ferry: 4, Replacement: 714 };
  const x = {
    trips: Object.keys(types).map(line => `${line}: A 08:00, B 08:10`),
    routes: Object.fromEntries(
      Object.entries(types).map(([id, type]) => [id, { route_type: type }]),
    ),
  };
  expect((await buildFeeds({ x })).steps).toContain(
    'Lines under each chip: all 6, subway 1, regionalRail 2, bus 3',
  );
});

test('a line with a great many runs is split into rows that Android can read', async () => {
  const period = { trip_id: 'Red-08:00', end_time: '220:00', headway_secs: 10 };
  const periods = ['0:00:00', '0:00:05'].map(start_time => ({ ...period, start_time }));
  const { timetable } = await buildFeeds({ x: { tables: { 'frequencies.txt': periods } } });
  const patterns = await timetable.patterns(range(timetable.info.patternCount));
  const sizes = patterns.map(pattern => encodePatternColumns(pattern).length);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

describe('dates', () => {
  test('a package covers 35 days from midnight in the region', async () => {
    expect((await buildFeeds({ x: {} })).entry).toMatchObject({
      firstDay: '2027-01-04',
      lastDay: '2027-02-07',
      startsAt: '2027-01-04T05:00:00Z',
    });
  });

  test('a package ends early when all of its feeds do', async () => {
    const { entry } = await buildFeeds({ x: onlyOn('20270110'), y: onlyOn('20270120') });
    expect(entry.lastDay).toBe('2027-01-20');
  });

  test('a package starts late when all of its feeds with service do', async () => {
    const { entry } = await buildFeeds({ x: onlyOn('20270110'), y: onlyOn('20261212') });
    expect(entry).toMatchObject({ firstDay: '2027-01-10', startsAt: '2027-01-10T05:00:00Z' });
  });

  test("a package records each operator's first day", async () => {
    const { feeds } = await infoOf({ x: onlyOn('20270110'), y: {} });
    expect(feeds.map(({ firstDay }) => isoDay(firstDay))).toEqual(['2027-01-10', '2020-01-01']);
  });

  test("a package records each operator's last day", async () => {
    const { feeds } = await infoOf(
      { x: onlyOn('20270110'), y: {} },
      feedSettings({ operator: 'Subway' }),
    );
    expect(feeds.map(({ operator, lastDay }) => `${operator} ${isoDay(lastDay)}`)).toEqual([
      'Subway 2027-01-10',
      'Tiny Transit 2039-12-31',
    ]);
  });

  test('the calendar reaches back to the runs that are still under way on the first day', async () => {
    const { calendar } = await infoOf({ x: { trips: ['Zephyr: A 14:00, B 80:30'] } });
    expect(isoDay(calendar.firstDay)).toBe('2027-01-01');
  });

  test('one feed with no service is a warning', async () => {
    expect((await buildFeeds({ x: {}, y: onlyOn('20261212') })).warnings).toEqual([
      'y.zip (ended 2026-12-12): no service from 2027-01-04 to 2027-02-07',
    ]);
  });

  test('an extract that only a feed with no service needs does not stop the build', async () => {
    const extractAt = east =>
      drawnExtract(`${east}`, [tinyFeature(street('High Street', [east, 0], [east, 500]))]);
    const ended = { ...onlyOn('20261212'), stops: { A: [30_000, 0] } };
    const feeds = { x: { stops: { A: [0, 0] } }, y: ended };
    const { ground } = await buildFeeds(feeds, {}, [extractAt(0), extractAt(30_000)]);
    expect(ground.hasStreets).toBe(true);
  });

  test('a feed that starts late is a warning', async () => {
    expect((await buildFeeds({ x: {}, y: onlyOn('20270115') })).warnings).toEqual([
      'y.zip: no service until 2027-01-15',
    ]);
  });

  test('no service in any feed is an error', async () => {
    await expect(buildFeeds({ x: onlyOn('20270208'), y: onlyOn('20270103') })).rejects.toThrow(
      'x.zip, y.zip (ended 2027-01-03): no service from 2027-01-04 to 2027-02-07',
    );
  });

  test('no service names the box where the region has one', async () => {
    const clip = { south: 0, west: 0, north: 1, east: 1 };
    await expect(buildFeeds({ x: {} }, { clip })).rejects.toThrow(
      'no service inside the "clip" box',
    );
  });
});

describe('time zones', () => {
  test('a package carries each clock change to the second', async () => {
    const { zone } = await infoOf({ x: {} });
    expect(zone.changes).toContainEqual({
      at: parseInstant('2027-03-14T07:00:00Z'),
      offset: -4 * 3600,
    });
  });

  test('an offset can have a part of an hour', async () => {
    expect((await infoOf({ x: inZone('Asia/Kolkata') })).zone.offset).toBe(5.5 * 3600);
  });

  test('feeds may name different zones that keep the same time', async () => {
    const { zone } = await infoOf({ x: inZone('Europe/Oslo'), y: inZone('Europe/Berlin') });
    expect(zone.name).toBe('Europe/Oslo');
  });

  test('feeds that keep different times are refused', async () => {
    await expect(buildFeeds({ x: {}, y: inZone('Europe/Oslo') })).rejects.toThrow(
      'y.zip: its time zone, Europe/Oslo, is not that of x.zip',
    );
  });

  test('an unknown zone is refused', async () => {
    await expect(buildFeeds({ x: inZone('Eastern Time') })).rejects.toThrow(
      'x.zip: agency.txt line 2: agency_timezone "Eastern Time" is not a zone',
    );
  });
});

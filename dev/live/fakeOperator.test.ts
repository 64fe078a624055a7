import initSqlJs from 'sql.js';
import { createLiveFeed } from '../../src/api/createLiveFeed';
import { openPackage } from '../../src/storage/package/openPackage';
import { buildBoard } from '../../src/transit/departures/board';
import { readSchedules } from '../../src/transit/departures/schedule';
import { parseInstant } from '../../src/transit/time/units';
import { departureAt } from '../../src/transit/timetable/runs';
import { sqlJsDatabase } from '../../tools/sqlite/sqlJsDatabase';
import { buildSample } from '../buildSample';
import { sampleCity, tinyLondon, tinySanDiego, tinySingapore } from '../samples';
import { operatorRequest } from './addresses';
import { fakeOperator } from './fakeOperator';

const NOW = parseInstant('2027-01-08T08:00:00Z');

/** What the app learns from the fake operator at one station of a sample. */
async function heardAt(sample, stopId, fates = {}) {
  const { bytes } = await buildSample(sample, NOW);
  const { timetable } = await openPackage(sqlJsDatabase(await initSqlJs(), bytes));
  const clock = { now: () => NOW };
  const operator = fakeOperator(timetable, clock);
  Object.entries(fates).forEach(([tripId, fate]) => operator.setTrip(tripId, fate));
  const http = {
    getIfChanged: async ({ url }) => ({ body: await operator[operatorRequest(url).file]() }),
  };
  const feed = createLiveFeed(timetable, { http, clock, config: { feedSettings: {} } });

  const stations = await timetable.stationsByStopId([`${sample.definition.id}:${stopId}`]);
  const [schedule] = await readSchedules(timetable, stations);
  const { calls } = await feed.getDepartures(schedule.station.stops.map(stop => stop.id));
  const { alerts } = await feed.getAlerts(timetable.routes.map(route => route.id));
  const rows = buildBoard(timetable, schedule, NOW, calls).flatMap(line => line.departures);
  const kinds = new Set(
    rows.map(row => `${row.route.mode} ${row.estimatedAt ? 'live' : 'scheduled'}`),
  );
  return { calls, alerts, kinds };
}

describe('in Alderport', () => {
  let heard;
  beforeAll(async () => {
    heard = await heardAt(sampleCity, 'central-m1-0', {
      'alderport:r1-0-daily-0800': { delaySeconds: 600 },
    });
  });

  test('trains are live, but for a few omitted ones, and buses are not', () => {
    expect([...heard.kinds]).toEqual(
      expect.arrayContaining(['subway live', 'regionalRail live', 'subway scheduled']),
    );
    expect(heard.kinds).not.toContain('bus live');
  });

  test('some trains are canceled', () => {
    expect(heard.calls.map(call => call.status)).toContain('canceled');
  });

  test("a test can set one trip's delay", () => {
    const call = heard.calls.find(({ tripId }) => tripId === 'alderport:r1-0-daily-0800');
    expect(call.departureAt - departureAt(call.runCall.run, call.runCall.call)).toBe(600);
  });

  test('there are alerts of every severity', () => {
    const severities = new Set(heard.alerts.map(alert => alert.severity));
    expect(severities).toEqual(new Set(['info', 'warning', 'severe']));
  });
});

test('London is live', async () => {
  expect((await heardAt(tinyLondon, 'euston-victoria-0')).kinds).toContain('subway live');
});

test('San Diego omits some trains', async () => {
  const { kinds } = await heardAt(tinySanDiego, 'civic-center-blue-0');
  expect(kinds).toEqual(new Set(['subway live', 'subway scheduled']));
});

test('Singapore has alerts only', async () => {
  expect(await heardAt(tinySingapore, 'somerset-ns-0')).toMatchObject({
    calls: [],
    alerts: [{ severity: 'warning' }],
  });
});

import * as v from 'valibot';
import type { FeedContext } from '../../transit/live/FeedContext';
import { LIVE_SECONDS } from '../../transit/live/liveWindow';
import type { Notice } from '../../transit/live/notice';
import type { LiveCall } from '../../transit/live/types';
import type { Instant } from '../../transit/time/units';
import { gtfsIdOf } from '../../transit/timetable/ids';
import { canBoard, findWay, type Visit } from '../../transit/timetable/visits';
import { madeAtOf, type DepartureAdapter } from '../live/adapter';
import { listSchema, parseLocalTime, readJson, textSchema } from './json';
import { selectLines } from './selectLines';

// The MTR's Next Train service and line status, in Hong Kong.

const trainSchema = v.object({
  time: v.string(),
  dest: v.string(),
  plat: textSchema,
  valid: textSchema,
});

const scheduleSchema = v.object({
  status: v.number(),
  curr_time: textSchema,
  data: v.nullish(
    v.record(v.string(), v.object({ UP: listSchema(trainSchema), DOWN: listSchema(trainSchema) })),
    {},
  ),
});

const statusSchema = v.object({
  ryg_status: v.object({
    line: v.array(
      v.object({
        line_code: v.string(),
        line_name: v.string(),
        status: v.string(),
        // Its shape during an incident is not documented.
        messages: v.fallback(v.string(), ''),
      }),
    ),
  }),
});

type Train = v.InferOutput<typeof trainSchema> & { direction: number };

/** Green is normal service, and grey is outside service hours. */
const STATUSES = new Map<string, { label: string; severity: Notice['severity'] }>([
  ['yellow', { label: 'Delays', severity: 'warning' }],
  ['pink', { label: 'Delays or disruption', severity: 'warning' }],
  ['red', { label: 'Service disrupted', severity: 'severe' }],
  ['typhoon', { label: 'Typhoon service', severity: 'severe' }],
]);

export const mtrDepartures: DepartureAdapter = {
  pathFor: ({ stop, route }, { coverage }) =>
    `?line=${encodeURIComponent(coverage.get(route) ?? '')}&sta=${stationCodeOf(stop.id)}&lang=EN`,
  read: async (body, context, fetchedAt) => {
    const schedule = await readJson(body, scheduleSchema, context.pacer);
    const stated = parseLocalTime(context.timetable.info.zone, schedule.curr_time);
    const madeAt = madeAtOf(stated, fetchedAt);
    const trains = Object.values(schedule.data)
      .flatMap(({ UP, DOWN }) =>
        [UP, DOWN].flatMap((list, direction) => list.map(train => ({ ...train, direction }))),
      )
      .filter(train => train.valid !== 'N');
    return {
      madeAt,
      isEmpty: trains.length === 0,
      callsAt: async stations => {
        const visits = stations.flatMap(station => station.visits);
        const calls: (LiveCall | null)[] = [];
        for (const train of trains) {
          calls.push(await callOf(context, train, visits, madeAt));
          await context.pacer.yieldIfDue();
        }
        return calls.filter(call => call !== null);
      },
    };
  },
};

export async function readMtrAlerts(body: Uint8Array, context: FeedContext): Promise<Notice[]> {
  const { ryg_status: report } = await readJson(body, statusSchema, context.pacer);
  return report.line.flatMap(line => {
    const status = STATUSES.get(line.status);
    if (!status) {
      return [];
    }
    return {
      id: `${line.line_code}-${line.status}`,
      header: `${line.line_name}: ${status.label}`,
      body: line.messages,
      severity: status.severity,
      shownDuring: [],
      selectors: selectLines(context.coverage, lineCode => lineCode === line.line_code),
    };
  });
}

async function callOf(
  { timetable }: FeedContext,
  { time, dest, plat, direction }: Train,
  visits: readonly Visit[],
  madeAt: Instant,
): Promise<LiveCall | null> {
  const boardings = visits.filter(
    visit => visit.pattern.direction === direction && canBoard(visit),
  );
  const way = await findWay(timetable, boardings, ({ id }) => stationCodeOf(id) === dest);
  const visit = way?.visit ?? boardings[0];
  const leavesAt = parseLocalTime(timetable.info.zone, time);
  if (!visit || leavesAt === null) {
    return null;
  }
  return {
    stopId: visit.stop.id,
    route: visit.route,
    // Nothing in the answer tells which train this is at another station.
    tripId: `${visit.stop.id} ${dest} ${leavesAt}`,
    runCall: null,
    status: 'live',
    arrivalAt: leavesAt,
    departureAt: leavesAt,
    direction,
    headsign: way?.destination.name ?? dest,
    platform: plat || null,
    liveUntil: madeAt + LIVE_SECONDS,
  };
}

/** `MTR-TKO` and its platform `MTR-PLATFORM-TKO-1` are both `TKO`. */
function stationCodeOf(stopId: string): string {
  return /-([A-Z]{3})(?:-|$)/.exec(gtfsIdOf(stopId))?.[1] ?? '';
}

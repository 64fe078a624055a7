import { minBy } from 'es-toolkit/array';
import * as v from 'valibot';
import { groupBy, itemAt } from '../../transit/collections';
import type { FeedContext } from '../../transit/live/FeedContext';
import { LIVE_SECONDS, runsAround } from '../../transit/live/liveWindow';
import type { Notice } from '../../transit/live/notice';
import type { LiveCall } from '../../transit/live/types';
import { MINUTE, type Instant } from '../../transit/time/units';
import { gtfsIdOf } from '../../transit/timetable/ids';
import { departureAt, headsignAt, tripNumberOf, type Run } from '../../transit/timetable/runs';
import { canBoard, sharedDirection, type Visit } from '../../transit/timetable/visits';
import type { DepartureAdapter } from '../live/adapter';
import { listSchema, readJson, readRows, textSchema, utcTimeSchema } from './json';

// The Ruhr's journey planner, EFA, in its rapidJSON format.

const departuresSchema = v.object({ version: v.string(), stopEvents: listSchema(v.unknown()) });

const eventSchema = v.object({
  departureTimePlanned: utcTimeSchema,
  departureTimeEstimated: v.nullish(utcTimeSchema, null),
  isCancelled: v.nullish(v.boolean(), false),
  realtimeStatus: listSchema(v.string()),
  location: v.object({ id: v.string(), properties: v.nullish(v.object({ platform: textSchema })) }),
  transportation: v.object({
    number: textSchema,
    disassembledName: textSchema,
    destination: v.object({ name: v.string() }),
  }),
});

const alertsSchema = v.object({ infos: v.object({ current: listSchema(v.unknown()) }) });

const infoSchema = v.object({
  id: v.string(),
  priority: textSchema,
  timestamps: v.object({
    validity: listSchema(
      v.object({ from: v.nullish(utcTimeSchema, null), to: v.nullish(utcTimeSchema, null) }),
    ),
  }),
  infoLinks: v.looseTuple([v.object({ title: textSchema, content: textSchema })]),
  affected: v.object({
    lines: listSchema(v.object({ number: textSchema })),
    stops: listSchema(v.object({ id: v.string() })),
  }),
});

type StopEvent = v.InferOutput<typeof eventSchema>;

interface DueRun {
  visit: Visit;
  run: Run;
}

const SKIPPED_STOP = ['STOP_CANCELLED', 'DEPARTURE_CANCELLED'];

export const efaDepartures: DepartureAdapter = {
  pathFor: ({ stop }) =>
    `&name_dm=${encodeURIComponent(gtfsIdOf(stop.id).split(':').slice(0, 3).join(':'))}`,
  read: async (body, context, fetchedAt) => {
    const { stopEvents } = await readJson(body, departuresSchema, context.pacer);
    const events = await readRows(stopEvents, eventSchema, context.pacer);
    return {
      madeAt: fetchedAt,
      isEmpty: events.length === 0,
      callsAt: (_, visits) => matchEvents(context, events, visits.filter(canBoard), fetchedAt),
    };
  },
};

export async function readEfaAlerts(body: Uint8Array, context: FeedContext): Promise<Notice[]> {
  const { coverage, pacer } = context;
  const { infos } = await readJson(body, alertsSchema, pacer);
  const routesByName = groupBy(Array.from(coverage.keys()), route => squashed(route.shortName));

  return pacer.map(await readRows(infos.current, infoSchema, pacer), info => {
    const { lines, stops } = info.affected;
    const routes = lines.flatMap(line => routesByName.get(squashed(line.number)) ?? []);
    return {
      id: info.id,
      header: info.infoLinks[0].title,
      body: info.infoLinks[0].content,
      severity: /high/i.test(info.priority) ? 'warning' : 'info',
      shownDuring: info.timestamps.validity,
      selectors:
        lines.length > 0
          ? routes.map(route => ({ routeId: gtfsIdOf(route.id) }))
          : stops.map(stop => ({ stopId: stop.id })),
    };
  });
}

/** By line and planned minute. Both directions can leave in that minute, so the stop decides next. */
async function matchEvents(
  context: FeedContext,
  events: readonly StopEvent[],
  visits: readonly Visit[],
  madeAt: Instant,
): Promise<LiveCall[]> {
  const { timetable, pacer } = context;
  const dueRuns = await pacer.map(visits, visit =>
    runsAround(timetable.info.calendar, visit.pattern, madeAt).map(run => ({ visit, run })),
  );
  const byMinute = groupBy(dueRuns.flat(), due => minuteOf(departureAt(due.run, due.visit.call)));

  const taken = new Set<DueRun | undefined>();
  const calls: (LiveCall | null)[] = [];
  for (const event of events) {
    const lineVisits = visits.filter(visit => isLineOf(event, visit));
    const due = minBy(
      (byMinute.get(minuteOf(event.departureTimePlanned)) ?? []).filter(
        other => lineVisits.includes(other.visit) && !taken.has(other),
      ),
      other => (isStopOf(event, other.visit) ? 0 : 2) + (isBoundLike(event, other) ? 0 : 1),
    );
    taken.add(due);
    calls.push(await callOf(context, event, due, lineVisits, madeAt));
    await pacer.yieldIfDue();
  }
  return calls.filter(call => call !== null);
}

async function callOf(
  { timetable }: FeedContext,
  event: StopEvent,
  due: DueRun | undefined,
  lineVisits: readonly Visit[],
  madeAt: Instant,
): Promise<LiveCall | null> {
  const status = statusOf(event);
  const leavesAt = status === 'live' ? event.departureTimeEstimated : null;
  const stopVisits = lineVisits.filter(visit => isStopOf(event, visit));
  const visit = due?.visit ?? stopVisits[0] ?? lineVisits[0];
  // An event with no estimate only repeats the timetable.
  if (!visit || (status === 'live' ? leavesAt === null : !due)) {
    return null;
  }
  return {
    stopId: visit.stop.id,
    route: visit.route,
    tripId: due
      ? itemAt(await timetable.tripNames([tripNumberOf(due.run)]), 0).id
      : `${visit.route.id} ${event.location.id} ${event.departureTimePlanned}`,
    runCall: due ? { run: due.run, call: visit.call } : null,
    status,
    arrivalAt: leavesAt,
    departureAt: leavesAt,
    direction: due ? visit.pattern.direction : sharedDirection(stopVisits),
    headsign: due ? headsignAt(due.run, visit.call) : event.transportation.destination.name,
    platform: event.location.properties?.platform || null,
    liveUntil: madeAt + LIVE_SECONDS,
    replacesTimetable: false,
  };
}

function statusOf({ isCancelled, realtimeStatus }: StopEvent): LiveCall['status'] {
  if (realtimeStatus.includes('TRIP_CANCELLED')) {
    return 'canceled';
  }
  return isCancelled || realtimeStatus.some(status => SKIPPED_STOP.includes(status))
    ? 'skipped'
    : 'live';
}

function isLineOf({ transportation }: StopEvent, { route }: Visit): boolean {
  const names = [transportation.number, transportation.disassembledName];
  return names.some(name => name !== '' && squashed(name) === squashed(route.shortName));
}

function isStopOf({ location }: StopEvent, { stop }: Visit): boolean {
  return location.id === gtfsIdOf(stop.id);
}

function isBoundLike({ transportation }: StopEvent, { run, visit }: DueRun): boolean {
  return transportation.destination.name.includes(headsignAt(run, visit.call));
}

/** `RE 1` and `RE1` are one line. */
function squashed(lineName: string): string {
  return lineName.replace(/\s/g, '');
}

function minuteOf(time: Instant): number {
  return Math.floor(time / MINUTE);
}

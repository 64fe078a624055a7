import { minBy } from 'es-toolkit/array';
import * as v from 'valibot';
import { groupBy } from '../../transit/collections';
import { callOfRun } from '../../transit/live/callOfRun';
import type { FeedContext } from '../../transit/live/FeedContext';
import { LIVE_SECONDS } from '../../transit/live/liveWindow';
import type { DueRun } from '../../transit/live/RunIndex';
import type { LiveCall } from '../../transit/live/types';
import { MINUTE, type Instant } from '../../transit/time/units';
import { gtfsIdOf } from '../../transit/timetable/ids';
import { departureAt, headsignAt } from '../../transit/timetable/runs';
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

type StopEvent = v.InferOutput<typeof eventSchema>;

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
      callsAt: stations =>
        matchEvents(
          context,
          events,
          stations.flatMap(({ visits }) => visits.filter(canBoard)),
          fetchedAt,
        ),
    };
  },
};

/** By line and planned minute. Both directions can leave in that minute, so the stop decides next. */
async function matchEvents(
  { runs, pacer }: FeedContext,
  events: readonly StopEvent[],
  visits: readonly Visit[],
  madeAt: Instant,
): Promise<LiveCall[]> {
  const dueRuns = await runs.dueAt(visits, madeAt);
  const byMinute = groupBy(dueRuns, due => minuteOf(departureAt(due.run, due.visit.call)));

  const taken = new Set<DueRun | undefined>();
  const calls = await pacer.map(events, event => {
    const lineVisits = visits.filter(visit => isLineOf(event, visit));
    const due = minBy(
      (byMinute.get(minuteOf(event.departureTimePlanned)) ?? []).filter(
        other => lineVisits.includes(other.visit) && !taken.has(other),
      ),
      other => (isStopOf(event, other.visit) ? 0 : 2) + (isBoundLike(event, other) ? 0 : 1),
    );
    taken.add(due);
    return callOf(event, due, lineVisits, madeAt);
  });
  return calls.filter(call => call !== null);
}

function callOf(
  event: StopEvent,
  due: DueRun | undefined,
  lineVisits: readonly Visit[],
  madeAt: Instant,
): LiveCall | null {
  const status = statusOf(event);
  if (status !== 'live') {
    return due ? callOfRun(due, status, madeAt) : null;
  }
  const call = due ? callOfRun(due, status, madeAt) : extraCall(event, lineVisits, madeAt);
  const leavesAt = event.departureTimeEstimated;
  const platform = event.location.properties?.platform || null;
  // An event with no estimate only repeats the timetable.
  return call && leavesAt !== null
    ? { ...call, arrivalAt: leavesAt, departureAt: leavesAt, platform }
    : null;
}

function extraCall(
  event: StopEvent,
  lineVisits: readonly Visit[],
  madeAt: Instant,
): Omit<LiveCall, 'arrivalAt' | 'departureAt' | 'platform'> | null {
  const stopVisits = lineVisits.filter(visit => isStopOf(event, visit));
  const visit = stopVisits[0] ?? lineVisits[0];
  if (!visit) {
    return null;
  }
  return {
    stopId: visit.stop.id,
    route: visit.route,
    tripId: `${visit.route.id} ${event.location.id} ${event.departureTimePlanned}`,
    runCall: null,
    status: 'live',
    direction: sharedDirection(stopVisits),
    headsign: event.transportation.destination.name,
    liveUntil: madeAt + LIVE_SECONDS,
  };
}

function statusOf({ isCancelled, realtimeStatus }: StopEvent): LiveCall['status'] {
  const isSkipped = realtimeStatus.some(status => SKIPPED_STOP.includes(status));
  if (realtimeStatus.includes('TRIP_CANCELLED') || (isCancelled && !isSkipped)) {
    return 'canceled';
  }
  return isSkipped ? 'skipped' : 'live';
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
export function squashed(lineName: string): string {
  return lineName.replace(/\s/g, '');
}

function minuteOf(time: Instant): number {
  return Math.floor(time / MINUTE);
}

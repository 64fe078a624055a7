import { uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';
import { groupBy, itemAt } from '../../transit/collections';
import type { FeedContext } from '../../transit/live/FeedContext';
import { LIVE_SECONDS } from '../../transit/live/liveWindow';
import type { Notice } from '../../transit/live/notice';
import type { LiveCall } from '../../transit/live/types';
import type { LiveSource } from '../../transit/region/liveSource';
import type { Instant } from '../../transit/time/units';
import { gtfsIdOf } from '../../transit/timetable/ids';
import type { NamedStop } from '../../transit/timetable/types';
import { canBoard, findWay, sharedDirection, type Visit } from '../../transit/timetable/visits';
import { madeAtOf, type DepartureAdapter } from '../live/adapter';
import { listSchema, readJson, readRows, textSchema, utcTimeSchema } from './json';
import { selectLines } from './selectLines';

// Transport for London's Unified API.

const arrivalSchema = v.object({
  lineId: v.string(),
  naptanId: v.string(),
  vehicleId: textSchema,
  platformName: textSchema,
  destinationNaptanId: textSchema,
  destinationName: textSchema,
  towards: textSchema,
  expectedArrival: utcTimeSchema,
  timestamp: utcTimeSchema,
});

const lineSchema = v.object({
  id: v.string(),
  name: v.string(),
  lineStatuses: listSchema(
    v.object({
      statusSeverity: v.number(),
      statusSeverityDescription: v.string(),
      reason: textSchema,
      validityPeriods: listSchema(
        v.object({ fromDate: utcTimeSchema, toDate: v.nullish(utcTimeSchema, null) }),
      ),
    }),
  ),
});

type Arrival = v.InferOutput<typeof arrivalSchema>;

/** Good service, no issues, and closed for the night. */
const NORMAL_STATUSES = [10, 18, 20];
const SEVERE_STATUSES = [1, 2, 3, 4, 5, 6, 11, 16];
const WARNING_STATUSES = [7, 8, 9, 14, 15, 17];

export const tflDepartures: DepartureAdapter = {
  pathFor: ({ stop }, { source }) => `/${encodeURIComponent(naptanOf(stop, source))}/Arrivals`,
  read: async (body, context, fetchedAt) => {
    const rows = await readJson(body, v.array(v.unknown()), context.pacer);
    const arrivals = await readRows(rows, arrivalSchema, context.pacer);
    const madeAt = madeAtOf(arrivals[0]?.timestamp, fetchedAt);
    // A terminus lists the trains that come in, which say nothing of when one leaves.
    const leaving = arrivals.filter(arrival => arrival.destinationNaptanId !== arrival.naptanId);
    const platforms = groupBy(leaving, arrival => `${arrival.lineId} ${arrival.platformName}`);
    return {
      madeAt,
      isEmpty: arrivals.length === 0,
      callsAt: async stations => {
        const visits = stations.flatMap(station => station.visits);
        const calls: LiveCall[] = [];
        for (const trains of platforms.values()) {
          calls.push(...(await platformCalls(context, trains, visits, madeAt)));
        }
        return uniqBy(calls, call => call.tripId);
      },
    };
  },
};

export async function readTflAlerts(body: Uint8Array, context: FeedContext): Promise<Notice[]> {
  const rows = await readJson(body, v.array(v.unknown()), context.pacer);
  return (await readRows(rows, lineSchema, context.pacer)).flatMap(line =>
    line.lineStatuses
      .filter(status => !NORMAL_STATUSES.includes(status.statusSeverity))
      .map((status, index) => ({
        id: `${line.id}-${status.statusSeverity}-${index}`,
        header: `${line.name}: ${status.statusSeverityDescription}`,
        body: status.reason,
        severity: severityOf(status.statusSeverity),
        shownDuring: status.validityPeriods.map(({ fromDate: from, toDate: to }) => ({ from, to })),
        selectors: selectLines(context.coverage, lineCode => lineCode === line.id),
      })),
  );
}

/** TfL's platforms are not the timetable's stops, so a train's destination tells which it uses. */
async function platformCalls(
  { source, coverage, timetable, pacer }: FeedContext,
  trains: readonly Arrival[],
  visits: readonly Visit[],
  madeAt: Instant,
): Promise<LiveCall[]> {
  const { lineId } = itemAt(trains, 0);
  const boardings = visits.filter(visit => coverage.get(visit.route) === lineId && canBoard(visit));
  const byDestination = groupBy(trains, train => train.destinationNaptanId);
  const ways = new Map<string, Visit>();
  for (const naptanId of byDestination.keys()) {
    const way = await findWay(timetable, boardings, stop => naptanOf(stop, source) === naptanId);
    if (way) {
      ways.set(naptanId, way.visit);
    }
    await pacer.yieldIfDue();
  }
  // "Check Front of Train" goes the way of the other trains at its platform.
  const [usualWay] = ways.values();

  return trains.flatMap(train => {
    const way = ways.get(train.destinationNaptanId) ?? usualWay;
    const visit = way ?? boardings[0];
    if (!visit) {
      return [];
    }
    return {
      stopId: visit.stop.id,
      route: visit.route,
      tripId: `${visit.route.id} ${vehicleOf(train)} ${train.destinationNaptanId}`,
      runCall: null,
      status: 'live',
      arrivalAt: train.expectedArrival,
      departureAt: train.expectedArrival,
      direction: way ? way.pattern.direction : sharedDirection(boardings),
      headsign:
        train.destinationName.replace(/ (Underground|DLR|Rail) Station$| Tram Stop$/, '') ||
        train.towards,
      platform: /Platform (\d+\w?|[A-Z])$/.exec(train.platformName)?.[1] ?? null,
      liveUntil: madeAt + LIVE_SECONDS,
    };
  });
}

/** The DLR's trains have no number, and some of the Tube's have `000`. */
function vehicleOf({ vehicleId, naptanId, expectedArrival }: Arrival): string {
  return /^0*$/.test(vehicleId) ? `${naptanId}-${expectedArrival}` : vehicleId;
}

/** Platform `9400ZZLUBST1` is in station `940GZZLUBST`, and `9100LIVSTLLA` in `910GLIVSTLL`. */
function naptanOf(
  { id, platform }: Pick<NamedStop, 'id' | 'platform'>,
  { stationCodes }: LiveSource,
): string {
  const code = gtfsIdOf(id);
  // A rail station's own code can end in a digit, as Clapham Junction's `CLPHMJ1` does.
  const suffix = code.startsWith('9100') ? platform : /\d{1,2}$/.exec(code)?.[0];
  const station = suffix && code.endsWith(suffix) ? code.slice(0, -suffix.length) : code;
  const naptanId = station.replace(/^(9[14]0)0/, '$1G');
  return stationCodes?.[naptanId] ?? naptanId;
}

function severityOf(status: number): Notice['severity'] {
  if (SEVERE_STATUSES.includes(status)) {
    return 'severe';
  }
  return WARNING_STATUSES.includes(status) ? 'warning' : 'info';
}

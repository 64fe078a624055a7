import { readFile } from 'node:fs/promises';
import { itemAt } from '../../src/transit/collections';
import { buildBoard, filterBoard } from '../../src/transit/departures/board';
import { expectedAt } from '../../src/transit/departures/countdown';
import {
  buildBoards,
  filterBoards,
  NEARBY_DEPARTURES_PER_LINE,
  readNearby,
} from '../../src/transit/departures/nearby';
import { mustBook, readSchedules } from '../../src/transit/departures/schedule';
import type { Departure } from '../../src/transit/departures/types';
import type { RegionPackage } from '../../src/transit/RegionPackage';
import { isoInstant } from '../../src/transit/time/units';
import { tripNumberOf } from '../../src/transit/timetable/runs';
import { stopIdsOf } from '../../src/transit/timetable/stations';
import type { Timetable } from '../../src/transit/timetable/Timetable';
import { metresToNearest } from '../../src/transit/walking/reach';
import { DEFAULT_WALK_SPEED_MPS, walkMinutes } from '../../src/transit/walking/rule';
import { InputError, messageOf, quote } from '../cli/InputError';
import { recordedLiveFeed, type Recording } from './recordedLiveFeed';
import type { Asked } from './requests';

export async function answerDepartures(
  timetable: Timetable,
  request: Asked<'departures'>,
): Promise<object> {
  const [schedule] = await readSchedules(
    timetable,
    await timetable.stationsByStopId([request.stopId]),
  );
  if (!schedule) {
    // A package holds only served stops, so it cannot tell the two apart.
    return { departures: [], cause: 'unknownOrUnservedStop' };
  }
  const recordings = await Promise.all(
    request.tripUpdates.map(saved => readRecording(timetable, saved)),
  );
  const liveFeed = await recordedLiveFeed(timetable, recordings, () => request.time);
  const { calls, trouble } = await liveFeed.getDepartures(stopIdsOf(schedule.station));
  const board = buildBoard(timetable, schedule, request.time, calls);
  const departures = filterBoard(board, request.filter)
    .flatMap(line => line.departures)
    .sort((a, b) => expectedAt(a) - expectedAt(b));
  return { departures: await describeAll(timetable, departures), trouble };
}

export async function answerNearby(
  { timetable, ground }: RegionPackage,
  request: Asked<'nearby'>,
): Promise<object> {
  const walks = await ground.walksFrom([request]);
  const boards = buildBoards(timetable, await readNearby(timetable, walks), request.time);
  const stations = filterBoards(boards, request.filter).map(
    async ({ schedule: { station }, lines }) => ({
      name: station.name,
      stopIds: stopIdsOf(station),
      walkMinutes: walkMinutes(
        metresToNearest(walks, station.stops) ?? Infinity,
        DEFAULT_WALK_SPEED_MPS,
      ),
      departures: await describeAll(
        timetable,
        lines.flatMap(line => line.departures.slice(0, NEARBY_DEPARTURES_PER_LINE)),
      ),
    }),
  );
  return { stations: await Promise.all(stations) };
}

async function readRecording(
  { info }: Timetable,
  { feed, file }: { feed: string; file: string },
): Promise<Recording> {
  const feeds = info.feeds.map(({ name }) => name);
  if (!feeds.includes(feed)) {
    throw new InputError(file, `the package has no feed ${quote(feed)}, only ${feeds.join(', ')}`);
  }
  const body = await readFile(file).catch((error: unknown) => {
    throw new InputError(file, `cannot be read (${messageOf(error)})`);
  });
  return { feed, provides: 'departures', read: () => Promise.resolve(body) };
}

function describeAll(timetable: Timetable, departures: readonly Departure[]): Promise<object[]> {
  return Promise.all(departures.map(departure => describe(timetable, departure)));
}

async function describe(timetable: Timetable, departure: Departure): Promise<object> {
  const { runCall, estimatedAt } = departure;
  return {
    stopId: departure.stop.id,
    routeId: departure.route.id,
    tripId: runCall
      ? itemAt(await timetable.tripNames([tripNumberOf(runCall.run)]), 0).id
      : departure.liveTripId,
    headsign: departure.headsign,
    platform: departure.platform,
    mustBook: mustBook(departure),
    scheduledAt: isoInstant(departure.scheduledAt),
    estimatedAt: estimatedAt === null ? null : isoInstant(estimatedAt),
    status: estimatedAt === null ? 'scheduled' : 'live',
  };
}

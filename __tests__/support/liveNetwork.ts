import { strToU8 } from 'fflate';
import Pbf from 'pbf';
import { encodeFeed } from '../../dev/live/encodeFeed';
import { createLiveFeed } from '../../src/api/createLiveFeed';
import { HttpError } from '../../src/services/Http';
import { buildBoard } from '../../src/transit/departures/board';
import { expectedAt } from '../../src/transit/departures/countdown';
import { readSchedules } from '../../src/transit/departures/schedule';
import { clockTime } from '../../src/transit/time/format';
import { at, stationOf, tinyNetwork } from './tinyNetwork';

/** Values of `scheduleRelationship`, which differ between trips and stops. */
export const TRIP = {
  added: 1,
  unscheduled: 2,
  canceled: 3,
  replacement: 5,
  duplicated: 6,
  deleted: 7,
  new: 8,
};
export const STOP = { skipped: 1, noData: 2 };

const SOURCE = {
  format: 'gtfsRealtime',
  provides: 'departures',
  feeds: ['x'],
  url: 'https://operator.example/live',
};

/**
 * A tiny network with the app's LiveFeed on it, and an operator that the test speaks for.
 *
 * - `source` or `sources`: what differs from a plain feed of trip updates.
 * - `live.answer`: bytes, an object to send as JSON, the name of an HTTP failure, or a function of the
 *   request that gives one of those.
 * - `live.now` is the clock, at 08:00 to begin with. `live.requests` is what was asked, and
 *   `live.downloads` counts the answers that had a body.
 */
export async function liveNetwork({ source = {}, sources = [source], definition, ...network }) {
  const timetable = await tinyNetwork({
    ...network,
    definition: {
      liveSupport: 'live',
      alertsSupported: true,
      liveSources: sources.map(own => ({ ...SOURCE, ...own })),
      ...definition,
    },
  });
  const live = { timetable, now: at('08:00'), answer: 'unreachable', requests: [], downloads: 0 };

  async function getIfChanged(request, last) {
    live.requests.push(request);
    const answer = typeof live.answer === 'function' ? live.answer(request) : live.answer;
    if (typeof answer === 'string') {
      throw new HttpError(answer);
    }
    const body = ArrayBuffer.isView(answer) ? answer : strToU8(JSON.stringify(answer));
    const etag = body.join();
    if (etag === last.etag) {
      return null;
    }
    live.downloads += 1;
    return { body, validators: { etag } };
  }
  const services = {
    http: { getIfChanged },
    clock: { now: () => live.now },
    config: { feedSettings: {} },
  };
  const feed = createLiveFeed(timetable, services);

  async function departures(stopId) {
    const station = await stationOf(timetable, stopId);
    const [schedule] = await readSchedules(timetable, [station]);
    const { calls } = await feed.getDepartures(station.stops.map(stop => stop.id));
    return buildBoard(timetable, schedule, live.now, calls)
      .flatMap(line => line.departures)
      .sort((a, b) => expectedAt(a) - expectedAt(b));
  }
  const describe = departure =>
    `${clockTime(timetable.info.zone, expectedAt(departure))} ${departure.estimatedAt ? 'live' : 'scheduled'}`;

  return Object.assign(live, {
    services,
    feed,
    departures,
    /** A station's rows, such as `08:07 live`. */
    board: async stopId => (await departures(stopId)).map(describe),
    publish: (...updates) => {
      live.answer = tripUpdatesFile(live.now, updates);
    },
  });
}

export const tripUpdatesFile = (madeAt, updates) =>
  encodeFeed(
    madeAt,
    updates.map(({ id, ...tripUpdate }, index) => ({ id: id ?? `entity-${index}`, tripUpdate })),
  );

export const alertsFile = (...alerts) =>
  encodeFeed(
    at('08:00'),
    alerts.map((content, index) => ({ id: `alert-${index}`, alert: content })),
  );

/** For fields that the bindings lack: a message as an object keyed by field number. */
export function encodeFields(fields) {
  const pbf = new Pbf();
  writeFields(fields, pbf);
  return pbf.finish();
}

function writeFields(fields, pbf) {
  for (const [field, value] of Object.entries(fields)) {
    if (typeof value === 'object') {
      pbf.writeMessage(Number(field), writeFields, value);
    } else if (typeof value === 'string') {
      pbf.writeStringField(Number(field), value);
    } else {
      pbf.writeVarintField(Number(field), value);
    }
  }
}

/** `trip` is a trip id or a whole descriptor. */
export const update = (trip, ...stopTimeUpdate) => ({
  trip: typeof trip === 'string' ? { tripId: trip } : trip,
  stopTimeUpdate,
});

export const leaves = (stopId, time, day) => ({ stopId, departure: { time: at(time, day) } });

export const arrives = (stopId, time) => ({ stopId, arrival: { time: at(time) } });

export const skips = stopId => ({ stopId, scheduleRelationship: STOP.skipped });

export const late = (stopId, minutes) => ({ stopId, departure: { delay: minutes * 60 } });

export const alertAbout = (informedEntity, text, rest) => ({
  informedEntity,
  headerText: { translation: [{ text }] },
  ...rest,
});

import { memoize } from 'es-toolkit/function';
import type Pbf from 'pbf';
import type { StopUpdate, TripDescriptor, TripUpdate } from '../../transit/live/tripUpdate';
import type { Pacer } from '../../transit/Pacer';
import { HOUR, MINUTE, parseDay } from '../../transit/time/units';
import { readDelay, readInstant, readMessage, readText } from './fields';
import { readFeedMessage, type FeedMessage } from './readFeedMessage';
import { readStopUpdates } from './readStopUpdates';

const TRIP_UPDATE_FIELD = 3;

const TRIP_RELATIONSHIPS: Partial<Record<number, TripDescriptor['relationship']>> = {
  1: 'added',
  2: 'unscheduled',
  3: 'canceled',
  5: 'replacement',
  6: 'duplicated',
  7: 'deleted',
  8: 'new',
};

/** Every trip repeats one of a few dates. */
const dayOf = memoize(parseDay);

export function readTripUpdates(bytes: Uint8Array, pacer: Pacer): Promise<FeedMessage<TripUpdate>> {
  return readFeedMessage(bytes, TRIP_UPDATE_FIELD, readTripUpdate, pacer);
}

function readTripUpdate(pbf: Pbf, entityId: string): TripUpdate {
  const start = pbf.pos;
  let stopUpdates: StopUpdate[] | undefined;
  return readMessage<TripUpdate>(pbf, readTripUpdateField, {
    entityId,
    trip: {
      tripId: '',
      routeId: '',
      direction: null,
      startDay: null,
      startSeconds: null,
      relationship: 'scheduled',
    },
    copy: null,
    measuredAt: null,
    delay: null,
    stopUpdates: () => (stopUpdates ??= readStopUpdates(pbf, start)),
  });
}

function readTripUpdateField(field: number, update: TripUpdate, pbf: Pbf): void {
  if (field === 1) {
    readMessage(pbf, readDescriptorField, update.trip);
  } else if (field === 4) {
    update.measuredAt = readInstant(pbf);
  } else if (field === 5) {
    update.delay = readDelay(pbf);
  } else if (field === 6) {
    update.copy = readMessage(pbf, readCopyField, {
      tripId: '',
      startDay: null,
      startSeconds: null,
    });
  }
}

function readDescriptorField(field: number, trip: TripDescriptor, pbf: Pbf): void {
  if (field === 1) {
    trip.tripId = readText(pbf);
  } else if (field === 2) {
    trip.startSeconds = readTimeOfDay(pbf);
  } else if (field === 3) {
    trip.startDay = dayOf(readText(pbf));
  } else if (field === 4) {
    trip.relationship = TRIP_RELATIONSHIPS[pbf.readVarint()] ?? 'scheduled';
  } else if (field === 5) {
    trip.routeId = readText(pbf);
  } else if (field === 6) {
    trip.direction = pbf.readVarint();
  }
}

function readCopyField(field: number, copy: NonNullable<TripUpdate['copy']>, pbf: Pbf): void {
  if (field === 1) {
    copy.tripId = readText(pbf);
  } else if (field === 2) {
    copy.startDay = dayOf(readText(pbf));
  } else if (field === 3) {
    copy.startSeconds = readTimeOfDay(pbf);
  }
}

function readTimeOfDay(pbf: Pbf): number | null {
  const parts = /^(\d{1,3}):(\d\d):(\d\d)$/.exec(readText(pbf));
  return parts && Number(parts[1]) * HOUR + Number(parts[2]) * MINUTE + Number(parts[3]);
}

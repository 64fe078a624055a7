import type { Notice } from '../../transit/live/notice';
import { TripSnapshot } from '../../transit/live/TripSnapshot';
import type { LiveSource } from '../../transit/region/liveSource';
import { readAlerts } from '../gtfsRealtime/readAlerts';
import { readTripUpdates } from '../gtfsRealtime/readTripUpdates';
import { efaDepartures } from '../operators/efa';
import { readEfaAlerts } from '../operators/efaAlerts';
import { readLtaAlerts } from '../operators/lta';
import { readMetroIstanbulAlerts } from '../operators/metroIstanbul';
import { mtrDepartures, readMtrAlerts } from '../operators/mtr';
import { readTflAlerts, tflDepartures } from '../operators/tfl';
import { madeAtOf, type DepartureAdapter, type Reader } from './adapter';

export const DEPARTURE_ADAPTERS: Partial<Record<LiveSource['format'], DepartureAdapter>> = {
  gtfsRealtime: {
    read: async (body, context, fetchedAt) => {
      const { entities, madeAt } = await readTripUpdates(body, context.pacer);
      return new TripSnapshot(context, entities, madeAtOf(madeAt, fetchedAt));
    },
  },
  tfl: tflDepartures,
  mtr: mtrDepartures,
  efa: efaDepartures,
};

export const ALERT_READERS: Record<LiveSource['format'], Reader<Notice[]>> = {
  gtfsRealtime: (body, { pacer }) => readAlerts(body, pacer),
  tfl: readTflAlerts,
  mtr: readMtrAlerts,
  efa: readEfaAlerts,
  lta: readLtaAlerts,
  metroIstanbul: readMetroIstanbulAlerts,
};

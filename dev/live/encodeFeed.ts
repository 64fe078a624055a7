import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import type { Instant } from '../../src/transit/time/units';

/** Written by the format's own bindings, so that our readers are not just agreeing with us. */
export function encodeFeed(madeAt: Instant, entity: realtime.IFeedEntity[]): Uint8Array {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: madeAt };
  return realtime.FeedMessage.encode({ header, entity }).finish();
}

import { isInForce } from '../departures/mergeLive';
import type { RunCall } from '../departures/types';
import type { CanceledRun, LiveCall } from '../live/types';
import type { RideLeg } from '../planner/types';
import type { Instant } from '../time/units';
import { runIdOf, standsFor } from '../timetable/runId';
import type { Timetable } from '../timetable/Timetable';

/** What the app already holds about a region at one moment. Reading it makes no request. */
export interface LiveView {
  now: Instant;
  timetable: Timetable;
  liveFeed: {
    cachedDepartures(stopIds: readonly string[]): Promise<LiveCall[]>;
    canceledRuns(): Promise<CanceledRun[]>;
  };
}

export type MatchedCall = LiveCall & { runCall: RunCall };

/** What is known about a leg's own run at some stops. An unlisted run may well come anyway. */
export async function callsOfLeg(
  { runId }: RideLeg,
  stopIds: readonly string[],
  { liveFeed, now }: LiveView,
): Promise<MatchedCall[]> {
  return (await liveFeed.cachedDepartures(stopIds))
    .filter((call): call is MatchedCall => call.runCall !== null)
    .filter(call => call.status !== 'unlisted' && isInForce(call, now))
    .filter(({ tripId, runCall }) => standsFor(runId, runIdOf(tripId, runCall.run)));
}

import type { Instant } from '../time/units';
import { headsignAt } from '../timetable/runs';
import { LIVE_SECONDS } from './liveWindow';
import type { DueRun } from './RunIndex';
import type { LiveCall } from './types';

/** An operator's word on a timetabled call, before any times are added. */
export function callOfRun(
  { run, name, visit }: DueRun,
  status: LiveCall['status'],
  madeAt: Instant,
): LiveCall {
  return {
    stopId: visit.stop.id,
    route: visit.route,
    tripId: name.id,
    runCall: { run, call: visit.call },
    status,
    arrivalAt: null,
    departureAt: null,
    direction: run.pattern.direction,
    headsign: headsignAt(run, visit.call),
    platform: null,
    liveUntil: madeAt + LIVE_SECONDS,
  };
}

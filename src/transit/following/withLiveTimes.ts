import type { RideLeg } from '../planner/types';
import { MINUTE, type Instant } from '../time/units';
import type { MatchedCall } from './LiveView';
import type { RunReport } from './runReport';

/** Some feeds never drop a call. A time only just gone may be a train held outside the station. */
const SURELY_PAST_SECONDS = 2 * MINUTE;

export interface EndCalls {
  boarding: MatchedCall | undefined;
  alighting: MatchedCall | undefined;
}

/** A report with the times that live data gives for the two ends of its leg. */
export function withLiveTimes(
  known: RunReport,
  leg: RideLeg,
  ends: EndCalls,
  now: Instant,
): RunReport {
  const boarding = known.hasDeparted || known.skipsFrom ? undefined : ends.boarding;
  const { alighting } = ends;
  const depart = departureOf(leg, known, { boarding, alighting }, now);
  const arrive = Math.max(arrivalOf(leg, known, { boarding, alighting }, now), depart);
  const arriveDelay = arrive - leg.arrive;
  const stopTimes = leg.intermediateStops.map(
    (stop, index) => known.passedAt[index] ?? Math.max(stop.arrive + arriveDelay, depart),
  );
  const isPast = (call: MatchedCall | undefined, time: Instant): boolean =>
    call?.status === 'passed' || (call?.status === 'live' && time + SURELY_PAST_SECONDS <= now);

  return {
    ...known,
    departDelay: depart - leg.depart,
    arriveDelay,
    hasDeparted: known.hasDeparted || isPast(boarding, depart),
    hasArrived: isPast(alighting, arrive),
    passedAt: alighting?.status === 'live' ? stopTimes.filter(time => time < now) : known.passedAt,
  };
}

/**
 * With no time of its own, it is as late as the arrival. It is never guessed to be early, since that
 * could call a change missed that the rider has made.
 */
function departureOf(
  leg: RideLeg,
  known: RunReport,
  { boarding, alighting }: EndCalls,
  now: Instant,
): Instant {
  const lastKnown = leg.depart + known.departDelay;
  if (known.hasDeparted) {
    return lastKnown;
  }
  const guess = alighting?.arrivalAt
    ? leg.depart + Math.max(alighting.arrivalAt - leg.arrive, 0)
    : lastKnown;
  return boarding?.status === 'passed'
    ? Math.min(Math.max(guess, lastKnown), now)
    : (boarding?.departureAt ?? guess);
}

/** With no time of its own, it moves as far as the departure has. */
function arrivalOf(
  leg: RideLeg,
  known: RunReport,
  { boarding, alighting }: EndCalls,
  now: Instant,
): Instant {
  const slip = boarding?.departureAt ? boarding.departureAt - leg.depart - known.departDelay : 0;
  const guess = leg.arrive + known.arriveDelay + slip;
  return alighting?.status === 'passed' ? Math.min(guess, now) : (alighting?.arrivalAt ?? guess);
}

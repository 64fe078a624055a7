import { MINUTE, type Instant } from '../time/units';
import { arrivalAt, departureAt, type Run } from '../timetable/runs';
import type { StopEvent, StopUpdate } from './tripUpdate';
import type { LiveCall } from './types';

/** A run, and what a feed says about its calls. */
export interface TrackedRun {
  run: Run;
  updates: ReadonlyMap<number, StopUpdate>;
  /** Holds until the first call with a word of its own. */
  tripDelay: number | null;
  /** False where the timetable's times are only a guide. */
  usesDelays: boolean;
  /** The feed lists every call still to come, so one that it leaves out is not made. */
  isWholeJourney: boolean;
}

export type Prediction = Pick<LiveCall, 'status' | 'arrivalAt' | 'departureAt'>;

export const CANCELED: Prediction = { status: 'canceled', arrivalAt: null, departureAt: null };
export const DELETED: Prediction = { status: 'deleted', arrivalAt: null, departureAt: null };
const SKIPPED: Prediction = { status: 'skipped', arrivalAt: null, departureAt: null };
const PASSED: Prediction = { status: 'passed', arrivalAt: null, departureAt: null };

/** A train can leave this much early and still be on time at its next stop. */
const EARLY_START_SECONDS = MINUTE;

/** Wider where the call is gone either way, since "canceled" would alarm a rider who is on board. */
const WHOLE_JOURNEY_EARLY_START_SECONDS = 3 * MINUTE;

interface Delays {
  arrival: number;
  departure: number;
}

/** Null where the feed says nothing, so that the timetable stands. */
export function predictCall(tracked: TrackedRun, call: number, now: Instant): Prediction | null {
  const update = tracked.updates.get(call);
  if (!update && isBehindTrain(tracked, call, now)) {
    return PASSED;
  }
  if (update ? update.relationship === 'skipped' : tracked.isWholeJourney) {
    return SKIPPED;
  }

  const delays = delaysAt(tracked, call) ?? delaysCarriedTo(tracked, call);
  if (!delays) {
    return null;
  }
  const departure = departureAt(tracked.run, call) + delays.departure;
  const arrival = Math.min(arrivalAt(tracked.run, call) + delays.arrival, departure);
  return { status: 'live', arrivalAt: arrival, departureAt: departure };
}

/** Feeds drop the calls that a train has made, but some also start at a stop far ahead of it. */
function isBehindTrain(tracked: TrackedRun, call: number, now: Instant): boolean {
  const { run, updates, isWholeJourney } = tracked;
  if (call > Math.min(...updates.keys())) {
    return false;
  }
  const due = departureAt(run, call);
  const ahead = firstLiveArrival(tracked);
  const margin = isWholeJourney ? WHOLE_JOURNEY_EARLY_START_SECONDS : EARLY_START_SECONDS;
  const mayHaveLeft = due + Math.min(ahead?.delay ?? 0, 0) <= now + margin;
  if (isWholeJourney) {
    return mayHaveLeft;
  }
  if (!ahead) {
    return false;
  }
  const own = delaysCarriedTo(tracked, call);
  return own ? Math.min(due + own.departure, ahead.time) < now : mayHaveLeft;
}

/** The first call that is listed may be a skipped one, or have no data. */
function firstLiveArrival(tracked: TrackedRun): { time: Instant; delay: number } | null {
  for (let call = 0; call < tracked.run.pattern.stops.length; call++) {
    const delays = delaysAt(tracked, call);
    if (delays) {
      return { time: arrivalAt(tracked.run, call) + delays.arrival, delay: delays.arrival };
    }
  }
  return null;
}

/** A delay carries forward, past skipped calls, until a call that has no data. */
function delaysCarriedTo(tracked: TrackedRun, call: number): Delays | null {
  for (let earlier = call; earlier >= 0; earlier--) {
    if (tracked.updates.get(earlier)?.relationship === 'noData') {
      return null;
    }
    const delays = delaysAt(tracked, earlier);
    if (delays) {
      return { arrival: delays.departure, departure: delays.departure };
    }
  }
  const { tripDelay, usesDelays } = tracked;
  return tripDelay !== null && usesDelays ? { arrival: tripDelay, departure: tripDelay } : null;
}

function delaysAt({ run, updates, usesDelays }: TrackedRun, call: number): Delays | null {
  const update = updates.get(call);
  if (update?.relationship !== 'scheduled') {
    return null;
  }
  const arrival = delayOf(update.arrival, arrivalAt(run, call), usesDelays);
  const departure = delayOf(update.departure, departureAt(run, call), usesDelays) ?? arrival;
  return departure === null ? null : { arrival: arrival ?? departure, departure };
}

function delayOf(event: StopEvent | null, due: Instant, usesDelays: boolean): number | null {
  if (event && event.time !== null) {
    return event.time - due;
  }
  return event && usesDelays ? event.delay : null;
}

import { MINUTE, type Instant } from '../time/units';
import { arrivalAt, departureAt } from '../timetable/runs';
import type { TrackedRun } from './trackRuns';
import { isStale, type StopEvent } from './tripUpdate';
import type { LiveCall } from './types';

interface Times {
  arrival: Instant;
  departure: Instant;
}

/** A call's live times, or the reason why it has none. */
export type Prediction = Times | Exclude<LiveCall['status'], 'live'>;

/** A train can leave this much early and still be on time at its next stop. */
const EARLY_START_SECONDS = MINUTE;

/** Wider where the call is gone either way, since "skipped" would alarm a rider who is on board. */
const WHOLE_TRIP_EARLY_START_SECONDS = 3 * MINUTE;

/** Null where the feed says nothing, so that the timetable stands. */
export function predictCall(tracked: TrackedRun, call: number, now: Instant): Prediction | null {
  const { relationship } = tracked.update.trip;
  if (relationship === 'canceled' || relationship === 'deleted') {
    return relationship;
  }
  const stopUpdate = tracked.placed[call];
  if (!stopUpdate && isBehindTrain(tracked, call, now)) {
    return 'passed';
  }
  if (stopUpdate ? stopUpdate.relationship === 'skipped' : tracked.isWholeTrip) {
    return 'skipped';
  }
  return isStale(tracked.update, now)
    ? null
    : (statedTimes(tracked, call) ?? carriedTimes(tracked, call));
}

/** Feeds drop the calls that a train has made, but some also start at a stop far ahead of it. */
function isBehindTrain(tracked: TrackedRun, call: number, now: Instant): boolean {
  const { run, placed, isWholeTrip } = tracked;
  const firstListed = placed.findIndex(Boolean);
  if (call > firstListed) {
    return false;
  }
  const ahead = firstLiveArrival(tracked, firstListed);
  const margin = isWholeTrip ? WHOLE_TRIP_EARLY_START_SECONDS : EARLY_START_SECONDS;
  const mayHaveLeft = departureAt(run, call) + Math.min(ahead?.delay ?? 0, 0) <= now + margin;
  if (isWholeTrip) {
    return mayHaveLeft;
  }
  if (!ahead) {
    return false;
  }
  const own = carriedTimes(tracked, call);
  return own ? Math.min(own.departure, ahead.time) < now : mayHaveLeft;
}

/** The first call that is listed may be a skipped one, or have no data. */
function firstLiveArrival(
  tracked: TrackedRun,
  from: number,
): { time: Instant; delay: number } | null {
  for (let call = from; call < tracked.placed.length; call++) {
    const times = statedTimes(tracked, call);
    if (times) {
      return { time: times.arrival, delay: times.arrival - arrivalAt(tracked.run, call) };
    }
  }
  return null;
}

function carriedTimes(tracked: TrackedRun, call: number): Times | null {
  const { run } = tracked;
  const delay = delayCarriedTo(tracked, call);
  return delay === null
    ? null
    : { arrival: arrivalAt(run, call) + delay, departure: departureAt(run, call) + delay };
}

/** A delay carries forward, past skipped calls, until a call that has no data. */
function delayCarriedTo(tracked: TrackedRun, call: number): number | null {
  const { run, update, placed, keepsToTimetable } = tracked;
  for (let earlier = call; earlier >= 0; earlier--) {
    if (placed[earlier]?.relationship === 'noData') {
      return null;
    }
    const times = statedTimes(tracked, earlier);
    if (times) {
      return times.departure - departureAt(run, earlier);
    }
  }
  const tripDelay = update.delay ?? (update.trip.relationship === 'duplicated' ? 0 : null);
  return keepsToTimetable ? tripDelay : null;
}

/** With only an arrival given, a vehicle waits for its time. It never leaves before it arrives. */
function statedTimes({ run, placed, keepsToTimetable }: TrackedRun, call: number): Times | null {
  const stopUpdate = placed[call];
  if (stopUpdate?.relationship !== 'scheduled') {
    return null;
  }
  const dueIn = keepsToTimetable ? arrivalAt(run, call) : null;
  const dueOut = keepsToTimetable ? departureAt(run, call) : null;
  const departure = timeOfEvent(stopUpdate.departure, dueOut);
  const arrival = timeOfEvent(stopUpdate.arrival, dueIn);
  if (arrival !== null) {
    return { arrival, departure: Math.max(arrival, departure ?? dueOut ?? arrival) };
  }
  const dwell = departureAt(run, call) - arrivalAt(run, call);
  return departure === null ? null : { arrival: departure - dwell, departure };
}

/** A time wins over a delay. */
function timeOfEvent(event: StopEvent | null, due: Instant | null): Instant | null {
  const delay = event?.delay ?? null;
  return event?.time ?? (delay === null || due === null ? null : due + delay);
}

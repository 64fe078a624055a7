import { minBy } from 'es-toolkit/array';
import type { Planner } from '../planner/Planner';
import type { RideLeg } from '../planner/types';
import type { Instant } from '../time/units';
import { wholeTrip, type OnwardRequest } from './keptRides';
import type { LiveView } from './LiveView';
import { readReports } from './readReports';
import type { ChosenTrip } from './trip';
import { tripState } from './tripState';
import { avoiding, runsOf, waysOn } from './waysOn';

/** Each try is a search, and the rider is waiting. */
const MAX_TRIES = 5;

interface TriedRequest {
  request: OnwardRequest;
  arriveAt: Instant;
}

/** The question for "Plan again": of all the ways on, the one that is expected to arrive first. */
export async function planAround(
  trip: ChosenTrip,
  planner: Pick<Planner, 'plan'>,
  view: LiveView,
): Promise<OnwardRequest> {
  const { now, liveFeed } = view;
  const canceled = await liveFeed.canceledRuns();
  const tried: TriedRequest[] = [];
  for (const request of waysOn(trip, tripState(trip, now), now)) {
    tried.push(await withoutBrokenRuns(avoiding(request, canceled), planner, view));
  }
  return minBy(tried, each => each.arriveAt)?.request ?? trip.request;
}

/** The planner knows only the timetable, so runs are left out until live data bears out its answer. */
async function withoutBrokenRuns(
  first: OnwardRequest,
  planner: Pick<Planner, 'plan'>,
  view: LiveView,
): Promise<TriedRequest> {
  const isKept = ({ runId }: RideLeg): boolean => first.kept?.reports[runId] !== undefined;
  let request = first;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const outcome = await planner.plan({ ...request, fastestOnly: true });
    const [fastest] = outcome.kind === 'trips' ? outcome.itineraries : [];
    if (!fastest) {
      break;
    }
    const trip = wholeTrip(request, fastest);
    const reports = await readReports(trip, view);
    const { problems, itinerary } = tripState({ ...trip, reports }, view.now);
    // A late ride can still be taken, and its delay is in the arrival.
    const breaks = problems.filter(({ kind }) => kind !== 'late');
    if (breaks.length === 0) {
      return { request, arriveAt: itinerary.arriveAt };
    }
    // A kept ride stays however late it is, so the ride that it misses has to go.
    const unusable = breaks.map(({ cause, leg }) => (isKept(cause) ? leg : cause));
    request = avoiding(request, runsOf(unusable));
  }
  return { request, arriveAt: Infinity };
}

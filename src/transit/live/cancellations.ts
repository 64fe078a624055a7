import type { Instant } from '../time/units';
import { runIdOf } from '../timetable/runId';
import { arrivalAt, type Run } from '../timetable/runs';
import type { Route } from '../timetable/types';
import type { Visit } from '../timetable/visits';
import { callOfRun } from './callOfRun';
import type { FeedContext } from './FeedContext';
import type { CanceledRun, LiveCall } from './types';

/** What is remembered about a canceled run. It names no stop, and not when it was heard. */
export interface Cancellation extends CanceledRun {
  isDeleted: boolean;
  /** When the run would have ended. */
  endsAt: Instant;
}

export function cancellationOf(
  route: Route,
  tripId: string,
  run: Run,
  isDeleted: boolean,
): Cancellation {
  const endsAt = arrivalAt(run, run.pattern.stops.length - 1);
  return { routeId: route.id, runId: runIdOf(tripId, run), isDeleted, endsAt };
}

/** Turns remembered cancellations back into calls, at some of the timetable's visits. */
export async function canceledCalls(
  { runs }: FeedContext,
  cancellations: readonly Cancellation[],
  visits: readonly Visit[],
  now: Instant,
): Promise<LiveCall[]> {
  const byRunId = new Map(cancellations.map(known => [known.runId, known]));
  const routeIds = new Set(cancellations.map(known => known.routeId));
  const due = await runs.dueAt(
    visits.filter(({ route }) => routeIds.has(route.id)),
    now,
  );
  return due.flatMap(dueRun => {
    const known = byRunId.get(runIdOf(dueRun.name.id, dueRun.run));
    return known ? callOfRun(dueRun, known.isDeleted ? 'deleted' : 'canceled', now) : [];
  });
}

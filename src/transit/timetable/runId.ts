import { tripNumberOf, type Run } from './runs';
import type { Timetable } from './Timetable';

/** A run's trip, service day and start. Unlike an index, it holds in the next package too. */
export type RunId = string;

export function runIdOf(tripId: string, { serviceDay, start }: Run): RunId {
  return `${tripId}\n${serviceDay}\n${start}`;
}

export async function readRunIds(timetable: Timetable, runs: readonly Run[]): Promise<RunId[]> {
  const names = await timetable.tripNames(runs.map(tripNumberOf));
  return runs.map((run, at) => runIdOf(names[at]!.id, run));
}

/** A followed trip of format 1 knew only the trip, and such an id stands for any run of it. */
export function standsFor(stored: RunId, runId: RunId): boolean {
  return runId === stored || runId.startsWith(`${stored}\n`);
}

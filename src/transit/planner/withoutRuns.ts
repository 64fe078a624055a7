import type { Instant } from '../time/units';
import { readRunIds, standsFor } from '../timetable/runId';
import { runsUnderWay } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { Pattern } from '../timetable/types';
import { HORIZON_SECONDS } from './limits';
import type { View } from './network/LoadedNetwork';
import { mirrorRuns, type Mirrored } from './network/mirror';
import { toRunList } from './network/runLists';
import type { AvoidedRun } from './types';

/** The network without some runs, for planning around those that are canceled. */
export async function withoutRuns(
  { forward, backward }: Mirrored<View>,
  avoid: readonly AvoidedRun[],
  timetable: Timetable,
  patterns: readonly Pattern[],
  time: Instant,
): Promise<Mirrored<View>> {
  const lists = { forward: [...forward.runs], backward: [...backward.runs] };
  const routeIds = avoid.map(({ routeId }) => routeId);

  for (const pattern of patterns.filter(({ route }) =>
    routeIds.includes(timetable.routes[route]!.id),
  )) {
    const runs = runsUnderWay(
      timetable.info.calendar,
      pattern,
      time - HORIZON_SECONDS,
      time + HORIZON_SECONDS,
    );
    const ids = await readRunIds(timetable, runs);
    const others = toRunList(
      runs.filter((_, at) => !avoid.some(({ runId }) => standsFor(runId, ids[at]!))),
    );
    lists.forward[pattern.index] = others;
    lists.backward[pattern.index] = mirrorRuns(others, pattern);
  }
  return {
    forward: { ...forward, runs: lists.forward },
    backward: { ...backward, runs: lists.backward },
  };
}

import type { Layer } from '../network/layers';
import { throughRuns } from '../network/throughRides';
import { firstRunFrom, type TimedPattern } from '../network/timedPatterns';
import type { NodeTimes } from './NodeTimes';
import type { Query } from './query';

export interface Search {
  query: Query;
  layer: Layer;
  ready: NodeTimes;
  alighted: NodeTimes;
  /** The same for each stop, where nodes are cells of several. */
  alightedByStop: Int32Array;
  /** Nothing later than this is of use. */
  limit: number;
}

/** RAPTOR's route scan: boards at the first marked node that has a run, and rides to the end. */
export function scanPattern(index: number, search: Search): void {
  const { ahead, start, usable } = search.query;
  const { seconds: ready, isMarked } = search.ready;
  const { nodeOfStop } = search.layer;
  const pattern = ahead.patterns.at(index);
  const { stops, canBoard, runCount, callCount } = pattern;

  let call = 0;
  let run = runCount;
  for (; call < callCount && run === runCount; call++) {
    const node = nodeOfStop[stops[call]!]!;
    if (isMarked[node] && canBoard[call]) {
      run = firstRunFrom(pattern, call, start + ready[node]!);
    }
  }
  if (run === runCount) {
    return;
  }

  const firstRun = rideFrom(call, run, pattern, search);
  if (pattern.continuations.length > 0) {
    const boarded = { pattern: index, firstRun, lastRun: Infinity };
    for (const next of throughRuns(ahead.patterns, usable, boarded, start + search.limit)) {
      rideFrom(0, next.run, ahead.patterns.at(next.pattern), search);
    }
  }
}

/** Moves to an earlier run wherever one can be caught, and returns the run that it ends on. */
function rideFrom(
  firstCall: number,
  boardedRun: number,
  pattern: TimedPattern,
  search: Search,
): number {
  const { stops, canBoard, canAlight, arrivals, departures, starts, rows, callCount } = pattern;
  const { alighted, alightedByStop } = search;
  const { seconds: ready } = search.ready;
  const { seconds: known, isMarked } = alighted;
  const { nodeOfStop } = search.layer;
  const { start } = search.query;

  let run = boardedRun;
  let runStart = starts[run]! - start;
  let row = rows[run]!;
  let earlierStart = (starts[run - 1] ?? -Infinity) - start;
  let earlierRow = rows[run - 1] ?? 0;
  for (let call = firstCall; call < callCount; call++) {
    const stop = stops[call]!;
    const node = nodeOfStop[stop]!;
    const seconds = runStart + arrivals[row + call]!;
    if (seconds < alightedByStop[stop]! && canAlight[call]) {
      alightedByStop[stop] = seconds;
      if (seconds < known[node]!) {
        known[node] = seconds;
        if (!isMarked[node]) {
          alighted.mark(node);
        }
      }
    }
    while (earlierStart + departures[earlierRow + call]! >= ready[node]! && canBoard[call]) {
      run--;
      runStart = earlierStart;
      row = earlierRow;
      earlierStart = (starts[run - 1] ?? -Infinity) - start;
      earlierRow = rows[run - 1] ?? 0;
    }
  }
  return run;
}

import type { Layer } from '../network/layers';
import { throughRuns } from '../network/throughRides';
import { arrivalOf, firstRunFrom } from '../network/timedPatterns';
import type { NodeTimes } from './NodeTimes';
import type { Query } from './query';

export interface Scan {
  query: Query;
  layer: Layer;
  /** By node: when the rider can board there. */
  ready: Int32Array;
  alighted: NodeTimes;
  limit: number;
}

/** RAPTOR's route scan: rides along a pattern, always on the earliest run that can be caught so far. */
export function scanPattern(index: number, scan: Scan): void {
  const { query, ready, alighted, limit } = scan;
  const pattern = query.ahead.patterns.at(index);
  const { canBoard, canAlight, arrivals, departures, starts, rows } = pattern;
  const { start } = query;
  const nodes = scan.layer.nodesOfPattern[index]!;
  const callCount = nodes.length;
  const runCount = starts.length;

  let call = 0;
  let run = runCount;
  for (; call < callCount && run === runCount; call++) {
    const readySeconds = ready[nodes[call]!]!;
    if (readySeconds <= limit && canBoard[call]) {
      run = firstRunFrom(pattern, call, start + readySeconds);
    }
  }
  if (run === runCount) {
    return;
  }

  const known = alighted.current;
  let runStart = starts[run]! - start;
  let row = rows[run]!;
  for (; call < callCount; call++) {
    const node = nodes[call]!;
    const seconds = runStart + arrivals[row + call]!;
    if (seconds < known[node]! && canAlight[call]) {
      alighted.improve(node, seconds);
    }
    const readyAt = start + ready[node]!;
    while (
      run > 0 &&
      starts[run - 1]! + departures[rows[run - 1]! + call]! >= readyAt &&
      canBoard[call]
    ) {
      run--;
      runStart = starts[run]! - start;
      row = rows[run]!;
    }
  }

  if (pattern.continuations.length > 0) {
    stayAboard(index, run, scan);
  }
}

function stayAboard(
  boarded: number,
  firstRun: number,
  { query, layer, alighted, limit }: Scan,
): void {
  const { patterns } = query.ahead;
  const onward = throughRuns(
    patterns,
    query.usable,
    { pattern: boarded, firstRun, lastRun: Infinity },
    query.start + limit,
  );
  for (const { pattern: index, run } of onward) {
    const pattern = patterns.at(index);
    layer.nodesOfPattern[index]!.forEach((node, call) => {
      if (pattern.canAlight[call]) {
        alighted.improve(node, arrivalOf(pattern, run, call) - query.start);
      }
    });
  }
}

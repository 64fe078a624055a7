import { patternsAt, type Layer } from '../network/layers';
import { NodeTimes } from './NodeTimes';
import type { Query } from './query';

/** Whatever the time: the patterns that can be a trip's last ride, and those that can be the one before. */
export function patternsForLastRides({ ahead, lastWalks, usable }: Query): Uint8Array[] {
  const { cells, patterns } = ahead;
  // One that goes on as another may end up anywhere.
  const goesOn = usable.map(
    (isUsable, index) => isUsable && Number(patterns.at(index).continuations.length > 0),
  );
  const flagsOf = (indexes: Uint32Array): Uint8Array => {
    const flags = goesOn.slice();
    indexes.forEach(index => (flags[index] = 1));
    return flags;
  };

  const last = flagsOf(
    patternsAt(
      ahead.stops,
      lastWalks.map(({ stop }) => stop),
      usable,
    ),
  );
  const onLast = new Set<number>();
  last.forEach(
    (isLast, index) =>
      isLast && patterns.at(index).stops.forEach(stop => onLast.add(cells.nodeOfStop[stop]!)),
  );
  return [last, flagsOf(patternsAt(cells, withinAWalk(onLast, cells), usable))];
}

function withinAWalk(
  nodes: ReadonlySet<number>,
  { footpaths: { offsets, targets }, nodeCount }: Layer,
): Uint32Array {
  const found = new NodeTimes(nodeCount);
  const { isMarked } = found;
  for (const node of nodes) {
    for (let at = offsets[node]!; at < offsets[node + 1]!; at++) {
      if (!isMarked[targets[at]!]) {
        found.mark(targets[at]!);
      }
    }
  }
  return found.marked();
}

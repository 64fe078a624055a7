import type { Position } from '../../src/transit/geo';
import { listStarts, toColumn } from '../../src/transit/timetable/columns';
import {
  FOOTPATH_UNIT_METRES,
  type ChangeRule,
  type Footpaths,
} from '../../src/transit/timetable/types';
import type { Terrain } from '../../src/transit/walking';
import type { FeedStop, FeedTransfer } from '../gtfs/types';

export function buildFootpaths(stops: readonly Position[], terrain: Terrain): Footpaths {
  const lists = stops.map(stop =>
    terrain.stopsInRange(stop, stops).sort((a, b) => a.metres - b.metres),
  );
  const all = lists.flat();
  return {
    firsts: listStarts(lists),
    targets: toColumn(all.map(({ stop }) => stop)),
    lengths: toColumn(all.map(({ metres }) => Math.ceil(metres / FOOTPATH_UNIT_METRES))),
  };
}

/** Settles transfers.txt for each footpath, so that the planner knows nothing of stations. */
export function buildChangeRules(
  stops: readonly FeedStop[],
  { firsts, targets }: Footpaths,
  transfers: readonly FeedTransfer[],
): ChangeRule[] {
  const minimums = new Map<string, number | null>();
  const ruledIds = new Set<string | null>();
  for (const { fromId, toId, rule } of transfers) {
    if (rule !== 'link') {
      minimums.set([fromId, toId].join('\n'), rule === 'forbidden' ? null : rule.minSeconds);
      ruledIds.add(fromId);
    }
  }

  return stops.flatMap((leave, from) => {
    if (!ruledIds.has(leave.id) && !ruledIds.has(leave.parentId)) {
      return [];
    }
    return [...targets.subarray(firsts[from], firsts[from + 1])].flatMap(to => {
      const board = stops[to]!;
      const closestFirst = [
        [leave.id, board.id],
        [leave.id, board.parentId],
        [leave.parentId, board.id],
        [leave.parentId, board.parentId],
      ];
      const minSeconds = closestFirst
        .map(pair => minimums.get(pair.join('\n')))
        .find(minimum => minimum !== undefined);
      return minSeconds === undefined ? [] : [{ from, to, minSeconds }];
    });
  });
}

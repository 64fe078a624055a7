import { MIN_CHANGE_SECONDS } from '../../src/transit/planner/limits';
import type { Footpaths, TransferRule } from '../../src/transit/timetable/types';
import type { FeedStop, FeedTransfer } from '../gtfs/types';

/** Settles transfers.txt for each footpath, so that the planner knows nothing of stations. */
export function buildTransferRules(
  stops: readonly FeedStop[],
  { offsets, targets }: Footpaths,
  transfers: readonly FeedTransfer[],
): TransferRule[] {
  const minimums = new Map<string, number | null>();
  const ruledIds = new Set<string | null>();
  for (const { fromId, toId, rule } of transfers) {
    if (rule !== 'link') {
      minimums.set([fromId, toId].join('\n'), minSecondsOf(rule));
      ruledIds.add(fromId);
    }
  }

  const rules: TransferRule[] = [];
  const settle = (from: number, to: number): void => {
    const leave = stops[from]!;
    const board = stops[to]!;
    const minSeconds = [leave.id, leave.parentId]
      // The closest rule wins: stop to stop, stop to station, station to stop, station to station.
      .flatMap(fromId =>
        [board.id, board.parentId].map(toId => minimums.get([fromId, toId].join('\n'))),
      )
      .find(minimum => minimum !== undefined);
    if (minSeconds !== undefined) {
      rules.push({ from, to, minSeconds });
    }
  };
  stops.forEach(({ id, parentId }, from) => {
    if (ruledIds.has(id) || ruledIds.has(parentId)) {
      targets.subarray(offsets[from], offsets[from + 1]).forEach(to => settle(from, to));
    }
  });
  return rules;
}

function minSecondsOf(rule: Exclude<FeedTransfer['rule'], 'link'>): TransferRule['minSeconds'] {
  switch (rule) {
    case 'timed':
      return 0;
    case 'forbidden':
      return null;
    default:
      return Math.max(rule.minSeconds, MIN_CHANGE_SECONDS);
  }
}

import type { Position } from '../../src/transit/geo';
import { offsetsOf, toColumn } from '../../src/transit/timetable/columns';
import type { TransferRule, Footpaths } from '../../src/transit/timetable/types';
import type { Ground } from '../../src/transit/walking/Ground';
import { stopsInReach } from '../../src/transit/walking/reach';
import type { FeedStop, FeedTransfer } from '../gtfs/types';

export async function buildFootpaths(
  stops: readonly Position[],
  ground: Ground,
): Promise<Footpaths> {
  const walks: { from: number; to: number; metres: number }[] = [];
  for (const [from, position] of stops.entries()) {
    for (const { stop, metres } of stopsInReach(await ground.walksFrom([position]), stops)) {
      if (stop >= from) {
        walks.push({ from, to: stop, metres });
      }
    }
  }
  walks.sort((a, b) => a.metres - b.metres);

  const tallies = stops.map(() => ({ length: 0 }));
  for (const { from, to } of walks) {
    tallies[from]!.length++;
    tallies[to]!.length += from === to ? 0 : 1;
  }
  return {
    southEnds: toColumn(walks.map(({ from }) => from)),
    northEnds: toColumn(walks.map(({ to }) => to)),
    offsets: offsetsOf(tallies),
  };
}

/** Settles transfers.txt for each footpath, so that the planner knows nothing of stations. */
export function buildTransferRules(
  stops: readonly FeedStop[],
  { southEnds, northEnds }: Footpaths,
  transfers: readonly FeedTransfer[],
): TransferRule[] {
  const minimums = new Map<string, number | null>();
  const ruledIds = new Set<string | null>();
  for (const { fromId, toId, rule } of transfers) {
    if (rule !== 'link' && rule !== 'timed') {
      minimums.set([fromId, toId].join('\n'), rule === 'forbidden' ? null : rule.minSeconds);
      ruledIds.add(fromId);
    }
  }

  const rules: TransferRule[] = [];
  const settle = (from: number, to: number): void => {
    const leave = stops[from]!;
    const board = stops[to]!;
    const minSeconds = [leave.id, leave.parentId]
      .filter(fromId => ruledIds.has(fromId))
      // The closest rule wins: stop to stop, stop to station, station to stop, station to station.
      .flatMap(fromId =>
        [board.id, board.parentId].map(toId => minimums.get([fromId, toId].join('\n'))),
      )
      .find(minimum => minimum !== undefined);
    if (minSeconds !== undefined) {
      rules.push({ from, to, minSeconds });
    }
  };
  southEnds.forEach((south, footpath) => {
    const north = northEnds[footpath]!;
    settle(south, north);
    if (north !== south) {
      settle(north, south);
    }
  });
  return rules;
}

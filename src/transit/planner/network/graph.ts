import type { Column, Pattern } from '../../timetable/types';

/** A pattern's calls and run times, as one search sees them. */
export type PatternCalls = Pick<
  Pattern,
  'stops' | 'canBoard' | 'canAlight' | 'arrivals' | 'departures' | 'longestSeconds'
>;

/** The patterns of a network, by pattern index, and where each can be boarded. */
export interface PatternMap {
  patterns: PatternCalls[];
  stopCount: number;
  /** A stop's boardings lie from `offsets[stop]` up to `offsets[stop + 1]`. */
  offsets: Uint32Array;
  boardedPatterns: Uint32Array;
  boardedCalls: Uint16Array;
}

/** The ways from one ride to the next, laid out like footpaths: by stop, shortest walk first. */
export interface Changes {
  offsets: Column;
  targets: Column;
  walkSeconds: Uint16Array;
  /** What a search adds for the change. Never less than its walk. */
  costs: Uint16Array;
}

/** The cost of a change that the feed forbids. */
export const FORBIDDEN = 0xffff;

const NOT_BOARDED = 0xffff;

/** So many of a network's stops touch nearly every pattern, and finding the few others is slower. */
const SHARE_THAT_TOUCHES_ALL = 0.25;

/** A walk between one end of the trip and a stop. */
export interface EndWalk {
  stop: number;
  seconds: number;
}

export function mapPatterns(patterns: PatternCalls[], stopCount: number): PatternMap {
  const offsets = new Uint32Array(stopCount + 1);
  forEachBoarding(patterns, stop => offsets[stop + 1]!++);
  for (let stop = 0; stop < stopCount; stop++) {
    offsets[stop + 1]! += offsets[stop]!;
  }

  const boardedPatterns = new Uint32Array(offsets[stopCount]!);
  const boardedCalls = new Uint16Array(boardedPatterns.length);
  const nextFree = offsets.slice();
  forEachBoarding(patterns, (stop, pattern, call) => {
    const at = nextFree[stop]!++;
    boardedPatterns[at] = pattern;
    boardedCalls[at] = call;
  });
  return { patterns, stopCount, offsets, boardedPatterns, boardedCalls };
}

/** Visits at least the usable patterns that can be boarded at some stops, with a call to start from. */
export function forEachPatternFrom(
  { patterns, stopCount, offsets, boardedPatterns, boardedCalls }: PatternMap,
  stops: Int32Array,
  usable: Uint8Array,
  visit: (pattern: number, firstCall: number) => void,
): void {
  if (stops.length > stopCount * SHARE_THAT_TOUCHES_ALL) {
    usable.forEach((isUsable, pattern) => isUsable && visit(pattern, 0));
    return;
  }

  const firstCalls = new Uint16Array(patterns.length).fill(NOT_BOARDED);
  const queue = new Int32Array(patterns.length);
  const { length } = stops;
  let queued = 0;

  for (let at = 0; at < length; at++) {
    const stop = stops[at]!;
    const end = offsets[stop + 1]!;
    for (let boarding = offsets[stop]!; boarding < end; boarding++) {
      const pattern = boardedPatterns[boarding]!;
      if (boardedCalls[boarding]! < firstCalls[pattern]!) {
        if (firstCalls[pattern] === NOT_BOARDED && usable[pattern]) {
          queue[queued++] = pattern;
        }
        firstCalls[pattern] = boardedCalls[boarding]!;
      }
    }
  }
  queue.subarray(0, queued).forEach(pattern => visit(pattern, firstCalls[pattern]!));
}

export function shortestOf(walks: readonly EndWalk[]): number {
  return Math.min(...walks.map(({ seconds }) => seconds));
}

/** Where the change between two stops lies in `targets`. */
export function findChange(
  { offsets, targets }: Pick<Changes, 'offsets' | 'targets'>,
  from: number,
  to: number,
): number {
  const offset = targets.subarray(offsets[from], offsets[from + 1]).indexOf(to);
  if (offset < 0) {
    throw new RangeError(`No footpath from stop ${from} to stop ${to}`);
  }
  return offsets[from]! + offset;
}

function forEachBoarding(
  patterns: PatternCalls[],
  visit: (stop: number, pattern: number, call: number) => void,
): void {
  patterns.forEach(({ stops, canBoard }, pattern) => {
    const callCount = stops.length;
    for (let call = 0; call < callCount; call++) {
      if (canBoard[call]) {
        visit(stops[call]!, pattern, call);
      }
    }
  });
}

import type { Column, Pattern } from '../../timetable/types';

/** A pattern's calls and run times, as one search sees them. */
export type Line = Pick<
  Pattern,
  'stops' | 'canBoard' | 'canAlight' | 'arrivals' | 'departures' | 'longestSeconds'
>;

/** The lines of a network, by pattern index, and where each can be boarded. */
export interface LineMap {
  lines: Line[];
  stopCount: number;
  /** A stop's boardings lie from `firsts[stop]` up to `firsts[stop + 1]`. */
  firsts: Uint32Array;
  boardedLines: Uint32Array;
  boardedCalls: Uint16Array;
}

/** The ways from one ride to the next, laid out like footpaths: by stop, shortest walk first. */
export interface Changes {
  firsts: Column;
  targets: Column;
  walkSeconds: Uint16Array;
  /** What a search adds for the change. Never less than its walk. */
  costs: Uint16Array;
}

/** The cost of a change that the feed forbids. */
export const FORBIDDEN = 0xffff;

const NOT_BOARDED = 0xffff;

/** A walk between one end of the trip and a stop. */
export interface EndWalk {
  stop: number;
  seconds: number;
}

export function mapLines(lines: Line[], stopCount: number): LineMap {
  const firsts = new Uint32Array(stopCount + 1);
  forEachBoarding(lines, stop => firsts[stop + 1]!++);
  for (let stop = 0; stop < stopCount; stop++) {
    firsts[stop + 1]! += firsts[stop]!;
  }

  const boardedLines = new Uint32Array(firsts[stopCount]!);
  const boardedCalls = new Uint16Array(boardedLines.length);
  const nextFree = firsts.slice();
  forEachBoarding(lines, (stop, line, call) => {
    const at = nextFree[stop]!++;
    boardedLines[at] = line;
    boardedCalls[at] = call;
  });
  return { lines, stopCount, firsts, boardedLines, boardedCalls };
}

/** Visits each usable line that can be boarded at any of the stops, with the first such call. */
export function forEachLineFrom(
  { lines, firsts, boardedLines, boardedCalls }: LineMap,
  stops: Int32Array,
  usable: Uint8Array,
  visit: (line: number, firstCall: number) => void,
): void {
  const firstCalls = new Uint16Array(lines.length).fill(NOT_BOARDED);
  const queue = new Int32Array(lines.length);
  const stopCount = stops.length;
  let queued = 0;

  for (let at = 0; at < stopCount; at++) {
    const stop = stops[at]!;
    const end = firsts[stop + 1]!;
    for (let boarding = firsts[stop]!; boarding < end; boarding++) {
      const line = boardedLines[boarding]!;
      if (boardedCalls[boarding]! < firstCalls[line]!) {
        if (firstCalls[line] === NOT_BOARDED && usable[line]) {
          queue[queued++] = line;
        }
        firstCalls[line] = boardedCalls[boarding]!;
      }
    }
  }
  queue.subarray(0, queued).forEach(line => visit(line, firstCalls[line]!));
}

export function shortestOf(walks: readonly EndWalk[]): number {
  return Math.min(...walks.map(({ seconds }) => seconds));
}

/** Where the change between two stops lies in `targets`. */
export function findChange(
  { firsts, targets }: Pick<Changes, 'firsts' | 'targets'>,
  from: number,
  to: number,
): number {
  return targets.indexOf(to, firsts[from]);
}

function forEachBoarding(
  lines: Line[],
  visit: (stop: number, line: number, call: number) => void,
): void {
  lines.forEach(({ stops, canBoard }, line) => {
    const callCount = stops.length;
    for (let call = 0; call < callCount; call++) {
      if (canBoard[call]) {
        visit(stops[call]!, line, call);
      }
    }
  });
}

import { range } from 'es-toolkit/math';
import { getOrCreate, groupBy } from '../../collections';
import { longitudeScale, METRES_PER_DEGREE, type Position } from '../../geo';
import type { Pacer } from '../../Pacer';
import { offsetsOf } from '../../timetable/columns';
import { MIN_CHANGE_SECONDS } from '../limits';
import type { Changes, PatternCalls } from './graph';

// The sketch is the network with each grid cell's stops taken as one, and every hop at its
// quickest. It is several times smaller, and no real trip can beat a time found on it.

const CELL_METRES = 600;

export interface Cells {
  /** By stop. */
  cellOf: Uint32Array;
  count: number;
}

export function assignCells(stops: readonly Position[]): Cells {
  const degrees = CELL_METRES / METRES_PER_DEGREE;
  const eastScale = longitudeScale(stops[0]!.lat);
  const cells = new Map<string, number>();
  const cellOf = Uint32Array.from(stops, ({ lat, lon }) => {
    const key = `${Math.floor(lat / degrees)} ${Math.floor((lon * eastScale) / degrees)}`;
    return getOrCreate(cells, key, () => cells.size);
  });
  return { cellOf, count: cells.size };
}

/** A pattern with its calls in one cell merged: it arrives at the first of them and leaves from the last. */
export function sketchPattern(pattern: PatternCalls, { cellOf }: Cells): PatternCalls {
  const callCount = pattern.stops.length;
  const stops = new Uint32Array(callCount);
  const canBoard = new Uint8Array(callCount);
  const canAlight = new Uint8Array(callCount);
  const arrivals = new Uint32Array(callCount);
  const departures = new Uint32Array(callCount);

  let count = 0;
  let seconds = 0;
  for (let call = 0; call < callCount; call++) {
    const cell = cellOf[pattern.stops[call]!]!;
    seconds += call === 0 ? 0 : quickestHopTo(call, pattern);
    if (call === 0 || cell !== stops[count - 1]) {
      stops[count] = cell;
      arrivals[count] = seconds;
      count++;
    }
    departures[count - 1] = seconds;
    canBoard[count - 1] ||= pattern.canBoard[call]!;
    canAlight[count - 1] ||= pattern.canAlight[call]!;
  }
  return {
    stops: stops.slice(0, count),
    canBoard: canBoard.slice(0, count),
    canAlight: canAlight.slice(0, count),
    arrivals: arrivals.slice(0, count),
    departures: departures.slice(0, count),
    longestSeconds: seconds,
  };
}

function quickestHopTo(call: number, { stops, arrivals, departures }: PatternCalls): number {
  const callCount = stops.length;
  const timeCount = arrivals.length;
  let quickest = Infinity;
  for (let at = call; at < timeCount; at += callCount) {
    const hop = arrivals[at]! - departures[at - 1]!;
    if (hop < quickest) {
      quickest = hop;
    }
  }
  return quickest;
}

/** Between two cells, the shortest walk between any of their stops. It is the same both ways. */
export async function sketchChanges(
  changes: Changes,
  cells: Cells,
  pacer: Pacer,
): Promise<Changes> {
  const stopsByCell = groupBy(range(cells.cellOf.length), stop => cells.cellOf[stop]!);
  const lists = await pacer.map(range(cells.count), cell =>
    walksToNeighbours(stopsByCell.get(cell)!, changes, cells),
  );
  const walks = lists.flat();
  const walkSeconds = Uint16Array.from(walks, walk => walk.seconds);
  return {
    offsets: offsetsOf(lists),
    targets: Uint32Array.from(walks, walk => walk.cell),
    walkSeconds,
    costs: walkSeconds.map(seconds => Math.max(seconds, MIN_CHANGE_SECONDS)),
  };
}

function walksToNeighbours(
  stops: number[],
  { offsets, targets, walkSeconds }: Changes,
  { cellOf, count }: Cells,
): { cell: number; seconds: number }[] {
  const unseen = 0xffff;
  const shortest = new Uint16Array(count).fill(unseen);
  const neighbours: number[] = [];
  for (const stop of stops) {
    const end = offsets[stop + 1]!;
    for (let change = offsets[stop]!; change < end; change++) {
      const cell = cellOf[targets[change]!]!;
      if (walkSeconds[change]! < shortest[cell]!) {
        if (shortest[cell] === unseen) {
          neighbours.push(cell);
        }
        shortest[cell] = walkSeconds[change]!;
      }
    }
  }
  return neighbours
    .map(cell => ({ cell, seconds: shortest[cell]! }))
    .sort((a, b) => a.seconds - b.seconds);
}

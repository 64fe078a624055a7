import type { Instant } from '../time/units';
import type { Line } from './graph';
import { UNREACHED, type Round } from './rounds';
import { firstRunFrom, type RunList } from './runLists';

/** Rides a line by its timetable. A cost is the seconds since the search's start. */
export function rideByTimetable(
  { stops, canBoard, canAlight, arrivals, departures }: Line,
  runs: RunList,
  searchStart: Instant,
  firstCall: number,
  { boardable, alighted, before, improved }: Round,
): void {
  const { starts, rows } = runs;
  const callCount = stops.length;
  const unreached = UNREACHED;
  let run = starts.length;
  let runStart = unreached;
  let row = 0;

  for (let call = firstCall; call < callCount; call++) {
    const stop = stops[call]!;
    const arrival = runStart + arrivals[row + call]!;
    if (arrival < alighted[stop]! && canAlight[call]) {
      if (alighted[stop] === before[stop]) {
        improved.push(stop);
      }
      alighted[stop] = arrival;
    }

    const readyAfter = boardable[stop]!;
    if (readyAfter < unreached && run > 0) {
      const readyAt = searchStart + readyAfter;
      const catchesEarlierRun = starts[run - 1]! + departures[rows[run - 1]! + call]! >= readyAt;
      if (catchesEarlierRun && canBoard[call]) {
        run = firstRunFrom(runs, departures, call, readyAt, run - 1);
        runStart = starts[run]! - searchStart;
        row = rows[run]!;
      }
    }
  }
}

/** Rides a line with one row of times, as if a vehicle were always waiting. */
export function rideWithoutWaiting(
  { stops, canBoard, canAlight }: Line,
  { arrivals, departures }: Pick<Line, 'arrivals' | 'departures'>,
  firstCall: number,
  { boardable, alighted, before, improved }: Round,
): void {
  const callCount = stops.length;
  let costAtLineStart = UNREACHED;

  for (let call = firstCall; call < callCount; call++) {
    const stop = stops[call]!;
    let cost = costAtLineStart + arrivals[call]!;

    const boardingCost = boardable[stop]!;
    if (boardingCost < UNREACHED && canBoard[call]) {
      costAtLineStart = Math.min(costAtLineStart, boardingCost - departures[call]!);
      // A call can stand for several stops, so a ride may end at the call where it began.
      cost = Math.min(cost, boardingCost);
    }
    if (cost < alighted[stop]! && canAlight[call]) {
      if (alighted[stop] === before[stop]) {
        improved.push(stop);
      }
      alighted[stop] = cost;
    }
  }
}

import type { Instant } from '../../time/units';
import type { PatternCalls } from '../network/graph';
import { firstRunFrom, type RunList } from '../network/runLists';
import { UNREACHED, type StopCosts } from './StopCosts';

/** Rides a pattern by its timetable. A cost is the seconds since the search's start. */
export function rideByTimetable(
  { stops, canBoard, canAlight, arrivals, departures }: PatternCalls,
  runs: RunList,
  searchStart: Instant,
  firstCall: number,
  boardable: Int32Array,
  alighted: StopCosts,
): void {
  const { starts, rows } = runs;
  const earliest = alighted.current;
  const callCount = stops.length;

  // Until a run is boarded, the rider is on one that comes after all others and never arrives.
  let run = starts.length;
  let runStart = UNREACHED;
  let row = 0;

  for (let call = firstCall; call < callCount; call++) {
    const stop = stops[call]!;
    const arrival = runStart + arrivals[row + call]!;
    if (arrival < earliest[stop]! && canAlight[call]) {
      alighted.lower(stop, arrival);
    }

    if (boardable[stop]! < UNREACHED && canBoard[call]) {
      const readyAt = searchStart + boardable[stop]!;
      while (run > 0 && starts[run - 1]! + departures[rows[run - 1]! + call]! >= readyAt) {
        // Once on board, a rider can seldom do better by more than a run or two.
        run = runStart === UNREACHED ? firstRunFrom(runs, departures, call, readyAt, run) : run - 1;
        runStart = starts[run]! - searchStart;
        row = rows[run]!;
      }
    }
  }
}

/** Rides a pattern with one row of times, as if a vehicle were always waiting. */
export function rideWithoutWaiting(
  { stops, canBoard, canAlight }: PatternCalls,
  { arrivals, departures }: Pick<PatternCalls, 'arrivals' | 'departures'>,
  firstCall: number,
  boardable: Int32Array,
  alighted: StopCosts,
): void {
  const least = alighted.current;
  const callCount = stops.length;
  let costAtPatternStart = UNREACHED;

  for (let call = firstCall; call < callCount; call++) {
    const stop = stops[call]!;
    let cost = costAtPatternStart + arrivals[call]!;

    const boardingCost = boardable[stop]!;
    if (boardingCost < costAtPatternStart + departures[call]! && canBoard[call]) {
      costAtPatternStart = boardingCost - departures[call]!;
      // A call can stand for several stops, so a ride may end at the call where it began.
      cost = boardingCost < cost ? boardingCost : cost;
    }
    if (cost < least[stop]! && canAlight[call]) {
      alighted.lower(stop, cost);
    }
  }
}

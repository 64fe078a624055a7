import type { Column, Pattern } from '../../transit/timetable/types';
import { unpackColumns } from './columnBytes';
import { blobBytes } from './decode';
import { carryOf, PATTERN_COLUMNS } from './format';

export interface PatternRow {
  idx: number;
  route: number;
  direction: number | null;
  first_trip: number;
  longest_seconds: number;
  profile_count: number;
  variants: string;
  booked_calls: string;
  joins: string;
  data: string;
}

export function toPattern(row: PatternRow): Pattern {
  const columns = unpackColumns(PATTERN_COLUMNS, blobBytes(row.data).buffer);
  const callCount = columns.stops.length;
  const tripCount = columns.tripProfiles.length;
  const Times = row.longest_seconds < 2 ** 16 ? Uint16Array : Uint32Array;
  const timesFrom = (steps: Column): Column =>
    addUp(steps, new Times(row.profile_count * callCount), callCount);
  const arrivals = timesFrom(columns.arrivals);
  return {
    index: row.idx,
    route: row.route,
    direction: row.direction,
    variants: JSON.parse(row.variants) as Pattern['variants'],
    firstTripNumber: row.first_trip,
    longestSeconds: row.longest_seconds,
    // Views would keep all of the row's bytes in memory, so these are copied.
    stops: columns.stops.slice(),
    canBoard: columns.canBoard.slice(),
    canAlight: columns.canAlight.slice(),
    bookedCalls: JSON.parse(row.booked_calls) as Pattern['bookedCalls'],
    arrivals,
    departures: columns.departures.length > 0 ? timesFrom(columns.departures) : arrivals,
    tripStarts: addUp(columns.tripStarts, new Uint32Array(tripCount), tripCount),
    tripProfiles: columns.tripProfiles.slice(),
    tripServices: columns.tripServices.slice(),
    tripVariants: columns.tripVariants.slice(),
    joins: JSON.parse(row.joins) as Pattern['joins'],
  };
}

/** Fills `totals` from steps. Each row starts again from zero. */
function addUp(steps: Column, totals: Column, rowLength: number): Column {
  const carry = carryOf(steps);
  const count = totals.length;
  let next = 0;
  for (let rowStart = 0; rowStart < count; rowStart += rowLength) {
    const rowEnd = rowStart + rowLength;
    let total = 0;
    for (let at = rowStart; at < rowEnd;) {
      const step = steps[next++]!;
      total += step;
      if (step !== carry) {
        totals[at++] = total;
      }
    }
  }
  return totals;
}

import type { Column, Pattern } from '../../transit/timetable/types';
import { unpackColumns } from './columnBytes';
import { blobBytes, blobText } from './decode';
import { CARRY_STEP, PATTERN_COLUMNS } from './format';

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
  arrivals: string;
  /** Null where every vehicle leaves the second that it arrives. */
  departures: string | null;
}

export function toPattern(row: PatternRow): Pattern {
  const { stops, canBoard, canAlight, tripGaps, tripProfiles, tripServices, tripVariants } =
    unpackColumns(PATTERN_COLUMNS, blobBytes(row.data).buffer);
  const arrivals = toTimes(row.arrivals, row, stops.length);
  return {
    index: row.idx,
    route: row.route,
    direction: row.direction,
    variants: JSON.parse(row.variants) as Pattern['variants'],
    firstTripNumber: row.first_trip,
    longestSeconds: row.longest_seconds,
    stops,
    canBoard,
    canAlight,
    bookedCalls: JSON.parse(row.booked_calls) as Pattern['bookedCalls'],
    arrivals,
    departures: row.departures === null ? arrivals : toTimes(row.departures, row, stops.length),
    tripStarts: runningTotals(tripGaps),
    tripProfiles,
    tripServices,
    tripVariants: tripVariants.length > 0 ? tripVariants : new Uint8Array(tripGaps.length),
    joins: JSON.parse(row.joins) as Pattern['joins'],
  };
}

/** Adds up the steps from call to call. Each profile starts again from zero. */
function toTimes(base64: string, row: PatternRow, callCount: number): Column {
  const steps = blobText(base64);
  const count = row.profile_count * callCount;
  const times = row.longest_seconds < 2 ** 16 ? new Uint16Array(count) : new Uint32Array(count);
  const carry = CARRY_STEP;
  let next = 0;
  for (let at = 0; at < count;) {
    let seconds = 0;
    for (const profileEnd = at + callCount; at < profileEnd;) {
      const step = steps.charCodeAt(next++);
      seconds += step;
      if (step !== carry) {
        times[at++] = seconds;
      }
    }
  }
  return times;
}

function runningTotals(gaps: Column): Column {
  const { length } = gaps;
  const totals = new Uint32Array(length);
  for (let at = 0, total = 0; at < length; at++) {
    totals[at] = total += gaps[at]!;
  }
  return totals;
}

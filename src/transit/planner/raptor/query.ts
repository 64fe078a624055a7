import type { Pacer } from '../../Pacer';
import type { Column } from '../../timetable/types';
import type { Changes, EndWalk, LineMap } from '../network/graph';
import { firstRunFrom, type RunList } from '../network/runLists';

/** The network in one direction of time, for some days and one walking speed. */
export interface View {
  map: LineMap;
  changes: Changes;
  runs: RunList[];
  sketch: { map: LineMap; changes: Changes };
}

/** A request as the searches see it: always "leave at `start` and arrive early". */
export interface Query {
  isMirrored: boolean;
  ahead: View;
  /** The mirror of `ahead`, for searching from the far end. */
  back: View;
  start: number;
  firstWalks: EndWalk[];
  lastWalks: EndWalk[];
  /** Null where the two ends are out of walking range. */
  directWalkSeconds: number | null;
  /** By line: 1 where the rider's modes allow it. */
  usable: Uint8Array;
  horizonSeconds: number;
  windowSeconds: number;
  fastestOnly: boolean;
  /** By stop: its own index, and its cell's in the sketch. */
  stopSlots: Column;
  cellSlots: Column;
  pacer: Pacer;
}

export interface Ride {
  line: number;
  /** An index into the line's run list. */
  run: number;
  boardCall: number;
  alightCall: number;
}

/** A trip as the searches find it. The walks follow from the rides. */
export interface Journey {
  rides: Ride[];
  /** From the query's start to the arrival. */
  seconds: number;
  walkSeconds: number;
}

/** The search from the other end, going back in time from an instant. */
export function mirrorQuery(query: Query, instant: number): Query {
  return {
    ...query,
    isMirrored: !query.isMirrored,
    ahead: query.back,
    back: query.ahead,
    start: -instant,
    firstWalks: query.lastWalks,
    lastWalks: query.firstWalks,
  };
}

export function inRealTime(query: Query): Query {
  return query.isMirrored ? mirrorQuery(query, query.start) : query;
}

/** The same query with a nearer horizon, and only the lines that have a run under way before it. */
export function narrowedTo(query: Query, seconds: number): Query {
  const { map, runs } = query.ahead;
  const horizonSeconds = Math.min(seconds, query.horizonSeconds);
  const usable = query.usable.map((isUsable, line) => {
    const { departures, longestSeconds } = map.lines[line]!;
    const { starts } = runs[line]!;
    const first = firstRunFrom(
      runs[line]!,
      departures,
      0,
      query.start - longestSeconds,
      starts.length,
    );
    return first < starts.length && starts[first]! <= query.start + horizonSeconds ? isUsable : 0;
  });
  return { ...query, horizonSeconds, usable };
}

export function changesOf({ rides }: Journey): number {
  return Math.max(rides.length - 1, 0);
}

import type { Pacer } from '../Pacer';
import type { Column } from '../timetable/types';
import type { Changes, EndWalk, LineMap } from './graph';
import type { RunList } from './runLists';

/** The network in one direction of time, for some days and one walking speed. */
export interface View {
  map: LineMap;
  changes: Changes;
  runs: RunList[];
  sketch: { map: LineMap; changes: Changes };
}

/** A request as the searches see it: always "leave at `start` and arrive early". */
export interface Query {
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

export function changesOf({ rides }: Journey): number {
  return Math.max(rides.length - 1, 0);
}

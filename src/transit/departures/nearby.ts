import { boundsAround, metresBetween, type Position } from '../geo';
import type { ModeFilter } from '../modes';
import type { Instant } from '../time/units';
import type { Timetable } from '../timetable/Timetable';
import type { Station } from '../timetable/types';
import { Terrain } from '../walking';
import type { LiveCall } from '../live/types';
import { buildBoard, filterBoard } from './board';
import { readSchedules } from './schedule';
import type { LineBoard, StationSchedule } from './types';

export const NEARBY_METRES = 1000;
export const NEARBY_DEPARTURES_PER_LINE = 3;

export interface StationBoard {
  schedule: StationSchedule;
  lines: LineBoard[];
}

/** A station's distance is that of its nearest stop, in a straight line. */
export function metresToStation(position: Position, station: Station): number {
  return Math.min(...station.stops.map(stop => metresBetween(position, stop)));
}

/** The stations within a kilometre, nearest first. One on the far bank of a river is not near. */
export async function readNearby(
  timetable: Timetable,
  position: Position,
): Promise<StationSchedule[]> {
  const walkTo = new Terrain(timetable.info.barriers).walksFrom(position);
  const stations = (await timetable.stationsWithin(boundsAround(position, NEARBY_METRES)))
    .filter(station => station.stops.some(stop => (walkTo(stop) ?? Infinity) <= NEARBY_METRES))
    .map(station => ({ station, metres: metresToStation(position, station) }))
    .sort((a, b) => a.metres - b.metres);
  return readSchedules(
    timetable,
    stations.map(({ station }) => station),
  );
}

export function buildBoards(
  timetable: Timetable,
  schedules: readonly StationSchedule[],
  now: Instant,
  liveCallsAt?: (station: Station) => readonly LiveCall[],
): StationBoard[] {
  return schedules.map(schedule => ({
    schedule,
    lines: buildBoard(timetable, schedule, now, liveCallsAt?.(schedule.station)),
  }));
}

/** A chip filters departures, and a station goes only when it has none left. */
export function filterBoards(boards: readonly StationBoard[], filter: ModeFilter): StationBoard[] {
  return boards
    .map(({ schedule, lines }) => ({ schedule, lines: filterBoard(lines, filter) }))
    .filter(({ lines }) => lines.length > 0);
}

import { itemAt } from '../collections';
import { boundsAround, metresBetween, metresToBounds, type Bounds, type Position } from '../geo';
import type { LiveCall } from '../live/types';
import { passesFilter, type ModeFilter } from '../modes';
import type { Instant } from '../time/units';
import type { Timetable } from '../timetable/Timetable';
import type { Station } from '../timetable/types';
import type { Walks } from '../walking/Ground';
import { metresToNearest } from '../walking/reach';
import { WALK_RANGE_METRES } from '../walking/rule';
import { buildBoard, filterBoard } from './board';
import { isServedUnder, readSchedules } from './schedule';
import type { LineBoard, StationSchedule } from './types';

export const NEARBY_METRES = 1000;
export const NEARBY_DEPARTURES_PER_LINE = 3;

/** Someone this far past a region's last stops still thinks of it as theirs. */
const OUTSKIRTS_METRES = 5000;

export interface StationBoard {
  schedule: StationSchedule;
  lines: LineBoard[];
}

/** A station's distance is that of its nearest stop, in a straight line. */
export function metresToStation(position: Position, station: Station): number {
  return Math.min(...station.stops.map(stop => metresBetween(position, stop)));
}

export function coversPosition(regionBounds: Bounds, position: Position): boolean {
  return metresToBounds(position, regionBounds) <= OUTSKIRTS_METRES;
}

/** The stations within a kilometre of the rider that can be walked to, shortest walk first. */
export async function readNearby(timetable: Timetable, walks: Walks): Promise<StationSchedule[]> {
  return readSchedules(timetable, await walkableStations(timetable, walks, NEARBY_METRES));
}

/** The station of a chip with the shortest walk or, where none can be walked to, the closest. */
export async function readNearest(
  timetable: Timetable,
  walks: Walks,
  filter: ModeFilter,
): Promise<StationSchedule | null> {
  const served = (await walkableStations(timetable, walks, WALK_RANGE_METRES)).filter(station =>
    station.routes.some(route => passesFilter(itemAt(timetable.routes, route), filter)),
  );
  const onFoot = (await readSchedules(timetable, served)).find(schedule =>
    isServedUnder(schedule, filter),
  );
  if (onFoot) {
    return onFoot;
  }
  const closest = await timetable.nearestStation(itemAt(walks.doors, 0), filter);
  return closest && itemAt(await readSchedules(timetable, [closest]), 0);
}

async function walkableStations(
  timetable: Timetable,
  walks: Walks,
  straightMetres: number,
): Promise<Station[]> {
  const position = itemAt(walks.doors, 0);
  return (await timetable.stationsWithin(boundsAround(position, straightMetres)))
    .filter(station => metresToStation(position, station) <= straightMetres)
    .flatMap(station => {
      const metres = metresToNearest(walks, station.stops);
      return metres === null ? [] : { station, metres };
    })
    .sort((a, b) => a.metres - b.metres)
    .map(({ station }) => station);
}

export function buildBoards(
  timetable: Timetable,
  schedules: readonly StationSchedule[],
  now: Instant,
): StationBoard[] {
  return schedules.map(schedule => ({ schedule, lines: buildBoard(timetable, schedule, now) }));
}

/** Builds again only the boards that live data has something to say about. */
export function withLiveTimes(
  timetable: Timetable,
  boards: readonly StationBoard[],
  now: Instant,
  liveCallsAt: (station: Station) => readonly LiveCall[],
): StationBoard[] {
  return boards.map(({ schedule, lines }) => {
    const calls = liveCallsAt(schedule.station);
    return {
      schedule,
      lines: calls.length > 0 ? buildBoard(timetable, schedule, now, calls) : lines,
    };
  });
}

/** A chip filters departures, and a station goes only when it has none left. */
export function filterBoards(boards: readonly StationBoard[], filter: ModeFilter): StationBoard[] {
  return boards
    .map(({ schedule, lines }) => ({ schedule, lines: filterBoard(lines, filter) }))
    .filter(({ lines }) => lines.length > 0);
}

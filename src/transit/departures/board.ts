import { minBy } from 'es-toolkit/array';
import { groupBy, itemAt } from '../collections';
import type { LiveCall } from '../live/types';
import { passesFilter, type ModeFilter } from '../modes';
import { DAY, MINUTE, type Instant } from '../time/units';
import type { Timetable } from '../timetable/Timetable';
import type { Route } from '../timetable/types';
import { expectedAt } from './countdown';
import { mergeLive } from './mergeLive';
import { scheduledDepartures } from './schedule';
import { withoutTwins } from './twins';
import type { Departure, LineBoard, StationSchedule } from './types';

export const BOARD_MINUTES = 90;

/** Far enough to see past a weekend with no service. */
const LOOK_AHEAD_DAYS = 7;

/** A station's departures for the next 90 minutes, by line and direction. */
export function buildBoard(
  { info, routes }: Timetable,
  schedule: StationSchedule,
  now: Instant,
  liveCalls: readonly LiveCall[] = [],
): LineBoard[] {
  const end = now + BOARD_MINUTES * MINUTE;
  const scheduled = scheduledDepartures(info.calendar, schedule, now, end);
  const merged =
    liveCalls.length > 0
      ? mergeLive(schedule.station, scheduled, liveCalls, now)
      : withoutTwins(scheduled);
  const due = merged.filter(
    departure => expectedAt(departure) >= now && expectedAt(departure) <= end,
  );

  const comingBack = linesThatComeBack(schedule);
  const byWay = groupBy(due, departure => wayKey(departure, comingBack));
  const lines = Array.from(byWay, ([key, departures]) => ({
    key,
    route: itemAt(departures, 0).route,
    departures: departures.sort((a, b) => expectedAt(a) - expectedAt(b)),
  }));
  // A fixed order, so that a row does not jump away from under the rider's eye.
  return lines.sort(
    (a, b) => routes.indexOf(a.route) - routes.indexOf(b.route) || (a.key < b.key ? -1 : 1),
  );
}

export function filterBoard(lines: readonly LineBoard[], filter: ModeFilter): LineBoard[] {
  return lines.filter(line => passesFilter(line.route, filter));
}

/** The first timetable departure from any of the stations, for when their boards are empty. */
export function nextDeparture(
  { info }: Timetable,
  schedules: readonly StationSchedule[],
  filter: ModeFilter,
  now: Instant,
): Departure | null {
  const filtered = schedules.map(({ station, boardings }) => ({
    station,
    boardings: boardings.filter(({ route }) => passesFilter(route, filter)),
  }));
  const step = 2 * BOARD_MINUTES * MINUTE;
  // Whatever the timetable has before the board's end is not on it because it was canceled.
  const boardEnd = now + BOARD_MINUTES * MINUTE;
  for (let from = boardEnd; from < now + LOOK_AHEAD_DAYS * DAY; from += step) {
    const departures = filtered.flatMap(schedule =>
      scheduledDepartures(info.calendar, schedule, from, from + step),
    );
    const first = minBy(departures, expectedAt);
    if (first) {
      return first;
    }
  }
  return null;
}

/** A trip that goes out and comes back passes a station both ways, under one direction. */
function linesThatComeBack({ boardings }: StationSchedule): Set<Route> {
  const byPattern = groupBy(boardings, visit => visit.pattern);
  const outbound = boardings.filter(({ pattern, stop, call }) =>
    byPattern.get(pattern)?.some(later => later.stop !== stop && later.call > call + 1),
  );
  return new Set(outbound.map(visit => visit.route));
}

/** Where the direction cannot tell a line's two ways apart, the stop or the headsign does. */
function wayKey({ route, stop, direction, headsign }: Departure, comingBack: Set<Route>): string {
  const way = `${route.id} ${route.vehicle} ${direction ?? headsign}`;
  return comingBack.has(route) ? `${way} ${stop.id}` : way;
}

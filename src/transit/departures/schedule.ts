import { uniq } from 'es-toolkit/array';
import { passesFilter, type ModeFilter } from '../modes';
import { Pacer } from '../Pacer';
import type { Instant } from '../time/units';
import { readPatterns } from '../timetable/readAllPatterns';
import { departureAt, headsignAt, runsUnderWay } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { Calendar, Station, Stop } from '../timetable/types';
import { canBoard, visitsOf, type Visit } from '../timetable/visits';
import type { Departure, StationSchedule } from './types';

/** Reads the patterns that call at some stations. */
export async function readSchedules(
  timetable: Timetable,
  stations: readonly Station[],
): Promise<StationSchedule[]> {
  const indexes = uniq(stations.flatMap(station => station.stops.flatMap(stop => stop.patterns)));
  const patterns = new Map(
    (await readPatterns(timetable, indexes, new Pacer())).map(pattern => [pattern.index, pattern]),
  );

  const boardingsAt = (stop: Stop): Visit[] =>
    stop.patterns
      .flatMap(index => patterns.get(index) ?? [])
      .flatMap(pattern => visitsOf(timetable, pattern, stop))
      .filter(canBoard);
  return stations.map(station => ({ station, boardings: station.stops.flatMap(boardingsAt) }));
}

/** The vehicle calls only for riders who have phoned ahead. */
export function mustBook({ runCall }: Departure): boolean {
  return runCall?.run.pattern.bookedCalls.includes(runCall.call) ?? false;
}

/** A station's timetable departures in a period, both ends included, in no order. */
export function scheduledDepartures(
  calendar: Calendar,
  { boardings }: StationSchedule,
  from: Instant,
  to: Instant,
): Departure[] {
  const departures: Departure[] = [];
  for (const { stop, route, pattern, call } of boardings) {
    for (const run of runsUnderWay(calendar, pattern, from, to)) {
      const scheduledAt = departureAt(run, call);
      if (scheduledAt >= from && scheduledAt <= to) {
        departures.push({
          stop,
          route,
          direction: pattern.direction,
          headsign: headsignAt(run, call),
          platform: stop.platform,
          scheduledAt,
          estimatedAt: null,
          runCall: { run, call },
          liveTripId: null,
        });
      }
    }
  }
  return departures;
}

/** Whether anything under a chip ever leaves from a station. */
export function isServedUnder({ boardings }: StationSchedule, filter: ModeFilter): boolean {
  return boardings.some(({ route }) => passesFilter(route, filter));
}

import { range } from 'es-toolkit/math';
import { itemAt, lastOf, neighbours } from '../../../src/transit/collections';
import { metresBetween } from '../../../src/transit/geo';
import type { Mode } from '../../../src/transit/modes';
import { MINUTE } from '../../../src/transit/time/units';
import { isLoop, type Call, type Course, type Row, type Service } from './network';
import { stopOf } from './stops';

const PACES: Record<Mode, { metresPerMinute: number; dwellMinutes: number }> = {
  subway: { metresPerMinute: 650, dwellMinutes: 0 },
  regionalRail: { metresPerMinute: 1000, dwellMinutes: 1 },
  tram: { metresPerMinute: 400, dwellMinutes: 0 },
  bus: { metresPerMinute: 300, dwellMinutes: 0 },
  ferry: { metresPerMinute: 80, dwellMinutes: 0 },
  cableCar: { metresPerMinute: 300, dwellMinutes: 0 },
};

export interface Trip {
  id: string;
  course: Course;
  service: Service;
  calls: Call[];
  /** Minutes into the service day. */
  start: number;
  trainNumber: number | null;
}

export function tripsOf(course: Course): Trip[] {
  const { services, usesFrequencies, firstTrainNumber } = course.line;
  return services
    .flatMap(service => {
      const starts = usesFrequencies ? [toMinutes(service.from)] : startsOf(service);
      return starts.map(start => ({ service, start }));
    })
    .map(({ service, start }, index) => ({
      id: `${course.id}-${service.days}-${toClock(start).replace(':', '')}`,
      course,
      service,
      calls: course.calls.filter(call => service.calls?.includes(call.stationId) ?? true),
      start,
      // Even numbers run one way and odd numbers the other.
      trainNumber:
        firstTrainNumber === undefined ? null : firstTrainNumber + 2 * index + course.direction,
    }));
}

export function tripRow(trip: Trip): Row {
  return {
    route_id: trip.course.line.id,
    service_id: trip.service.days,
    trip_id: trip.id,
    trip_headsign: headsignOf(trip),
    trip_short_name: trip.trainNumber ?? '',
    direction_id: trip.course.direction,
    shape_id: trip.course.id,
  };
}

export function stopTimeRows({ id, course, calls, start }: Trip): Row[] {
  const { metresPerMinute, dwellMinutes } = PACES[course.line.mode];
  const timed = [{ call: itemAt(calls, 0), arrival: start, departure: start }];
  for (const [previous, call] of neighbours(calls)) {
    const metres = metresBetween(previous.station, call.station);
    const arrival = lastOf(timed).departure + Math.ceil(metres / metresPerMinute);
    const departure = call === lastOf(calls) ? arrival : arrival + dwellMinutes;
    timed.push({ call, arrival, departure });
  }
  return timed.map(({ call, arrival, departure }, index) => ({
    trip_id: id,
    arrival_time: `${toClock(arrival)}:00`,
    departure_time: `${toClock(departure)}:00`,
    stop_id: stopOf(course, call).id,
    stop_sequence: index + 1,
  }));
}

export function frequencyRow({ id, service }: Trip): Row {
  return {
    trip_id: id,
    start_time: `${service.from}:00`,
    end_time: `${service.until}:00`,
    headway_secs: service.everyMinutes * MINUTE,
    exact_times: 1,
  };
}

function headsignOf({ course, service, calls }: Trip): string {
  const destination = isLoop(course.line) ? course.line.longName : lastOf(calls).station.name;
  return service.note === undefined ? destination : `${destination} (${service.note})`;
}

function startsOf({ from, until, everyMinutes }: Service): number[] {
  const count = Math.ceil((toMinutes(until) - toMinutes(from)) / everyMinutes);
  return range(count).map(run => toMinutes(from) + run * everyMinutes);
}

function toMinutes(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

function toClock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

import Papa from 'papaparse';
import type { Mode } from '../../../src/transit/modes';
import { MINUTE } from '../../../src/transit/time/units';
import { coursesOf } from './network';
import type { Line, Network, Row, Service, SlowChange } from './network';
import { shapeRows } from './shapes';
import { stopRows } from './stops';
import { frequencyRow, stopTimeRows, tripRow, tripsOf } from './trips';

const ROUTE_TYPES: Record<Mode, number> = {
  tram: 0,
  subway: 1,
  regionalRail: 2,
  bus: 3,
  ferry: 4,
  cableCar: 6,
};

const MINIMUM_TIME_TRANSFER = 2;

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'];
const WEEKEND = ['saturday', 'sunday'];
const WEEK = [...WEEKDAYS, ...WEEKEND];

/** A network's GTFS feed: CSV text by file name. Tables with no rows are left out. */
export function writeGtfs<Id extends string>(network: Network<Id>): Record<string, string> {
  const courses = coursesOf(network);
  const trips = courses.flatMap(tripsOf);
  const tables: Record<string, Row[]> = {
    'agency.txt': [agencyRow(network)],
    'calendar.txt': [
      calendarRow('weekday', WEEKDAYS),
      calendarRow('weekend', WEEKEND),
      calendarRow('daily', WEEK),
    ],
    'routes.txt': network.lines.map(routeRow),
    'stops.txt': stopRows(courses),
    'shapes.txt': courses.flatMap(shapeRows),
    'trips.txt': trips.map(tripRow),
    'stop_times.txt': trips.flatMap(stopTimeRows),
    'frequencies.txt': trips.filter(trip => trip.course.line.usesFrequencies).map(frequencyRow),
    'transfers.txt': (network.slowChanges ?? []).map(transferRow),
  };
  return Object.fromEntries(
    Object.entries(tables)
      .filter(([, rows]) => rows.length > 0)
      .map(([fileName, rows]) => [fileName, Papa.unparse(rows)]),
  );
}

function agencyRow({ operator, timeZone }: Network): Row {
  return { agency_name: operator, agency_url: 'https://example.com', agency_timezone: timeZone };
}

function calendarRow(id: Service['days'], runningDays: readonly string[]): Row {
  return {
    service_id: id,
    ...Object.fromEntries(WEEK.map(day => [day, runningDays.includes(day) ? 1 : 0])),
    start_date: '20000101',
    end_date: '20991231',
  };
}

function routeRow({ id, shortName, longName, mode, color }: Line): Row {
  return {
    route_id: id,
    route_short_name: shortName,
    route_long_name: longName,
    route_type: ROUTE_TYPES[mode],
    route_color: color,
  };
}

function transferRow({ stationId, minutes }: SlowChange): Row {
  return {
    from_stop_id: stationId,
    to_stop_id: stationId,
    transfer_type: MINIMUM_TIME_TRANSFER,
    min_transfer_time: minutes * MINUTE,
  };
}

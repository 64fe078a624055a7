import { maxBy } from 'es-toolkit/array';
import { groupBy, itemAt } from '../collections';
import { lineName } from '../timetable/lineName';
import type { Route } from '../timetable/types';
import { expectedAt } from './countdown';
import { stopsAtKerb } from './kerbs';
import type { Departure, LineBoard } from './types';

/** Departures that a rider takes as one choice, soonest first. */
export interface BoardRow {
  key: string;
  departures: Departure[];
}

export interface RowGroup {
  key: string;
  /** The line of every row. Null for a rail destination, which trains of several lines can share. */
  route: Route | null;
  rows: BoardRow[];
}

/** A board as Nearby lays it out: a line's directions together, and regional rail by destination. */
export function groupRows(lines: readonly LineBoard[]): RowGroup[] {
  const byLine = groupBy(lines, ({ route }) =>
    route.mode === 'regionalRail' ? null : `${lineName(route)} ${route.vehicle}`,
  );
  return Array.from(byLine).flatMap(([key, rows]) =>
    key === null ? byDestination(rows) : { key, route: itemAt(rows, 0).route, rows },
  );
}

/** A line's direction as Stop lays it out: trains by destination, and buses by kerb. */
export function splitDirection({ key, route, departures }: LineBoard): BoardRow[] {
  const rows = groupBy(departures, ({ headsign, stop }) =>
    [key, route.mode === 'regionalRail' && headsign, stopsAtKerb(route) && stop.id].join(),
  );
  return toRows(rows);
}

export function commonestHeadsign(departures: readonly Departure[]): string {
  const byHeadsign = Array.from(groupBy(departures, ({ headsign }) => headsign));
  return maxBy(byHeadsign, ([, showing]) => showing.length)?.[0] ?? '';
}

export function inTimeOrder(departures: readonly Departure[]): Departure[] {
  return [...departures].sort((a, b) => expectedAt(a) - expectedAt(b));
}

/** The groups that begin within the first so many rows. */
export function firstGroups(groups: readonly RowGroup[], rowCount: number): RowGroup[] {
  let rowsSoFar = 0;
  return groups.filter(({ rows }) => {
    rowsSoFar += rows.length;
    return rowsSoFar - rows.length < rowCount;
  });
}

/** In the order of their next trains, as on a station's own board. */
function byDestination(lines: readonly LineBoard[]): RowGroup[] {
  const trainsByRow = new Map<string, Departure[]>();
  for (const line of lines) {
    for (const [headsign, trains] of groupBy(line.departures, train => train.headsign)) {
      // A ring line shows one headsign both ways round, and the second way needs a row of its own.
      const isSecondWay = trainsByRow
        .get(headsign)
        ?.some(({ route }) => route.id === line.route.id);
      const key = isSecondWay ? `${headsign} ${line.key}` : headsign;
      trainsByRow.set(key, inTimeOrder([...(trainsByRow.get(key) ?? []), ...trains]));
    }
  }
  const nextTime = (row: BoardRow): number => expectedAt(itemAt(row.departures, 0));
  return toRows(trainsByRow)
    .sort((a, b) => nextTime(a) - nextTime(b))
    .map(row => ({ key: row.key, route: null, rows: [row] }));
}

function toRows(departuresByKey: Map<string, Departure[]>): BoardRow[] {
  return Array.from(departuresByKey, ([key, departures]) => ({ key, departures }));
}

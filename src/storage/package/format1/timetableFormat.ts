import type { Database } from '../../../services/Database';
import { firstIndexWhere } from '../../../transit/collections';
import type { Position } from '../../../transit/geo';
import type { Pacer } from '../../../transit/Pacer';
import { MIN_CHANGE_SECONDS } from '../../../transit/planner/limits';
import { buildGrid } from '../../../transit/timetable/grid';
import type { Footpaths, Pattern, TripVariant } from '../../../transit/timetable/types';
import { toFootpathLength } from '../../../transit/walking/footpathLengths';
import { ordinaryWalkMetres } from '../../../transit/walking/rule';
import { unpackColumns } from '../columnBytes';
import { blobBytes } from '../decode';
import type { PatternRow } from '../patternRows';
import { readBlob } from '../readBlob';
import { emptyFootpaths } from '../readFootpaths';
import type { TimetableFormat } from '../timetableFormat';

const PATTERN_COLUMNS = [
  'stops',
  'canBoard',
  'canAlight',
  'arrivals',
  'departures',
  'tripStarts',
  'tripProfiles',
  'tripServices',
  'tripVariants',
] as const;

const FOOTPATH_COLUMNS = ['southEnds', 'northEnds', 'offsets'] as const;

export const FORMAT_1_TIMETABLE: TimetableFormat = {
  shapesTable: 'courses',
  tripNamesPerBlock: 32,
  // It has no timed transfers, and its minimums are not yet raised to the usual one.
  transferRulesSql: `SELECT from_stop AS "from", to_stop AS "to", max(min_seconds, ${MIN_CHANGE_SECONDS}) AS minSeconds FROM change_rules`,
  toPattern,
  readFootpaths,
  readGrid: (_, pacer, network) => buildGrid(network, pacer),
};

/** Times are stored whole, and a shape is called a course. */
function toPattern(row: PatternRow): Pattern {
  const columns = unpackColumns(PATTERN_COLUMNS, blobBytes(row.data).buffer);
  const variants = JSON.parse(row.variants) as (TripVariant & { course: number })[];
  return {
    ...columns,
    index: row.idx,
    route: row.route,
    direction: row.direction,
    variants: variants.map(({ headsigns, course }) => ({ headsigns, shape: course })),
    firstTripNumber: row.first_trip,
    longestSeconds: row.longest_seconds,
    departures: columns.departures.length > 0 ? columns.departures : columns.arrivals,
    bookedCalls: [],
    joins: [],
  };
}

/** They come shortest first and with no lengths, so a few measurements find where each length ends. */
async function readFootpaths(
  database: Database,
  pacer: Pacer,
  stops: readonly Position[],
): Promise<Footpaths> {
  const blob = await readBlob(database, 'footpaths', pacer);
  const { southEnds, northEnds, offsets: nextFree } = unpackColumns(FOOTPATH_COLUMNS, blob);
  const footpaths = emptyFootpaths(nextFree);
  const { targets, lengths } = footpaths;
  const lengthOf = (at: number): number =>
    toFootpathLength(ordinaryWalkMetres(stops[southEnds[at]!]!, stops[northEnds[at]!]!));

  const addBothWays = (first: number, end: number, length: number): void => {
    for (let at = first; at < end; at++) {
      const south = southEnds[at]!;
      const north = northEnds[at]!;
      const northward = nextFree[south]!++;
      const southward = north === south ? northward : nextFree[north]!++;
      targets[northward] = north;
      targets[southward] = south;
      lengths[northward] = lengths[southward] = length;
    }
  };

  for (let first = 0; first < southEnds.length;) {
    const length = lengthOf(first);
    const end = firstIndexWhere(southEnds.length, at => lengthOf(at) > length);
    addBothWays(first, end, length);
    first = end;
    await pacer.yieldIfDue();
  }
  return footpaths;
}

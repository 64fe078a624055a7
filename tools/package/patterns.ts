import { getOrCreate, groupBy, itemAt, lastOf } from '../../src/transit/collections';
import type { Day, Instant } from '../../src/transit/time/units';
import { toColumn } from '../../src/transit/timetable/columns';
import type {
  Shape,
  Pattern,
  Route,
  TripName,
  TripVariant,
} from '../../src/transit/timetable/types';
import type { FeedStop, FeedTrip } from '../gtfs/types';
import { Numbering } from './Numbering';
import { separateOvertakers } from './overtaking';
import { traceShape } from './traceShape';

/** Android cannot read a row of 2 MiB, and a pattern is one row. */
const MAX_PATTERN_BYTES = 1_000_000;

export interface PatternContext {
  stops: Numbering<FeedStop>;
  routes: Numbering<Route>;
  serviceOf: (trip: FeedTrip) => number;
  dayStart: (day: Day) => Instant;
}

export interface BuiltPatterns {
  patterns: Pattern[];
  /** By trip number. */
  tripNames: TripName[];
  shapes: Shape[];
}

export function buildPatterns(trips: readonly FeedTrip[], context: PatternContext): BuiltPatterns {
  const identities = new Numbering<unknown>();
  const keyOf = (...parts: unknown[]): string => parts.map(part => identities.indexOf(part)).join();

  const shapes: Shape[] = [];
  const shapeIndexes = new Map<string, number>();
  const shapeOf = ({ stopList, shape, sequences }: FeedTrip): number =>
    getOrCreate(shapeIndexes, keyOf(stopList, shape, sequences), () => {
      shapes.push({ sequences, ...traceShape(stopList.stops, shape ?? []) });
      return shapes.length - 1;
    });

  const alike = groupBy(trips, trip => keyOf(trip.route, trip.direction, trip.stopList));
  const groups = [...alike.values()]
    .flatMap(group => separateOvertakers(group, context.dayStart))
    .flatMap(splitToFitRows);

  const placeOfTrip = new Map(
    groups.flatMap((group, pattern) => group.map(({ name }, trip) => [name.id, { pattern, trip }])),
  );
  const joinsOf = (group: readonly FeedTrip[]): Pattern['joins'] =>
    group.flatMap(({ goesOnAs }, trip) =>
      goesOnAs
        .flatMap(id => placeOfTrip.get(id) ?? [])
        .map((next): Pattern['joins'][number] => [trip, next.pattern, next.trip]),
    );

  let firstTripNumber = 0;
  const patterns = groups.map((group, index) => {
    const pattern = {
      index,
      firstTripNumber,
      joins: joinsOf(group),
      ...describe(group, context, shapeOf),
    };
    firstTripNumber += group.length;
    return pattern;
  });
  return { patterns, tripNames: groups.flat().map(trip => trip.name), shapes };
}

function describe(
  trips: readonly FeedTrip[],
  { stops, routes, serviceOf }: PatternContext,
  shapeOf: (trip: FeedTrip) => number,
): Omit<Pattern, 'index' | 'firstTripNumber' | 'joins'> {
  const { route, direction, stopList } = itemAt(trips, 0);
  const profiles = new Numbering(trips.map(trip => trip.times));
  const variantTexts = trips.map(trip =>
    JSON.stringify({ headsigns: trip.headsigns, shape: shapeOf(trip) } satisfies TripVariant),
  );
  const variants = new Numbering(variantTexts);

  return {
    route: routes.indexOf(route),
    direction,
    variants: variants.values().map(text => JSON.parse(text) as TripVariant),
    longestSeconds: Math.max(...profiles.values().map(({ arrivals }) => lastOf(arrivals))),
    stops: toColumn(stopList.stops.map(stop => stops.indexOf(stop))),
    canBoard: toColumn(stopList.canBoard.map(Number)),
    canAlight: toColumn(stopList.canAlight.map(Number)),
    bookedCalls: stopList.mustBook.flatMap((mustBook, call) => (mustBook ? call : [])),
    arrivals: toColumn(profiles.values().flatMap(({ arrivals }) => arrivals)),
    departures: toColumn(profiles.values().flatMap(({ departures }) => departures)),
    tripStarts: toColumn(trips.map(trip => trip.start)),
    tripProfiles: toColumn(trips.map(trip => profiles.indexOf(trip.times))),
    tripServices: toColumn(trips.map(serviceOf)),
    tripVariants: toColumn(variantTexts.map(text => variants.indexOf(text))),
  };
}

function splitToFitRows(trips: FeedTrip[]): FeedTrip[][] {
  const times = new Set(trips.map(trip => trip.times)).size * itemAt(trips, 0).sequences.length * 2;
  const mostBytes = (times + trips.length * 4) * Uint32Array.BYTES_PER_ELEMENT;
  if (mostBytes <= MAX_PATTERN_BYTES || trips.length === 1) {
    return [trips];
  }
  const half = Math.ceil(trips.length / 2);
  return [trips.slice(0, half), trips.slice(half)].flatMap(splitToFitRows);
}

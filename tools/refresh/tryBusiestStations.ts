import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import * as v from 'valibot';
import { groupBy, itemAt, lastOf } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import { Pacer } from '../../src/transit/Pacer';
import type { RegionPackage } from '../../src/transit/RegionPackage';
import { isoInstant, MINUTE } from '../../src/transit/time/units';
import { serviceDayStart } from '../../src/transit/time/zone';
import { readAllPatterns } from '../../src/transit/timetable/readAllPatterns';
import { departureAt, runsStarting } from '../../src/transit/timetable/runs';
import type { Timetable } from '../../src/transit/timetable/Timetable';
import type { NamedStop, Pattern } from '../../src/transit/timetable/types';
import { Answerer } from '../ask/Answerer';
import { requestSchema } from '../ask/requests';
import { boardingCalls, runCounter } from './countService';

const STATIONS_TO_TRY = 5;
const SECONDS_AHEAD_OF_RUN = 10 * MINUTE;

const someSchema = v.pipe(v.array(v.unknown()), v.nonEmpty());
const boardSchema = v.object({ departures: someSchema });
const planSchema = v.object({ itineraries: someSchema });

interface Boarding {
  pattern: Pattern;
  call: number;
  runCount: number;
}

/** A ride that the timetable has, so that no board or plan for it is rightly empty. */
interface KnownRide {
  origin: NamedStop;
  destination: NamedStop;
  time: string;
}

/** Asks for a board and a plan at each of the busiest stations, and says which came back empty. */
export async function tryBusiestStations(parts: RegionPackage): Promise<string[]> {
  const { timetable } = parts;
  const answerer = new Answerer(parts);
  const ask = (request: object): Promise<object> =>
    answerer.answer(v.parse(requestSchema, request));

  const boardings = await mainBoardings(timetable);
  const failures = boardings.length === 0 ? ['no station has any departure'] : [];
  for (const boarding of boardings) {
    const ride = await rideFrom(timetable, boarding);
    const { origin, destination, time } = ride;
    if (!v.is(boardSchema, await ask({ ask: 'departures', stopId: origin.id, time }))) {
      failures.push(`${origin.name} has an empty board at ${time}`);
    }
    if (
      timetable.info.region.plannerSupported &&
      !v.is(planSchema, await ask({ ask: 'plan', mode: 'departAt', ...ride }))
    ) {
      failures.push(`no trip is found from ${origin.name} to ${destination.name} at ${time}`);
    }
  }
  return failures;
}

/** The most frequent way to leave each of the stations with the most departures. */
async function mainBoardings(timetable: Timetable): Promise<Boarding[]> {
  const { calendar, firstDay, lastDay, bounds } = timetable.info;
  const countRuns = runCounter(calendar, { first: firstDay, last: lastDay });
  const all = (await readAllPatterns(timetable, new Pacer())).flatMap(pattern => {
    const runCount = countRuns(pattern);
    return runCount > 0 ? boardingCalls(pattern).map(call => ({ pattern, call, runCount })) : [];
  });
  const byStop = groupBy(all, ({ pattern, call }) => itemAt(pattern.stops, call));
  const byStation = (await timetable.stationsWithin(bounds))
    .map(({ stops }) => stops.flatMap(stop => byStop.get(stop.index) ?? []))
    .filter(boardings => boardings.length > 0);
  return sortBy(byStation, [boardings => -sumBy(boardings, ({ runCount }) => runCount)])
    .slice(0, STATIONS_TO_TRY)
    .map(boardings => lastOf(sortBy(boardings, ['runCount'])));
}

async function rideFrom(timetable: Timetable, { pattern, call }: Boarding): Promise<KnownRide> {
  const { calendar, zone, firstDay } = timetable.info;
  const runs = runsStarting(calendar, pattern, serviceDayStart(zone, firstDay), Infinity);
  const run = itemAt(runs, Math.floor(runs.length / 2));
  const stops = await timetable.namedStops([...pattern.stops]);
  const origin = itemAt(stops, call);
  const exits = stops.filter((_, later) => later > call && pattern.canAlight[later] === 1);
  return {
    origin,
    // The last stop of a loop is where it began.
    destination: lastOf(sortBy([origin, ...exits], [stop => metresBetween(origin, stop)])),
    time: isoInstant(departureAt(run, call) - SECONDS_AHEAD_OF_RUN),
  };
}

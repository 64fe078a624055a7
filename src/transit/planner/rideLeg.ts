import { range } from 'es-toolkit/math';
import { lastOf } from '../collections';
import { toPoint } from '../geo';
import { runIdOf } from '../timetable/runId';
import {
  arrivalAt,
  departureAt,
  headsignAt,
  servesRiders,
  tripNumberOf,
  variantOf,
  type Run,
} from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { RideLeg } from './types';

interface RunStretch {
  run: Run;
  boardCall: number;
  alightCall: number;
}

/** Adds names, stops and a path. Only the trips that are shown pay for reading them. */
export async function rideLeg(
  timetable: Timetable,
  { run, boardCall, alightCall }: RunStretch,
): Promise<RideLeg> {
  const { pattern } = run;
  const calls = range(boardCall, alightCall + 1).filter(
    // A leg can end where nobody gets on or off, if the vehicle goes on as another trip there.
    call => call === boardCall || call === alightCall || servesRiders(pattern, call),
  );
  const [stops, [name], [shape]] = await Promise.all([
    timetable.namedStops(calls.map(call => pattern.stops[call]!)),
    timetable.tripNames([tripNumberOf(run)]),
    timetable.shapes([variantOf(run).shape]),
  ]);
  const { points, callPoints } = shape!;
  const from = stops[0]!;
  const to = lastOf(stops);
  return {
    kind: 'ride',
    route: timetable.routes[pattern.route]!,
    tripId: name!.id,
    runId: runIdOf(name!.id, run),
    staysAboard: false,
    headsign: headsignAt(run, boardCall),
    from,
    to,
    depart: departureAt(run, boardCall),
    arrive: arrivalAt(run, alightCall),
    changeSeconds: 0,
    intermediateStops: stops
      .map((stop, at) => ({ ...stop, arrive: arrivalAt(run, calls[at]!) }))
      .slice(1, -1),
    shapeSlice: [
      toPoint(from),
      ...points.slice(callPoints[boardCall], callPoints[alightCall]! + 1),
      toPoint(to),
    ],
  };
}
